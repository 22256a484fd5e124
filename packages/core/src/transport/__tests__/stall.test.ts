import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { watchForStall } from "../stall";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startTransfer() {
    const user = new AbortController();
    const transfer = { user };
    transfer.outcome = watchForStall(
        { onProgress() {}, signal: user.signal },
        ({ onProgress, signal }) =>
            new Promise((resolve, reject) => {
                Object.assign(transfer, { finish: resolve, onProgress });
                signal.addEventListener("abort", () =>
                    reject(new Error("aborted")),
                );
            }),
    ).catch((failure) => failure.code);
    return transfer;
}

test("a transfer that keeps moving is never cut off", async () => {
    const transfer = startTransfer();
    for (let bytes = 1; bytes <= 200; bytes++) {
        await vi.advanceTimersByTimeAsync(25_000);
        transfer.onProgress(bytes, bytes === 200);
    }
    await vi.advanceTimersByTimeAsync(90_000);
    transfer.finish("stored");
    expect(await transfer.outcome).toBe("stored");
});

test("a transfer that stops moving ends as a connection failure", async () => {
    const transfer = startTransfer();
    transfer.onProgress(1);
    await vi.advanceTimersByTimeAsync(31_000);
    expect(await transfer.outcome).toBe("offline");
});

test("the user's cancel is told apart from a stall", async () => {
    const transfer = startTransfer();
    transfer.user.abort();
    expect(await transfer.outcome).toBe("cancelled");
});
