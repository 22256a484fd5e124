import type { ScreenProps } from "../../navigation/types";
import type { ReactNode } from "react";

import { useChat } from "@care-chat/core/react";

import { useCallback } from "react";

import {
    Button,
    EmptyState,
    ErrorState,
    Header,
    LoadingState,
    Screen,
} from "../../components";
import { showChatList } from "../../navigation/actions";
import { words } from "../../words";
import { OpenChat } from "./OpenChat";

export function ChatScreen({
    navigation,
    route,
}: ScreenProps<"Chat">): ReactNode {
    const { conversationId, seq } = route.params;
    const query = useChat(conversationId);
    const forgetSeq = useCallback(() => {
        navigation.replaceParams({ conversationId });
    }, [conversationId, navigation]);

    if (query.data)
        return (
            <OpenChat
                chat={query.data}
                key={query.data.membershipId}
                onSeqTaken={forgetSeq}
                seq={Number.isInteger(seq) ? seq : undefined}
            />
        );

    const { gone } = words.chat;
    return (
        <Screen header={<Header title={gone.header} />}>
            {query.isFetching || query.isPending ? (
                <LoadingState />
            ) : query.isLoadingError ? (
                <ErrorState
                    message={query.error.message}
                    onRetry={() => void query.refetch()}
                />
            ) : (
                <EmptyState hint={gone.hint} title={gone.title}>
                    <Button
                        label={gone.back}
                        onPress={showChatList}
                        variant="secondary"
                    />
                </EmptyState>
            )}
        </Screen>
    );
}
