import type { ReactNode } from "react";

import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent, which carries the label and takes the touches. */
export function Picture({
    fit,
    uri,
}: {
    fit: "contain" | "cover";
    uri: string;
}): ReactNode {
    const source = useMemo(() => ({ uri }), [uri]);
    return (
        <View aria-hidden style={styles.fill}>
            <Image
                accessibilityLabel=""
                // A disk cache would keep a copy that deleting the message does not reach.
                cachePolicy="memory"
                contentFit={fit}
                source={source}
                style={styles.fill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { inset: 0, pointerEvents: "none", position: "absolute" },
});
