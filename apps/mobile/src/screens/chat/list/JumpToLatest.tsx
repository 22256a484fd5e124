import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { countArrivals } from "@care-chat/core/transcript";

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, IconButton } from "../../../components";
import { colors, space } from "../../../theme";
import { words } from "../../../words";

/** Mounted while the reader is above the end; counts what arrives in that time. */
export function JumpToLatest({
    conversationId,
    onPress,
}: {
    conversationId: string;
    onPress: () => void;
}): ReactNode {
    const { timelines, userId } = useClient();
    const [leftAt] = useState(() => timelines.get(conversationId)?.rev ?? 0);
    const { data: arrivals = 0 } = useQuery({
        ...timelines.query(conversationId),
        select: ({ latest }) => countArrivals(latest.messages, leftAt, userId),
    });
    return (
        <View style={styles.corner}>
            <IconButton
                icon="chevron-down"
                label={words.chat.list.jumpToLatest(arrivals)}
                onPress={onPress}
                style={styles.button}
            />
            <View aria-hidden style={styles.count}>
                <Badge count={arrivals} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    button: {
        backgroundColor: colors.menu,
        borderColor: colors.control,
        borderWidth: 1,
    },
    corner: { bottom: space.md, position: "absolute", right: space.xs + 2 },
    count: {
        alignItems: "center",
        left: 0,
        pointerEvents: "none",
        position: "absolute",
        right: 0,
        top: -space.md,
    },
});
