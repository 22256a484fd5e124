import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "../../../components";
import { colors, space } from "../../../theme";
import { words } from "../../../words";
import { useQuotedLink } from "../useQuoted";

/** Two lines whatever it holds, so that loading it moves nothing. */
export function Quote({
    conversationId,
    messageId,
    onLongPress,
}: {
    conversationId: string;
    messageId: string;
    onLongPress?: () => void;
}): ReactNode {
    const { name, onPress, preview } = useQuotedLink(conversationId, messageId);
    const lines = (
        <>
            <Text color="textSoft" numberOfLines={1} variant="secondaryStrong">
                {name ?? words.chat.quote.title}
            </Text>
            <Text numberOfLines={1} variant="secondary">
                {preview}
            </Text>
        </>
    );
    return onPress ? (
        <Touchable
            onLongPress={onLongPress}
            onPress={onPress}
            style={styles.quote}
        >
            {lines}
        </Touchable>
    ) : (
        <View style={styles.quote}>{lines}</View>
    );
}

const styles = StyleSheet.create({
    quote: {
        backgroundColor: colors.bar,
        borderLeftColor: colors.control,
        borderLeftWidth: 2,
        paddingHorizontal: 10,
        paddingVertical: space.xs,
    },
});
