import type { ReactNode } from "react";

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "../../theme";

const height = 28;
const silentHeight = 2;
const meterPitch = 4;

/** Bars from 0 to 100 across `width`, lit up to `progress`, from 0 to 1. */
export function Waveform({
    bars,
    progress,
    width,
}: {
    bars: readonly number[];
    progress: number;
    width: number;
}): ReactNode {
    const pitch = width / bars.length;
    const strokes = bars.map((bar, index) => {
        const length = Math.max(silentHeight, (height * bar) / 100);
        return `M${(index + 0.5) * pitch} ${(height - length) / 2}v${length}`;
    });
    const lit = Math.round(progress * bars.length);
    return (
        <View aria-hidden style={styles.picture}>
            <Svg
                height={height}
                strokeWidth={Math.min(3, pitch * 0.6)}
                width={width}
            >
                <Path
                    d={strokes.slice(0, lit).join("")}
                    stroke={colors.accentText}
                />
                <Path
                    d={strokes.slice(lit).join("")}
                    stroke={colors.textMuted}
                />
            </Svg>
        </View>
    );
}

/** The latest levels, running in from the right. */
export function LevelMeter({
    levels,
}: {
    levels: readonly number[];
}): ReactNode {
    const [width, setWidth] = useState(0);
    const count = Math.floor(width / meterPitch);
    const bars = Array.from(
        { length: count },
        (_, index) => levels[levels.length - count + index] ?? 0,
    );
    return (
        <View
            onLayout={({ nativeEvent }) => {
                setWidth(nativeEvent.layout.width);
            }}
            style={styles.meter}
        >
            {count > 0 && (
                <Waveform bars={bars} progress={1} width={count * meterPitch} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flex: 1, height, minWidth: 8 * meterPitch },
    // Out of the flow, so that the width measured for it never depends on it.
    picture: { height, pointerEvents: "none", position: "absolute" },
});
