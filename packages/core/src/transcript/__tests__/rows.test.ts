import { expect, test } from "vitest";

import { rowsOf } from "..";

const messages = [
    ["ben", 0],
    ["ben", 1],
    ["ben", 20],
    ["anna", 21],
    ["ben", 58],
    ["ben", 61],
].map(([senderId, minute], index) => ({
    createdAt: new Date(2027, 0, 4, 23, minute).toISOString(),
    kind: "text",
    senderId,
    seq: index + 1,
}));
const reading = { hasOlder: false, readerId: "anna" };
const seqsWhere = (flag, options) =>
    rowsOf(messages, { ...reading, ...options })
        .filter((row) => row[flag])
        .map(({ message }) => message.seq);

test("a run ends with its sender, a long pause or the day", () => {
    expect(seqsWhere("startsRun")).toEqual([1, 3, 4, 5, 6]);
    expect(seqsWhere("startsDay")).toEqual([1, 6]);
});

test("the divider stands above the first unread, unless that is one's own or may not be loaded", () => {
    expect(seqsWhere("startsUnread", { lastReadSeq: 1 })).toEqual([2]);
    expect(seqsWhere("startsUnread", { lastReadSeq: 3 })).toEqual([]);
    expect(
        seqsWhere("startsUnread", { hasOlder: true, lastReadSeq: 0 }),
    ).toEqual([]);
});

test("loading an older page leaves the rows on screen as they are", () => {
    const shown = rowsOf(messages.slice(3), { ...reading, hasOlder: true });
    const all = rowsOf(messages, reading);

    expect(shown.map((row) => all.indexOf(row))).toEqual([4, 5]);
});
