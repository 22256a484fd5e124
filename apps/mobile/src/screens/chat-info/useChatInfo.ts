import type { Conversation, ConversationDetail } from "@care-chat/protocol";
import type { UseQueryResult } from "@tanstack/react-query";

import { useChat, useChatDetail, useMe } from "@care-chat/core/react";

export interface ChatInfo {
    /** Absent for an admin who is not in the group. */
    chat: Conversation | undefined;
    detail: UseQueryResult<ConversationDetail>;
    isGone: boolean;
}

export function useChatInfo(conversationId: string): ChatInfo {
    const { isAdmin } = useMe();
    const chat = useChat(conversationId).data;
    const detail = useChatDetail(conversationId);
    const code = detail.error?.code;
    return {
        chat: chat ?? undefined,
        detail,
        isGone:
            code === "not_found" ||
            code === "invalid_input" ||
            detail.data?.archived === true ||
            (chat === null && !isAdmin),
    };
}
