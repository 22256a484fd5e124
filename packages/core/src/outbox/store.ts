import type { Context } from "../context";
import type { Bytes, Platform } from "../platform";
import type { OutboxEntry, OutgoingFile } from "./entry";

import { atom } from "nanostores";

import { attempt, Failure } from "../result";
import { Vault } from "../storage/vault";
import { damagedEntry } from "./entry";

const entryPrefix = "outbox.";
const filePrefix = "outbox-file.";

export async function countStoredEntries(
    platform: Platform,
    userId: string,
): Promise<number> {
    return (await Vault.names(platform, userId)).filter((name) =>
        name.startsWith(entryPrefix),
    ).length;
}

/** The outbox's entries and its own copies of their files, in memory and in the vault. */
export class OutboxStore {
    /** In the order of writing. */
    readonly $entries = atom<readonly OutboxEntry[]>([]);

    private readonly context: Context;

    private constructor(context: Context) {
        this.context = context;
    }

    static async load(context: Context): Promise<OutboxStore> {
        const { platform, userId, vault } = context;
        const names = await Vault.names(platform, userId);
        const stored = await Promise.all(
            names
                .filter((name) => name.startsWith(entryPrefix))
                .map(
                    async (name) =>
                        (await vault.readJson<OutboxEntry>(name)) ??
                        damagedEntry(name.slice(entryPrefix.length)),
                ),
        );
        const entries = stored

            .map((entry) =>
                entry.localStatus === "uploading"
                    ? { ...entry, localStatus: "queued" as const }
                    : entry,
            )
            .sort((a, b) => a.position - b.position);

        const needed = new Set(
            entries.flatMap(({ attachments }) =>
                attachments.map(({ id }) => filePrefix + id),
            ),
        );
        const orphans = names.filter(
            (name) => name.startsWith(filePrefix) && !needed.has(name),
        );
        await Promise.all(orphans.map((name) => vault.remove(name)));

        const store = new OutboxStore(context);
        store.$entries.set(entries);
        return store;
    }

    get(id: string): OutboxEntry | undefined {
        return this.$entries.get().find((entry) => entry.id === id);
    }

    /** Shows the entry at once, and resolves when it would survive a crash. */
    async add(
        entry: OutboxEntry,
        files: readonly OutgoingFile[],
    ): Promise<void> {
        const { platform, vault } = this.context;
        this.$entries.set([...this.$entries.get(), entry]);
        try {
            for (const [index, { id }] of entry.attachments.entries()) {
                await vault.write(
                    filePrefix + id,
                    await platform.files.read(files[index]?.uri ?? ""),
                );
            }
            // The entry is written last, so a stored one always has its files.
            const current = this.get(entry.id);
            if (current) await vault.writeJson(entryPrefix + entry.id, current);
            else await this.erase(entry);
        } catch (cause) {
            this.hide(entry.id);
            await this.erase(entry);
            throw new Failure("device_storage", { cause });
        }
    }

    /** A change that fails to save costs at most a repeated upload or send, both harmless. */
    update(
        id: string,
        change: (entry: OutboxEntry) => Partial<OutboxEntry>,
    ): void {
        const before = this.get(id);
        if (!before || before.localStatus === "sent") return;
        const entry = { ...before, ...change(before) };
        this.$entries.set(
            this.$entries
                .get()
                .map((other) => (other === before ? entry : other)),
        );
        if (entry.localStatus === "sent") void this.erase(entry);
        else
            void attempt(() =>
                this.context.vault.writeJson(entryPrefix + id, entry),
            );
    }

    hide(id: string): void {
        this.$entries.set(
            this.$entries.get().filter((entry) => entry.id !== id),
        );
    }

    async erase({ attachments, id }: OutboxEntry): Promise<void> {
        const { vault } = this.context;
        await attempt(async () => {
            await vault.remove(entryPrefix + id);
            await Promise.all(
                attachments.map((attachment) =>
                    vault.remove(filePrefix + attachment.id),
                ),
            );
        });
    }

    readFile(attachmentId: string): Promise<Bytes | null> {
        return this.context.vault.read(filePrefix + attachmentId);
    }
}
