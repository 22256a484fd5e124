import type { Context } from "../context";
import type { MediaCache } from "../media/media-cache";
import type { Timelines } from "../messages/timelines";
import type { Unsubscribe } from "../platform";
import type { Result } from "../result";
import type { OutboxEntry, OutgoingMessage } from "./entry";
import type { OutboxStore } from "./store";
import type { ReadableAtom } from "nanostores";

import { limits, messageSendSchema } from "@care-chat/protocol";

import { createNanoEvents } from "nanoevents";

import { backoffMs } from "../lifetime";
import { attempt, Failure } from "../result";
import { Delivery } from "./delivery";
import { entryFor, payloadOf } from "./entry";

/** A busy server acknowledges a message a moment before it emits it. */
const echoGraceMs = 1000;

/** One chat's turn-taking: a single message in flight, and a pause after a passing failure. */
interface Lane {
    cancelPause?: undefined | Unsubscribe;
    failures: number;
    inFlight?: undefined | { controller: AbortController; id: string };
}

/** Sends what the user wrote: in order within a chat, once, and across restarts. */
export class Outbox {
    readonly $entries: ReadableAtom<readonly OutboxEntry[]>;
    readonly events = createNanoEvents<{
        failed: (entry: OutboxEntry) => void;
    }>();

    private readonly beingStored = new Set<string>();
    private readonly context: Context;
    private readonly delivery: Delivery;
    private readonly lanes = new Map<string, Lane>();
    private readonly media: MediaCache;
    /** A sent entry stays in view until its chat's timeline has reached this `seq`. */
    private readonly sentAt = new Map<string, number>();
    private readonly store: OutboxStore;
    private readonly timelines: Timelines;

    constructor(
        context: Context,
        store: OutboxStore,
        timelines: Timelines,
        media: MediaCache,
    ) {
        this.$entries = store.$entries;
        this.context = context;
        this.delivery = new Delivery(context, store, media.$progress);
        this.media = media;
        this.store = store;
        this.timelines = timelines;
        timelines.events.on("changed", () => {
            this.hideArrived();
        });
        context.feed.listen(({ messages }) => {
            // Seeing one's own message is as good as the ack, which may have been lost.
            for (const { id, senderId, seq } of messages)
                if (senderId === context.userId) this.markSent(id, seq);
        });
        context.lifetime.own(() => {
            for (const lane of this.lanes.values())
                lane.inFlight?.controller.abort();
        });
    }

    /** Succeeds once the message is safe on this device; only then may the composer let go of it. */
    send(message: OutgoingMessage): Promise<Result<string>> {
        return attempt(async () => {
            const position = (this.$entries.get().at(-1)?.position ?? 0) + 1;
            const entry = entryFor(
                message,
                position,
                this.context.platform.crypto.randomUuid,
            );
            assertSendable(entry);
            const files = message.files ?? [];
            const giveBackFiles = this.media.adopt(entry, files);
            this.beingStored.add(entry.id);
            try {
                await this.store.add(entry, files);
            } catch (error) {
                giveBackFiles();
                throw error;
            } finally {
                this.beingStored.delete(entry.id);
                this.advance(entry.conversationId);
            }
            return entry.id;
        });
    }

    retry(id: string): void {
        const entry = this.store.get(id);
        if (entry?.localStatus !== "failed") return;
        this.store.update(id, () => ({ failure: null, localStatus: "queued" }));
        this.advance(entry.conversationId);
    }

    /** Halts an unsent message and keeps it as a failed one, to be retried or discarded. */
    stop(id: string): void {
        const entry = this.store.get(id);
        if (!entry) return;
        this.fail(id, new Failure("cancelled"));
        this.abort(entry);
    }

    /** Cancels or deletes an unsent message. One that had already reached the server comes back as sent. */
    async discard(id: string): Promise<void> {
        const entry = this.store.get(id);
        if (!entry) return;
        this.store.hide(id);
        this.abort(entry);
        this.media.forgetMessage(entry.conversationId, id);
        await this.store.erase(entry);
    }

    /** Call on connecting. */
    flush(): void {
        for (const lane of this.lanes.values()) {
            lane.cancelPause?.();
            lane.cancelPause = undefined;
        }
        for (const conversationId of new Set(
            this.$entries.get().map((entry) => entry.conversationId),
        )) {
            this.advance(conversationId);
        }
    }

    private advance(conversationId: string): void {
        const lane = this.lanes.get(conversationId) ?? { failures: 0 };
        this.lanes.set(conversationId, lane);
        if (
            lane.inFlight ||
            lane.cancelPause ||
            !this.context.connection.isOnline()
        )
            return;
        const next = this.$entries
            .get()
            .find(
                (entry) =>
                    entry.conversationId === conversationId &&
                    entry.localStatus === "queued",
            );
        if (next && !this.beingStored.has(next.id))
            void this.deliver(lane, next);
    }

    private async deliver(lane: Lane, entry: OutboxEntry): Promise<void> {
        const { conversationId, id } = entry;
        const controller = new AbortController();
        lane.inFlight = { controller, id };
        const outcome = await attempt(() =>
            this.delivery.deliver(entry, controller.signal),
        );
        lane.inFlight = undefined;
        if (this.context.lifetime.hasEnded()) return;

        if (outcome.ok || controller.signal.aborted) {
            lane.failures = 0;
            if (outcome.ok) this.markSent(id, outcome.value);
        } else if (outcome.failure.isPassing) {
            this.store.update(id, () => ({ localStatus: "queued" }));
            lane.cancelPause = this.context.lifetime.after(
                backoffMs(lane.failures++),
                () => {
                    lane.cancelPause = undefined;
                    this.advance(conversationId);
                },
            );
        } else {
            this.fail(id, outcome.failure);
            this.events.emit("failed", entry);
        }
        this.advance(conversationId);
    }

    private fail(id: string, { message }: Failure): void {
        this.store.update(id, () => ({
            failure: message,
            localStatus: "failed",
        }));
    }

    private markSent(id: string, seq: number): void {
        const entry = this.store.get(id);
        if (!entry) return;
        this.store.update(id, () => ({ failure: null, localStatus: "sent" }));
        this.abort(entry);
        this.sentAt.set(id, seq);
        this.hideArrived();
        if (this.sentAt.has(id))
            this.context.lifetime.after(echoGraceMs, () => {
                this.timelines.catchUpTo(entry.conversationId, seq);
            });
    }

    private hideArrived(): void {
        for (const [id, seq] of this.sentAt) {
            const entry = this.store.get(id);
            if (
                entry &&
                (this.timelines.get(entry.conversationId)?.rev ?? Infinity) <
                    seq
            )
                continue;
            this.sentAt.delete(id);
            this.store.hide(id);
        }
    }

    private abort({ conversationId, id }: OutboxEntry): void {
        const inFlight = this.lanes.get(conversationId)?.inFlight;
        if (inFlight?.id === id) inFlight.controller.abort();
    }
}

function assertSendable(entry: OutboxEntry): void {
    const { error } = messageSendSchema.safeParse(payloadOf(entry));
    if (error)
        throw new Failure("invalid_input", {
            message: error.issues[0]?.message,
        });
    for (const { sizeBytes } of entry.attachments) {
        if (sizeBytes === 0) throw new Failure("file_empty");
        if (sizeBytes > limits.fileBytes) throw new Failure("file_too_large");
    }
}
