import type { Microphone, Take } from "@care-chat/core/voice";
import type { AudioRecorder, RecordingOptions } from "expo-audio";

import {
    AudioModule,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { applyAudioMode } from "./audioMode";
import { voiceQuality } from "./quality";

const options: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    ...voiceQuality,
    isMeteringEnabled: true,
};

export const microphone: Microphone = {
    discard(uri) {
        remove(uri);
        return Promise.resolve();
    },
    // A phone records AAC in the first place.
    encode: (uri) => Promise.resolve({ sizeBytes: new File(uri).size, uri }),
    async open() {
        if (!(await getRecordingPermissionsAsync()).granted) {
            const { granted } = await requestRecordingPermissionsAsync();
            return granted ? "justAllowed" : "denied";
        }
        // Not the library's hook, which would drop the recording when the screen closes.
        const recorder = new AudioModule.AudioRecorder({
            ...options,
            ...(Platform.OS === "ios" ? options.ios : options.android),
        });
        try {
            await applyAudioMode(true);
            await recorder.prepareToRecordAsync(options);
        } catch (error) {
            await release(recorder);
            throw error;
        }
        return takeOf(recorder);
    },
};

function takeOf(recorder: AudioRecorder): Take {
    const uri = recorder.uri ?? "";
    return {
        async close() {
            try {
                await stop(recorder);
                return uri;
            } catch (error) {
                remove(uri);
                throw error;
            } finally {
                await release(recorder);
            }
        },
        pause() {
            recorder.pause();
        },
        read() {
            const status = recorder.getStatus();
            return {
                decibels: status.metering ?? -Infinity,
                durationMs: status.durationMillis,
                isRunning: status.isRecording,
            };
        },
        run() {
            recorder.record();
        },
    };
}

/** Android reports a failed stop only in an event, which follows the call's own answer. */
async function stop(recorder: AudioRecorder): Promise<void> {
    if (Platform.OS === "ios") return recorder.stop();
    const failure = new Promise<null | string>((resolve) => {
        recorder.addListener("recordingStatusUpdate", ({ error }) => {
            resolve(error);
        });
    });
    await recorder.stop();
    const error = await failure;
    if (error !== null) throw new Error(error);
}

async function release(recorder: AudioRecorder): Promise<void> {
    recorder.release();
    // The recording is safe whether or not the mode can be changed back, say during a call.
    await applyAudioMode(false).catch(() => undefined);
}

function remove(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
}
