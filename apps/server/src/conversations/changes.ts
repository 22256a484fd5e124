import type { Queries } from "../database/database";
import type { Tables } from "../database/tables";
import type { SystemEvent } from "@care-chat/protocol";

import { anyOf, callFunction } from "../database/functions";

/** A conversation as it stood when its lock was taken. */
export type LockedConversation = Tables["conversations"];

/**
 * Every writer starts here. It locks in id order, so writers cannot deadlock, and only then reads which of the
 * conversations the user can still reach, so nobody acts on a membership that ended while they waited.
 */
export async function lockConversations(
    db: Queries,
    ids: string[],
): Promise<LockedConversation[]> {
    const live = db
        .selectFrom("conversations")
        .where("id", "=", anyOf(ids))
        .where("memberCount", ">", 0)
        .orderBy("id");
    await live.select("id").forNoKeyUpdate().execute();
    return live.selectAll().execute();
}

export async function appendSystemLine(
    db: Queries,
    conversationId: string,
    event: SystemEvent,
): Promise<void> {
    await callFunction(
        db,
        "append_system_line",
        conversationId,
        JSON.stringify(event),
    );
}

/** Changes a group and says so in the chat. */
export async function amendGroup(
    db: Queries,
    id: string,
    change: Partial<
        Pick<
            LockedConversation,
            "description" | "name" | "ownerId" | "pinnedMessageId"
        >
    >,
    event: SystemEvent,
): Promise<void> {
    await db
        .updateTable("conversations")
        .set(change)
        .where("id", "=", id)
        .execute();
    await appendSystemLine(db, id, event);
}
