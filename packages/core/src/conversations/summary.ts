import type {
    Conversation,
    Message,
    MessageChanges,
} from "@care-chat/protocol";

import { previewOf } from "@care-chat/protocol";

export interface Outcome {
    chat: Conversation;
    /** The events do not tell the whole result: the server has to be asked. */
    isStale: boolean;
}

/** Works out a chat's preview, badge and marks from its message events. */
export function applyChanges(
    chat: Conversation,
    changes: MessageChanges,
    userId: string,
): Outcome {
    if (changes.toRev <= chat.rev) return { chat, isStale: false };
    if (changes.fromRev > chat.rev) return { chat, isStale: true };
    const next = { ...chat, rev: changes.toRev };
    let isStale = false;
    for (const message of changes.messages.filter(
        ({ rev }) => rev > chat.rev,
    )) {
        if (message.seq >= (next.lastMessage?.seq ?? 0)) {
            next.lastMessage = message;
            next.lastMessageAt = message.createdAt;
            next.lastMessagePreview = previewOf(message);
        }
        if (message.seq <= chat.rev) {
            isStale ||= mayChangeMarks(chat, message);
        } else if (isFromColleague(message, userId)) {
            if (message.seq > chat.lastReadSeq) {
                next.unreadCount++;
                next.mentioned ||= message.mentions.some(
                    (mention) => mention.userId === userId,
                );
            }
            if (message.confirmation?.withdrawnAt === null) {
                next.awaitingConfirmationIds = [
                    ...next.awaitingConfirmationIds,
                    message.id,
                ];
            }
        }
    }
    return { chat: next, isStale };
}

export function isFromColleague(message: Message, userId: string): boolean {
    return (
        message.senderId !== userId &&
        message.kind !== "system" &&
        !message.deleted
    );
}

/** A colleague's confirmation, the commonest update by far, changes none of the reader's marks. */
function mayChangeMarks(
    chat: Conversation,
    { confirmation, deleted, editedAt, id, seq }: Message,
): boolean {
    if (!deleted && !editedAt && !confirmation?.withdrawnAt) return false;
    return (
        seq > chat.lastReadSeq ||
        id === chat.pinnedMessageId ||
        chat.awaitingConfirmationIds.includes(id)
    );
}

/** The badge stays where later messages remain: only the server can count those. */
export function readUpTo(chat: Conversation, seq: number): Conversation {
    if (seq <= chat.lastReadSeq) return chat;
    const isAllRead = seq >= (chat.lastMessage?.seq ?? 0);
    return {
        ...chat,
        lastReadSeq: seq,
        ...(isAllRead && { mentioned: false, unreadCount: 0 }),
    };
}

export function newestFirst(a: Conversation, b: Conversation): number {
    if (a.lastMessageAt === b.lastMessageAt) return a.id < b.id ? -1 : 1;
    return a.lastMessageAt > b.lastMessageAt ? -1 : 1;
}
