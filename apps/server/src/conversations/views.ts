import type { Caller } from "../auth/sessions";
import type { Database, Queries } from "../database/database";
import type {
    Conversation,
    ConversationDetail,
    ConversationOutline,
    Member,
} from "@care-chat/protocol";

import { previewOf } from "@care-chat/protocol";

import { sql } from "kysely";

import { callFunction } from "../database/functions";
import { found } from "../http/refusal";

const outlineColumns = sql`
    c.id, c.org_id, c.type, c.name, c.description, c.owner_id, c.member_count, c.created_at,
    c.member_count = 0 as archived`;

/** Lets an admin reach groups they are not in, messages excepted, for the rest of the transaction. */
export async function overseeGroups(db: Queries): Promise<void> {
    await callFunction(db, "oversee_groups");
}

/** The reader's chats, newest first; with an id, that one alone. */
export async function readConversations(
    db: Queries,
    readerId: string,
    id?: string,
): Promise<Conversation[]> {
    const { rows } = await sql<Omit<Conversation, "lastMessagePreview">>`
        select ${outlineColumns}, c.rev,
            own.id as membership_id, own.joined_seq, own.last_read_seq, own.muted,
            (array_remove(c.pair, own.user_id))[1] as peer_id,
            (select id from messages where id = c.pinned_message_id) as pinned_message_id,
            latest.message as last_message,
            coalesce(latest.created_at, own.joined_at) as last_message_at,
            unread.count as unread_count, unread.mentioned,
            array(
                select m.id::text from confirmations asked join messages m on m.id = asked.message_id
                where asked.user_id = own.user_id and asked.conversation_id = c.id and asked.confirmed_at is null
                    and m.withdrawn_at is null
                order by m.seq) as awaiting_confirmation_ids
        from memberships own
            join conversations c on c.id = own.conversation_id
            left join lateral (
                select message_json(m) as message, m.created_at from messages m
                where m.conversation_id = c.id and m.seq > own.visible_after_seq
                order by m.seq desc limit 1) latest on true
            cross join lateral (
                select count(*)::int,
                    coalesce(bool_or(m.mentions @> ${JSON.stringify([{ userId: readerId }])}), false) as mentioned
                from messages m
                where m.conversation_id = c.id and m.seq > own.last_read_seq
                    and m.sender_id <> own.user_id and m.kind <> 'system' and m.deleted_at is null) unread
        where own.user_id = ${readerId} ${id ? sql`and own.conversation_id = ${id}` : sql``}
        order by last_message_at desc, c.id`.execute(db);
    return rows.map((row) => ({
        ...row,
        lastMessagePreview: row.lastMessage ? previewOf(row.lastMessage) : "",
    }));
}

/** In the order of joining. */
export function readMembers(
    db: Queries,
    chat: Pick<ConversationOutline, "id" | "ownerId">,
): Promise<Member[]> {
    return db
        .selectFrom("memberships")
        .innerJoin("users", "users.id", "memberships.userId")
        .select([
            "userId",
            "displayName",
            "jobRole",
            "status",
            "joinedAt",
            sql<
                Member["role"]
            >`case user_id when ${chat.ownerId} then 'owner' else 'member' end`.as(
                "role",
            ),
        ])
        .where("conversationId", "=", chat.id)
        .orderBy("joiningOrder")
        .execute();
}

export function readDetail(
    database: Database,
    caller: Caller,
    id: string,
): Promise<ConversationDetail> {
    return database.readAsUser(caller.id, async (db) => {
        const [own] = await readConversations(db, caller.id, id);
        const chat = own ?? found((await readOverseenGroups(db, id))[0]);
        return { ...chat, members: await readMembers(db, chat) };
    });
}

/** The live groups that an admin manages, by name; with an id, that one alone. */
export async function readOverseenGroups(
    db: Queries,
    id?: string,
): Promise<ConversationOutline[]> {
    await overseeGroups(db);
    const { rows } = await sql<ConversationOutline>`
        select ${outlineColumns} from conversations c
        where c.type = 'group' and c.member_count > 0 ${id ? sql`and c.id = ${id}` : sql``}
        order by lower(c.name), c.id`.execute(db);
    return rows;
}
