import type { IconName } from "../../../components";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "../../../components";
import { colors } from "../../../theme";

export const ringSide = 30;

const ring = {
    cx: ringSide / 2,
    cy: ringSide / 2,
    fill: "none",
    r: ringSide / 2 - 3,
    strokeWidth: 3,
};
const circumference = 2 * Math.PI * ring.r;

interface Props {
    /** From 0 to 1. */
    fraction: number;
    icon: IconName;
    label: string;
}

export function ProgressRing({ fraction, icon, label }: Props): ReactNode {
    return (
        <View
            accessible
            aria-label={label}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={Math.round(fraction * 100)}
            role="progressbar"
            style={styles.frame}
        >
            <View style={styles.fromTop}>
                <Svg height={ringSide} width={ringSide}>
                    <Circle {...ring} stroke={colors.borderStrong} />
                    <Circle
                        {...ring}
                        stroke={colors.text}
                        strokeDasharray={[
                            fraction * circumference,
                            circumference,
                        ]}
                    />
                </Svg>
            </View>
            <Icon color="text" name={icon} size={13} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        height: ringSide,
        justifyContent: "center",
        width: ringSide,
    },
    fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
