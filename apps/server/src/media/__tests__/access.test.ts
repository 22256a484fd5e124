import { utimes } from "node:fs/promises";
import path from "node:path";

import { routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import {
    add,
    at,
    createGroup,
    ids,
    refusal,
    remove,
    say,
    serverForFile,
    staff,
} from "../../__tests__/ward";
import { FileStore } from "../file-store";
import { sweepMedia } from "../sweep";
import { download, markedPhoto, storedKeys, upload } from "./fixtures";

const server = serverForFile();
const photo = await markedPhoto(60, 40).jpeg().toBuffer();
const dayMs = 24 * 3_600_000;

const attach = (person, chat, uploads) =>
    say(person, chat, {
        attachmentIds: ids(uploads),
        kind: "media",
        text: "Wound check",
    });
const grid = (person, chat, query) =>
    person.call(routes.listSharedMedia, {
        ...at(chat),
        query: { kind: "image", ...query },
    });

test("a file reaches only those who may see its message, and goes with it", async () => {
    const [anna, ben, chiara, late, informed, admin] = await staff(
        server,
        "Anna",
        "Ben",
        "Chiara",
        "Late",
        "Informed",
        "Admin",
    );
    const [stranger] = await staff(server, "Stranger");
    const group = await createGroup(anna, [ben, chiara]);
    const stored = await upload(server, anna, photo);
    const keys = [stored.storageKey, stored.thumbKey];
    async function readersAre(readers) {
        for (const person of [
            anna,
            ben,
            chiara,
            late,
            informed,
            admin,
            stranger,
        ])
            for (const key of keys)
                expect(
                    (await download(server, person, key)).status,
                    person.displayName,
                ).toBe(readers.includes(person) ? 200 : 404);
    }

    await readersAre([anna]);
    const message = await attach(anna, group, [stored]);
    await add(anna, group, [late]);
    await add(anna, group, [informed], true);
    await remove(anna, group, chiara);
    await readersAre([anna, ben, informed]);
    expect(ids((await grid(informed, group)).items)).toEqual([stored.id]);
    expect((await grid(late, group)).items).toEqual([]);
    for (const outsider of [chiara, admin, stranger])
        expect(await refusal(grid(outsider, group))).toBe("not_found");
    expect((await download(server, {}, stored.storageKey)).status).toBe(401);
    expect((await download(server, anna, "..%2F..%2Fetc")).status).toBe(404);

    await anna.call(routes.deleteMessage, at(message));
    await readersAre([]);
    expect(
        (await storedKeys(server)).filter((key) => keys.includes(key)),
    ).toEqual([]);
});

test("the grid pages newest first without splitting a message, and keeps photos and files apart", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    const photos = [];
    for (let sent = 0; sent < 8; sent++) {
        const set = await Promise.all(
            Array.from({ length: 8 }, () => upload(server, anna, photo)),
        );
        await attach(anna, group, [
            ...set,
            await upload(server, anna, "notes"),
        ]);
        photos.unshift(...set);
    }

    const first = await grid(ben, group);
    const second = await grid(ben, group, { before: first.items.at(-1).seq });
    expect([first.items.length, first.hasMore, second.hasMore]).toEqual([
        56,
        true,
        false,
    ]);
    expect(ids([...first.items, ...second.items])).toEqual(ids(photos));
    expect(first.items[0]).toMatchObject({
        caption: "Wound check",
        senderId: anna.id,
    });
    expect((await grid(ben, group, { kind: "file" })).items).toHaveLength(8);
});

test("the sweep takes week-old unattached uploads and strays, and nothing else", async () => {
    const files = new FileStore(path.join(server.dataDir, "media"));
    const sweepAfter = (days) =>
        sweepMedia(
            { database: server.database, files },
            Date.now() + days * dayMs,
        );
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    await attach(anna, group, [await upload(server, anna, photo)]);
    await upload(server, anna, photo, { kind: "avatar" });
    const olderThanDatabase = await files.save(
        Buffer.from("another database's file"),
    );
    await utimes(files.pathOf(olderThanDatabase), 1, 1);
    const lasting = await storedKeys(server);
    const forgotten = await upload(server, anna, photo);
    const waiting = await storedKeys(server);
    const stray = await files.save(Buffer.from("left by a crash"));

    await sweepAfter(0);
    expect(await storedKeys(server)).toContain(stray);
    await sweepAfter(6.9);
    expect(await storedKeys(server)).toEqual(waiting);
    await sweepAfter(7.1);
    expect(await storedKeys(server)).toEqual(lasting);
    expect(
        await anna.send(group.id, {
            attachmentIds: [forgotten.id],
            kind: "media",
        }),
    ).toMatchObject({ reason: "attachment_missing" });
});
