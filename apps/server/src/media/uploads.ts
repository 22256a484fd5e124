import type { Database } from "../database/database";
import type { FileStore } from "./file-store";
import type { Prepared } from "./prepare";
import type { Received } from "./receive";
import type { Upload, User } from "@care-chat/protocol";

import { randomUUID } from "node:crypto";

import { foldForSearch } from "@care-chat/protocol";

import { Refusal } from "../http/refusal";
import { prepare } from "./prepare";

export interface MediaServices {
    database: Database;
    files: FileStore;
}

type Keys = Omit<Upload, "id">;

/** Turns a received file into an upload that its owner can attach. A repeated id gets the first one back. */
export async function storeUpload(
    { database, files }: MediaServices,
    uploader: Pick<User, "id" | "orgId">,
    received: Received,
): Promise<Upload> {
    const id = received.fields.id ?? randomUUID();
    const { facts, keys } = await keep(files, received);

    // Should this fail, the files wait for the sweep: the row may have been committed all the same.
    const upload = await database.asUser(uploader.id, async (db) => {
        await db
            .insertInto("attachments")
            .values({
                ...facts,
                ...keys,
                id,
                orgId: uploader.orgId,
                searchName: foldForSearch(facts.fileName),
                uploaderId: uploader.id,
            })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        return db
            .selectFrom("attachments")
            .select(["id", "storageKey", "thumbKey"])
            .where("id", "=", id)
            .where("uploaderId", "=", uploader.id)
            .executeTakeFirst();
    });

    if (upload?.storageKey !== keys.storageKey)
        await files.remove([keys.storageKey, keys.thumbKey]);
    if (!upload) throw new Refusal("id_taken");
    return upload;
}

/** Leaves on disk only what the returned keys name: never a photo as it arrived. */
async function keep(
    files: FileStore,
    { fields, key }: Received,
): Promise<{ facts: Prepared["facts"]; keys: Keys }> {
    let storageKey = key;
    try {
        const { facts, picture } = await prepare(files.pathOf(key), fields);
        if (picture) {
            await files.remove([key]);
            storageKey = await files.save(picture.jpeg);
        }
        const thumbKey = picture?.thumbnail
            ? await files.save(picture.thumbnail)
            : null;
        return { facts, keys: { storageKey, thumbKey } };
    } catch (error) {
        await files.remove([storageKey]);
        throw error;
    }
}
