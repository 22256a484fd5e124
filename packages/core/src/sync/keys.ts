import type { QueryKey } from "@tanstack/react-query";

type ChatPart =
    | "confirmations"
    | "detail"
    | "file"
    | "message"
    | "search"
    | "shared"
    | "timeline";

/** Everything cached about one chat shares a prefix, so that leaving it drops all of it at once. */
export const keys = {
    avatar: (storageKey: string): QueryKey => ["avatar", storageKey],
    chat: (
        conversationId: string,
        ...rest: [] | [ChatPart, ...string[]]
    ): QueryKey => ["chat", conversationId, ...rest],
    chats: ["chats"],
    directory: ["directory"],
    groups: ["groups"],
} as const;

export function readChatKey([scope, conversationId, part]: QueryKey):
    undefined | { conversationId: string; part: ChatPart } {
    return scope === "chat"
        ? { conversationId: conversationId as string, part: part as ChatPart }
        : undefined;
}
