import type { SocketServer } from "./rooms";
import type { MessageChanges } from "@care-chat/protocol";

/** Past this a room goes out before any other work, which slows the senders down. */
const longestWaitMs = 50;
export const longestRestMs = 10;

/**
 * Writes new messages to rooms, one room in each turn of the event loop. Socket writes are
 * most of the server's work, so what a room gains while it waits shares one frame.
 */
export class FanOut {
    readonly #io: SocketServer;
    /** Oldest first. */
    readonly #waiting = new Map<
        string,
        { changes: MessageChanges; since: number }
    >();
    #isBusy = false;

    constructor(io: SocketServer) {
        this.#io = io;
    }

    /** Each room's changes must follow on from its last. */
    add(room: string, changes: MessageChanges): void {
        const earlier = this.#waiting.get(room)?.changes;
        if (earlier) {
            earlier.messages.push(...changes.messages);
            earlier.toRev = changes.toRev;
        } else this.#waiting.set(room, { changes, since: performance.now() });
        if (!this.#isBusy) this.#takeTurn();
    }

    /** Call before anyone joins the room, or anything later is emitted to it. */
    flush(room: string): void {
        const changes = this.#waiting.get(room)?.changes;
        if (!changes) return;
        this.#waiting.delete(room);
        this.#io.local.to(room).emit("message:new", changes);
    }

    readonly #takeTurn = (): void => {
        const start = performance.now();
        this.#isBusy = false;
        for (const [room, { since }] of this.#waiting) {
            if (this.#isBusy && start - since < longestWaitMs) break;
            this.#isBusy = true;
            this.flush(room);
        }
        if (!this.#isBusy) return;
        // One large, busy room would take the whole thread, so other work gets as long as its frame took.
        const restMs = Math.min(performance.now() - start, longestRestMs);
        if (restMs < 1 || this.#waiting.size > 0) setImmediate(this.#takeTurn);
        else setTimeout(this.#takeTurn, restMs);
    };
}
