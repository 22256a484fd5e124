import type { ErrorCode } from "./errors";
import type { User } from "./members";
import type { Message, MessageSend } from "./messages";

import * as z from "zod";

import { counterSchema, idSchema } from "./text";

export const messageReadSchema = z.object({
    conversationId: idSchema,
    seq: counterSchema,
});
export type MessageRead = z.infer<typeof messageReadSchema>;

export const typingSchema = z.object({ conversationId: idSchema });
export type Typing = z.infer<typeof typingSchema>;

export type MessageAck =
    | { id: string; message: string; reason: ErrorCode; status: "failed" }
    | { id: string; seq: number; status: "sent" };

/** Takes a conversation from `fromRev` (exclusive) to `toRev`. Messages that the reader may not see are left out. */
export interface MessageChanges {
    conversationId: string;
    fromRev: number;
    messages: Message[];
    toRev: number;
}

/** Answers an event's callback, where the client gave one. */
export type EventReply = (reply: { error?: ErrorCode }) => void;

export interface ClientEvents {
    "message:read": (read: MessageRead, reply?: EventReply) => void;
    "message:send": (message: MessageSend) => void;
    typing: (typing: Typing, reply?: EventReply) => void;
}

export interface ServerEvents {
    /**
     * Something that message events do not tell has changed: name, members, pin, or the reader's own
     * membership, mute, read position or confirmations. The client reads the conversation again.
     */
    "conversation:updated": (update: { conversationId: string }) => void;
    /** Goes to the whole organisation. */
    "member:updated": (update: { user: User }) => void;
    "message:ack": (ack: MessageAck) => void;
    "message:new": (changes: MessageChanges) => void;
    "message:updated": (changes: MessageChanges) => void;
    typing: (typing: Typing & { userId: string }) => void;
}

/** Refusals that say nothing about the message itself: it stays queued and is sent again. */
export function isPassingError(code: string): boolean {
    return (
        code === "rate_limited" ||
        code === "unavailable" ||
        code === "session_expired"
    );
}

export function conversationRoom(
    orgId: string,
    conversationId: string,
): string {
    return `org:${orgId}:conv:${conversationId}`;
}
