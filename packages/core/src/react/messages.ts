import type { ChatMessage } from "../messages/chat-message";
import type { Failure } from "../result";
import type { Confirmation, Message } from "@care-chat/protocol";
import type {
    UseInfiniteQueryResult,
    UseQueryResult,
} from "@tanstack/react-query";

import { useStore } from "@nanostores/react";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { withOutbox } from "../messages/chat-message";
import { shownStretch } from "../messages/timeline";
import { useClient } from "./client";

export interface ShownTimeline {
    /** Why the stored messages could not be loaded. They are tried again on reconnecting. */
    failure: Failure | null;
    /** The reader has jumped far up: `messages` stops short of the chat's end, and leaves out the outbox. */
    hasNewer: boolean;
    hasOlder: boolean;
    /** False until the stored messages are there; the outbox shows regardless. */
    isLoaded: boolean;
    /** Oldest first. An unchanged message keeps its identity. */
    messages: ChatMessage[];
    retry: () => unknown;
}

/** Mount it only for a chat that `useChat` has found. */
export function useTimeline(conversationId: string): ShownTimeline {
    const { outbox, timelines, userId } = useClient();
    const { data, error, refetch } = useQuery(timelines.query(conversationId));
    const entries = useStore(outbox.$entries);
    const stretch = data && shownStretch(data);
    const hasNewer = stretch?.hasNewer ?? false;
    const stored = stretch?.messages;
    const messages = useMemo(() => {
        const unsent = hasNewer
            ? []
            : entries.filter(
                  (entry) => entry.conversationId === conversationId,
              );
        return withOutbox(stored ?? [], unsent, userId);
    }, [conversationId, entries, hasNewer, stored, userId]);
    useEffect(
        () => () => {
            timelines.release(conversationId);
        },
        [conversationId, timelines],
    );
    return {
        failure: error,
        hasNewer,
        hasOlder: stretch?.hasOlder ?? false,
        isLoaded: data !== undefined,
        messages,
        retry: refetch,
    };
}

/** For a quote or a pin, however old. Its data is null where the user may not see the message. */
export function useMessage(
    conversationId: string,
    messageId: string,
): UseQueryResult<Message | null> {
    return useQuery(
        useClient().lookups.messageQuery(conversationId, messageId),
    );
}

export function useConfirmations(
    conversationId: string,
    messageId: string,
): UseQueryResult<Confirmation[]> {
    return useQuery(
        useClient().lookups.confirmationsQuery(conversationId, messageId),
    );
}

/** Newest first. Idle while the query is blank. */
export function useChatSearch(
    conversationId: string,
    query: string,
): UseInfiniteQueryResult<Message[]> {
    const text = query.trim();
    return useInfiniteQuery({
        ...useClient().lookups.searchQuery(conversationId, text),
        enabled: text !== "",
    });
}
