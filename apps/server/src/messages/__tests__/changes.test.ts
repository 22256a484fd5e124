import { routes } from "@care-chat/protocol";

import { expect, onTestFinished, test, vi } from "vitest";

import {
    add,
    at,
    change,
    createGroup,
    expectContiguous,
    ids,
    received,
    refusal,
    remove,
    say,
    serverForFile,
    settle,
    staff,
    systemLines,
    uploaded,
    view,
} from "../../__tests__/ward";
import { FileStore } from "../../media/file-store";

const server = serverForFile();
const edit = (person, message, text) =>
    person.call(routes.editMessage, { ...at(message), body: { text } });
const search = (person, chat, q, more?) =>
    person.call(routes.searchMessages, { ...at(chat), query: { q, ...more } });
const updates = (person) =>
    received(person, "message:updated").flatMap(({ messages }) => messages);

test("one's own text can be edited for a while", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    const mentions = [anna, chiara].map(({ displayName, id }) => ({
        label: displayName,
        userId: id,
    }));
    const message = await say(ben, group, {
        mentions,
        text: "@Anna @Chiara bed 3",
    });
    const edited = await edit(ben, message, "@Anna bed 4");
    expect(edited).toMatchObject({
        editedAt: expect.any(String),
        mentions: [mentions[0]],
        rev: 3,
        seq: 2,
    });
    await settle(chiara);
    expect(received(chiara, "message:updated")).toEqual([
        { conversationId: group.id, fromRev: 2, messages: [edited], toRev: 3 },
    ]);
    expect([
        (await search(anna, group, "bed 3")).items,
        (await search(anna, group, "bed 4")).items,
    ]).toEqual([[], [edited]]);

    expect(await refusal(edit(anna, message, "Not mine"))).toBe("edit_refused");
    await server.sql(
        "update messages set created_at = now() - interval '16 minutes' where id = $1",
        [message.id],
    );
    expect(await refusal(edit(ben, message, "Too late"))).toBe("edit_refused");
});

test("deleting leaves who and when, and removes the text, files, pin and requests", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    const file = await uploaded(server, ben, "file", "Secret.pdf");
    const message = await say(ben, group, {
        attachmentIds: [file.id],
        kind: "media",
        needsConfirmation: true,
        text: "A secret",
    });
    await change(anna, group, { pinnedMessageId: message.id });
    const removal = vi.spyOn(FileStore.prototype, "remove");
    onTestFinished(() => removal.mockRestore());

    expect(await refusal(chiara.call(routes.deleteMessage, at(message)))).toBe(
        "forbidden",
    );
    const deleted = await anna.call(routes.deleteMessage, at(message));
    expect(deleted).toMatchObject({
        attachments: [],
        confirmation: null,
        deleted: true,
        deletedBy: anna.id,
        text: null,
    });
    expect(await ben.call(routes.deleteMessage, at(message))).toEqual(deleted);
    expect(removal.mock.calls.flat(2)).toContain(file.storageKey);
    const left = await server.sql(
        "select m::text from messages m union all select a::text from attachments a",
    );
    expect(JSON.stringify(left)).not.toMatch(/secret/iu);

    await settle(chiara);
    expect(updates(chiara)).toEqual([deleted]);
    expect(await view(chiara, group)).toMatchObject({
        awaitingConfirmationIds: [],
        lastMessage: { system: { type: "unpinned" } },
        pinnedMessageId: null,
        rev: expectContiguous(chiara, group),
    });
});

