import type { ChatAttachment } from "../messages/chat-message";
import type { FileLabel, TemporaryFile } from "../platform";
import type { AttachmentKind, Mention, MessageSend } from "@care-chat/protocol";

/** A prepared temporary file. Once it is queued it belongs to core, which discards it in time. */
export interface OutgoingFile extends FileLabel, TemporaryFile {
    durationMs?: number;
    height?: number;
    kind: AttachmentKind;
    waveform?: number[];
    width?: number;
}

export interface OutgoingMessage {
    conversationId: string;
    /** In the order shown. One file of kind "audio" makes a voice message. */
    files?: readonly OutgoingFile[] | undefined;
    mentions?: Mention[] | undefined;
    needsConfirmation?: boolean | undefined;
    replyToId?: string | undefined;
    text?: string | undefined;
}

/** Stored on the device: a change to this shape needs a new `format` and a migration. */
export interface OutboxEntry {
    attachments: ChatAttachment[];
    conversationId: string;
    failure: null | string;
    format: 1;
    id: string;
    kind: MessageSend["kind"];
    localStatus: "failed" | "queued" | "sent" | "uploading";
    mentions: Mention[];
    needsConfirmation: boolean;
    /** The order of writing, which a change of the device's clock cannot upset. */
    position: number;
    replyToId: null | string;
    text: null | string;
    writtenAt: string;
}

export function entryFor(
    message: OutgoingMessage,
    position: number,
    newId: () => string,
): OutboxEntry {
    const {
        conversationId,
        files = [],
        mentions = [],
        needsConfirmation = false,
        replyToId = null,
        text = "",
    } = message;
    const id = newId();
    return {
        attachments: files.map((file) => attachmentFor(file, newId(), id)),
        conversationId,
        failure: null,
        format: 1,
        id,
        kind: kindOf(files),
        localStatus: "queued",
        mentions,
        needsConfirmation,
        position,
        replyToId,
        text: text.trim() || null,
        writtenAt: new Date().toISOString(),
    };
}

/** Stands for an entry that can no longer be read, so that its writer hears of it. It is in no chat. */
export function damagedEntry(id: string): OutboxEntry {
    return {
        ...entryFor({ conversationId: "" }, 0, () => id),
        localStatus: "failed",
    };
}

export function payloadOf(entry: OutboxEntry): MessageSend {
    const {
        attachments,
        conversationId,
        id,
        kind,
        mentions,
        needsConfirmation,
        replyToId,
        text,
        writtenAt,
    } = entry;
    return {
        attachmentIds: attachments.map((attachment) => attachment.id),
        conversationId,
        id,
        kind,
        mentions,
        needsConfirmation,
        replyToId: replyToId ?? undefined,
        text: text ?? undefined,
        writtenAt,
    };
}

export function isUnsent({ localStatus }: OutboxEntry): boolean {
    return localStatus !== "sent";
}

function kindOf([first]: readonly OutgoingFile[]): OutboxEntry["kind"] {
    if (!first) return "text";
    return first.kind === "audio" ? "voice" : "media";
}

function attachmentFor(
    file: OutgoingFile,
    id: string,
    messageId: string,
): ChatAttachment {
    const {
        durationMs = null,
        fileName,
        height = null,
        kind,
        mimeType,
        sizeBytes,
        waveform = null,
        width = null,
    } = file;
    return {
        durationMs,
        fileName,
        height,
        id,
        kind,
        messageId,
        mimeType,
        sizeBytes,
        storageKey: null,
        thumbKey: null,
        waveform,
        width,
    };
}
