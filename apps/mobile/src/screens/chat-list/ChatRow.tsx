import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import {
    useChatTitle,
    useClient,
    useDraft,
    usePersonLookup,
    useUnsentState,
} from "@care-chat/core/react";
import { toOneLine } from "@care-chat/protocol";

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
    Badge,
    Brackets,
    ChatAvatar,
    Icon,
    Tag,
    Text,
    Touchable,
} from "../../components";
import { formatRecent } from "../../lib/dates";
import { useToday } from "../../lib/useToday";
import { colors, space } from "../../theme";
import { words } from "../../words";
import { previewLine } from "./previewLine";

interface Props {
    chat: Conversation;
    isOpen: boolean;
    onPick: (chat: Conversation) => void;
}

export const ChatRow = memo(function ChatRow({
    chat,
    isOpen,
    onPick,
}: Props): ReactNode {
    const say = words.chatList;
    const title = useChatTitle(chat);
    const unsent = useUnsentState(chat.id);
    const time = formatRecent(chat.lastMessageAt, useToday());
    const lastLine = previewLine(chat, useClient().userId, usePersonLookup());
    const draftText = useDraft(chat.id)?.text ?? "";
    const isUnread = chat.unreadCount > 0;
    // A colleague's news outranks one's own draft, and an open chat shows its draft itself.
    const draft = isUnread || isOpen ? "" : toOneLine(draftText);
    const mustConfirm = chat.awaitingConfirmationIds.length > 0;

    const label = [
        title,
        isUnread && say.unread(chat.unreadCount),
        unsent && say[unsent],
        mustConfirm && say.toConfirm,
        chat.mentioned && say.mentioned,
        chat.muted && say.muted,
        draft ? say.draft + draft : lastLine,
        time,
    ];

    return (
        <View style={styles.cell}>
            <Touchable
                aria-current={isOpen}
                label={label.filter(Boolean).join(", ")}
                onPress={() => {
                    onPick(chat);
                }}
                style={[
                    styles.row,
                    isUnread && styles.unread,
                    isOpen && styles.open,
                ]}
                testID="chat-row"
            >
                <ChatAvatar chat={chat} size={44} />
                <View style={styles.lines}>
                    <View style={styles.line}>
                        <Text
                            numberOfLines={1}
                            style={[styles.title, isUnread && styles.bold]}
                        >
                            {title}
                        </Text>
                        {chat.muted && (
                            <Icon
                                color="textMuted"
                                label={say.muted}
                                name="notifications-off"
                                size={15}
                            />
                        )}
                        <Text
                            color={isUnread ? "textSoft" : "textMuted"}
                            style={styles.time}
                            variant="caption"
                        >
                            {time}
                        </Text>
                    </View>
                    <View style={styles.line}>
                        <Text
                            color={isUnread ? "textSoft" : "textMuted"}
                            numberOfLines={1}
                            style={styles.preview}
                            variant="secondary"
                        >
                            {draft ? (
                                <Text color="accentText" variant="secondary">
                                    {say.draft}
                                </Text>
                            ) : null}
                            {draft || lastLine}
                        </Text>
                        {unsent === "waiting" && (
                            <Icon
                                color="textMuted"
                                label={say.waiting}
                                name="time-outline"
                                size={18}
                            />
                        )}
                        {chat.mentioned && (
                            <Icon
                                color="accentText"
                                label={say.mentioned}
                                name="at"
                                size={20}
                            />
                        )}
                        <Badge count={chat.unreadCount} quiet={chat.muted} />
                    </View>
                    {(unsent === "failed" || mustConfirm) && (
                        <View style={[styles.line, styles.tags]}>
                            {unsent === "failed" && (
                                <Tag
                                    color="warningText"
                                    icon="warning"
                                    label={say.failed}
                                />
                            )}
                            {mustConfirm && (
                                <Tag
                                    color="link"
                                    icon="checkbox-outline"
                                    label={say.toConfirm}
                                />
                            )}
                        </View>
                    )}
                </View>
                {isOpen && <Brackets color="accent" />}
            </Touchable>
        </View>
    );
});

const styles = StyleSheet.create({
    bold: { fontWeight: "700" },
    cell: { paddingBottom: space.sm, paddingHorizontal: space.gutter },
    line: { alignItems: "center", flexDirection: "row", gap: 6, minHeight: 22 },
    lines: { flex: 1, gap: 2 },
    open: {
        backgroundColor: colors.fillStrong,
        borderColor: colors.borderStrong,
    },
    preview: { flex: 1 },
    row: {
        alignItems: "center",
        backgroundColor: colors.fill,
        borderColor: colors.outline,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        padding: 10,
    },
    tags: { flexWrap: "wrap", marginTop: 2 },
    time: { flexShrink: 0, marginLeft: "auto" },
    title: { flexShrink: 1, fontWeight: "500" },
    unread: {
        backgroundColor: colors.unreadFill,
        borderColor: colors.borderStrong,
    },
});
