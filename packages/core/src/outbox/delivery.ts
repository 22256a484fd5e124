import type { Context } from "../context";
import type { ChatAttachment } from "../messages/chat-message";
import type { OutboxEntry } from "./entry";
import type { OutboxStore } from "./store";
import type { MapStore } from "nanostores";

import { routes } from "@care-chat/protocol";

import { uploadFile } from "../media/upload";
import { asFailure, attempt, Failure } from "../result";
import { payloadOf } from "./entry";

const quickRetryDelaysMs = [300, 1000];
// A proxy that turns away uploads alone shows as "unavailable".
const transferErrors = ["internal", "offline", "unavailable"];

/** The share of each running transfer that is done, from 0 to 1, by attachment id. */
export type Progress = MapStore<Record<string, number | undefined>>;

/** Takes one outbox entry to the server. A passing `Failure` leaves it queued; any other fails it. */
export class Delivery {
    private readonly $progress: Progress;
    private readonly context: Context;
    private readonly store: OutboxStore;

    constructor(context: Context, store: OutboxStore, $progress: Progress) {
        this.$progress = $progress;
        this.context = context;
        this.store = store;
    }

    /** Resolves to the message's `seq`. */
    async deliver(entry: OutboxEntry, signal: AbortSignal): Promise<number> {
        try {
            return await this.uploadAndSend(entry, signal);
        } catch (error) {
            if (asFailure(error).code !== "attachment_missing") throw error;
            // The server sweeps uploads that wait a week for their message.
            const attachments = entry.attachments.map((file) => ({
                ...file,
                storageKey: null,
                thumbKey: null,
            }));
            this.store.update(entry.id, () => ({ attachments }));
            return this.uploadAndSend({ ...entry, attachments }, signal);
        }
    }

    private async uploadAndSend(
        entry: OutboxEntry,
        signal: AbortSignal,
    ): Promise<number> {
        const missing = entry.attachments.filter(
            ({ storageKey }) => storageKey === null,
        );
        if (missing.length > 0)
            this.store.update(entry.id, () => ({ localStatus: "uploading" }));
        for (const attachment of missing)
            await this.uploadWithRetries(attachment, signal);
        if (signal.aborted) throw new Failure("cancelled");
        const ack = await this.context.connection.sendMessage(
            payloadOf(entry),
            signal,
        );
        if (ack.status === "failed")
            throw new Failure(ack.reason, { message: ack.message });
        return ack.seq;
    }

    private async uploadWithRetries(
        attachment: ChatAttachment,
        signal: AbortSignal,
    ): Promise<void> {
        const { api, connection, lifetime } = this.context;
        for (const delayMs of [...quickRetryDelaysMs, null]) {
            const outcome = await attempt(() =>
                this.upload(attachment, signal),
            );
            if (outcome.ok) return;
            const { failure } = outcome;
            if (!transferErrors.includes(failure.code)) throw failure;
            if (!connection.isOnline()) throw new Failure("offline");
            if (delayMs !== null) await lifetime.sleep(delayMs);
        }
        // The socket notices a dead link late. If the server is out of reach, this throws and the message stays queued.
        await api.call(routes.health);
        throw new Failure("upload_failed");
    }

    private async upload(
        attachment: ChatAttachment,
        signal: AbortSignal,
    ): Promise<void> {
        const { id, messageId, sizeBytes } = attachment;
        const bytes = await this.store.readFile(id);
        if (!bytes) throw new Failure("device_storage");
        const onProgress = (sentBytes: number): void => {
            this.$progress.setKey(id, Math.min(1, sentBytes / sizeBytes));
        };
        onProgress(0);
        try {
            const { storageKey, thumbKey } = await uploadFile(
                this.context,
                bytes,
                attachment,
                { onProgress, signal },
            );
            this.store.update(messageId, ({ attachments }) => ({
                attachments: attachments.map((file) =>
                    file.id === id ? { ...file, storageKey, thumbKey } : file,
                ),
            }));
        } finally {
            this.$progress.setKey(id, undefined);
        }
    }
}
