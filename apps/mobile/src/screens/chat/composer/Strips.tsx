import type { IconName } from "../../../components";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, IconButton, Text } from "../../../components";
import { size, space } from "../../../theme";
import { words } from "../../../words";
import { useQuoted } from "../useQuoted";

const labels = words.chat.composer;

/** Above a field: the message that is being answered or edited. */
export function Strip({
    icon,
    onRemove,
    preview,
    removeLabel,
    title,
}: {
    icon: IconName;
    onRemove: () => void;
    preview: string;
    removeLabel: string;
    title: string;
}): ReactNode {
    return (
        <View style={styles.strip}>
            <View style={styles.icon}>
                <Icon color="accentText" name={icon} size={20} />
            </View>
            <View style={styles.words}>
                <Text
                    color="textSoft"
                    numberOfLines={1}
                    variant="secondaryStrong"
                >
                    {title}
                </Text>
                <Text numberOfLines={1} variant="secondary">
                    {preview}
                </Text>
            </View>
            <IconButton icon="close" label={removeLabel} onPress={onRemove} />
        </View>
    );
}

export function ReplyStrip({
    conversationId,
    messageId,
    onRemove,
}: {
    conversationId: string;
    messageId: string;
    onRemove: () => void;
}): ReactNode {
    const { message, name, preview } = useQuoted(conversationId, messageId);
    return (
        <Strip
            icon="arrow-undo"
            onRemove={onRemove}
            preview={message ? preview : words.chat.quote.title}
            removeLabel={labels.cancelReply}
            title={name ? labels.replyingTo(name) : words.chat.actions.reply}
        />
    );
}

export function AskingStrip(): ReactNode {
    return (
        <View style={[styles.strip, styles.asking]}>
            <View style={styles.icon}>
                <Icon color="accentText" name="checkbox" size={20} />
            </View>
            <Text
                color="textSoft"
                style={styles.words}
                variant="secondaryStrong"
            >
                {labels.asking}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    asking: { paddingBottom: space.sm },
    icon: { alignItems: "center", width: size.target },
    strip: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        paddingBottom: space.xs,
    },
    words: { flex: 1 },
});
