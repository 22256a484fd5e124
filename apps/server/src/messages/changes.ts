import type { Caller } from "../auth/sessions";
import type { LockedConversation } from "../conversations/changes";
import type { Queries } from "../database/database";
import type { Tables } from "../database/tables";
import type { Services } from "../services";
import type { Message, MessageEdit } from "@care-chat/protocol";
import type { UpdateObject } from "kysely";

import {
    canDeleteMessage,
    canEditMessage,
    foldForSearch,
    mustWithdrawInstead,
} from "@care-chat/protocol";

import { sql } from "kysely";

import { lockConversations } from "../conversations/changes";
import { unpin } from "../conversations/groups";
import { found, Refusal } from "../http/refusal";
import { readMessage } from "./history";

/** A message and its locked conversation, inside the transaction that changes them. */
export interface MessageChange {
    caller: Caller;
    conversation: LockedConversation;
    db: Queries;
    message: Message;
}

export const now = sql<string>`clock_timestamp()`;

/** Runs a change under the conversation's lock, tells the members once it is committed, and returns the message. */
export async function changeMessage(
    { announcer, database }: Services,
    caller: Caller,
    id: string,
    work: (change: MessageChange) => Promise<void>,
): Promise<Message> {
    const { changed, conversation } = await database.asUser(
        caller.id,
        async (db) => {
            const { conversationId } = await readMessage(db, id);
            const conversation = found(
                (await lockConversations(db, [conversationId]))[0],
            );
            await work({
                caller,
                conversation,
                db,
                message: await readMessage(db, id),
            });
            return { changed: await readMessage(db, id), conversation };
        },
    );
    await announcer.conversationChanged(conversation);
    return changed;
}

/** Stores new values under the conversation's next number. */
export async function revise(
    { db, message }: MessageChange,
    values: UpdateObject<Tables, "messages">,
): Promise<void> {
    const { rev } = await db
        .updateTable("conversations")
        .set((eb) => ({ rev: eb("rev", "+", 1) }))
        .where("id", "=", message.conversationId)
        .returning("rev")
        .executeTakeFirstOrThrow();
    await db
        .updateTable("messages")
        .set({ ...values, rev })
        .where("id", "=", message.id)
        .execute();
}

export async function editMessage(
    change: MessageChange,
    edit: MessageEdit,
): Promise<void> {
    const { caller, message } = change;
    if (!canEditMessage(caller, message, Date.now()))
        throw new Refusal("edit_refused");
    const {
        mentions = message.mentions.filter(({ label }) =>
            edit.text.includes(`@${label}`),
        ),
        text,
    } = edit;
    await revise(change, {
        editedAt: now,
        mentions: sql`mentions_of_members(conversation_id, ${JSON.stringify(mentions)})`,
        searchText: foldForSearch(text),
        text,
    });
}

/** Leaves who deleted it and when, and nothing of what it held. */
export async function deleteMessage(
    services: Services,
    caller: Caller,
    id: string,
): Promise<Message> {
    let fileKeys: (null | string)[] = [];
    const deleted = await changeMessage(
        services,
        caller,
        id,
        async (change) => {
            const { conversation, db, message } = change;
            if (message.deleted) return;
            if (!canDeleteMessage(caller, conversation, message))
                throw new Refusal(
                    mustWithdrawInstead(caller, message)
                        ? "already_confirmed"
                        : "forbidden",
                );
            await db
                .deleteFrom("attachments")
                .where("messageId", "=", id)
                .execute();
            await db
                .deleteFrom("confirmations")
                .where("messageId", "=", id)
                .execute();
            await revise(change, {
                asked: null,
                confirmed: null,
                deletedAt: now,
                deletedBy: caller.id,
                mentions: null,
                replyToId: null,
                searchText: null,
                text: null,
                withdrawnAt: null,
            });
            if (conversation.pinnedMessageId === id)
                await unpin(db, conversation.id);
            fileKeys = message.attachments.flatMap(
                ({ storageKey, thumbKey }) => [storageKey, thumbKey],
            );
        },
    );
    await services.files.remove(fileKeys);
    return deleted;
}
