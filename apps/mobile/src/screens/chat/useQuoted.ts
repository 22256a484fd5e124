import type { Message } from "@care-chat/protocol";

import { useMessage } from "@care-chat/core/react";
import { previewOf } from "@care-chat/protocol";

import { words } from "../../words";
import { useChatCommands } from "./ChatContext";
import { useName } from "./useName";

interface Quoted {
    message: Message | null | undefined;
    /** Undefined while the message is not to hand. */
    name: string | undefined;
    preview: string;
    retry: (() => void) | undefined;
}

/** The words that stand for a message in a quote or the pin bar. */
export function useQuoted(conversationId: string, messageId: string): Quoted {
    const { data, isError, refetch } = useMessage(conversationId, messageId);
    const name = useName(data?.senderId);
    if (data)
        return {
            message: data,
            name,
            preview: previewOf(data),
            retry: undefined,
        };
    const missing = isError ? words.chat.quote.failed : words.common.loading;
    return {
        message: data,
        name: undefined,
        preview: data === null ? words.chat.quote.hidden : missing,
        retry: isError ? () => void refetch() : undefined,
    };
}

/** Adds what a tap does: go to the message, or try again to load it. */
export function useQuotedLink(
    conversationId: string,
    messageId: string,
): Quoted & { onPress: (() => void) | undefined } {
    const { jumpTo } = useChatCommands();
    const quoted = useQuoted(conversationId, messageId);
    const { message, retry } = quoted;
    return {
        ...quoted,
        onPress: message
            ? () => {
                  jumpTo(message.seq);
              }
            : retry,
    };
}
