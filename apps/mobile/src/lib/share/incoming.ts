import type { PickedFile } from "@care-chat/core/attachments";
import type { Share, SharedCopies } from "@care-chat/core/share";
import type { ShareIntent, ShareIntentFile } from "expo-share-intent";

import { attempt } from "@care-chat/core";
import { refusalOf, unknownType } from "@care-chat/core/attachments";

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { useShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { words } from "../../words";
import { device } from "../device";

/** The library's types promise more than it gives. */
type Described = Pick<ShareIntentFile, "path" | "size"> & {
    fileName: null | string;
    mimeType: null | string;
};

const folder = (): Directory => new Directory(Paths.cache, "Shared");

export const sharedCopies: SharedCopies = {
    discard: (uri) => removeCopies((copy) => copy === uri),
    sweep: (keep) => removeCopies((copy) => !keep.includes(copy)),
};

/** Reports each share once, whether it started the app or reached it while it ran. */
export function useIncomingShares(onShare: (share: Share) => void): void {
    // By default the library forgets a share as soon as the app loses the focus.
    const { error, hasShareIntent, resetShareIntent, shareIntent } =
        useShareIntent({
            resetOnBackground: false,
        });
    const take = useEffectEvent((intent: ShareIntent) => {
        resetShareIntent();
        void shareOf(intent).then(onShare);
    });
    useEffect(() => {
        // One that the library could not read comes through empty, so that the user hears of it.
        if (hasShareIntent || error) take(shareIntent);
    }, [error, hasShareIntent, shareIntent]);
    // Takes what a share that never reached the app has left. At launch, one may still be waiting there.
    useEffect(
        () =>
            device.$session.listen((_session, before) => {
                if (before?.status === "signedIn") void attempt(clearAppGroup);
            }),
        [],
    );
}

async function shareOf(intent: ShareIntent): Promise<Share> {
    const sharedAt = Date.now();
    const files: PickedFile[] = [];
    for (const file of intent.files ?? []) {
        // On Android a path could name one of this app's own private files.
        if (Platform.OS === "ios" || file.path.startsWith("content:"))
            files.push(await secure(file));
    }
    await attempt(clearAppGroup);
    return { files, sharedAt, text: intent.text ?? "" };
}

/** Android's right to read the file runs out, and iOS would back up the folder that it comes in. */
async function secure(file: Described): Promise<PickedFile> {
    const described = {
        fileName: file.fileName ?? words.share.unnamedFile,
        mimeType: file.mimeType ?? unknownType,
        sizeBytes: file.size ?? 0,
        uri: file.path,
    };
    if (refusalOf(described)) return described;
    const copy = new File(folder(), randomUUID());
    const copied = await attempt(async () => {
        folder().create({ idempotent: true });
        await new File(file.path).copy(copy);
    });
    // The preview flags a file that it cannot read.
    return copied.ok
        ? { ...described, sizeBytes: copy.size, uri: copy.uri }
        : described;
}

/** The iOS share extension never deletes its copies. The system's own entries are folders or hidden. */
function clearAppGroup(): Promise<void> {
    for (const container of Object.values(Paths.appleSharedContainers))
        for (const entry of container.list())
            if (entry instanceof File && !entry.name.startsWith("."))
                entry.delete();
    return Promise.resolve();
}

function removeCopies(isUnwanted: (uri: string) => boolean): Promise<void> {
    if (folder().exists)
        for (const copy of folder().list())
            if (isUnwanted(copy.uri)) copy.delete();
    return Promise.resolve();
}
