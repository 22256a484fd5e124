import type { TemporaryFile } from "../platform";

/** "justAllowed": the system's question took the gesture, so the user starts again. */
export type Refusal = "denied" | "justAllowed" | "unavailable";

/** What the recorder needs from the device. */
export interface Microphone {
    /** A missing file is no error. */
    discard: (uri: string) => Promise<void>;
    /** The recording as AAC in MP4, which every device plays. It may be the same file. */
    encode: (uri: string) => Promise<TemporaryFile>;
    /** Asks for permission where needed. The take is not running yet. */
    open: () => Promise<Refusal | Take>;
    /** Fetches whatever `encode` needs, so that it works offline later. */
    prepare?: () => void;
}

/** One recording in the making. The system may pause it, or start it again, without a word. */
export interface Take {
    /** Frees the microphone whatever happens, and gives the file. */
    close: () => Promise<string>;
    pause: () => void;
    read: () => { decibels: number; durationMs: number; isRunning: boolean };
    run: () => void;
}
