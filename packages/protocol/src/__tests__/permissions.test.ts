import { expect, test } from "vitest";

import { canDeleteMessage, canEditMessage, limits, successorOf } from "..";

const [sender, owner, admin, member] = [
    { id: "s" },
    { id: "o" },
    { id: "a", isAdmin: true },
    { id: "m" },
];
const group = { ownerId: "o", type: "group" };
const message = {
    confirmation: null,
    createdAt: new Date(0).toISOString(),
    deleted: false,
    kind: "text",
    senderId: "s",
};
const whoMayDelete = (place, subject) =>
    [sender, owner, admin, member]
        .filter((actor) => canDeleteMessage(actor, place, subject))
        .map(({ id }) => id);

test("only the sender edits, for 15 minutes, and never a request for confirmation", () => {
    expect(canEditMessage(sender, message, limits.editWindowMs)).toBe(true);
    expect(canEditMessage(sender, message, limits.editWindowMs + 1)).toBe(
        false,
    );
    expect(canEditMessage(admin, message, 0)).toBe(false);
    expect(
        canEditMessage(
            sender,
            { ...message, confirmation: { confirmed: 0, withdrawnAt: null } },
            0,
        ),
    ).toBe(false);
});

test("who may delete depends on the chat and on confirmations", () => {
    expect(whoMayDelete(group, message)).toEqual(["s", "o", "a"]);
    expect(whoMayDelete({ ownerId: null, type: "direct" }, message)).toEqual([
        "s",
    ]);
    expect(
        whoMayDelete(group, {
            ...message,
            confirmation: { confirmed: 1, withdrawnAt: null },
        }),
    ).toEqual(["o", "a"]);
    expect(whoMayDelete(group, { ...message, kind: "system" })).toEqual([]);
});

test("the earliest active member succeeds the owner, and a pending one only if nobody is active", () => {
    const members = [
        { status: "active", userId: "o" },
        { status: "invited", userId: "p" },
        { status: "active", userId: "m" },
    ];
    expect(successorOf(members, "o").userId).toBe("m");
    expect(successorOf(members.slice(0, 2), "o").userId).toBe("p");
    expect(successorOf(members.slice(0, 1), "o")).toBeUndefined();
});
