import { limits } from "@care-chat/protocol";

import fc from "fast-check";
import { expect, test } from "vitest";

import { advance, idle, isRunning } from "../recording";
import { levelOf, waveformOf } from "../waveform";

const heard = (durationMs) => ({ durationMs, level: 50, type: "heard" });
const release = (heldMs) => ({ heldMs, type: "release" });
const drag = (left, up) => ({ left, type: "drag", up });
const saved = { type: "saved", uri: "file:///note" };

function play(events) {
    return events.reduce(
        (before, event) => {
            const step = advance(
                before.state,
                typeof event === "string" ? { type: event } : event,
            );
            return { notice: step.notice ?? before.notice, state: step.state };
        },
        { state: idle },
    );
}

test.each([
    [
        "releasing leads to review",
        ["press", heard(1000), release(1200), saved],
        "review",
    ],
    [
        "under a second is too short",
        ["press", heard(999), release(1200)],
        "idle",
        "tooShort",
    ],
    ["a tap locks", ["press", release(299)], "handsFree"],
    ["300 ms is no tap", ["press", release(300)], "idle", "tooShort"],
    ["80 left and 60 up do nothing yet", ["press", drag(80, 60)], "holding"],
    [
        "further left cancels",
        ["press", heard(3000), drag(81, 0), release(3000)],
        "idle",
        "discarded",
    ],
    [
        "further up locks for good",
        [
            "press",
            heard(3000),
            drag(0, 61),
            drag(200, 0),
            release(3000),
            "gestureLost",
        ],
        "handsFree",
    ],
    [
        "the background cancels a hold",
        ["press", heard(3000), "background"],
        "idle",
        "discarded",
    ],
    [
        "the background pauses hands-free",
        ["lock", "background"],
        "paused",
        "interrupted",
    ],
    [
        "a call pauses hands-free",
        ["lock", "interrupted"],
        "paused",
        "interrupted",
    ],
    [
        "a pause can be stopped",
        ["lock", heard(2000), "pause", "stop", saved],
        "review",
    ],
    [
        "the limit leads to review",
        ["press", heard(limits.voiceMaxMs + 90), release(1e6), saved],
        "review",
        "limitReached",
    ],
    [
        "review outlasts the background",
        [
            "lock",
            heard(2000),
            "stop",
            "background",
            saved,
            "background",
            "press",
        ],
        "review",
    ],
    [
        "a failed send returns to review",
        ["lock", heard(2000), "stop", saved, "send", "discard", "notSent"],
        "review",
    ],
    [
        "a late refusal is still explained",
        ["press", release(500), { reason: "denied", type: "failed" }],
        "idle",
        "denied",
    ],
])("%s", (...[, events, phase, notice]) => {
    const outcome = play(events);
    expect([outcome.state.phase, outcome.notice]).toEqual([phase, notice]);
});

test("whatever happens, only the user starts the microphone, and a note is within the limits", () => {
    const anyEvent = fc.oneof(
        fc.constantFrom(
            ..."background discard gestureLost interrupted lock notSent pause press resume send sent stop"
                .split(" ")
                .map((type) => ({ type })),
            saved,
        ),
        fc.constantFrom(0, 999, 1000.4, 2 * limits.voiceMaxMs).map(heard),
        fc.nat(600).map(release),
        fc.tuple(fc.nat(100), fc.nat(100)).map((by) => drag(...by)),
    );
    fc.assert(
        fc.property(fc.array(anyEvent, { minLength: 200 }), (events) => {
            let state = idle;
            for (const event of events) {
                const before = state;
                ({ state } = advance(before, event));
                if (isRunning(state) && !isRunning(before))
                    expect(["press", "lock", "resume"]).toContain(event.type);
                if (state.note)
                    expect([limits.voiceMinMs, limits.voiceMaxMs]).toContain(
                        state.note.durationMs,
                    );
            }
        }),
    );
});

test("a waveform has 64 whole values up to 100, from any number of levels", () => {
    fc.assert(
        fc.property(fc.array(fc.nat(100), { size: "large" }), (levels) => {
            const bars = waveformOf(levels);
            expect(bars).toHaveLength(64);
            expect(bars.every((bar) => Number.isInteger(bar) && bar >= 0)).toBe(
                true,
            );
            expect(Math.max(...bars)).toBe(levels.some(Boolean) ? 100 : 0);
        }),
    );
});

test("a waveform follows the loudness over time, however quiet the speaker", () => {
    const expected = [...Array(32).fill(25), ...Array(32).fill(100)];
    for (const half of [5, 4500])
        expect(
            waveformOf([...Array(half).fill(5), ...Array(half).fill(20)]),
        ).toEqual(expected);
    expect([-Infinity, -160, -30, 0, 3].map(levelOf)).toEqual([
        0, 0, 50, 100, 100,
    ]);
});
