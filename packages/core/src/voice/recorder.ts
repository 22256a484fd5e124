import type { OutgoingFile } from "../outbox/entry";
import type { Result } from "../result";
import type { Microphone, Take } from "./microphone";
import type { Recording, RecordingEvent, RecordingNotice } from "./recording";

import { atom } from "nanostores";
import pLimit from "p-limit";

import { attempt } from "../result";
import { advance, idle, isLive, isRunning } from "./recording";
import { levelOf } from "./waveform";

const pollMs = 100;

/** One use of the microphone, from the press on. Opening takes a moment, so the take comes later. */
interface Session {
    poll?: ReturnType<typeof setInterval>;
    take?: Take;
}

/** Keeps the microphone doing what the state says, and nothing else. */
export class Recorder {
    readonly $state = atom<Recording>(idle);

    // A take is closed before the next one opens.
    private readonly inTurn = pLimit(1);
    private readonly microphone: Microphone;
    private readonly onNotice: (notice: RecordingNotice) => void;
    private session: Session | undefined;

    constructor(
        microphone: Microphone,
        onNotice: (notice: RecordingNotice) => void,
    ) {
        this.microphone = microphone;
        this.onNotice = onNotice;
    }

    dispatch(event: RecordingEvent): void {
        const before = this.$state.get();
        const { notice, state } = advance(before, event);
        this.$state.set(state);
        if (notice) this.onNotice(notice);
        if (state.phase === before.phase) return;
        if (!isLive(state)) this.close();
        else if (this.session) this.align();
        else this.open();
        if (before.phase === "review" && state.phase === "idle")
            this.discard(before.note.uri);
    }

    /** Phones restart a paused microphone on returning to the foreground, so call this then. */
    align(): void {
        const take = this.session?.take;
        if (!take) return;
        const shouldRun = isRunning(this.$state.get());
        try {
            if (take.read().isRunning === shouldRun) return;
            if (shouldRun) take.run();
            else take.pause();
        } catch {
            // What was heard so far goes to review.
            this.dispatch(
                take.read().durationMs > 0
                    ? { type: "stop" }
                    : { reason: "unavailable", type: "failed" },
            );
        }
    }

    /** Hands the recording in review to `queue`. Unless that succeeds, it stays in review. */
    async send(
        queue: (file: OutgoingFile) => Promise<Result<unknown>>,
    ): Promise<Result<unknown> | undefined> {
        const state = this.$state.get();
        if (state.phase !== "review") return undefined;
        const { note } = state;
        this.dispatch({ type: "send" });
        const encoded = await attempt(() => this.microphone.encode(note.uri));
        const result = encoded.ok
            ? await queue({
                  ...note,
                  ...encoded.value,
                  fileName: "voice-message.m4a",
                  kind: "audio",
                  mimeType: "audio/mp4",
              })
            : encoded;
        this.dispatch({ type: result.ok ? "sent" : "notSent" });
        if (encoded.ok && encoded.value.uri !== note.uri)
            this.discard(result.ok ? note.uri : encoded.value.uri);
        return result;
    }

    private open(): void {
        const session: Session = {};
        this.session = session;
        void this.inTurn(async () => {
            const opened = await attempt(() => this.microphone.open());
            const take = opened.ok ? opened.value : "unavailable";
            if (typeof take === "string") {
                if ((this.session ?? session) === session)
                    this.dispatch({ reason: take, type: "failed" });
                return;
            }
            session.take = take;
            if (this.session !== session) return;
            session.poll = setInterval(() => {
                this.listen(take);
            }, pollMs);
            this.align();
        });
    }

    private listen(take: Take): void {
        if (!isRunning(this.$state.get())) {
            this.align();
            return;
        }
        const { decibels, durationMs, isRunning: isHeard } = take.read();
        this.dispatch(
            isHeard
                ? { durationMs, level: levelOf(decibels), type: "heard" }
                : { type: "interrupted" },
        );
    }

    private close(): void {
        const { session } = this;
        if (!session) return;
        this.session = undefined;
        clearInterval(session.poll);
        const closing = this.$state.get();
        void this.inTurn(async () => {
            const { take } = session;
            if (!take) return;
            const closed = await attempt(() => take.close());
            const isWanted =
                closing.phase === "stopping" && this.$state.get() === closing;
            if (isWanted)
                this.dispatch(
                    closed.ok
                        ? { type: "saved", uri: closed.value }
                        : { reason: "lost", type: "failed" },
                );
            else if (closed.ok) this.discard(closed.value);
        });
    }

    private discard(uri: string): void {
        void attempt(() => this.microphone.discard(uri));
    }
}
