import type { ChatMessage } from "../messages/chat-message";
import type { Conversation, User } from "@care-chat/protocol";

import {
    canDeleteMessage,
    canEditMessage,
    canManageGroup,
    mustWithdrawInstead,
    ownsOpenRequest,
} from "@care-chat/protocol";

export type MessageAction =
    | "copy"
    | "delete"
    | "discard"
    | "edit"
    | "pin"
    | "reply"
    | "retry"
    | "unpin"
    | "withdraw";

interface Situation {
    chat: Pick<Conversation, "ownerId" | "pinnedMessageId" | "type">;
    isReadOnly: boolean;
    now: number;
    reader: Pick<User, "id" | "isAdmin">;
}

/** What a message's menu offers, in order. */
export function actionsFor(
    message: ChatMessage,
    { chat, isReadOnly, now, reader }: Situation,
): MessageAction[] {
    if (message.kind === "system" || message.deleted) return [];
    const { confirmation, id, localStatus, text } = message;
    const isStored = localStatus === undefined;
    const canChange = isStored && !isReadOnly;
    const canPin = isStored && canManageGroup(reader, chat);
    const isPinned = chat.pinnedMessageId === id;
    const offers: [MessageAction, boolean][] = [
        ["retry", localStatus === "failed" && !isReadOnly],
        ["reply", canChange],
        ["copy", Boolean(text)],
        ["pin", canPin && !isPinned && !confirmation?.withdrawnAt],
        ["unpin", canPin && isPinned],
        ["edit", canChange && canEditMessage(reader, message, now)],
        ["delete", canChange && canDeleteMessage(reader, chat, message)],
        [
            "withdraw",
            canChange &&
                ownsOpenRequest(reader, message) &&
                mustWithdrawInstead(reader, message),
        ],
        ["discard", !isStored && localStatus !== "sent"],
    ];
    return offers.flatMap(([action, isOffered]) => (isOffered ? action : []));
}

/** Where the reader stands with a message that asks for confirmation. */
export function confirmationDuty(
    { confirmation, id, senderId, seq }: ChatMessage,
    chat: Pick<Conversation, "awaitingConfirmationIds" | "joinedSeq" | "rev">,
    readerId: string,
): "done" | "none" | "open" {
    const wasAsked = senderId !== readerId && seq > chat.joinedSeq;
    if (!wasAsked || confirmation?.withdrawnAt !== null) return "none";
    // A summary that has yet to hear of the message cannot list it.
    return chat.rev < seq || chat.awaitingConfirmationIds.includes(id)
        ? "open"
        : "done";
}
