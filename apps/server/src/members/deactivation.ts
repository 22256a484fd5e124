import type { Caller } from "../auth/sessions";
import type { Queries } from "../database/database";
import type { Services } from "../services";
import type { User } from "@care-chat/protocol";

import { leaveAllGroups } from "../conversations/departure";
import { callFunction } from "../database/functions";
import { found, Refusal } from "../http/refusal";
import { lockDirectory, readUser } from "./directory";

export async function deactivate(
    { announcer, database }: Services,
    admin: Caller,
    userId: string,
): Promise<User> {
    const { groups, sessionIds } = await database.asUser(
        admin.id,
        async (db) => {
            await lockDirectory(db, admin.orgId, "alone");
            const user = await readUser(db, userId);
            if (user.status === "deactivated")
                return { groups: [], sessionIds: [] };
            if (!(await hasAdminBesides(db, userId)))
                throw new Refusal("last_admin");
            // In this order, because admins who deactivate themselves lose their rights with the last step.
            const groups = await leaveAllGroups(db, userId);
            return {
                groups,
                sessionIds: await callFunction<string[]>(
                    db,
                    "deactivate_user",
                    userId,
                ),
            };
        },
    );
    announcer.sessionsEnded(sessionIds);
    await announcer.memberChanged(userId);
    for (const group of groups) await announcer.conversationChanged(group);
    return found(
        await callFunction<null | User>(
            database.anonymous,
            "directory_entry",
            userId,
        ),
    );
}

async function hasAdminBesides(db: Queries, userId: string): Promise<boolean> {
    const other = await db
        .selectFrom("users")
        .select("id")
        .where("isAdmin", "=", true)
        .where("status", "=", "active")
        .where("id", "<>", userId)
        .limit(1)
        .executeTakeFirst();
    return other !== undefined;
}
