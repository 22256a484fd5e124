import type { ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { formatTime } from "../../../lib/dates";
import { colors, radius, size, space } from "../../../theme";
import { words } from "../../../words";
import { AttachmentSet } from "../../attachments";
import { VoicePlayer } from "../../voice";
import { useChatCommands } from "../ChatContext";
import { useName } from "../useName";
import { ConfirmationPanel, RequestLabel } from "./Confirmation";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { Stamp } from "./Stamp";

export function Bubble({ message }: { message: ChatMessage }): ReactNode {
    const { attachments, confirmation, conversationId, kind, text } = message;
    const commands = useChatCommands();
    const isOwn = message.senderId === useClient().userId;
    const hasFailed = message.localStatus === "failed";
    const [isHovered, setIsHovered] = useState(false);
    const openMenu = (): void => {
        commands.openMenu(message.id);
    };

    return (
        <View
            onPointerEnter={({ nativeEvent }) => {
                setIsHovered(nativeEvent.pointerType === "mouse");
            }}
            onPointerLeave={() => {
                setIsHovered(false);
            }}
        >
            <View style={styles.line}>
                {/* No control itself: it holds links and buttons, and its menu has a button. */}
                <Touchable
                    accessible={false}
                    onLongPress={openMenu}
                    onPress={hasFailed ? openMenu : undefined}
                    role="none"
                    style={[
                        styles.bubble,
                        isOwn && styles.own,
                        kind !== "text" && styles.narrow,
                        confirmation && styles.request,
                        hasFailed && styles.failed,
                    ]}
                    tabIndex={-1}
                >
                    {confirmation && <RequestLabel message={message} />}
                    {message.replyToId !== null && (
                        <Quote
                            conversationId={conversationId}
                            messageId={message.replyToId}
                            onLongPress={openMenu}
                        />
                    )}
                    {kind === "media" && (
                        <AttachmentSet
                            message={message}
                            onLongPress={openMenu}
                        />
                    )}
                    {kind === "voice" && attachments[0] && (
                        <VoicePlayer
                            attachment={attachments[0]}
                            conversationId={conversationId}
                        />
                    )}
                    <View style={styles.words}>
                        {text ? (
                            <MessageText
                                isWithdrawn={Boolean(confirmation?.withdrawnAt)}
                                mentions={message.mentions}
                                onLongPress={openMenu}
                                text={text}
                            />
                        ) : null}
                        <Stamp isOwn={isOwn} message={message} />
                    </View>
                    {confirmation && !message.localStatus && (
                        <ConfirmationPanel
                            message={message}
                            {...confirmation}
                        />
                    )}
                </Touchable>
                <MenuButton
                    isHovered={isHovered}
                    message={message}
                    onPress={openMenu}
                />
            </View>
            {hasFailed && (
                <Touchable onPress={openMenu} style={styles.failure}>
                    <Icon color="warningText" name="warning" size={18} />
                    <View style={styles.failureWords}>
                        <Text color="warningText" variant="secondaryStrong">
                            {words.chat.message.failed}
                        </Text>
                        <Text variant="caption">{message.failure}</Text>
                    </View>
                </Touchable>
            )}
        </View>
    );
}

/** The way to the menu for a mouse, a keyboard and a screen reader. It shows on hover or focus. */
function MenuButton({
    isHovered,
    message,
    onPress,
}: {
    isHovered: boolean;
    message: ChatMessage;
    onPress: () => void;
}): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    const sender = useName(message.senderId);
    return (
        <Touchable
            label={words.chat.actions.open(
                sender,
                formatTime(message.createdAt),
            )}
            onBlur={() => {
                setIsFocused(false);
            }}
            onFocus={() => {
                setIsFocused(true);
            }}
            onLongPress={onPress}
            onPress={onPress}
            style={styles.menu}
        >
            {(isHovered || isFocused) && (
                <Icon color="textMuted" name="ellipsis-vertical" size={18} />
            )}
        </Touchable>
    );
}

const mediaWidth = 322;

const styles = StyleSheet.create({
    bubble: {
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderRadius: radius.bubble,
        borderWidth: 1,
        cursor: "auto",
        flexShrink: 1,
        gap: 6,
        justifyContent: "center",
        maxWidth: size.sheet,
        minHeight: 44,
        paddingHorizontal: 10,
        paddingVertical: space.sm,
    },
    failed: { borderColor: colors.warningText },
    failure: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        paddingRight: space.md,
    },
    failureWords: { flex: 1 },
    line: { alignItems: "flex-start", flexDirection: "row" },
    menu: {
        alignItems: "center",
        borderRadius: radius.round,
        justifyContent: "center",
        marginVertical: -2,
    },
    narrow: { width: mediaWidth },
    own: { backgroundColor: colors.info },
    request: { borderColor: colors.control, minWidth: 240 },
    words: {
        alignItems: "flex-end",
        columnGap: 10,
        flexDirection: "row",
        flexWrap: "wrap",
    },
});
