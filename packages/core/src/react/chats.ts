import type { Draft } from "../conversations/drafts";
import type { OutboxEntry } from "../outbox/entry";
import type {
    Conversation,
    ConversationDetail,
    ConversationOutline,
} from "@care-chat/protocol";
import type { UseQueryResult } from "@tanstack/react-query";

import { useStore } from "@nanostores/react";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";

import { isUnsent } from "../outbox/entry";
import { useClient } from "./client";
import { usePerson } from "./members";
import { useSelected } from "./use-selected";

const nobody: string[] = [];

/** Newest first. An unchanged chat keeps its identity. */
export function useChats(): UseQueryResult<Conversation[]> {
    return useQuery(useClient().chats.query);
}

/** Its data is null where the user is not, or no longer, in that chat. */
export function useChat(
    conversationId: string,
): UseQueryResult<Conversation | null> {
    const select = useCallback(
        (chats: Conversation[]) =>
            chats.find(({ id }) => id === conversationId) ?? null,
        [conversationId],
    );
    return useQuery({ ...useClient().chats.query, select });
}

/** A group's name, or the colleague's; empty until the directory has loaded. */
export function useChatTitle(
    chat: null | Pick<Conversation, "name" | "peerId"> | undefined,
): string {
    const peer = usePerson(chat?.peerId);
    return chat?.name ?? peer?.displayName ?? "";
}

/** With members. An admin also gets it for groups that they are not in. */
export function useChatDetail(
    conversationId: string,
): UseQueryResult<ConversationDetail> {
    return useQuery(useClient().management.detailQuery(conversationId));
}

/** For admins. */
export function useOrganisationGroups(): UseQueryResult<ConversationOutline[]> {
    return useQuery(useClient().management.groupsQuery);
}

export function useDraft(conversationId: string): Draft | undefined {
    return useSelected(
        useClient().drafts.$byChat,
        (drafts) => drafts[conversationId],
    );
}

export function useTypistIds(conversationId: string): string[] {
    return useSelected(
        useClient().typing.$byChat,
        (typists) => typists[conversationId] ?? nobody,
    );
}

/** The worst state among a chat's unsent messages. */
export function useUnsentState(
    conversationId: string,
): "failed" | "waiting" | undefined {
    return useSelected(useClient().outbox.$entries, (entries) => {
        const unsent = entries.filter(
            (entry) =>
                entry.conversationId === conversationId && isUnsent(entry),
        );
        if (unsent.some(({ localStatus }) => localStatus === "failed"))
            return "failed";
        return unsent.length > 0 ? "waiting" : undefined;
    });
}

/** Failed messages for chats that the user is no longer in, which no chat screen can show. */
export function useStrandedMessages(): OutboxEntry[] {
    const entries = useStore(useClient().outbox.$entries);
    const chats = useChats().data;
    return useMemo(
        () =>
            entries.filter(
                (entry) =>
                    entry.localStatus === "failed" &&
                    chats?.every(({ id }) => id !== entry.conversationId),
            ),
        [chats, entries],
    );
}
