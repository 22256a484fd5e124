import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { useCallback, useEffect, useMemo } from "react";
import { ActivityIndicator, AppState, StyleSheet, View } from "react-native";

import { IconButton, toast } from "../../components";
import { $playing, Playback } from "../../lib/voice/playback";
import { colors, space } from "../../theme";
import { words } from "../../words";
import { Scrubber } from "./Scrubber";
import { useOnLeave } from "./useOnLeave";
import { useStayAwake } from "./useStayAwake";

interface Props {
    bars: readonly number[];
    durationMs: number;
    isLoading?: boolean;
    /** Gives the file, or nothing if it has told the user why not. */
    load: () => Promise<string | undefined>;
}

/** Play, waveform and time, for a message and for the recording in review. */
export function NotePlayer({
    bars,
    durationMs,
    isLoading = false,
    load,
}: Props): ReactNode {
    const playback = usePlayback();
    const isPlaying = useStore($playing) === playback;
    const positionMs = useStore(playback.$positionMs);
    useStayAwake(isPlaying);
    return (
        <View style={styles.player}>
            <View>
                <IconButton
                    color={isPlaying && isLoading ? "transparent" : "text"}
                    icon={isPlaying ? "pause" : "play"}
                    label={isPlaying ? words.voice.pause : words.voice.play}
                    onPress={() => {
                        if (isPlaying) playback.pause();
                        else void playback.play(load);
                    }}
                />
                {isPlaying && isLoading && (
                    <ActivityIndicator
                        aria-label={words.common.loading}
                        color={colors.text}
                        style={[StyleSheet.absoluteFill, styles.spinner]}
                    />
                )}
            </View>
            <Scrubber
                bars={bars}
                durationMs={durationMs}
                onSeek={(ms) => {
                    playback.seek(ms);
                }}
                positionMs={positionMs}
            />
        </View>
    );
}

function usePlayback(): Playback {
    const playback = useMemo(
        () =>
            new Playback(() => {
                toast(words.voice.playFailed, "warning");
            }),
        [],
    );
    const pause = useCallback(() => {
        playback.pause();
    }, [playback]);
    useOnLeave(pause);
    useEffect(() => {
        // Phones would otherwise play on by themselves when the app returns.
        const appState = AppState.addEventListener("change", (state) => {
            if (state === "background") pause();
        });
        return () => {
            appState.remove();
        };
    }, [pause]);
    return playback;
}

const styles = StyleSheet.create({
    player: {
        alignItems: "center",
        flexDirection: "row",
        paddingRight: space.sm,
    },
    spinner: { pointerEvents: "none" },
});
