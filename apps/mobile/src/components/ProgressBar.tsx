import type { ColorName } from "../theme";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors } from "../theme";

interface Props {
    color?: ColorName;
    /** From 0 to 1. */
    fraction: number;
    label: string;
}

export function ProgressBar({
    color = "textSoft",
    fraction,
    label,
}: Props): ReactNode {
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            aria-label={label}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={percent}
            role="progressbar"
            style={styles.track}
        >
            <View
                style={{ backgroundColor: colors[color], width: `${percent}%` }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        alignSelf: "stretch",
        backgroundColor: colors.borderStrong,
        flexDirection: "row",
        height: 4,
        overflow: "hidden",
    },
});
