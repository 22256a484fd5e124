import type { Conversation } from "@care-chat/protocol";
import type { LegendListRef } from "@legendapp/list/react-native";
import type { ReactNode } from "react";

import { useChats, usePersonLookup } from "@care-chat/core/react";
import { foldForSearch, searchTerms } from "@care-chat/protocol";

import { LegendList } from "@legendapp/list/react-native";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
    EmptyState,
    ErrorState,
    LoadingState,
    SearchField,
    Section,
} from "../../components";
import { space } from "../../theme";
import { words } from "../../words";
import { ChatRow } from "./ChatRow";

interface Props {
    /** Keep its identity steady, or every row is drawn again. */
    onPick: (chat: Conversation) => void;
    openChatId?: string | undefined;
}

/** The user's chats under a search field. Fills a `Screen` with the `column` layout. */
export function ChatPicker({ onPick, openChatId }: Props): ReactNode {
    const { data: chats, error, refetch } = useChats();
    const personOf = usePersonLookup();
    const [query, setQuery] = useState("");
    const list = useRef<LegendListRef>(null);

    const matches = useMemo(() => {
        const terms = searchTerms(query);
        if (terms.length === 0) return chats;
        return chats?.filter(({ name, peerId }) => {
            const title = foldForSearch(
                name ?? personOf(peerId ?? "")?.displayName ?? "",
            );
            return terms.every((term) => title.includes(term));
        });
    }, [chats, personOf, query]);

    if (!matches && !error) return <LoadingState />;
    if (!matches || chats?.length === 0)
        return (
            <View style={styles.top}>
                {error && !matches ? (
                    <ErrorState
                        message={error.message}
                        onRetry={() => void refetch()}
                    />
                ) : (
                    <EmptyState
                        hint={words.chatList.empty}
                        title={words.chatList.title}
                    />
                )}
            </View>
        );

    const withNews = matches.filter(
        ({ unreadCount }) => unreadCount > 0,
    ).length;
    return (
        <>
            <View style={styles.top}>
                <SearchField
                    label={words.chatList.search}
                    onChangeText={(text) => {
                        setQuery(text);
                        void list.current?.scrollToOffset({
                            animated: false,
                            offset: 0,
                        });
                    }}
                    value={query}
                />
                <Section
                    detail={
                        withNews > 0
                            ? words.chatList.unreadChats(withNews)
                            : undefined
                    }
                    title={words.chatList.title}
                >
                    {matches.length === 0 && (
                        <EmptyState
                            hint={words.chatList.noMatch(query.trim())}
                        />
                    )}
                </Section>
            </View>
            <LegendList
                data={matches}
                estimatedItemSize={76}
                extraData={openChatId}
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ id }) => id}
                recycleItems
                ref={list}
                renderItem={({ item }) => (
                    <ChatRow
                        chat={item}
                        isOpen={item.id === openChatId}
                        onPick={onPick}
                    />
                )}
                style={styles.list}
                testID="chat-list"
            />
        </>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    top: { gap: space.gutter, padding: space.gutter, paddingBottom: space.sm },
});
