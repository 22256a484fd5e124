import type { ReactNode } from "react";

import { formatDuration } from "@care-chat/protocol";

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
    Gesture,
    GestureDetector,
    PointerType,
} from "react-native-gesture-handler";

import { steppingProps } from "../../lib/voice/access";
import { size, space } from "../../theme";
import { words } from "../../words";
import { Clock } from "./Clock";
import { Waveform } from "./Waveform";

const steps = 10;
/** A drag has to go this far sideways, so that the list still scrolls over the waveform. */
const dragSlop = 6;

interface Props {
    bars: readonly number[];
    durationMs: number;
    onSeek: (positionMs: number) => void;
    positionMs: number;
}

export function Scrubber({
    bars,
    durationMs,
    onSeek,
    positionMs,
}: Props): ReactNode {
    const [width, setWidth] = useState(0);
    const [draggedMs, setDraggedMs] = useState<number>();
    const within = (ms: number): number =>
        Math.min(durationMs, Math.max(0, ms));
    const timeAt = (x: number): number => within((durationMs * x) / width);
    const shownMs = draggedMs ?? within(positionMs);

    const seekAtEnd = (
        { pointerType, x }: { pointerType: PointerType; x: number },
        isCompleted: boolean,
    ): void => {
        // In a browser, Space and Enter arrive as a tap on the middle.
        if (isCompleted && pointerType !== PointerType.KEY) onSeek(timeAt(x));
        setDraggedMs(undefined);
    };
    const gesture = Gesture.Race(
        Gesture.Pan()
            .activeOffsetX([-dragSlop, dragSlop])
            .runOnJS(true)
            .onUpdate(({ x }) => {
                setDraggedMs(timeAt(x));
            })
            .onEnd(seekAtEnd),
        Gesture.Tap().maxDistance(dragSlop).runOnJS(true).onEnd(seekAtEnd),
    );

    return (
        <>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    accessible
                    aria-label={words.voice.position}
                    aria-valuemax={Math.round(durationMs / 1000)}
                    aria-valuemin={0}
                    aria-valuenow={Math.round(shownMs / 1000)}
                    aria-valuetext={words.voice.positionOf(
                        formatDuration(shownMs),
                        formatDuration(durationMs),
                    )}
                    collapsable={false}
                    onLayout={({ nativeEvent }) => {
                        setWidth(nativeEvent.layout.width);
                    }}
                    role="slider"
                    style={styles.track}
                    tabIndex={0}
                    {...steppingProps((direction) => {
                        onSeek(
                            within(shownMs + (direction * durationMs) / steps),
                        );
                    })}
                >
                    <Waveform
                        bars={bars}
                        progress={shownMs / durationMs}
                        width={width}
                    />
                </View>
            </GestureDetector>
            <Clock ms={shownMs || durationMs} />
        </>
    );
}

const styles = StyleSheet.create({
    track: {
        flex: 1,
        height: size.target,
        justifyContent: "center",
        marginRight: space.sm,
    },
});
