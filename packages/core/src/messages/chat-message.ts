import type { OutboxEntry } from "../outbox/entry";
import type { Attachment, Message } from "@care-chat/protocol";

export type ChatAttachment = Omit<Attachment, "storageKey"> & {
    /** Null until uploaded. */
    storageKey: null | string;
};

/** What a bubble draws: a stored message, or one from the outbox in the same shape. */
export interface ChatMessage extends Omit<Message, "attachments"> {
    attachments: ChatAttachment[];
    /** Why it failed, in words fit to show. */
    failure?: null | string;
    /** Present only on a message from the outbox, whose `seq` and `rev` mean nothing. */
    localStatus?: OutboxEntry["localStatus"];
}

// An unchanged entry gives the same object, so its bubble does not draw again.
const drawn = new WeakMap<OutboxEntry, ChatMessage>();

function asChatMessage(entry: OutboxEntry, senderId: string): ChatMessage {
    const message = drawn.get(entry) ?? {
        attachments: entry.attachments,
        confirmation: entry.needsConfirmation
            ? { asked: 0, confirmed: 0, withdrawnAt: null }
            : null,
        conversationId: entry.conversationId,
        createdAt: entry.writtenAt,
        deleted: false,
        deletedAt: null,
        deletedBy: null,
        editedAt: null,
        failure: entry.failure,
        id: entry.id,
        kind: entry.kind,
        localStatus: entry.localStatus,
        mentions: entry.mentions,
        replyToId: entry.replyToId,
        rev: 0,
        senderId,
        seq: Infinity,
        system: null,
        text: entry.text,
        writtenAt: entry.writtenAt,
    };
    drawn.set(entry, message);
    return message;
}

/** Stored messages, then those still on their way. One whose ack was lost is in both, and shows once. */
export function withOutbox(
    stored: Message[],
    entries: readonly OutboxEntry[],
    userId: string,
): ChatMessage[] {
    if (entries.length === 0) return stored;
    const storedIds = new Set(stored.map(({ id }) => id));
    return [
        ...stored,
        ...entries
            .filter(({ id }) => !storedIds.has(id))
            .map((entry) => asChatMessage(entry, userId)),
    ];
}
