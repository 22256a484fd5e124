import { randomUUID } from "node:crypto";

import { limits, routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import {
    at,
    createGroup,
    expectContiguous,
    heard,
    ids,
    onDevice,
    openDirect,
    page,
    received,
    say,
    serverForFile,
    settle,
    staff,
    texts,
    uploaded,
    view,
} from "../../__tests__/ward";

const server = serverForFile();
const numbers = (from, to) =>
    Array.from({ length: to - from + 1 }, (_, index) => from + index);

test("a message reaches both sides before its ack, and a repeat stores nothing", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const message = {
        id: randomUUID(),
        text: "<b>Gave 5 mg</b>",
        writtenAt: "2027-01-05T23:30:00+01:00",
    };
    const ack = await say(anna, chat, message);
    expect(anna.events.slice(-2).map(({ name }) => name)).toEqual([
        "message:new",
        "message:ack",
    ]);
    expect(await anna.send(chat.id, message)).toEqual(ack);
    expect(await ben.send(chat.id, message)).toMatchObject({
        reason: "id_taken",
    });

    const { items } = await page(ben, chat);
    expect(items).toMatchObject([
        {
            ...message,
            senderId: anna.id,
            seq: 1,
            writtenAt: "2027-01-05T22:30:00.000Z",
        },
    ]);
    expect(heard(ben)).toEqual(items);
    expect(await view(ben, chat)).toMatchObject({
        lastMessagePreview: message.text,
        unreadCount: 1,
    });
});

test("sends that arrive together share commits, keep one order, and do not suffer from bad neighbours", async () => {
    const people = await staff(server, "Anna", "Ben", "Chiara");
    const [anna, ben, chiara] = people;
    const group = await createGroup(anna, [ben, chiara]);
    const elsewhere = await say(ben, await openDirect(ben, anna), "Elsewhere");
    const awkward = [
        [{ text: "a".repeat(limits.textLength + 1) }, "invalid_input"],
        [{ text: "nul \0" }, "invalid_input"],
        [{ text: "half \ud83d" }, "invalid_input"],
        [{ text: " \n" }, "invalid_input"],
        [{ id: "not an id", text: "x" }, "invalid_input"],
        [{ kind: "system", text: "x" }, "invalid_input"],
        [{ conversationId: randomUUID(), text: "x" }, "not_found"],
        [{ replyToId: elsewhere.id, text: "x" }, "reply_target_missing"],
        [
            { attachmentIds: [randomUUID()], kind: "media" },
            "attachment_missing",
        ],
        [{ text: "😀".repeat(limits.textLength) }, undefined],
        [{ text: "x", writtenAt: "0000-01-01T00:00:00+23:59" }, undefined],
    ];
    const burst = (person) =>
        numbers(1, 150).map((n) =>
            say(person, group, `${person.displayName} ${n}`),
        );
    const bursts = [...burst(anna), ...burst(chiara)];
    const acks = await Promise.all(
        awkward.map(([fields]) => ben.send(group.id, fields)),
    );
    await Promise.all(bursts);
    expect(acks.map(({ reason }) => reason)).toEqual(
        awkward.map(([, reason]) => reason),
    );

    await settle(...people);
    expect(
        texts(heard(chiara)).filter((text) => text.startsWith("Anna")),
    ).toEqual(numbers(1, 150).map((n) => `Anna ${n}`));
    for (const person of people) {
        expect(expectContiguous(person, group)).toBe(303);
        expect(heard(person).filter(({ id }) => id !== elsewhere.id)).toEqual(
            heard(chiara),
        );
    }
    expect(received(chiara, "message:new").length).toBeLessThan(150);
});

