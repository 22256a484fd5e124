import type { Context } from "../context";
import type { ChatAttachment } from "../messages/chat-message";
import type { Progress } from "../outbox/delivery";
import type { OutboxEntry, OutgoingFile } from "../outbox/entry";
import type { OutboxStore } from "../outbox/store";
import type { Bytes, FileLabel, TemporaryFile } from "../platform";
import type { Query, QueryKey, UseQueryOptions } from "@tanstack/react-query";

import { hashKey } from "@tanstack/react-query";
import { map } from "nanostores";
import pLimit from "p-limit";

import { attempt, Failure } from "../result";
import { keys, readChatKey } from "../sync/keys";

const cacheBytes = 150 * 2 ** 20;
const pictureLabel: FileLabel = {
    fileName: "picture.jpg",
    mimeType: "image/jpeg",
};

export type MediaSize = "full" | "thumbnail";

/** Local copies of photos, files and avatars. A copy lives exactly as long as the query that names it. */
export class MediaCache {
    readonly $progress: Progress = map();

    /** The sender's own photos, which stand in for their thumbnails at full size. */
    private readonly adopted = new WeakSet<TemporaryFile>();
    private readonly context: Context;
    /** By query hash, least recently used first. */
    private readonly copies = new Map<string, TemporaryFile>();
    private readonly outbox: OutboxStore;
    // A browser opens six connections to a host; pictures must leave some for messages.
    private readonly pictureSlot = pLimit(3);

    constructor(context: Context, outbox: OutboxStore) {
        this.context = context;
        this.outbox = outbox;
        context.lifetime.own(
            context.queryClient.getQueryCache().subscribe((event) => {
                const query = event.query as Query;
                if (!namesCopy(query.queryKey)) return;
                if (event.type === "removed")
                    this.track(query.queryHash, undefined);
                if (
                    event.type === "updated" ||
                    event.type === "observerAdded"
                ) {
                    this.track(
                        query.queryHash,
                        query.state.data as TemporaryFile | undefined,
                    );
                }
            }),
        );
        context.feed.listen(({ conversationId, messages }) => {
            for (const { deleted, id } of messages)
                if (deleted) this.forgetMessage(conversationId, id);
        });
    }

    attachmentQuery(
        conversationId: string,
        attachment: ChatAttachment,
        size: MediaSize,
    ): UseQueryOptions<TemporaryFile> {
        return {
            queryFn: ({ signal }) =>
                this.fetchAttachment(conversationId, attachment, size, signal),
            queryKey: keyOf(conversationId, attachment, size),
        };
    }

    avatarQuery(storageKey: string): UseQueryOptions<TemporaryFile> {
        return {
            queryFn: ({ signal }) => this.downloadPicture(storageKey, signal),
            queryKey: keys.avatar(storageKey),
        };
    }

    /** Shows a queued message's own files in its bubble. The result hands them back, undiscarded, to the caller. */
    adopt(
        { attachments, conversationId, id }: OutboxEntry,
        files: readonly OutgoingFile[],
    ): () => void {
        for (const file of files) this.adopted.add(file);
        const queryKeys = attachments.map((attachment, index) => {
            const queryKey = keyOf(
                conversationId,
                attachment,
                attachment.kind === "image" ? "thumbnail" : "full",
            );
            this.context.queryClient.setQueryData(queryKey, files[index]);
            return queryKey;
        });
        return () => {
            for (const queryKey of queryKeys)
                this.copies.delete(hashKey(queryKey));
            this.forgetMessage(conversationId, id);
        };
    }

    forgetMessage(conversationId: string, messageId: string): void {
        this.context.queryClient.removeQueries({
            queryKey: keys.chat(conversationId, "file", messageId),
        });
    }

    private async fetchAttachment(
        conversationId: string,
        attachment: ChatAttachment,
        size: MediaSize,
        signal: AbortSignal,
    ): Promise<TemporaryFile> {
        const { id, sizeBytes, storageKey, thumbKey } = attachment;
        const own = await this.readOwn(conversationId, attachment);
        if (own) return this.writeCopy(own, attachment, signal);
        if (storageKey === null) throw new Failure("not_found");
        if (size === "thumbnail")
            return this.downloadPicture(thumbKey ?? storageKey, signal);
        const onProgress = (bytes: number): void => {
            this.$progress.setKey(id, Math.min(1, bytes / sizeBytes));
        };
        onProgress(0);
        return this.context.api
            .download(storageKey, attachment, { onProgress, signal })
            .finally(() => {
                this.$progress.setKey(id, undefined);
            });
    }

    /** What this device has queued or just sent need not be downloaded. */
    private async readOwn(
        conversationId: string,
        attachment: ChatAttachment,
    ): Promise<Bytes | null> {
        const { platform, queryClient } = this.context;
        if (this.outbox.get(attachment.messageId))
            return this.outbox.readFile(attachment.id);
        const shown = queryClient.getQueryData<TemporaryFile>(
            keyOf(conversationId, attachment, "thumbnail"),
        );
        return shown && this.adopted.has(shown)
            ? platform.files.read(shown.uri).catch(() => null)
            : null;
    }

    private async writeCopy(
        bytes: Bytes,
        label: FileLabel,
        signal: AbortSignal,
    ): Promise<TemporaryFile> {
        const { files } = this.context.platform;
        const uri = await files.write(bytes, label);
        // No query will name this copy, so nothing else would discard it.
        if (signal.aborted) await files.discard(uri);
        return { sizeBytes: bytes.length, uri };
    }

    private downloadPicture(
        key: string,
        signal: AbortSignal,
    ): Promise<TemporaryFile> {
        return this.pictureSlot(() => {
            // Scrolled out of view while it waited.
            if (signal.aborted) throw new Failure("cancelled");
            return this.context.api.download(key, pictureLabel, {
                onProgress: () => undefined,
                signal,
            });
        });
    }

    private track(queryHash: string, copy: TemporaryFile | undefined): void {
        const before = this.copies.get(queryHash);
        this.copies.delete(queryHash);
        if (before && before.uri !== copy?.uri)
            void attempt(() => this.context.platform.files.discard(before.uri));
        if (!copy) return;
        this.copies.set(queryHash, copy);
        if (!before) this.evictBeyondLimit(queryHash);
    }

    private evictBeyondLimit(newestHash: string): void {
        const cache = this.context.queryClient.getQueryCache();
        let excess = [...this.copies.values()].reduce(
            (sum, { sizeBytes }) => sum + sizeBytes,
            -cacheBytes,
        );
        for (const [queryHash, { sizeBytes }] of this.copies) {
            if (excess <= 0) return;
            const query = cache.get(queryHash);
            if (
                !query ||
                query.isActive() ||
                queryHash === newestHash ||
                this.isInOutbox(query.queryKey)
            )
                continue;
            cache.remove(query);
            excess -= sizeBytes;
        }
    }

    /** The outbox may still be copying such a file. */
    private isInOutbox(queryKey: QueryKey): boolean {
        return this.outbox.$entries
            .get()
            .some(({ id }) => queryKey.includes(id));
    }
}

function keyOf(
    conversationId: string,
    { id, messageId }: ChatAttachment,
    size: MediaSize,
): QueryKey {
    return keys.chat(conversationId, "file", messageId, id, size);
}

function namesCopy(queryKey: QueryKey): boolean {
    return queryKey[0] === "avatar" || readChatKey(queryKey)?.part === "file";
}
