import type { Bytes, FileLabel, Files } from "@care-chat/core";

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

const ownFolder = "care-chat";
export const recoveryFolder = "interrupted-set";
const recordingFolders = ["Audio", "ExpoAudio"];
// These outlast a launch. All but the first are the libraries' own.
const otherFolders = [
    recoveryFolder,
    "DocumentPicker",
    "ImageManipulator",
    "ImagePicker",
];
// At four bytes each, this many characters still fit a file system's 255.
const nameLength = 60;

const avatarFolder = (): Directory => new Directory(Paths.document, "avatars");

/** Saved profiles hold only the file's name, since iOS moves the app's folder at every update. */
export function keptAvatarUri(path: string): string {
    return new File(avatarFolder(), path).uri;
}

export const files: Files = {
    discard,
    async download({ headers, onProgress, signal, url, ...label }) {
        const file = placeFor(label);
        try {
            await File.downloadFileAsync(url, file, {
                headers,
                onProgress: ({ bytesWritten }) => {
                    onProgress(bytesWritten);
                },
                signal,
            });
            return { sizeBytes: file.size, uri: file.uri };
        } catch (error) {
            await discard(file.uri);
            // The library gives the status only in its message.
            const status = /response has status:? (\d{3})/.exec(String(error));
            if (!status) throw error;
            return { refusedWith: Number(status[1]) };
        }
    },
    async keepAvatar(userId, uri) {
        const folder = avatarFolder();
        folder.create({ idempotent: true });
        for (const kept of folder.list())
            if (kept.name.startsWith(userId)) kept.delete();
        if (uri === null) return null;
        const name = `${userId}.${randomUUID()}.jpg`;
        await new File(uri).copy(new File(folder, name));
        return name;
    },
    read: async (uri) => new File(uri).bytes(),
    async sweep(scope) {
        for (const name of [
            ownFolder,
            ...recordingFolders,
            ...(scope === "all" ? otherFolders : []),
        ])
            remove(new Directory(Paths.cache, name));
        if (scope === "all")
            await Promise.all([
                Image.clearMemoryCache(),
                Image.clearDiskCache(),
            ]);
    },
    async toFormPart(bytes, { mimeType }) {
        const name = "upload";
        const uri = await write(bytes, { fileName: name, mimeType });
        // React Native's FormData streams a file described like this, and takes no bytes.
        const part = { name, type: mimeType, uri } as unknown as Blob;
        return { part, release: () => discard(uri) };
    },
    write,
};

function write(bytes: Bytes, label: FileLabel): Promise<string> {
    return new Promise((resolve) => {
        const file = placeFor(label);
        file.create();
        file.write(bytes);
        resolve(file.uri);
    });
}

function discard(uri: string): Promise<void> {
    // Anything else, such as Android's content://, is the user's own document.
    if (!uri.startsWith("file:")) return Promise.resolve();
    return new Promise((resolve) => {
        const file = new File(uri);
        const folder = file.parentDirectory;
        remove(folder.parentDirectory.name === ownFolder ? folder : file);
        resolve();
    });
}

/** Each file gets a folder to itself, so that other apps see it under its own name. */
function placeFor({ fileName }: FileLabel): File {
    const folder = new Directory(Paths.cache, ownFolder, randomUUID());
    folder.create({ intermediates: true });
    const plain = fileName.replace(/[^\p{L}\p{M}\p{N} ().,+_-]|^\./gu, "_");
    // The end is kept, as the extension picks the viewer.
    return new File(
        folder,
        Array.from(plain).slice(-nameLength).join("") || "_",
    );
}

export function remove(entry: Directory | File): void {
    if (entry.exists) entry.delete();
}
