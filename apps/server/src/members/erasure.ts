import type { Queries } from "../database/database";

import { foldForSearch } from "@care-chat/protocol";

import { sql } from "kysely";

const anonymousName = "Former colleague";

/**
 * Leaves a deactivated person's messages, which belong to the team's record, under no name, and frees their address.
 * Run it as the owner. Returns the keys of the files to remove once it is committed.
 */
export async function eraseMember(
    db: Queries,
    userId: string,
): Promise<string[]> {
    await db
        .updateTable("users")
        .set({
            avatarKey: null,
            displayName: anonymousName,
            email: `${userId}@erased.invalid`,
            isAdmin: false,
            jobRole: "",
            searchName: foldForSearch(anonymousName),
            searchRole: "",
        })
        .where("id", "=", userId)
        .execute();
    await sql`delete from passwords where user_id = ${userId}`.execute(db);
    return keysOf(
        await db
            .deleteFrom("attachments")
            .where("uploaderId", "=", userId)
            .where("messageId", "is", null)
            .returning(["storageKey", "thumbKey"])
            .execute(),
    );
}

/** Leaves no row of the organisation. Otherwise like `eraseMember`. */
export async function eraseOrganisation(
    db: Queries,
    orgId: string,
): Promise<string[]> {
    await sql`set local statement_timeout = 0`.execute(db);
    const files = await db
        .deleteFrom("attachments")
        .where("orgId", "=", orgId)
        .returning(["storageKey", "thumbKey"])
        .execute();
    // Every other table follows one of these two by cascade.
    await db.deleteFrom("conversations").where("orgId", "=", orgId).execute();
    await db.deleteFrom("users").where("orgId", "=", orgId).execute();
    await db.deleteFrom("organisations").where("id", "=", orgId).execute();
    return keysOf(files);
}

function keysOf(
    files: { storageKey: string; thumbKey: null | string }[],
): string[] {
    return files
        .flatMap(({ storageKey, thumbKey }) => [storageKey, thumbKey])
        .filter((key) => key !== null);
}
