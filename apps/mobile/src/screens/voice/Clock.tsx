import type { ComponentProps, ReactNode } from "react";

import { formatDuration } from "@care-chat/protocol";

import { StyleSheet } from "react-native";

import { Text } from "../../components";

export function Clock({
    ms,
    ...props
}: Pick<ComponentProps<typeof Text>, "color" | "role"> & {
    ms: number;
}): ReactNode {
    return (
        <Text style={styles.steady} variant="secondary" {...props}>
            {formatDuration(ms)}
        </Text>
    );
}

const styles = StyleSheet.create({
    steady: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