test("attachments keep their order, and must be the sender's own unsent uploads of the right kind", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const files = await Promise.all(
        ["image", "file", "image", "audio", "avatar"].map((kind) =>
            uploaded(server, anna, kind),
        ),
    );
    const reason = async (person, kind, uploads) =>
        (await person.send(chat.id, { attachmentIds: ids(uploads), kind }))
            .reason;
    const set = [files[2], files[0], files[1]];
    expect(await reason(ben, "media", set)).toBe("attachment_missing");
    expect(await reason(anna, "voice", [files[0]])).toBe("invalid_input");
    expect(await reason(anna, "media", [files[0], files[4]])).toBe(
        "invalid_input",
    );
    expect(await reason(anna, "media", set)).toBeUndefined();
    expect(await reason(anna, "media", set)).toBe("attachment_missing");
    expect((await view(ben, chat)).lastMessagePreview).toBe("📎 3 files");
    expect(await reason(anna, "voice", [files[3]])).toBeUndefined();
    await settle(ben);
    expect(heard(ben).map(({ attachments }) => ids(attachments))).toEqual([
        ids(set),
        [files[3].id],
    ]);
});

test("history pages in every direction, and `since` follows changes", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const [first] = await Promise.all(
        numbers(1, 120).map((n) => say(anna, chat, `Note ${n}`)),
    );
    await anna.call(routes.editMessage, {
        ...at(first),
        body: { text: "Edited" },
    });
    for (const [query, seqs, hasMore, hasNewer, rev = 121] of [
        [{}, numbers(71, 120), true, false],
        [{ before: 71 }, numbers(21, 70), true, true],
        [{ before: 51 }, numbers(1, 50), false, true],
        [{ before: 0 }, [], false, true],
        [{ after: 10 }, numbers(11, 60), true, true],
        [{ after: 70 }, numbers(71, 120), false, false],
        [{ around: 60 }, numbers(36, 85), true, true],
        [{ around: 3 }, numbers(1, 50), false, true],
        [{ around: 118 }, numbers(71, 120), true, false],
        [{ since: 0 }, numbers(2, 51), true, false, 51],
        [{ since: 110 }, [...numbers(111, 120), 1], false, false],
        [{ since: 121 }, [], false, false],
    ]) {
        const { items, ...rest } = await page(ben, chat, query);
        expect(
            { ...rest, seqs: items.map(({ seq }) => seq) },
            JSON.stringify(query),
        ).toEqual({ hasMore, hasNewer, rev, seqs });
    }
});

test("unread counts others' messages, muted or not; the position follows the user and never moves back", async () => {
    const [anna, ben, chiara, outsider] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Outsider",
    );
    const tablet = await onDevice(server, ben);
    const group = await createGroup(anna, [ben, chiara]);
    expect(
        await ben.call(routes.updateMembership, {
            ...at(group),
            body: { muted: true },
        }),
    ).toMatchObject({ muted: true });
    const [bens, outsiders] = [ben, outsider].map(({ displayName, id }) => ({
        label: displayName,
        userId: id,
    }));
    const mention = await say(anna, group, {
        mentions: [bens, outsiders],
        text: "@Ben @Outsider",
    });
    await say(ben, group, "Own");
    await say(anna, group, "Unread");
    await anna.call(
        routes.deleteMessage,
        at(await say(anna, group, "Deleted")),
    );
    expect((await ben.call(routes.getMessage, at(mention))).mentions).toEqual([
        bens,
    ]);
    expect(await view(ben, group)).toMatchObject({
        mentioned: true,
        unreadCount: 2,
    });
    expect(await view(chiara, group)).toMatchObject({
        mentioned: false,
        muted: false,
        unreadCount: 3,
    });

    const read = (seq) =>
        ben.socket.emitWithAck("message:read", {
            conversationId: group.id,
            seq,
        });
    expect([await read(mention.seq), await read(0)]).toEqual([{}, {}]);
    expect(await view(tablet, group)).toMatchObject({
        lastReadSeq: mention.seq,
        mentioned: false,
        unreadCount: 1,
    });
    await settle(tablet, chiara);
    expect(
        [chiara, ben, tablet].map(
            (device) => received(device, "conversation:updated").length,
        ),
    ).toEqual([1, 2, 3]);

    await read(1_000_000);
    await say(anna, group, "After reading past the end");
    expect((await view(ben, group)).unreadCount).toBe(1);

    await ben.socket.emitWithAck("typing", { conversationId: group.id });
    await settle(tablet, chiara);
    expect(received(chiara, "typing")).toEqual([
        { conversationId: group.id, userId: ben.id },
    ]);
    expect(received(tablet, "typing")).toEqual([]);
});
