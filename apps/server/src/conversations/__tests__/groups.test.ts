import { randomUUID } from "node:crypto";

import { limits, routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import {
    add,
    at,
    change,
    createGroup,
    expectContiguous,
    heard,
    ids,
    openDirect,
    page,
    received,
    refusal,
    remove,
    say,
    serverForFile,
    settle,
    staff,
    systemLines,
    texts,
    uploaded,
    view,
} from "../../__tests__/ward";

const server = serverForFile();
const chatsOf = async (person) =>
    (await person.call(routes.listConversations)).items;

test("a new group reaches every member at once, in the order picked", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [chiara, anna, ben], {
        description: " Nights \n",
        name: "  Ward 3\nNight ",
    });
    expect(group).toMatchObject({
        description: "Nights",
        memberCount: 3,
        name: "Ward 3 Night",
        ownerId: anna.id,
    });
    expect(group.members.map(({ role, userId }) => [userId, role])).toEqual([
        [anna.id, "owner"],
        [chiara.id, "member"],
        [ben.id, "member"],
    ]);
    await settle(anna, ben, chiara);
    for (const person of [anna, ben, chiara]) {
        expect(received(person, "conversation:updated")).toEqual([
            { conversationId: group.id },
        ]);
        expect(heard(person)).toMatchObject([
            {
                senderId: anna.id,
                system: { name: "Ward 3 Night", type: "created" },
            },
        ]);
        expect(await chatsOf(person)).toMatchObject([
            { id: group.id, unreadCount: 0 },
        ]);
    }
});

test("three taps on Create make one group, and nobody else can claim its id", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const id = randomUUID();
    const replies = await Promise.all(
        [1, 2, 3].map(() => createGroup(anna, [ben, chiara], { id })),
    );
    expect(ids(replies)).toEqual([id, id, id]);
    expect(await chatsOf(ben)).toMatchObject([{ id, rev: 1 }]);
    expect(await refusal(createGroup(ben, [anna, chiara], { id }))).toBe(
        "id_taken",
    );
});

test("a pair has one direct chat, which cannot be left or managed and turns read-only on deactivation", async () => {
    const [admin, ben, chiara] = await staff(server, "Admin", "Ben", "Chiara");
    const [chat, same] = await Promise.all([
        openDirect(ben, chiara),
        openDirect(chiara, ben),
    ]);
    expect([same.id, same.peerId, chat.peerId]).toEqual([
        chat.id,
        ben.id,
        chiara.id,
    ]);
    await settle(chiara);
    expect(received(chiara, "conversation:updated")).toEqual([
        { conversationId: chat.id },
    ]);
    expect(await refusal(remove(ben, chat, ben))).toBe("forbidden");
    expect(await refusal(add(ben, chat, [admin]))).toBe("forbidden");
    expect(await refusal(view(admin, chat))).toBe("not_found");
    expect(await refusal(openDirect(ben, ben))).toBe("invalid_input");

    await say(chiara, chat, "Last shift today");
    await admin.call(routes.deactivateMember, at(chiara));
    expect(await ben.send(chat.id, "Goodbye")).toMatchObject({
        reason: "read_only",
    });
    expect(await openDirect(ben, chiara)).toMatchObject({
        id: chat.id,
        lastMessagePreview: "Last shift today",
    });
    expect(await refusal(openDirect(admin, chiara))).toBe("unknown_member");
});

test("bad requests and members without the right change nothing", async () => {
    const [anna, ben, chiara, dev] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const [stranger] = await staff(server, "Stranger");
    const group = await createGroup(anna, [ben, chiara]);
    const refusals = await Promise.all(
        [
            createGroup(anna, [ben, chiara], { name: " \u200b " }),
            createGroup(anna, [ben, chiara], {
                name: "🌙".repeat(limits.groupNameLength + 1),
            }),
            createGroup(anna, [ben, ben]),
            createGroup(anna, [anna, ben]),
            createGroup(anna, [ben, stranger]),
            add(anna, group, [dev, stranger]),
            change(anna, group, { name: "Renamed", ownerId: dev.id }),
            change(ben, group, { name: "Mine" }),
            add(ben, group, [dev]),
            remove(ben, group, chiara),
            ben.call(routes.listGroups),
            remove(anna, group, dev),
        ].map(refusal),
    );
    expect(refusals).toEqual([
        ...Array(4).fill("invalid_input"),
        ...Array(3).fill("unknown_member"),
        ...Array(4).fill("forbidden"),
        "not_found",
    ]);
    expect(await view(anna, group)).toEqual(group);
    expect(await chatsOf(anna)).toHaveLength(1);
});

test("every change is one system line that reaches members in order, and a repeat is none", async () => {
    const [anna, ben, chiara, dev] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const group = await createGroup(anna, [ben, chiara]);
    const { id: messageId } = await say(anna, group, "Handover at 7");
    for (let repeat = 0; repeat < 2; repeat++) {
        await change(anna, group, {
            description: "Nights",
            name: "Ward 4",
            pinnedMessageId: messageId,
        });
        await add(anna, group, [ben, dev]);
    }
    await change(anna, group, { ownerId: ben.id, pinnedMessageId: null });
    await remove(ben, group, dev);
    await remove(ben, group, ben);

    const lines = [
        { name: "Ward 3 Night", type: "created" },
        { name: "Ward 4", type: "renamed" },
        { type: "described" },
        { messageId, type: "pinned" },
        { sharedHistory: false, type: "added", userIds: [dev.id] },
        { type: "unpinned" },
        { type: "madeOwner", userId: ben.id },
        { type: "removed", userId: dev.id },
        { type: "left" },
        { type: "succeeded", userId: anna.id },
    ];
    expect(await systemLines(chiara, group)).toEqual(lines);
    await settle(chiara);
    expect(heard(chiara).flatMap(({ system }) => system ?? [])).toEqual(lines);
    expect(await view(chiara, group)).toMatchObject({
        memberCount: 2,
        ownerId: anna.id,
        rev: expectContiguous(chiara, group),
        unreadCount: 1,
    });
});

