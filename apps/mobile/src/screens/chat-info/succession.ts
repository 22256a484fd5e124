import type { ConversationDetail } from "@care-chat/protocol";

import { successorOf } from "@care-chat/protocol";

import { isolated } from "../../lib/textDirection";
import { words } from "../../words";

/** Puts what becomes of the group without `leavingId` before a confirmation's message. */
export function withSuccession(
    message: string,
    { members, ownerId }: ConversationDetail,
    leavingId: string,
): string {
    const successor = successorOf(members, leavingId);
    if (!successor) return words.groups.member.archives;
    if (leavingId !== ownerId) return message;
    return `${words.groups.member.successor(isolated(successor.displayName))}\n\n${message}`;
}
