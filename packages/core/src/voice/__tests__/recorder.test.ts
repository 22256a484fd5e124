import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { Recorder } from "..";
import { Failure } from "../../result";

function setUp() {
    const disk = new Set();
    const notices = [];
    const takes = [];
    const microphone = {
        discard: async (uri) => void disk.delete(uri),
        encode: vi.fn(async (uri) => {
            disk.add(`${uri}.m4a`);
            return { sizeBytes: 9, uri: `${uri}.m4a` };
        }),
        async open() {
            await new Promise((resolve) => setTimeout(resolve, 250));
            const uri = `take-${takes.length}`;
            let durationMs = 0;
            const take = {
                async close() {
                    Object.assign(take, { isOpen: false, isRunning: false });
                    disk.add(uri);
                    return uri;
                },
                isOpen: true,
                isRunning: false,
                pause: () => (take.isRunning = false),
                read: () => ({
                    decibels: -30,
                    durationMs,
                    isRunning: take.isRunning,
                }),
                run: vi.fn(() => (take.isRunning = true)),
            };
            setInterval(() => (durationMs += take.isRunning ? 100 : 0), 100);
            takes.push(take);
            return take;
        },
    };
    const recorder = new Recorder(microphone, (notice) => notices.push(notice));
    async function act(type, thenMs = 0) {
        recorder.dispatch({ type });
        await vi.advanceTimersByTimeAsync(thenMs);
        return recorder.$state.get();
    }
    return { act, disk, microphone, notices, recorder, takes };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("pauses do not count, and sending leaves only the outbox's file", async () => {
    const { act, disk, recorder, takes } = setUp();
    await act("lock", 5250);
    await act("pause", 60_000);
    await act("resume", 5000);
    await act("stop");
    expect(takes[0].isOpen).toBe(false);

    const queue = vi.fn(async () => ({ ok: true }));
    await Promise.all([recorder.send(queue), recorder.send(queue)]);
    expect(queue).toHaveBeenCalledExactlyOnceWith({
        durationMs: 10_000,
        fileName: "voice-message.m4a",
        kind: "audio",
        mimeType: "audio/mp4",
        sizeBytes: 9,
        uri: "take-0.m4a",
        waveform: Array(64).fill(100),
    });
    expect(recorder.$state.get().phase).toBe("idle");
    expect([...disk]).toEqual(["take-0.m4a"]);
});

test("a failed conversion or save keeps the recording until it is discarded", async () => {
    const { act, disk, microphone, recorder } = setUp();
    await act("lock", 2000);
    const inReview = await act("stop");
    const refuse = async () => ({
        failure: new Failure("unexpected"),
        ok: false,
    });

    microphone.encode.mockRejectedValueOnce(new Error("No encoder"));
    for (const queue of [expect.unreachable, refuse]) {
        expect(await recorder.send(queue)).toMatchObject({ ok: false });
        expect(recorder.$state.get()).toEqual(inReview);
        expect([...disk]).toEqual(["take-0"]);
    }
    await act("discard");
    expect(disk.size).toBe(0);
});

test("a recording cancelled before the microphone opened never runs, and the next gets its own", async () => {
    const { act, disk, takes } = setUp();
    await act("press", 100);
    await act("gestureLost");
    await act("lock", 2000);
    expect(takes[0].run).not.toHaveBeenCalled();
    expect(takes.map(({ isOpen }) => isOpen)).toEqual([false, true]);
    expect((await act("stop")).note.uri).toBe("take-1");
    expect([...disk]).toEqual(["take-1"]);
});

test("a microphone that cannot resume gives up what it has heard", async () => {
    const { act, takes } = setUp();
    await act("lock", 2250);
    await act("pause");
    takes[0].run.mockImplementation(() => {
        throw new Error("Unplugged");
    });
    expect((await act("resume")).note.durationMs).toBe(2000);
});

test("a microphone that cannot start is reported and closed", async () => {
    const { act, disk, notices, takes } = setUp();
    await act("lock");
    await act("pause", 500);
    takes[0].run.mockImplementation(() => {
        throw new Error("In use");
    });
    expect((await act("resume")).phase).toBe("idle");
    expect([notices, takes[0].isOpen, disk.size]).toEqual([
        ["unavailable"],
        false,
        0,
    ]);
});
