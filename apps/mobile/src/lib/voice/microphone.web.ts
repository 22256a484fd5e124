import type { Microphone, Take } from "@care-chat/core/voice";

import { voiceQuality } from "./quality";

// Safari's own format needs no encoding, only a new container.
const aac = "audio/mp4;codecs=mp4a.40.2";
/** The chat that was just opened gets the connection to itself for this long. */
const messagesFirstMs = 3000;

const recordings = new Map<string, Blob>();

/** expo-audio's browser recorder loses what it heard when a headset is unplugged; this one keeps it. */
export const microphone: Microphone = {
    discard(uri) {
        recordings.delete(uri);
        URL.revokeObjectURL(uri);
        return Promise.resolve();
    },
    async encode(uri) {
        const { toAac } = await import("./toAac.web");
        const encoded = await toAac(recordings.get(uri) ?? new Blob());
        return { sizeBytes: encoded.size, uri: URL.createObjectURL(encoded) };
    },
    async open() {
        fetchEncoder();
        try {
            return takeOf(
                await navigator.mediaDevices.getUserMedia({ audio: true }),
            );
        } catch (error) {
            const isDenied =
                error instanceof DOMException &&
                error.name === "NotAllowedError";
            return isDenied ? "denied" : "unavailable";
        }
    },
    prepare() {
        setTimeout(fetchEncoder, messagesFirstMs);
    },
};

function fetchEncoder(): void {
    import("./toAac.web").catch(() => undefined);
}

function takeOf(stream: MediaStream): Take {
    const recorder = new MediaRecorder(stream, {
        audioBitsPerSecond: voiceQuality.bitRate,
        ...(MediaRecorder.isTypeSupported(aac) && { mimeType: aac }),
    });
    const recorded = new Promise<Blob>((resolve) => {
        recorder.ondataavailable = ({ data }) => {
            resolve(data);
        };
    });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    let earlierMs = 0;
    let runningSince: number | undefined;
    const elapsedMs = (): number =>
        earlierMs +
        (runningSince === undefined ? 0 : performance.now() - runningSince);

    return {
        async close() {
            recorder.stop();
            for (const track of stream.getTracks()) track.stop();
            void context.close();
            if (elapsedMs() === 0) throw new Error("Nothing was recorded.");
            const blob = await recorded;
            const uri = URL.createObjectURL(blob);
            recordings.set(uri, blob);
            return uri;
        },
        pause() {
            recorder.pause();
            earlierMs = elapsedMs();
            runningSince = undefined;
        },
        read: () => ({
            decibels: decibelsOf(analyser),
            durationMs: elapsedMs(),
            isRunning: recorder.state === "recording",
        }),
        run() {
            if (elapsedMs() === 0) recorder.start();
            else recorder.resume();
            runningSince = performance.now();
        },
    };
}

function decibelsOf(analyser: AnalyserNode): number {
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0);
    return 10 * Math.log10(power / samples.length);
}
