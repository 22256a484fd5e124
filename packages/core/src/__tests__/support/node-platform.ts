import {
    createCipheriv,
    createDecipheriv,
    createHash,
    randomBytes,
    randomUUID,
} from "node:crypto";

import { atom } from "nanostores";

function keyValueStore(map) {
    return {
        getItem: async (key) => map.get(key) ?? null,
        removeItem: async (key) => void map.delete(key),
        setItem: async (key, value) => void map.set(key, value),
    };
}

const crypto = {
    async decrypt(key, sealed) {
        const decipher = createDecipheriv(
            "aes-256-gcm",
            Buffer.from(key, "hex"),
            sealed.subarray(0, 12),
        );
        decipher.setAuthTag(sealed.subarray(-16));
        return Buffer.concat([
            decipher.update(sealed.subarray(12, -16)),
            decipher.final(),
        ]);
    },
    async encrypt(key, plain) {
        const nonce = randomBytes(12);
        const cipher = createCipheriv(
            "aes-256-gcm",
            Buffer.from(key, "hex"),
            nonce,
        );
        return Buffer.concat([
            nonce,
            cipher.update(plain),
            cipher.final(),
            cipher.getAuthTag(),
        ]);
    },
    newKey: async () => randomBytes(32).toString("hex"),
    randomUuid: () => randomUUID(),
    sha256Hex: async (text) => createHash("sha256").update(text).digest("hex"),
};

/** A device's storage and adapters. `disk` outlives a restart of the app, and tests can look into it. */
export function createNodePlatform(serverUrl) {
    const disk = {
        avatars: new Map(),
        blobs: new Map(),
        preferences: new Map(),
        secrets: new Map(),
        temporary: new Map(),
    };
    const networkListeners = new Set();
    const alerts = { log: [], shown: new Map() };

    async function write(bytes) {
        const uri = `file:///${randomUUID()}`;
        disk.temporary.set(uri, bytes);
        return uri;
    }

    return {
        $foreground: atom(true),
        alerts,
        announceNetwork() {
            for (const listener of networkListeners) listener();
        },
        blobs: {
            list: async () => [...disk.blobs.keys()],
            read: async (name) => disk.blobs.get(name) ?? null,
            remove: async (name) => void disk.blobs.delete(name),
            write: async (name, bytes) => void disk.blobs.set(name, bytes),
        },
        crypto,
        defaultServerUrl: serverUrl,
        disk,
        files: {
            discard: async (uri) => void disk.temporary.delete(uri),
            async download({ headers, signal, url }) {
                const response = await fetch(url, { headers, signal });
                if (!response.ok) return { refusedWith: response.status };
                const bytes = Buffer.from(await response.arrayBuffer());
                return { sizeBytes: bytes.length, uri: await write(bytes) };
            },
            async keepAvatar(userId, uri) {
                if (uri) disk.avatars.set(userId, disk.temporary.get(uri));
                else disk.avatars.delete(userId);
                return uri && `avatars/${userId}`;
            },
            async read(uri) {
                if (!disk.temporary.has(uri)) throw new Error("No such file");
                return disk.temporary.get(uri);
            },
            sweep: async () => disk.temporary.clear(),
            toFormPart: async (bytes, { mimeType }) => ({
                part: new Blob([bytes], { type: mimeType }),
                release: async () => {},
            }),
            write,
        },
        kind: "android",
        mayResumeSession: async () => true,
        notifier: {
            dismiss: async (conversationId) =>
                void alerts.shown.delete(conversationId),
            async show(alert) {
                alerts.log.push(alert);
                alerts.shown.set(alert.conversationId, alert);
            },
            start: async () => {},
            stop: async () => alerts.shown.clear(),
        },
        onNetworkChange(listener) {
            networkListeners.add(listener);
            return () => networkListeners.delete(listener);
        },
        preferences: keyValueStore(disk.preferences),
        secrets: keyValueStore(disk.secrets),
    };
}
