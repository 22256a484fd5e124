import type { ChatMessage } from "@care-chat/core";

import { useClient } from "@care-chat/core/react";

import { useMemo, useState } from "react";

/** What a message's menu asks of the composer. */
export interface Composing {
    edit: (message: ChatMessage | undefined) => void;
    edited: ChatMessage | undefined;
    /** Goes up whenever the draft's field should take the keyboard. */
    focusCount: number;
    replyTo: (messageId: string) => void;
}

export function useComposing(conversationId: string): Composing {
    const { drafts } = useClient();
    const [edited, edit] = useState<ChatMessage>();
    const [focusCount, setFocusCount] = useState(0);
    return useMemo(
        () => ({
            edit,
            edited,
            focusCount,
            replyTo(replyToId) {
                drafts.save(conversationId, {
                    text: "",
                    ...drafts.get(conversationId),
                    replyToId,
                });
                setFocusCount(focusCount + 1);
            },
        }),
        [conversationId, drafts, edited, focusCount],
    );
}
