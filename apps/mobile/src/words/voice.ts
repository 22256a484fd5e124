import { limits } from "@care-chat/protocol";

export const voice = {
    delete: "Delete recording",
    denied: {
        inBrowser:
            "Care Chat needs the microphone to record a voice message, and listens only while you record. Allow it in this site's settings, beside the address bar, then try again.",
        onPhone:
            "Care Chat needs the microphone to record a voice message, and listens only while you record. Allow it in your device's settings, then try again.",
        title: "Allow the microphone",
    },
    discard: "Discard",
    kept: "Your recording is not sent yet. It is waiting in the chat.",
    notices: {
        discarded: "Recording discarded",
        interrupted: "Recording paused. Resume when you are ready.",
        justAllowed: "The microphone is ready. Hold it to record.",
        limitReached: `Recording stopped at the limit of ${limits.voiceMaxMs / 60_000} minutes.`,
        lost: "The recording could not be saved. Please record it again.",
        tooShort: `Too short. Record for at least ${limits.voiceMinMs / 1000} second.`,
        unavailable:
            "No microphone is available. Check that one is connected and that no call is using it.",
    },
    notPrepared:
        "The recording could not be prepared. Check your connection, then send it again.",
    pause: "Pause",
    paused: "Paused",
    pauseRecording: "Pause recording",
    play: "Play",
    playFailed: "This voice message could not be played.",
    position: "Playback position",
    positionOf: (position: string, duration: string): string =>
        `${position} of ${duration}`,
    record: "Record a voice message",
    recording: "Recording",
    resumeRecording: "Resume recording",
    review: "Review your recording",
    send: "Send voice message",
    sending: "Sending",
    slideToCancel: "Slide to cancel",
    stop: "Stop recording",
} as const;
