import type { Queries } from "../database/database";
import type { MediaServices } from "./uploads";

import { sql } from "kysely";

const dayMs = 24 * 3_600_000;
const unattachedLifeMs = 7 * dayMs;

/** Removes uploads that were never attached, and files that a crash left without a row. Safe on several nodes at once. */
export async function sweepMedia(
    services: MediaServices,
    now = Date.now(),
): Promise<void> {
    const { database, files } = services;
    const expired = await database.asOwner((db) =>
        db
            .deleteFrom("attachments")
            .where("messageId", "is", null)
            .where("kind", "<>", "avatar")
            .where(
                "createdAt",
                "<",
                new Date(now - unattachedLifeMs).toISOString(),
            )
            .returning(["storageKey", "thumbKey"])
            .execute(),
    );
    await files.remove(
        expired.flatMap(({ storageKey, thumbKey }) => [storageKey, thumbKey]),
    );
    await removeStrays(services, now - dayMs);
}

async function removeStrays(
    { database, files }: MediaServices,
    writtenBefore: number,
): Promise<void> {
    // Files older than the database are not its strays. A start on an empty or a wrong one must not wipe them.
    const writtenAfter = await database.asOwner(firstUse);
    for await (const keys of files.list()) {
        const strays = await database.asOwner((db) => unknownKeys(db, keys));
        for (const key of strays) {
            const written = await files.writtenAt(key);
            if (
                written !== null &&
                written > writtenAfter &&
                written < writtenBefore
            )
                await files.remove([key]);
        }
    }
}

async function firstUse(db: Queries): Promise<number> {
    const { first } = await db
        .selectFrom("users")
        .select((eb) => eb.fn.min<null | string>("createdAt").as("first"))
        .executeTakeFirstOrThrow();
    return first === null ? Infinity : Date.parse(first);
}

async function unknownKeys(db: Queries, keys: string[]): Promise<string[]> {
    const { rows } = await sql<{ key: string }>`
        select key from unnest(${keys}::text[]) key
        where not exists (select from attachments where storage_key = key)
            and not exists (select from attachments where thumb_key = key)`.execute(
        db,
    );
    return rows.map((row) => row.key);
}
