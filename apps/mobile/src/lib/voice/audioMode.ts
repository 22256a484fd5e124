import { setAudioModeAsync } from "expo-audio";

let isMicrophoneOpen = false;

/** iOS resets whatever a mode leaves out, and ends a recording that the mode does not allow. */
export function applyAudioMode(
    allowsRecording = isMicrophoneOpen,
): Promise<void> {
    isMicrophoneOpen = allowsRecording;
    return setAudioModeAsync({
        allowsRecording,
        interruptionMode: "doNotMix",
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        shouldRouteThroughEarpiece: false,
    });
}
