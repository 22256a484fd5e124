import type { ScreenProps } from "../../../navigation/types";
import type { ReactNode } from "react";

import { useChat, useChatSearch, useChatTitle } from "@care-chat/core/react";
import { codePointCount, limits } from "@care-chat/protocol";

import { useEffect, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import {
    EmptyState,
    ErrorState,
    Header,
    LoadingState,
    Notice,
    Screen,
    SearchField,
} from "../../../components";
import { usePaging } from "../../../lib/usePaging";
import { space } from "../../../theme";
import { words } from "../../../words";
import { keyboardBehaviour } from "../list/keyboardBehaviour";
import { PageEdge } from "../list/paging";
import { SearchResult } from "./SearchResult";

const typingPauseMs = 250;
const labels = words.chat.search;

export function ChatSearchScreen({
    route,
}: ScreenProps<"ChatSearch">): ReactNode {
    const { conversationId } = route.params;
    const title = useChatTitle(useChat(conversationId).data);
    const [typed, setTyped] = useState("");
    const [query, setQuery] = useState("");
    useEffect(() => {
        const timer = setTimeout(() => {
            setQuery(typed.trim());
        }, typingPauseMs);
        return () => {
            clearTimeout(timer);
        };
    }, [typed]);

    return (
        <Screen
            header={<Header subtitle={title} title={labels.title} />}
            layout="column"
        >
            <View style={styles.padded}>
                <SearchField
                    autoFocus
                    label={labels.field}
                    onChangeText={setTyped}
                    value={typed}
                />
            </View>
            {query === "" ? (
                <View style={styles.results}>
                    <EmptyState hint={labels.hint} />
                </View>
            ) : codePointCount(query) > limits.searchLength ? (
                <View style={styles.results}>
                    <Notice
                        text={words.invalid.tooLong(limits.searchLength)}
                        tone="warning"
                    />
                </View>
            ) : (
                <Results conversationId={conversationId} query={query} />
            )}
        </Screen>
    );
}

function Results({
    conversationId,
    query,
}: {
    conversationId: string;
    query: string;
}): ReactNode {
    const search = useChatSearch(conversationId, query);
    const onEndReached = usePaging(search, search.data?.length ?? 0);
    return (
        <FlatList
            contentContainerStyle={styles.results}
            data={search.data}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
                search.error ? (
                    <ErrorState
                        message={search.error.message}
                        onRetry={() => void search.refetch()}
                    />
                ) : search.data ? (
                    <EmptyState
                        hint={labels.nothing(query)}
                        title={labels.nothingTitle}
                    />
                ) : (
                    <LoadingState />
                )
            }
            ListFooterComponent={
                search.hasNextPage ? (
                    <PageEdge
                        hasFailed={search.isFetchNextPageError}
                        load={() => void search.fetchNextPage()}
                    />
                ) : null
            }
            onEndReached={onEndReached}
            renderItem={({ item }) => (
                <SearchResult message={item} query={query} />
            )}
            {...keyboardBehaviour}
        />
    );
}

const styles = StyleSheet.create({
    padded: { padding: space.gutter },
    results: {
        gap: space.sm,
        paddingBottom: space.gutter,
        paddingHorizontal: space.gutter,
    },
});
