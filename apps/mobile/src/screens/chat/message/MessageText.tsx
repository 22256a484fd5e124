import type { ChatMessage } from "@care-chat/core";
import type { Segment } from "@care-chat/core/transcript";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { segmentsOf } from "@care-chat/core/transcript";

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../../../components";
import { colors } from "../../../theme";
import { linkTo } from "./linkTo";

export function MessageText({
    isWithdrawn,
    mentions,
    onLongPress,
    text,
}: Pick<ChatMessage, "mentions"> & {
    isWithdrawn: boolean;
    onLongPress: () => void;
    text: string;
}): ReactNode {
    const { userId } = useClient();
    const segments = useMemo(
        () => segmentsOf(text, mentions),
        [mentions, text],
    );

    function draw(segment: Segment): ReactNode {
        if (segment.kind === "plain") return segment.text;
        if (segment.kind === "link")
            return (
                <Text
                    color="link"
                    key={segment.start}
                    style={styles.link}
                    {...linkTo(segment.url, onLongPress)}
                >
                    {segment.text}
                </Text>
            );
        const isReader = segment.userIds.includes(userId);
        return (
            <Text
                color={isReader ? "onAccentText" : "accentText"}
                key={segment.start}
                style={isReader && styles.reader}
                variant="strong"
            >
                {segment.text}
            </Text>
        );
    }

    return (
        <Text
            color={isWithdrawn ? "textMuted" : "text"}
            style={[styles.text, isWithdrawn && styles.withdrawn]}
            testID="message-text"
        >
            {isWithdrawn ? text : segments.map(draw)}
        </Text>
    );
}

const styles = StyleSheet.create({
    link: { textDecorationLine: "underline" },
    reader: { backgroundColor: colors.accentText, borderRadius: 3 },
    // Stacked accents must not paint over the neighbouring messages.
    text: { maxWidth: "100%", overflow: "hidden" },
    withdrawn: { textDecorationLine: "line-through" },
});
