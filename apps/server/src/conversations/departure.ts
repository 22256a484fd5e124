import type { Queries } from "../database/database";
import type { LockedConversation } from "./changes";
import type { Member, SystemEvent } from "@care-chat/protocol";

import { successorOf } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { amendGroup, appendSystemLine, lockConversations } from "./changes";
import { overseeGroups, readMembers } from "./views";

/** Takes a member out of a locked group and hands it on if it was theirs. With nobody left, it is archived. */
export async function depart(
    db: Queries,
    group: LockedConversation,
    members: Member[],
    userId: string,
    event: SystemEvent,
): Promise<void> {
    await appendSystemLine(db, group.id, event);
    if (group.ownerId === userId) {
        const heirId = successorOf(members, userId)?.userId;
        if (heirId)
            await amendGroup(
                db,
                group.id,
                { ownerId: heirId },
                { type: "succeeded", userId: heirId },
            );
        else
            await db
                .updateTable("conversations")
                .set({ ownerId: null })
                .where("id", "=", group.id)
                .execute();
    }
    // Last, because someone who leaves cannot reach the group afterwards.
    await callFunction(db, "drop_member", group.id, userId);
}

/** Run by an admin. Returns the groups as they were before. */
export async function leaveAllGroups(
    db: Queries,
    userId: string,
): Promise<LockedConversation[]> {
    await overseeGroups(db);
    const joined = await db
        .selectFrom("memberships")
        .innerJoin("conversations", "conversations.id", "conversationId")
        .select("conversationId")
        .where("userId", "=", userId)
        .where("type", "=", "group")
        .execute();
    const groups = await lockConversations(
        db,
        joined.map(({ conversationId }) => conversationId),
    );
    for (const group of groups) {
        const members = await readMembers(db, group);
        if (members.some((member) => member.userId === userId))
            await depart(db, group, members, userId, {
                type: "deactivated",
                userId,
            });
    }
    return groups;
}
