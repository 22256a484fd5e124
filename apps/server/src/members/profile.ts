import type { Caller } from "../auth/sessions";
import type { Queries } from "../database/database";
import type { Services } from "../services";
import type { Me, ProfileChange } from "@care-chat/protocol";

import { foldForSearch } from "@care-chat/protocol";

import { anyOf } from "../database/functions";
import { Refusal } from "../http/refusal";
import { userColumns } from "./directory";

export async function readMe(db: Queries, userId: string): Promise<Me> {
    const me = await db
        .selectFrom("users")
        .innerJoin("organisations", "organisations.id", "users.orgId")
        .select([
            ...userColumns,
            "alertsForDirect",
            "alertsForGroups",
            "organisations.name as orgName",
        ])
        .where("users.id", "=", userId)
        .executeTakeFirst();
    if (!me) throw new Refusal("session_expired");
    return me;
}

export async function changeProfile(
    { announcer, database, files }: Services,
    caller: Caller,
    change: ProfileChange,
): Promise<Me> {
    const { before, me, staleKeys } = await database.asUser(
        caller.id,
        async (db) => {
            await db
                .selectFrom("users")
                .select("id")
                .where("id", "=", caller.id)
                .forNoKeyUpdate()
                .execute();
            const before = await readMe(db, caller.id);
            const staleKeys =
                change.avatarKey === undefined
                    ? []
                    : await keepOnlyAvatar(db, caller, change.avatarKey);
            await db
                .updateTable("users")
                .set({
                    ...change,
                    searchName: foldForSearch(
                        change.displayName ?? before.displayName,
                    ),
                    searchRole: foldForSearch(change.jobRole ?? before.jobRole),
                })
                .where("id", "=", caller.id)
                .execute();
            return { before, me: await readMe(db, caller.id), staleKeys };
        },
    );
    if (me.rev !== before.rev) await announcer.memberChanged(me.id);
    await files.remove(staleKeys);
    return me;
}

/** Deletes the user's other avatar uploads, which nothing else sweeps, and returns their files' keys. */
async function keepOnlyAvatar(
    db: Queries,
    caller: Caller,
    avatarKey: null | string,
): Promise<(null | string)[]> {
    const uploads = await db
        .selectFrom("attachments")
        .select(["id", "storageKey", "thumbKey"])
        .where("messageId", "is", null)
        .where("kind", "=", "avatar")
        .where("uploaderId", "=", caller.id)
        .execute();
    const stale = uploads.filter(({ storageKey }) => storageKey !== avatarKey);
    if (avatarKey !== null && stale.length === uploads.length)
        throw new Refusal("attachment_missing");
    await db
        .deleteFrom("attachments")
        .where("id", "=", anyOf(stale.map(({ id }) => id)))
        .execute();
    return stale.flatMap(({ storageKey, thumbKey }) => [storageKey, thumbKey]);
}
