export { countUnsentRecordings } from "./recorders";
export { VoiceComposer } from "./VoiceComposer";
export { VoicePlayer } from "./VoicePlayer";
