// Stands in for expo-audio, with the habits of its iOS and Android code.
import { File, Paths } from "expo-file-system";
import { AppState, Platform } from "react-native";

export const { RecordingPresets } = jest.requireActual(
    "expo-audio/src/RecordingConstants",
);

export const phone = {
    failsToStop: false,
    mode: {},
    permission: "granted",
    players: new Set(),
    recorders: new Set(),
    /** A call pauses the recorder on iOS, and its end starts it again. No event tells of either. */
    setInterrupted(isInterrupted) {
        for (const recorder of phone.recorders)
            if (recorder.isRecording === isInterrupted)
                recorder[isInterrupted ? "pause" : "record"]();
    },
    /** Coming back starts every paused recorder, even one that the user paused. */
    switchApp(state) {
        phone.setInterrupted(state !== "active");
        for (const [, listener] of AppState.addEventListener.mock.calls)
            listener(state);
    },
};

let fileCount = 0;

class AudioRecorder {
    earlierMs = 0;
    isRecording = false;
    listeners = [];
    uri = new File(Paths.cache, "reused.m4a").uri;

    constructor(options) {
        this.options = options;
        phone.recorders.add(this);
    }
    addListener(_, listener) {
        this.listeners.push(listener);
    }
    getStatus() {
        const runningMs = this.isRecording ? Date.now() - this.since : 0;
        return {
            durationMillis: this.earlierMs + runningMs,
            isRecording: this.isRecording,
            metering: this.options.isMeteringEnabled ? -30 : undefined,
        };
    }
    pause() {
        if (!this.isRecording) throw new Error("Not recording");
        this.earlierMs = this.getStatus().durationMillis;
        this.isRecording = false;
    }
    async prepareToRecordAsync(options) {
        if (options || Platform.OS === "android")
            this.uri = new File(Paths.cache, `${++fileCount}.m4a`).uri;
        new File(this.uri).write("sound");
    }
    record() {
        if (this.isRecording) throw new Error("Already recording");
        if (!phone.mode.allowsRecording || !phone.mode.playsInSilentMode)
            throw new Error("The audio mode forbids recording");
        this.isRecording = true;
        this.since = Date.now();
    }
    release() {
        phone.recorders.delete(this);
    }
    async stop() {
        this.earlierMs = 0;
        this.isRecording = false;
        const error = phone.failsToStop ? "stop failed" : null;
        setTimeout(() => {
            for (const listener of this.listeners) listener({ error });
        });
    }
}

export const AudioModule = { AudioRecorder };

export async function getRecordingPermissionsAsync() {
    return { granted: phone.permission === "granted" };
}

export async function requestRecordingPermissionsAsync() {
    if (phone.permission === "unasked") phone.permission = "granted";
    return getRecordingPermissionsAsync();
}

export async function setAudioModeAsync(mode) {
    if (!mode.allowsRecording && phone.recorders.size > 0)
        throw new Error("This mode would end the recording");
    phone.mode = mode;
}

export function createAudioPlayer(uri) {
    const player = {
        addListener: (_, listener) => (player.report = listener),
        pause: () => (player.paused = true),
        paused: true,
        play: () => (player.paused = false),
        release: () => phone.players.delete(player),
        remove: jest.fn(),
        seconds: 0,
        seekTo: async (seconds) => (player.seconds = seconds),
        uri,
    };
    phone.players.add(player);
    return player;
}
