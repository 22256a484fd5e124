import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors, radius } from "../theme";

/** The two faint red circles behind a screen. */
export function Discs(): ReactNode {
    return (
        <View style={styles.stage}>
            <View style={[styles.disc, styles.upper]} />
            <View style={[styles.disc, styles.lower]} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        aspectRatio: 1,
        backgroundColor: colors.disc,
        borderRadius: radius.round,
        position: "absolute",
    },
    lower: { bottom: -64, left: "18%", width: 150 },
    stage: {
        inset: 0,
        overflow: "hidden",
        pointerEvents: "none",
        position: "absolute",
    },
    upper: { right: -52, top: -44, width: 180 },
});
