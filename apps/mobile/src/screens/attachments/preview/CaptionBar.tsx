import type { Attaching } from "../useAttaching";
import type { ReactNode } from "react";

import { useChat, useChatTitle, usePerson } from "@care-chat/core/react";
import { codePointCount, limits } from "@care-chat/protocol";

import { StyleSheet, TextInput, View } from "react-native";

import { Button, Counter, Notice, Text } from "../../../components";
import { colors, size, space, typography } from "../../../theme";
import { words } from "../../../words";

interface Props {
    attaching: Attaching;
    conversationId: string;
}

export function CaptionBar({ attaching, conversationId }: Props): ReactNode {
    const { caption, isSending, items, send, setCaption } = attaching;
    const { preview } = words.attachments;
    const flagged = items.filter(({ failure }) => failure).length;
    const isTooLong = codePointCount(caption.text) > limits.captionLength;
    return (
        <View style={styles.bar}>
            <View style={styles.column}>
                {flagged > 0 && (
                    <Notice text={preview.flagged(flagged)} tone="warning" />
                )}
                <View style={styles.row}>
                    <TextInput
                        aria-invalid={isTooLong}
                        aria-label={preview.caption}
                        keyboardAppearance="dark"
                        multiline
                        onChangeText={(text) => {
                            setCaption({ ...caption, text });
                        }}
                        placeholder={preview.captionPlaceholder}
                        placeholderTextColor={colors.textMuted}
                        readOnly={isSending}
                        style={styles.input}
                        value={caption.text}
                    />
                </View>
                <View style={styles.row}>
                    <Recipient conversationId={conversationId} />
                    <Counter limit={limits.captionLength} text={caption.text} />
                    <Button
                        busy={isSending}
                        disabled={flagged > 0 || isTooLong}
                        icon="arrow-up"
                        label={preview.send}
                        onPress={() => void send()}
                    />
                </View>
            </View>
        </View>
    );
}

/** Stands by Send, for a last look at who will see this. */
function Recipient({ conversationId }: { conversationId: string }): ReactNode {
    const { preview } = words.attachments;
    const chat = useChat(conversationId).data;
    const title = useChatTitle(chat);
    const peer = usePerson(chat?.peerId);
    const detail =
        chat?.type === "group"
            ? preview.members(chat.memberCount)
            : peer?.jobRole;
    return (
        <View accessible style={styles.recipient}>
            <Text numberOfLines={2} variant="strong">
                {preview.to(title)}
            </Text>
            {detail ? (
                <Text numberOfLines={1} variant="secondary">
                    {detail}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.bar,
        borderTopColor: colors.border,
        borderTopWidth: 1,
    },
    column: {
        alignSelf: "center",
        gap: space.sm,
        maxWidth: size.content,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
        width: "100%",
    },
    input: {
        ...typography.body,
        backgroundColor: colors.field,
        borderColor: colors.control,
        borderWidth: 1,
        color: colors.text,
        flex: 1,
        maxHeight: 92,
        padding: space.md,
    },
    recipient: { flex: 1 },
    row: { alignItems: "center", flexDirection: "row", gap: space.md },
});
