export type { Microphone, Take } from "./microphone";
export { Recorder } from "./recorder";
export { isRunning, swipes } from "./recording";
export type { Heard, Recording, RecordingNotice, VoiceNote } from "./recording";
