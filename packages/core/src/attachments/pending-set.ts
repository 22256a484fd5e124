import type { OutgoingFile } from "../outbox/entry";
import type { Result } from "../result";
import type { PhotoEdit } from "./geometry";
import type { PickedFile, PreparationTools } from "./prepare";

import { limits } from "@care-chat/protocol";

import { atom } from "nanostores";
import pLimit from "p-limit";

import { attempt, Failure } from "../result";
import { isEdited, noEdit } from "./geometry";
import { prepareFile, refusalOf } from "./prepare";

export interface PendingItem {
    edit: PhotoEdit;
    /** Why it cannot be sent. */
    failure: Failure | null;
    /** What would be sent. While `isPreparing` it lacks the latest edit; if that cannot be drawn, there is none. */
    file: null | OutgoingFile;
    id: number;
    isPreparing: boolean;
    picked: PickedFile;
    /** The prepared file without edits. Each edit starts from it, so none adds to the losses of the last. */
    unedited: null | OutgoingFile;
}

/** The photos and files of one message, from picking until the outbox has them. It owns every copy on the way. */
export class PendingSet {
    /** True from Send until the set is queued or turns out to be unsendable. It cannot be changed meanwhile. */
    readonly $isSending = atom(false);
    /** In the order shown, which is the order sent. */
    readonly $items = atom<readonly PendingItem[]>([]);

    // Decoding a photo can take 200 MB.
    private readonly inTurn = pLimit(1);
    private lastId = 0;
    private readonly tools: PreparationTools;

    constructor(tools: PreparationTools) {
        this.tools = tools;
    }

    /** Shows the files at once and prepares them behind that. Returns how many did not fit. */
    add(files: readonly PickedFile[]): number {
        const room = this.$isSending.get()
            ? 0
            : limits.attachmentsPerMessage - this.$items.get().length;
        const added = files.slice(0, room).map((picked) => {
            const failure = refusalOf(picked);
            return {
                edit: noEdit,
                failure,
                file: null,
                id: ++this.lastId,
                isPreparing: !failure,
                picked,
                unedited: null,
            };
        });
        this.$items.set([...this.$items.get(), ...added]);
        for (const { failure, id, picked } of added) {
            if (failure) this.discard(picked);
            else void this.inTurn(() => this.prepare(id, picked));
        }
        const surplus = files.slice(room);
        this.discard(...surplus);
        return surplus.length;
    }

    /** Prepares again what failed for want of a connection. */
    retry(): void {
        for (const { id, picked } of this.$items
            .get()
            .filter(awaitsConnection)) {
            this.change(id, { failure: null, isPreparing: true });
            void this.inTurn(() => this.prepare(id, picked));
        }
    }

    remove(id: number): void {
        const item = this.find(id);
        if (!item || this.$isSending.get()) return;
        this.$items.set(this.$items.get().filter((other) => other !== item));
        this.discard(...copiesOf(item));
    }

    move(id: number, toIndex: number): void {
        const item = this.find(id);
        if (!item || this.$isSending.get()) return;
        const items = this.$items.get().filter((other) => other !== item);
        items.splice(Math.max(0, toIndex), 0, item);
        this.$items.set(items);
    }

    edit(id: number, edit: PhotoEdit): void {
        if (this.find(id)?.unedited?.kind !== "image" || this.$isSending.get())
            return;
        this.change(id, { edit, failure: null, isPreparing: true });
        void this.inTurn(() => this.redraw(id, edit));
    }

    /** The files that would be sent, once all that was asked for so far is drawn. */
    prepared(): Promise<OutgoingFile[]> {
        return this.inTurn(() => filesOf(this.$items.get()));
    }

    /** Waits for the preparation. Where a file is flagged or `enqueue` fails, the set stays as it is. */
    async send(
        enqueue: (files: OutgoingFile[]) => Promise<Result<unknown>>,
    ): Promise<Result<unknown>> {
        if (this.$isSending.get())
            return { failure: new Failure("cancelled"), ok: false };
        this.$isSending.set(true);
        const result = await this.inTurn(() => this.handOver(enqueue));
        this.$isSending.set(false);
        return result;
    }

    /** A send that is under way finishes first. */
    abandon(): void {
        if (this.$isSending.get())
            void this.inTurn(() => {
                this.empty();
            });
        else this.empty();
    }

    private async handOver(
        enqueue: (files: OutgoingFile[]) => Promise<Result<unknown>>,
    ): Promise<Result<unknown>> {
        const items = this.$items.get();
        const failure = items.find((item) => item.failure)?.failure;
        if (failure) return { failure, ok: false };
        const result = await enqueue(filesOf(items));
        if (!result.ok) return result;
        this.$items.set([]);
        for (const { file, unedited } of items)
            if (file !== unedited) this.discard(unedited);
        return result;
    }

    private empty(): void {
        const items = this.$items.get();
        this.$items.set([]);
        this.discard(...items.flatMap(copiesOf));
    }

    private async prepare(id: number, picked: PickedFile): Promise<void> {
        if (this.find(id)) {
            const outcome = await attempt(() =>
                prepareFile(this.tools, picked),
            );
            const file = outcome.ok ? outcome.value : null;
            if (!this.find(id)) this.discard(file);
            this.change(id, {
                failure: outcome.ok ? null : outcome.failure,
                file,
                isPreparing: false,
                unedited: file,
            });
        }
        const item = this.find(id);
        if (!item || !awaitsConnection(item)) this.discard(picked);
    }

    private async redraw(id: number, edit: PhotoEdit): Promise<void> {
        const item = this.find(id);
        if (!item?.unedited || item.edit !== edit) return;
        const { file: before, unedited } = item;
        const outcome = await attempt(async () =>
            isEdited(edit) ? prepareFile(this.tools, unedited, edit) : unedited,
        );
        const drawn = outcome.ok ? outcome.value : null;
        const isCurrent = this.find(id)?.edit === edit;
        if (isCurrent)
            this.change(id, {
                failure: outcome.ok ? null : outcome.failure,
                file: drawn,
                isPreparing: false,
            });
        const outdated = isCurrent ? before : drawn;
        if (outdated !== unedited) this.discard(outdated);
    }

    private find(id: number): PendingItem | undefined {
        return this.$items.get().find((item) => item.id === id);
    }

    private change(id: number, change: Partial<PendingItem>): void {
        this.$items.set(
            this.$items
                .get()
                .map((item) =>
                    item.id === id ? { ...item, ...change } : item,
                ),
        );
    }

    private discard(...copies: (null | { uri: string })[]): void {
        for (const copy of new Set(copies))
            if (copy) void attempt(() => this.tools.files.discard(copy.uri));
    }
}

/** A browser fetches its HEIC decoder when first needed. Until then the original is kept. */
export function awaitsConnection({ failure, unedited }: PendingItem): boolean {
    return failure?.code === "offline" && !unedited;
}

function copiesOf(item: PendingItem): (null | { uri: string })[] {
    return awaitsConnection(item) ? [item.picked] : [item.file, item.unedited];
}

function filesOf(items: readonly PendingItem[]): OutgoingFile[] {
    return items.flatMap(({ file }) => file ?? []);
}
