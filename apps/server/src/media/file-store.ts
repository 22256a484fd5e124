import type { Readable } from "node:stream";

import { randomBytes } from "node:crypto";
import { mkdir, open, readdir, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

import { Refusal } from "../http/refusal";

const keyPattern = /^[0-9a-f]{32}$/u;

/**
 * Files under random keys, spread over 256 folders. A file counts only once a row names its key,
 * so one that a crash cut short is never served, and the sweep removes it.
 */
export class FileStore {
    readonly folder: string;

    constructor(folder: string) {
        this.folder = path.resolve(folder);
    }

    /** Returns the new key once the content is safely on disk. A failure leaves nothing behind. */
    async save(content: Buffer | Readable): Promise<string> {
        const key = randomBytes(16).toString("hex");
        const file = this.pathOf(key);
        try {
            await mkdir(path.dirname(file), { mode: 0o700, recursive: true });
            await writeFile(file, content, { flag: "wx", mode: 0o600 });
            await flush(file);
            await flush(path.dirname(file));
            return key;
        } catch (error) {
            await rm(file, { force: true });
            throw hasCode(error, "ENOSPC", "EDQUOT")
                ? new Refusal("storage_full")
                : error;
        }
    }

    /** Every key, one folder's worth at a time. */
    async *list(): AsyncGenerator<string[]> {
        const folders = await readdir(this.folder).catch(ifMissing([]));
        for (const name of folders.filter((name) =>
            /^[0-9a-f]{2}$/u.test(name),
        )) {
            const names = await readdir(path.join(this.folder, name));
            yield names.filter((key) => keyPattern.test(key));
        }
    }

    writtenAt(key: string): Promise<null | number> {
        return stat(this.pathOf(key)).then(
            ({ mtimeMs }) => mtimeMs,
            ifMissing(null),
        );
    }

    pathOf(key: string): string {
        if (!keyPattern.test(key)) throw new Error("Not a storage key");
        return path.join(this.folder, key.slice(0, 2), key);
    }

    /** Null stands for a missing thumbnail. Files that are gone already are passed over. */
    async remove(keys: (null | string)[]): Promise<void> {
        await Promise.all(
            keys
                .filter((key) => key !== null)
                .map((key) => rm(this.pathOf(key), { force: true })),
        );
    }
}

async function flush(fileOrFolder: string): Promise<void> {
    const handle = await open(fileOrFolder, "r");
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
}

function hasCode(error: unknown, ...codes: string[]): boolean {
    return codes.includes((error as NodeJS.ErrnoException).code ?? "");
}

function ifMissing<T>(fallback: T): (error: unknown) => T {
    return (error) => {
        if (hasCode(error, "ENOENT")) return fallback;
        throw error;
    };
}