test("a removed member gets nothing more, is refused, and loses the chat", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    const old = await say(ben, group, "Before");
    await remove(anna, group, ben);
    await say(anna, group, "After");
    await anna.socket.emitWithAck("typing", { conversationId: group.id });

    expect(await ben.send(group.id, "Still here?")).toMatchObject({
        reason: "not_found",
        status: "failed",
    });
    expect(await ben.send(group.id, { id: old.id, text: "Before" })).toEqual(
        old,
    );
    expect(await refusal(ben.call(routes.getMessage, at(old)))).toBe(
        "not_found",
    );
    expect(await chatsOf(ben)).toEqual([]);
    expect(texts(heard(ben))).toEqual(["Before"]);
    expect(received(ben, "typing")).toEqual([]);
    expect(received(ben, "conversation:updated")).toHaveLength(2);
});

test("ownership skips the deactivated and the pending, and the last to leave archives the group", async () => {
    const [admin, anna, ben, chiara, dev] = await staff(
        server,
        "Admin",
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const { user: pending } = await admin.call(routes.inviteMember, {
        body: { email: "pending@groups.example", jobRole: "" },
    });
    const group = await createGroup(anna, [ben, pending, chiara]);
    await admin.call(routes.deactivateMember, at(ben));
    await remove(anna, group, anna);
    expect(await add(chiara, group, [dev])).toMatchObject({
        members: [
            { status: "invited" },
            { role: "owner", userId: chiara.id },
            { userId: dev.id },
        ],
    });

    await admin.call(routes.deactivateMember, at(chiara));
    expect((await systemLines(dev, group)).slice(-2)).toEqual([
        { type: "deactivated", userId: chiara.id },
        { type: "succeeded", userId: dev.id },
    ]);
    await remove(dev, group, pending);
    await remove(dev, group, dev);
    expect((await admin.call(routes.listGroups)).items).toEqual([]);
    expect(await refusal(add(admin, group, [admin]))).toBe("not_found");
});

test("history starts at joining, unless shared, and never before the sharer's own", async () => {
    const [anna, ben, chiara, dev, eva, finn] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
        "Eva",
        "Finn",
    );
    const group = await createGroup(anna, [ben, chiara]);
    const early = await say(anna, group, "Early secret");
    await change(anna, group, { pinnedMessageId: early.id });
    await add(anna, group, [dev]);
    await add(anna, group, [eva], true);
    await say(anna, group, { replyToId: early.id, text: "Later" });
    await change(anna, group, { ownerId: dev.id });
    await add(dev, group, [finn], true);
    await anna.call(routes.editMessage, {
        ...at(early),
        body: { text: "Early secret, edited" },
    });

    expect(texts((await page(eva, group)).items)).toEqual([
        "Early secret, edited",
        "Later",
    ]);
    expect(await view(eva, group)).toMatchObject({
        pinnedMessageId: early.id,
        unreadCount: 1,
    });
    await settle(dev, finn);
    for (const person of [dev, finn]) {
        const seen = await Promise.all([
            view(person, group),
            ...[{}, { since: 0 }, { around: early.seq }, { after: 0 }].map(
                (query) => page(person, group, query),
            ),
            person.call(routes.searchMessages, {
                ...at(group),
                query: { q: "secret" },
            }),
        ]);
        expect(JSON.stringify([seen, person.events])).not.toContain("secret");
        expect(seen[0]).toMatchObject({
            pinnedMessageId: null,
            rev: expectContiguous(person, group),
        });
        expect(texts(seen[1].items)).toEqual(["Later"]);
        expect(
            await person.send(group.id, { replyToId: early.id, text: "?" }),
        ).toMatchObject({ reason: "reply_target_missing" });
    }

    const { membershipId } = await view(ben, group);
    await remove(ben, group, ben);
    await add(dev, group, [ben]);
    expect((await view(ben, group)).membershipId).not.toBe(membershipId);
    expect(texts((await page(ben, group)).items)).toEqual([]);
});

test("an admin manages a group from outside and reads none of it, even after joining", async () => {
    const [admin, anna, ben, chiara, dev] = await staff(
        server,
        "Admin",
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const group = await createGroup(anna, [ben, chiara]);
    const photo = await uploaded(server, anna);
    const secret = await say(anna, group, {
        attachmentIds: [photo.id],
        kind: "media",
        text: "A secret",
    });

    const seen = [
        await admin.call(routes.listGroups),
        await change(admin, group, { name: "Ward 5" }),
        await add(admin, group, [dev], true),
        await remove(admin, group, anna),
        await view(admin, group),
    ];
    expect(seen.at(-1)).toMatchObject({
        memberCount: 3,
        name: "Ward 5",
        ownerId: ben.id,
    });
    expect(seen.at(-1)).not.toHaveProperty("lastMessage");
    expect(await refusal(page(admin, group))).toBe("not_found");
    expect(
        await refusal(change(admin, group, { pinnedMessageId: secret.id })),
    ).toBe("not_found");

    seen.push(
        await add(admin, group, [admin], true),
        await page(admin, group),
        await page(dev, group),
    );
    await settle(admin, dev);
    expect(JSON.stringify([seen, admin.events, dev.events])).not.toContain(
        "secret",
    );
    expect((await systemLines(ben, group)).at(-1)).toEqual({
        sharedHistory: false,
        type: "added",
        userIds: [admin.id],
    });
});
