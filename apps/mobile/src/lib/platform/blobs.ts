import type { BlobStore } from "@care-chat/core";

import { Directory, File, Paths } from "expo-file-system";

// Moving over a file deletes it first. So a write goes through two names, and
// what a crash leaves under the second is known to be whole.
const partial = "_partial";
const whole = "_whole";

let opened: Promise<Directory> | undefined;

async function recover(): Promise<Directory> {
    // Not the cache, which the system may empty while a message waits to be sent.
    const folder = new Directory(Paths.document, "vault");
    folder.create({ idempotent: true });
    for (const file of folder.list()) {
        if (file.name.endsWith(partial)) file.delete();
        if (file.name.endsWith(whole))
            await file.move(
                new File(folder, file.name.slice(0, -whole.length)),
                {
                    overwrite: true,
                },
            );
    }
    return folder;
}

function vault(): Promise<Directory> {
    return (opened ??= recover());
}

export const blobs: BlobStore = {
    list: async () => (await vault()).list().map(({ name }) => name),
    async read(name) {
        const file = new File(await vault(), name);
        return file.exists ? file.bytes() : null;
    },
    async remove(name) {
        const file = new File(await vault(), name);
        if (file.exists) file.delete();
    },
    async write(name, bytes) {
        const folder = await vault();
        const file = new File(folder, name + partial);
        file.create({ overwrite: true });
        try {
            file.write(bytes);
        } catch (error) {
            file.delete();
            throw error;
        }
        file.moveSync(new File(folder, name + whole), { overwrite: true });
        file.moveSync(new File(folder, name), { overwrite: true });
    },
};
