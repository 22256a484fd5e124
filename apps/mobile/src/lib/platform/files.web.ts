/* eslint-disable no-restricted-globals -- `fetch` is the browser's only way to read a blob: URL or to stream a download. */
import type { Bytes, FileLabel, Files } from "@care-chat/core";

import { sweepClosedTabs } from "./blobs.web";

// A blob: URL shares our origin, so HTML or SVG behind one could run scripts as the user.
const harmlessType = /^(application\/pdf|audio\/[\w-]+|image\/(jpeg|png))$/;

const ownUris = new Set<string>();

/** In a browser a kept avatar is a data: URL. */
export function keptAvatarUri(path: string): string {
    return path;
}

export const files: Files = {
    discard,
    async download({ headers, onProgress, signal, url, ...label }) {
        const response = await fetch(url, { headers, signal });
        if (!response.ok || !response.body)
            return { refusedWith: response.status };
        const reader = response.body.getReader();
        const chunks: Bytes[] = [];
        let sizeBytes = 0;
        for (;;) {
            const { done, value } = await reader.read();
            if (done) return { sizeBytes, uri: hold(chunks, label) };
            chunks.push(value);
            sizeBytes += value.length;
            onProgress(sizeBytes);
        }
    },
    async keepAvatar(_userId, uri) {
        if (uri === null) return null;
        const picture = await (await fetch(uri)).blob();
        return new Promise((resolve, reject) => {
            const reader = new FileReader();
            reader.onload = () => {
                resolve(reader.result as string);
            };
            reader.onerror = reject;
            reader.readAsDataURL(picture);
        });
    },
    read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async sweep() {
        await Promise.all([...[...ownUris].map(discard), sweepClosedTabs()]);
    },
    toFormPart: (bytes, { mimeType }) =>
        Promise.resolve({
            part: new Blob([bytes], { type: mimeType }),
            release: () => Promise.resolve(),
        }),
    write: (bytes, label) => Promise.resolve(hold([bytes], label)),
};

function hold(chunks: Bytes[], { mimeType }: FileLabel): string {
    const type = harmlessType.test(mimeType)
        ? mimeType
        : "application/octet-stream";
    const uri = URL.createObjectURL(new Blob(chunks, { type }));
    ownUris.add(uri);
    return uri;
}

function discard(uri: string): Promise<void> {
    ownUris.delete(uri);
    URL.revokeObjectURL(uri);
    return Promise.resolve();
}
