import type { Heard, Recorder } from "@care-chat/core/voice";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, IconButton, Text } from "../../components";
import { colors, radius, size, space } from "../../theme";
import { words } from "../../words";
import { Bar, Well } from "./Bar";
import { Clock } from "./Clock";
import { LevelMeter } from "./Waveform";

export function HoldingBar({ heard }: { heard: Heard }): ReactNode {
    return (
        <View style={[StyleSheet.absoluteFill, styles.holding]}>
            <Progress heard={heard} isPaused={false} />
            <Icon color="textMuted" name="chevron-back" size={16} />
            <Text numberOfLines={1} style={styles.hint} variant="secondary">
                {words.voice.slideToCancel}
            </Text>
        </View>
    );
}

export function HandsFreeBar({
    heard,
    isPaused,
    recorder,
}: {
    heard: Heard;
    isPaused: boolean;
    recorder: Recorder;
}): ReactNode {
    const { pauseRecording, resumeRecording } = words.voice;
    return (
        <Bar label={words.voice.recording}>
            <IconButton
                color="destructive"
                icon="trash-outline"
                label={words.voice.delete}
                onPress={() => {
                    recorder.dispatch({ type: "discard" });
                }}
                variant="outlined"
            />
            <Well>
                <Progress heard={heard} isPaused={isPaused} />
            </Well>
            {/* Not at the end, where a second tap would hit Send. */}
            <IconButton
                icon="stop"
                label={words.voice.stop}
                onPress={() => {
                    recorder.dispatch({ type: "stop" });
                }}
                variant="main"
            />
            <IconButton
                icon={isPaused ? "mic" : "pause"}
                label={isPaused ? resumeRecording : pauseRecording}
                onPress={() => {
                    recorder.dispatch({ type: isPaused ? "resume" : "pause" });
                }}
                variant="outlined"
            />
        </Bar>
    );
}

function Progress({
    heard,
    isPaused,
}: {
    heard: Heard;
    isPaused: boolean;
}): ReactNode {
    return (
        <View style={styles.progress}>
            <View style={[styles.dot, isPaused && styles.dotPaused]} />
            {/* A timer shows the seconds that have passed in full. */}
            <Clock
                color="text"
                ms={heard.durationMs - (heard.durationMs % 1000)}
                role="timer"
            />
            {isPaused ? (
                <Text numberOfLines={1} role="status" variant="label">
                    {words.voice.paused}
                </Text>
            ) : (
                <LevelMeter levels={heard.levels} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    dot: {
        backgroundColor: colors.accent,
        borderRadius: radius.round,
        height: 10,
        width: 10,
    },
    dotPaused: { backgroundColor: colors.control },
    hint: { flexShrink: 1 },
    holding: {
        alignItems: "center",
        flexDirection: "row",
        paddingRight: space.lg,
    },
    progress: {
        alignItems: "center",
        flexDirection: "row",
        flexGrow: 1,
        gap: space.sm,
        minHeight: size.target,
        paddingHorizontal: space.md,
    },
});