test("a request to confirm counts the members at sending, less those who leave, and can only be withdrawn", async () => {
    const [admin, anna, ben, chiara, dev, eva, late] = await staff(
        server,
        "Admin",
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
        "Eva",
        "Late",
    );
    const group = await createGroup(anna, [ben, chiara, dev, eva]);
    const request = await say(anna, group, {
        needsConfirmation: true,
        text: "New dose for bed 4",
    });
    const second = await say(anna, group, {
        needsConfirmation: true,
        text: "Fire drill",
    });
    const act = (person, route) => person.call(route, at(request));
    await add(anna, group, [late], true);
    expect((await view(ben, group)).awaitingConfirmationIds).toEqual(
        ids([request, second]),
    );
    expect((await view(late, group)).awaitingConfirmationIds).toEqual([]);

    await Promise.all(
        [ben, ben, chiara].map((person) => act(person, routes.confirmMessage)),
    );
    expect((await act(anna, routes.getMessage)).confirmation).toEqual({
        asked: 4,
        confirmed: 2,
        withdrawnAt: null,
    });
    expect((await view(ben, group)).awaitingConfirmationIds).toEqual([
        second.id,
    ]);
    for (const [person, route] of [
        [late, routes.confirmMessage],
        [anna, routes.confirmMessage],
        [ben, routes.remindOutstanding],
        [ben, routes.withdrawMessage],
    ])
        expect(await refusal(act(person, route))).toBe("forbidden");
    expect(await refusal(edit(anna, request, "Other dose"))).toBe(
        "edit_refused",
    );
    expect(await refusal(act(anna, routes.deleteMessage))).toBe(
        "already_confirmed",
    );

    await remove(chiara, group, chiara);
    await remove(admin, group, dev);
    expect((await act(late, routes.listConfirmations)).items).toEqual([
        { confirmedAt: expect.any(String), userId: ben.id },
        { confirmedAt: null, userId: eva.id },
    ]);
    await act(anna, routes.remindOutstanding);
    const withdrawn = await act(anna, routes.withdrawMessage);
    expect(withdrawn).toMatchObject({
        confirmation: {
            asked: 2,
            confirmed: 1,
            withdrawnAt: expect.any(String),
        },
        text: "New dose for bed 4",
    });
    expect(await act(anna, routes.withdrawMessage)).toEqual(withdrawn);
    expect(await refusal(act(eva, routes.confirmMessage))).toBe("forbidden");

    await settle(eva);
    expect(
        updates(eva).findLast(({ id }) => id === second.id).confirmation.asked,
    ).toBe(2);
    expect(
        (await systemLines(eva, group)).slice(-2).map(({ type }) => type),
    ).toEqual(["reminded", "withdrew"]);
    expect(await view(eva, group)).toMatchObject({
        awaitingConfirmationIds: [second.id],
        rev: expectContiguous(eva, group),
    });
    // Anna owns the group.
    expect(await act(anna, routes.deleteMessage)).toMatchObject({
        deleted: true,
        text: null,
    });
});

test("search finds every word in texts and file names, whatever the case and accents, a page at a time", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    const names = await say(
        anna,
        group,
        "Łukasz visits Frau MÜLLER, Straße 5; ПРИВЕТ",
    );
    await say(anna, group, "Beds 15 and 51");
    const dose = await say(anna, group, "Use 5% cream from C:\\store");
    const file = await say(anna, group, {
        attachmentIds: [(await uploaded(server, anna, "file", "Rota.pdf")).id],
        kind: "media",
    });
    for (const [q, hits] of [
        ["muller lukasz", [names]],
        ["strasse", [names]],
        ["привет", [names]],
        ["5", [dose, names]],
        ["%", [dose]],
        ["\\", [dose]],
        ["_", []],
        [" ", []],
        ["rota", [file]],
    ])
        expect(ids((await search(ben, group, q)).items), q).toEqual(ids(hits));

    const rounds = await Promise.all(
        Array.from({ length: 52 }, () => say(anna, group, "Round done")),
    );
    const newest = await search(ben, group, "round");
    const rest = await search(ben, group, "round", {
        before: newest.items.at(-1).seq,
    });
    expect([newest.hasMore, rest.hasMore]).toEqual([true, false]);
    expect(ids([...newest.items, ...rest.items])).toEqual(
        ids(rounds.toReversed()),
    );
});
