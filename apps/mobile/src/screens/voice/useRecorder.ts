import type { Recorder } from "@care-chat/core/voice";

import { useClient } from "@care-chat/core/react";
import { isRunning } from "@care-chat/core/voice";

import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import { toast } from "../../components";
import { $playing } from "../../lib/voice/playback";
import { words } from "../../words";
import { recorderFor } from "./recorders";
import { useOnLeave } from "./useOnLeave";

/** The chat's recorder, which runs only while the user is looking at the chat and nothing is playing. */
export function useRecorder(conversationId: string): Recorder {
    const recorder = recorderFor(useClient(), conversationId);

    useEffect(() => {
        const appState = AppState.addEventListener("change", (state) => {
            if (state === "active") recorder.align();
            else recorder.dispatch({ type: "background" });
        });
        const stopFollowingPlayback = $playing.listen((playback) => {
            if (playback) recorder.dispatch({ type: "pause" });
        });
        const stopFollowingRecorder = recorder.$state.listen((state) => {
            if (isRunning(state)) $playing.get()?.pause();
        });
        return () => {
            appState.remove();
            stopFollowingPlayback();
            stopFollowingRecorder();
        };
    }, [recorder]);

    useOnLeave(
        useCallback(() => {
            recorder.dispatch({ type: "stop" });
            const { phase } = recorder.$state.get();
            if (phase === "stopping" || phase === "review")
                toast(words.voice.kept);
        }, [recorder]),
    );
    return recorder;
}
