import type { PushGateway } from "./alerts/push-gateway";
import type { DevicePlatform } from "@care-chat/protocol";
import type { ReadableAtom } from "nanostores";

export type Bytes = Uint8Array<ArrayBuffer>;
export type Unsubscribe = () => void;

/** Everything that core needs from the device it runs on. */
export interface Platform {
    /** True while the user can see the app. */
    $foreground: ReadableAtom<boolean>;
    blobs: BlobStore;
    crypto: Cryptography;
    defaultServerUrl: string;
    files: Files;
    kind: DevicePlatform;
    /** Asked once at launch. False ends the stored session and asks for the password; the outbox stays. */
    mayResumeSession: () => Promise<boolean>;
    notifier: Notifier;
    /** A hint to try the connection again now. Only the socket decides what "offline" means. */
    onNetworkChange: (listener: () => void) => Unsubscribe;
    /** Not secret, and shared by everyone who uses the device. */
    preferences: KeyValueStore;
    /** Replaces the gateway that raises alerts from the live connection. */
    pushGateway?: PushGateway;
    /** Small values, under keys of letters, digits, dots and hyphens. */
    secrets: KeyValueStore;
}

export interface KeyValueStore {
    getItem: (key: string) => Promise<null | string>;
    removeItem: (key: string) => Promise<void>;
    setItem: (key: string, value: string) => Promise<void>;
}

/** Durable storage for what core has encrypted, under names of letters, digits, dots and hyphens. */
export interface BlobStore {
    list: () => Promise<string[]>;
    read: (name: string) => Promise<Bytes | null>;
    /** A missing name is no error. */
    remove: (name: string) => Promise<void>;
    /** All or nothing: a crash leaves the old value or the new one. */
    write: (name: string, bytes: Bytes) => Promise<void>;
}

export interface Cryptography {
    decrypt: (key: string, sealed: Bytes) => Promise<Bytes>;
    /** Authenticated, with a fresh nonce. */
    encrypt: (key: string, plain: Bytes) => Promise<Bytes>;
    newKey: () => Promise<string>;
    randomUuid: () => string;
    sha256Hex: (text: string) => Promise<string>;
}

export interface FileLabel {
    fileName: string;
    mimeType: string;
}

export interface DownloadRequest extends FileLabel {
    headers: Record<string, string>;
    onProgress: (receivedBytes: number) => void;
    signal: AbortSignal;
    url: string;
}

export interface TemporaryFile {
    sizeBytes: number;
    uri: string;
}

/** Unencrypted temporary files, named by a URI that an image, a player or another app can open. */
export interface Files {
    /** A missing file is no error. */
    discard: (uri: string) => Promise<void>;
    /** Gives the HTTP status where the server refused, and rejects where it was not reached. Leaves no partial file. */
    download: (
        request: DownloadRequest,
    ) => Promise<TemporaryFile | { refusedWith: number }>;
    /** Keeps a copy of the picture that outlasts sign-out and returns its path; `null` removes the copy. */
    keepAvatar: (userId: string, uri: null | string) => Promise<null | string>;
    /** Also reads what the pickers and the recorder made. */
    read: (uri: string) => Promise<Bytes>;
    /** "ours" is what `write` and `download` made; "all" adds whatever the pickers, recorder and image caches left. */
    sweep: (scope: "all" | "ours") => Promise<void>;
    /** What this platform's FormData takes as a file. */
    toFormPart: (
        bytes: Bytes,
        label: FileLabel,
    ) => Promise<{ part: Blob; release: () => Promise<void> }>;
    write: (bytes: Bytes, label: FileLabel) => Promise<string>;
}

export interface Alert {
    conversationId: string;
    kind: "message" | "notSent";
    /** Never holds message content. */
    text: string;
}

export interface Notifier {
    dismiss: (conversationId: string) => Promise<void>;
    /** Replaces an earlier alert of the same chat and kind. */
    show: (alert: Alert) => Promise<void>;
    /** Someone has signed in: do what keeps the connection open in the background. */
    start: () => Promise<void>;
    /** Undoes `start` and clears every shown alert. */
    stop: () => Promise<void>;
}
