import type { ScreenProps } from "../../navigation/types";
import type { SharedAttachment } from "@care-chat/protocol";
import type { ReactNode } from "react";

import {
    useChat,
    useChatTitle,
    usePersonLookup,
    useSharedMedia,
} from "@care-chat/core/react";

import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import {
    EmptyState,
    ErrorState,
    Header,
    LoadingState,
    Screen,
    Text,
    Touchable,
} from "../../components";
import { formatDayAndTime } from "../../lib/dates";
import { usePaging } from "../../lib/usePaging";
import { colors, size, space } from "../../theme";
import { words } from "../../words";
import { FileCard } from "./received/FileCard";
import { SharedPhotoRow } from "./received/SharedPhotoRow";
import { Viewer } from "./received/Viewer";

const kinds = ["image", "file"] as const;
type Kind = (typeof kinds)[number];

export function SharedMediaScreen({
    route,
}: ScreenProps<"SharedMedia">): ReactNode {
    const { shared } = words.attachments;
    const { conversationId } = route.params;
    const chat = useChat(conversationId).data;
    const chatTitle = useChatTitle(chat);
    const [kind, setKind] = useState<Kind>("image");
    return (
        <Screen
            header={<Header subtitle={chatTitle} title={shared.title} />}
            layout="column"
        >
            <View role="tablist" style={styles.tabs}>
                {kinds.map((tab) => (
                    <Touchable
                        aria-selected={tab === kind}
                        key={tab}
                        onPress={() => {
                            setKind(tab);
                        }}
                        role="tab"
                        style={[styles.tab, tab === kind && styles.chosen]}
                    >
                        <Text
                            color={tab === kind ? "text" : "textMuted"}
                            variant="strong"
                        >
                            {shared.kinds[tab]}
                        </Text>
                    </Touchable>
                ))}
            </View>
            {chat === null ? (
                <View style={styles.content}>
                    <EmptyState hint={words.errors.not_found} />
                </View>
            ) : (
                <SharedList
                    conversationId={conversationId}
                    key={kind}
                    kind={kind}
                />
            )}
        </Screen>
    );
}

function SharedList({
    conversationId,
    kind,
}: {
    conversationId: string;
    kind: Kind;
}): ReactNode {
    const query = useSharedMedia(conversationId, kind);
    const { data: items = [], error, hasNextPage, isFetching } = query;
    const personOf = usePersonLookup();
    const [openId, setOpenId] = useState<null | string>(null);
    const photoColumns = useWindowDimensions().width < size.sheet ? 3 : 5;
    const columns = kind === "image" ? photoColumns : 1;
    const rows = Array.from(
        { length: Math.ceil(items.length / columns) },
        (_, row) => items.slice(row * columns, (row + 1) * columns),
    );
    const onEndReached = usePaging(query, rows.length);

    const fileCard = (file: SharedAttachment): ReactNode => (
        <FileCard
            conversationId={conversationId}
            file={file}
            key={file.id}
            note={[
                personOf(file.senderId)?.displayName ??
                    words.alerts.unknownSender,
                formatDayAndTime(file.createdAt),
            ].join(" · ")}
        />
    );

    function ending(): ReactNode {
        if (isFetching && (hasNextPage || items.length === 0))
            return <LoadingState />;
        if (error)
            return (
                <ErrorState
                    message={error.message}
                    onRetry={() =>
                        void (hasNextPage
                            ? query.fetchNextPage()
                            : query.refetch())
                    }
                />
            );
        return (
            items.length === 0 && (
                <EmptyState hint={words.attachments.shared.empty[kind]} />
            )
        );
    }

    return (
        <>
            <FlatList
                contentContainerStyle={styles.content}
                data={rows}
                keyExtractor={([first]) => first?.id ?? ""}
                ListFooterComponent={<>{ending()}</>}
                onEndReached={onEndReached}
                renderItem={({ item: row }) =>
                    kind === "image" ? (
                        <SharedPhotoRow
                            columns={columns}
                            conversationId={conversationId}
                            onOpen={setOpenId}
                            photos={row}
                        />
                    ) : (
                        <View style={styles.file}>{row.map(fileCard)}</View>
                    )
                }
                windowSize={5}
            />
            {openId && (
                <Viewer
                    conversationId={conversationId}
                    firstId={openId}
                    onClose={() => {
                        setOpenId(null);
                    }}
                    onEndReached={onEndReached}
                    photos={items}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    chosen: { borderBottomColor: colors.accent },
    content: { padding: space.gutter },
    file: { paddingBottom: space.sm },
    tab: {
        alignItems: "center",
        borderBottomColor: colors.border,
        borderBottomWidth: 2,
        flex: 1,
        justifyContent: "center",
    },
    tabs: { flexDirection: "row", paddingHorizontal: space.gutter },
});
