export { LocalPushGateway } from "./alerts/push-gateway";
export type { PushGateway, PushNotification } from "./alerts/push-gateway";
export type { SavedProfile } from "./auth/profiles";
export type { Client } from "./client";
export type { Draft, DraftContent } from "./conversations/drafts";
export type { NewGroup } from "./conversations/management";
export { Device } from "./device";
export type { SessionState } from "./device";
export type { MediaSize } from "./media/media-cache";
export { searchPeople } from "./members/search";
export type { ChatAttachment, ChatMessage } from "./messages/chat-message";
export { isUnsent } from "./outbox/entry";
export type {
    OutboxEntry,
    OutgoingFile,
    OutgoingMessage,
} from "./outbox/entry";
export type * from "./platform";
export { asFailure, attempt, Failure } from "./result";
export type { FailureCode, Result } from "./result";
export type { ConnectionStatus } from "./transport/connection";
