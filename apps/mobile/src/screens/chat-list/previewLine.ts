import type { Conversation, User } from "@care-chat/protocol";

import { previewOf } from "@care-chat/protocol";

import { systemLine } from "../../lib/systemLine";
import { isolated } from "../../lib/textDirection";
import { words } from "../../words";

/** What a row says about its last message: "Ben: On my way", "Anna added Chiara". */
export function previewLine(
    { lastMessage, type }: Pick<Conversation, "lastMessage" | "type">,
    readerId: string,
    personOf: (userId: string) => undefined | User,
): string {
    if (!lastMessage) return words.chatList.noMessages;
    const { deleted, senderId, system } = lastMessage;
    const nameOf = (userId: string): string =>
        words.chatList.shortName(
            personOf(userId)?.displayName ?? words.chatList.someone,
        );
    if (system)
        return systemLine(system, { actorId: senderId, nameOf, readerId });
    const preview = previewOf(lastMessage);
    if (deleted) return preview;
    if (senderId === readerId)
        return words.chatList.from(words.common.you, isolated(preview));
    return type === "group"
        ? words.chatList.from(isolated(nameOf(senderId)), isolated(preview))
        : preview;
}
