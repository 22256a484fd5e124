import type { Bytes, Platform } from "../platform";

import { attempt, Failure } from "../result";

type VaultPlatform = Pick<Platform, "blobs" | "crypto" | "secrets">;

const keyName = (userId: string): string => `vault-key.${userId}`;
const prefixOf = (userId: string): string => `${userId}.`;

/** One user's encrypted storage on this device. Destroying its key makes all of it unreadable. */
export class Vault {
    private isClosed = false;
    private readonly key: string;
    private readonly platform: VaultPlatform;
    private readonly prefix: string;
    private readonly writes = new Map<string, Promise<void>>();

    private constructor(platform: VaultPlatform, userId: string, key: string) {
        this.key = key;
        this.platform = platform;
        this.prefix = prefixOf(userId);
    }

    static async open(platform: VaultPlatform, userId: string): Promise<Vault> {
        let key = await platform.secrets.getItem(keyName(userId));
        if (key === null) {
            // Whatever an earlier key left behind can never be read again.
            await Vault.destroy(platform, userId);
            key = await platform.crypto.newKey();
            await platform.secrets.setItem(keyName(userId), key);
        }
        return new Vault(platform, userId, key);
    }

    static async destroy(
        platform: VaultPlatform,
        userId: string,
    ): Promise<void> {
        await platform.secrets.removeItem(keyName(userId));
        const names = await Vault.names(platform, userId);
        await Promise.all(
            names.map((name) => platform.blobs.remove(prefixOf(userId) + name)),
        );
    }

    /** Names are not secret, so they can be listed without the key. */
    static async names(
        { blobs }: VaultPlatform,
        userId: string,
    ): Promise<string[]> {
        const prefix = prefixOf(userId);
        return (await blobs.list())
            .filter((name) => name.startsWith(prefix))
            .map((name) => name.slice(prefix.length));
    }

    async read(name: string): Promise<Bytes | null> {
        await Promise.allSettled([this.writes.get(name)]);
        const sealed = await this.platform.blobs.read(this.prefix + name);
        return sealed && this.platform.crypto.decrypt(this.key, sealed);
    }

    async readText(name: string): Promise<null | string> {
        const bytes = await this.read(name);
        return bytes && new TextDecoder().decode(bytes);
    }

    /** Null also where a power cut has damaged it, which must not lock its owner out. */
    async readJson<T>(name: string): Promise<null | T> {
        const read = await attempt(
            async () =>
                JSON.parse((await this.readText(name)) ?? "null") as null | T,
        );
        return read.ok ? read.value : null;
    }

    write(name: string, bytes: Bytes): Promise<void> {
        const { blobs, crypto } = this.platform;
        return this.inTurn(name, async () =>
            blobs.write(
                this.prefix + name,
                await crypto.encrypt(this.key, bytes),
            ),
        );
    }

    writeText(name: string, text: string): Promise<void> {
        return this.write(name, new TextEncoder().encode(text));
    }

    writeJson(name: string, value: unknown): Promise<void> {
        return this.writeText(name, JSON.stringify(value));
    }

    remove(name: string): Promise<void> {
        return this.inTurn(name, () =>
            this.platform.blobs.remove(this.prefix + name),
        );
    }

    /** Finishes the writes already asked for and refuses later ones, so none can follow a wipe. */
    async close(): Promise<void> {
        this.isClosed = true;
        await Promise.allSettled(this.writes.values());
    }

    private async inTurn(
        name: string,
        work: () => Promise<void>,
    ): Promise<void> {
        if (this.isClosed) throw new Failure("cancelled");
        const turn = Promise.allSettled([this.writes.get(name)]).then(work);
        this.writes.set(name, turn);
        try {
            await turn;
        } catch (cause) {
            throw new Failure("device_storage", { cause });
        } finally {
            if (this.writes.get(name) === turn) this.writes.delete(name);
        }
    }
}
