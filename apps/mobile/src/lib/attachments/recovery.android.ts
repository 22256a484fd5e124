import type { Destination } from "./sources";
import type { Client } from "@care-chat/core";
import type { PickedFile } from "@care-chat/core/attachments";

import { attempt } from "@care-chat/core";
import { offerFiles } from "@care-chat/core/attachments";

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";

import { files, recoveryFolder, remove } from "../platform/files";
import { asPickedFile, photosOf } from "./sources";

interface Note extends Omit<Destination, "earlier"> {
    copies: PickedFile[];
    /** What the picker's folder held beforehand. */
    oldUris: string[];
}

const folder = (): Directory => new Directory(Paths.cache, recoveryFolder);
const noteFile = (): File => new File(folder(), "note.json");

/**
 * Android may end the app while a picker is in front. It then hands over a result that names
 * no user or chat, and the shots taken before it would be gone.
 */
export function withRecovery<Picked>(
    destination: Destination,
    pick: () => Promise<Picked>,
): Promise<Picked> {
    const noted = attempt(() => takeNote(destination));
    return pick().finally(async () => {
        await noted;
        remove(folder());
    });
}

/** Offers such a set to the chat that it was meant for, and resolves to that chat. Anyone else's is deleted. */
export async function recoverPhotos(client: Client): Promise<null | string> {
    const note = await attempt(
        async () => JSON.parse(await noteFile().text()) as Note,
    );
    remove(noteFile());
    const result = await getPendingResultAsync().catch(() => null);
    const photos = result && "assets" in result ? photosOf(result) : [];
    if (!note.ok || note.value.userId !== client.userId) {
        remove(folder());
        await Promise.all(photos.map(({ uri }) => files.discard(uri)));
        return null;
    }
    const { conversationId, copies, oldUris } = note.value;
    // Where only the window was ended, and the service kept the app alive, the library loses the result.
    if (photos.length === 0)
        photos.push(
            ...pickersPhotos().filter(({ uri }) => !oldUris.includes(uri)),
        );
    if (copies.length + photos.length === 0) return null;
    offerFiles(client, conversationId, [...copies, ...photos]);
    return conversationId;
}

async function takeNote({ earlier, ...owner }: Destination): Promise<void> {
    const note: Note = {
        ...owner,
        copies: [],
        oldUris: pickersPhotos().map(({ uri }) => uri),
    };
    folder().create({ idempotent: true });
    noteFile().write(JSON.stringify(note));
    for (const file of await earlier) {
        const copy = new File(folder(), randomUUID());
        await new File(file.uri).copy(copy);
        note.copies.push({ ...file, uri: copy.uri });
        noteFile().write(JSON.stringify(note));
    }
}

function pickersPhotos(): PickedFile[] {
    const pickers = new Directory(Paths.cache, "ImagePicker");
    return (pickers.exists ? pickers.list() : [])
        .filter(({ size }) => size)
        .map(({ size, uri }) =>
            asPickedFile({
                mimeType: "image/jpeg",
                name: "photo.jpg",
                size,
                uri,
            }),
        );
}
