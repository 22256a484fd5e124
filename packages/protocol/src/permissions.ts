import type { ConversationOutline, Member } from "./conversations";
import type { User } from "./members";
import type { Message } from "./messages";

import { limits } from "./limits";

// The app uses these to choose what to offer; the server uses them to decide.
type Actor = Pick<User, "id" | "isAdmin">;
type Place = Pick<ConversationOutline, "ownerId" | "type">;
type Subject = Pick<
    Message,
    "confirmation" | "createdAt" | "deleted" | "kind" | "senderId"
>;

/** Covers the name, description, members, owner and pin. */
export function canManageGroup(actor: Actor, conversation: Place): boolean {
    return (
        conversation.type === "group" &&
        (actor.isAdmin || conversation.ownerId === actor.id)
    );
}

export function canEditMessage(
    actor: Actor,
    message: Subject,
    now: number,
): boolean {
    return (
        message.senderId === actor.id &&
        message.kind === "text" &&
        !message.deleted &&
        message.confirmation === null &&
        now - Date.parse(message.createdAt) <= limits.editWindowMs
    );
}

/** Colleagues may have acted on a confirmed message, so its sender cannot make it vanish. */
export function mustWithdrawInstead(
    actor: Actor,
    { confirmation, senderId }: Subject,
): boolean {
    return (
        senderId === actor.id &&
        confirmation !== null &&
        (confirmation.confirmed > 0 || confirmation.withdrawnAt !== null)
    );
}

export function canDeleteMessage(
    actor: Actor,
    conversation: Place,
    message: Subject,
): boolean {
    if (message.kind === "system" || message.deleted) return false;
    // Once the group has been told, whoever manages it can remove their own too, such as a photo in the wrong chat.
    if (mustWithdrawInstead(actor, message))
        return (
            canManageGroup(actor, conversation) &&
            !ownsOpenRequest(actor, message)
        );
    return message.senderId === actor.id || canManageGroup(actor, conversation);
}

/** Covers reminding and withdrawing. */
export function ownsOpenRequest(actor: Actor, message: Subject): boolean {
    return (
        message.senderId === actor.id &&
        message.confirmation?.withdrawnAt === null
    );
}

/** Who owns a group once `leavingId` has gone: the earliest-joined active member, failing that a pending one. */
export function successorOf<T extends Pick<Member, "status" | "userId">>(
    membersInJoiningOrder: readonly T[],
    leavingId: string,
): T | undefined {
    const staying = membersInJoiningOrder.filter(
        ({ userId }) => userId !== leavingId,
    );
    return staying.find(({ status }) => status === "active") ?? staying[0];
}
