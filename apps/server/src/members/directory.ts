import type { Queries } from "../database/database";
import type { RouteReply, routes, User } from "@care-chat/protocol";

import { searchTerms } from "@care-chat/protocol";

import { sql } from "kysely";

import { found } from "../http/refusal";

export const userColumns = [
    "users.avatarKey",
    "users.createdAt",
    "users.displayName",
    "users.email",
    "users.id",
    "users.isAdmin",
    "users.jobRole",
    "users.orgId",
    "users.rev",
    "users.status",
] as const;

export async function readUser(db: Queries, id: string): Promise<User> {
    return found(
        await db
            .selectFrom("users")
            .select(userColumns)
            .where("id", "=", id)
            .executeTakeFirst(),
    );
}

export async function readOrganisation(
    db: Queries,
): Promise<{ directoryRev: number; name: string }> {
    return found(
        await db
            .selectFrom("organisations")
            .select(["directoryRev", "name"])
            .executeTakeFirst(),
    );
}

export async function listMembers(
    db: Queries,
    { q = "", since }: { q?: string | undefined; since?: number | undefined },
): Promise<RouteReply<typeof routes.listMembers>> {
    const { directoryRev } = await readOrganisation(db);
    const items = await db
        .selectFrom("users")
        .select(userColumns)
        .where((eb) =>
            eb.and([
                since === undefined
                    ? eb("status", "<>", "deactivated")
                    : eb("rev", ">", since),
                ...searchTerms(q).map(
                    (term) =>
                        sql<boolean>`strpos(search_name || ' ' || search_role, ${term}) > 0`,
                ),
            ]),
        )
        .orderBy("searchName")
        .orderBy("email")
        .execute();
    return { items, rev: directoryRev };
}

/**
 * Holds until the transaction ends. Those who put people into chats share it and deactivation takes it alone,
 * so nobody joins a group while being deactivated. Take it before any conversation's lock.
 */
export async function lockDirectory(
    db: Queries,
    orgId: string,
    mode: "alone" | "shared",
): Promise<void> {
    const lock =
        mode === "alone"
            ? sql`pg_advisory_xact_lock`
            : sql`pg_advisory_xact_lock_shared`;
    await sql`select ${lock}(2, hashtext(${orgId}))`.execute(db);
}
