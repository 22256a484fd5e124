import type { Message } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { excerptOf } from "@care-chat/core/transcript";
import { previewOf } from "@care-chat/protocol";

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PersonAvatar, Text, Touchable } from "../../../components";
import { formatRecent } from "../../../lib/dates";
import { openChat } from "../../../navigation/actions";
import { colors, space } from "../../../theme";
import { words } from "../../../words";
import { useName } from "../useName";

export const SearchResult = memo(function SearchResult({
    message,
    query,
}: {
    message: Message;
    query: string;
}): ReactNode {
    const name = useName(message.senderId);
    const isWithdrawn = Boolean(message.confirmation?.withdrawnAt);
    const fileNames = message.attachments.map(({ fileName }) => fileName);
    const parts = excerptOf(
        message.kind === "voice"
            ? previewOf(message)
            : [message.text, ...fileNames].filter(Boolean).join(" · "),
        query,
    );
    return (
        <Touchable
            onPress={() => {
                openChat(message.conversationId, message.seq);
            }}
            style={styles.result}
        >
            <PersonAvatar size={32} userId={message.senderId} />
            <View style={styles.fill}>
                <View style={styles.heading}>
                    <Text
                        numberOfLines={1}
                        style={styles.fill}
                        variant="secondaryStrong"
                    >
                        {name}
                    </Text>
                    <Text variant="caption">
                        {formatRecent(message.createdAt)}
                    </Text>
                </View>
                {isWithdrawn && (
                    <Text color="warningText" variant="caption">
                        {words.previews.withdrawn}
                    </Text>
                )}
                <Text
                    color="textSoft"
                    numberOfLines={3}
                    style={isWithdrawn && styles.withdrawn}
                    variant="secondary"
                >
                    {parts.map(({ isMatch, text }, index) =>
                        isMatch ? (
                            <Text
                                color="accentText"
                                key={index}
                                variant="secondaryStrong"
                            >
                                {text}
                            </Text>
                        ) : (
                            text
                        ),
                    )}
                </Text>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    fill: { flex: 1 },
    heading: { alignItems: "baseline", flexDirection: "row", gap: space.sm },
    result: {
        backgroundColor: colors.fill,
        borderColor: colors.outline,
        borderWidth: 1,
        flexDirection: "row",
        gap: 10,
        padding: 10,
    },
    withdrawn: { textDecorationLine: "line-through" },
});
