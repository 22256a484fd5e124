import { expect, onTestFinished, test, vi } from "vitest";

import {
    add as addMembers,
    createGroup,
    expectContiguous,
    heard,
    say,
    serverForFile,
    settle,
    staff,
    texts,
} from "../../__tests__/ward";
import { FanOut } from "../fan-out";

const server = serverForFile();

function listening(writeMs = 0) {
    vi.useFakeTimers({ toFake: ["performance", "setImmediate", "setTimeout"] });
    onTestFinished(vi.useRealTimers);
    const heard = [];
    const to = (room) => ({
        emit(_event, { fromRev, messages, toRev }) {
            heard.push([room, fromRev, toRev, messages]);
            vi.advanceTimersByTime(writeMs);
        },
    });
    const fanOut = new FanOut({ local: { to } });
    const add = (room, seq) =>
        fanOut.add(room, { fromRev: seq - 1, messages: [seq], toRev: seq });
    return { add, heard };
}

test("a quiet server emits at once, and a busy one joins what a room gains while it waits", () => {
    const { add, heard } = listening();

    add("night", 1);
    expect(heard).toEqual([["night", 0, 1, [1]]]);
    add("day", 1);
    add("night", 2);
    add("day", 2);
    vi.runAllTimers();

    expect(heard.slice(1)).toEqual([
        ["day", 0, 2, [1, 2]],
        ["night", 1, 2, [2]],
    ]);
});

test("after a large room's frame, other work gets as long as the frame took", () => {
    const { add, heard } = listening(6);

    add("all staff", 1);
    add("all staff", 2);
    vi.advanceTimersByTime(5);
    add("all staff", 3);
    vi.advanceTimersByTime(1);

    expect(heard.slice(1)).toEqual([["all staff", 1, 3, [2, 3]]]);
});

test("a waiting frame goes out before a newcomer joins the room, and before a later change", async () => {
    const [anna, ben, chiara, dawid] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Dawid",
    );
    const group = await createGroup(anna, [ben, chiara]);
    // As on an overloaded server, the room's turn never comes.
    for (const [name, schedule] of Object.entries({ setImmediate, setTimeout }))
        vi.stubGlobal(name, (work, ...args) =>
            work.name === "#takeTurn" ? undefined : schedule(work, ...args),
        );
    onTestFinished(vi.unstubAllGlobals);
    await say(anna, group, "At once");
    await say(anna, group, "Waiting");
    await settle(ben);
    expect(texts(heard(ben))).toEqual(["At once"]);

    await addMembers(anna, group, [dawid]);
    await settle(ben, dawid);

    expect(texts(heard(ben))).toEqual(["At once", "Waiting"]);
    expectContiguous(ben, group);
    expect(texts(heard(dawid))).toEqual([]);
});
