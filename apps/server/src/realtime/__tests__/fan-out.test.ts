import { setImmediate as nextTurn } from "node:timers/promises";

import { expect, test } from "vitest";

import { FanOut } from "../fan-out";

function listening() {
    const heard = [];
    const to = (room) => ({
        emit: (_event, { fromRev, messages, toRev }) =>
            heard.push([room, fromRev, toRev, messages]),
    });
    const fanOut = new FanOut({ local: { to } });
    const add = (room, seq) =>
        fanOut.add(room, { fromRev: seq - 1, messages: [seq], toRev: seq });
    return { add, fanOut, heard };
}

test("a quiet server emits at once, and a busy one joins what a room gains while it waits", async () => {
    const { add, heard } = listening();

    add("night", 1);
    expect(heard).toEqual([["night", 0, 1, [1]]]);
    add("day", 1);
    add("night", 2);
    add("day", 2);
    await nextTurn();
    await nextTurn();

    expect(heard.slice(1)).toEqual([
        ["day", 0, 2, [1, 2]],
        ["night", 1, 2, [2]],
    ]);
});

test("a flushed room gets its messages before the flush returns, and only once", async () => {
    const { add, fanOut, heard } = listening();
    add("night", 1);
    add("night", 2);

    fanOut.flush("night");
    expect(heard).toHaveLength(2);
    await nextTurn();
    expect(heard).toHaveLength(2);
});
