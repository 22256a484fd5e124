import type { Transfer } from "./api";

import { Failure } from "../result";

const stallMs = 30_000;
// Progress counts bytes handed to the system, whose buffers take this long to drain on a very slow link.
const replyMs = 120_000;

interface WatchedTransfer {
    onProgress: (bytes: number, isAllSent?: boolean) => void;
    signal: AbortSignal;
}

/** Ends a transfer that has stopped moving. One that moves, however slowly, has no time limit. */
export async function watchForStall<T>(
    transfer: Transfer,
    run: (watched: WatchedTransfer) => Promise<T>,
): Promise<T> {
    const controller = new AbortController();
    const abort = (): void => {
        controller.abort();
    };
    let timer = setTimeout(abort, stallMs);
    transfer.signal.addEventListener("abort", abort);
    if (transfer.signal.aborted) abort();
    try {
        return await run({
            onProgress(bytes, isAllSent) {
                clearTimeout(timer);
                timer = setTimeout(abort, isAllSent ? replyMs : stallMs);
                transfer.onProgress(bytes);
            },
            signal: controller.signal,
        });
    } catch (error) {
        if (!controller.signal.aborted) throw error;
        throw new Failure(transfer.signal.aborted ? "cancelled" : "offline");
    } finally {
        clearTimeout(timer);
        transfer.signal.removeEventListener("abort", abort);
    }
}
