import type { ChatMessage } from "@care-chat/core";

import { useClient } from "@care-chat/core/react";

import { useMemo, useState } from "react";

/** What a message's menu asks of the composer. */
export interface Composing {
    edit: (message: ChatMessage) => void;
    edited: ChatMessage | undefined;
    /** Goes up whenever the draft's field should take the keyboard. */
    focusCount: number;
    replyTo: (messageId: string) => void;
    returnToDraft: () => void;
}

export function useComposing(conversationId: string): Composing {
    const { drafts } = useClient();
    const [edited, edit] = useState<ChatMessage>();
    const [focusCount, setFocusCount] = useState(0);
    return useMemo(() => {
        function returnToDraft(): void {
            edit(undefined);
            setFocusCount((count) => count + 1);
        }
        return {
            edit,
            edited,
            focusCount,
            replyTo(replyToId) {
                drafts.save(conversationId, {
                    text: "",
                    ...drafts.get(conversationId),
                    replyToId,
                });
                returnToDraft();
            },
            returnToDraft,
        };
    }, [conversationId, drafts, edited, focusCount]);
}
