import type { Commit } from "../realtime/feeds";
import type { Services } from "../services";
import type {
    ErrorBody,
    ErrorCode,
    Message,
    MessageAck,
    MessageSend,
} from "@care-chat/protocol";

import { setImmediate as nextTurn } from "node:timers/promises";

import { foldForSearch } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { explain, Refusal } from "../http/refusal";

interface Waiting {
    acknowledge: (ack: MessageAck) => void;
    message: MessageSend;
    sessionId: string;
}

type Outcome =
    | { message: Message; rosterRev: number }
    | { refusal: ErrorCode }
    | { storedSeq: number };

const largestBatch = 200;
// Postgres cannot read every time that the schema allows, and one such value would fail the whole batch.
const latestTimeMs = Date.UTC(9999, 0);

export function failedAck(
    id: string,
    { error, message }: ErrorBody,
): MessageAck {
    return { id, message, reason: error, status: "failed" };
}

/** Stores sends in the order of arrival. Those that arrive while a commit is under way share the next one. */
export class SendQueue {
    readonly #services: Services;
    readonly #waiting: Waiting[] = [];
    #isClosed = false;
    #working: Promise<void> | undefined;

    constructor(services: Services) {
        this.#services = services;
    }

    add(send: Waiting): void {
        if (this.#isClosed) throw new Refusal("unavailable");
        this.#waiting.push(send);
        this.#working ??= this.#work();
    }

    /** Takes no more sends, and finishes those it has. */
    async close(): Promise<void> {
        this.#isClosed = true;
        await this.#working;
    }

    async #work(): Promise<void> {
        let delivering: Promise<void> | undefined;
        do {
            while (this.#waiting.length > 0) {
                const batch = this.#waiting.splice(0, largestBatch);
                const outcomes = await this.#store(batch);
                await delivering;
                // The next batch goes off first, so Postgres works on it while this one is written to the sockets.
                delivering = nextTurn().then(() =>
                    this.#deliver(batch, outcomes),
                );
            }
            await delivering;
        } while (this.#waiting.length > 0);
        this.#working = undefined;
    }

    async #store(batch: Waiting[]): Promise<Outcome[]> {
        const { database, log } = this.#services;
        try {
            return await callFunction(
                database.anonymous,
                "send_messages",
                JSON.stringify(batch.map(rowOf)),
            );
        } catch (error) {
            const refusal = explain(error, log).error;
            return batch.map(() => ({ refusal }));
        }
    }

    async #deliver(batch: Waiting[], outcomes: Outcome[]): Promise<void> {
        const commits = new Map<string, Commit>();
        const acks = batch.map(
            ({ acknowledge, message: { conversationId, id } }, index) => {
                const outcome = outcomes[index] ?? { refusal: "internal" };
                if ("refusal" in outcome)
                    return {
                        ack: failedAck(id, new Refusal(outcome.refusal).body),
                        acknowledge,
                    };
                // A repeat adds no message, but its first commit may have gone unannounced.
                const commit = commits.get(conversationId) ?? {
                    conversationId,
                    messages: [],
                };
                commits.set(conversationId, commit);
                if ("message" in outcome) {
                    commit.messages.push(outcome.message);
                    commit.rosterRev = outcome.rosterRev;
                }
                const seq =
                    "message" in outcome
                        ? outcome.message.seq
                        : outcome.storedSeq;
                return {
                    ack: { id, seq, status: "sent" } as const,
                    acknowledge,
                };
            },
        );
        await this.#services.announcer.messagesSent([...commits.values()]);
        for (const { ack, acknowledge } of acks) acknowledge(ack);
    }
}

function rowOf({ message, sessionId }: Waiting): object {
    const writtenMs = Date.parse(message.writtenAt ?? "");
    const text = message.text === "" ? undefined : message.text;
    return {
        ...message,
        mentions: message.mentions?.length ? message.mentions : undefined,
        searchText: text && foldForSearch(text),
        sessionId,
        text,
        writtenAt:
            writtenMs >= 0 && writtenMs < latestTimeMs
                ? new Date(writtenMs)
                : undefined,
    };
}
