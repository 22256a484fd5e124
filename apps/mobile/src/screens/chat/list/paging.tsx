import type { Result } from "@care-chat/core";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { colors, size, space } from "../../../theme";
import { words } from "../../../words";

interface Paging {
    hasFailed: boolean;
    load: () => void;
}

/** A page that failed is asked for again on reconnecting. */
export function usePaging(loadPage: () => Promise<Result>): Paging {
    const { $connection } = useClient();
    const [hasFailed, setHasFailed] = useState(false);
    const load = (): void => {
        setHasFailed(false);
        void loadPage().then(({ ok }) => {
            setHasFailed(!ok);
        });
    };
    const loadAgain = useEffectEvent(load);
    useEffect(() => {
        if (!hasFailed) return;
        return $connection.listen((status) => {
            if (status === "online") loadAgain();
        });
    }, [$connection, hasFailed]);
    return { hasFailed, load };
}

/** Stands where more messages are to come. */
export function PageEdge({ hasFailed, load }: Paging): ReactNode {
    return hasFailed ? (
        <Touchable onPress={load} style={styles.edge}>
            <Icon color="warningText" name="warning" size={16} />
            <Text color="warningText" style={styles.words} variant="secondary">
                {words.chat.list.pageFailed}
            </Text>
        </Touchable>
    ) : (
        <View style={styles.edge}>
            <ActivityIndicator
                aria-label={words.common.loading}
                color={colors.textMuted}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    edge: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        justifyContent: "center",
        minHeight: size.target,
        paddingHorizontal: space.gutter,
    },
    words: { flexShrink: 1 },
});
