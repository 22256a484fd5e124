import type { PickedFile } from "@care-chat/core/attachments";
import type { ImagePickerResult } from "expo-image-picker";

import { unknownType } from "@care-chat/core/attachments";

export type Source = "camera" | "document" | "gallery";

/** The set that a picker was opened for. */
export interface Destination {
    conversationId: string;
    /** What it already holds, with every edit drawn. */
    earlier: Promise<readonly PickedFile[]>;
    userId: string;
}

export interface Pickers {
    /** Null where the user may not use the camera. */
    camera: () => Promise<null | PickedFile[]>;
    document: () => Promise<PickedFile[]>;
    gallery: (options?: { single: boolean }) => Promise<PickedFile[]>;
}

/** Pickers leave out whatever they do not know. */
export function asPickedFile(file: {
    mimeType?: null | string | undefined;
    name: string;
    size?: null | number | undefined;
    uri: string;
}): PickedFile {
    return {
        fileName: file.name,
        mimeType: file.mimeType?.length ? file.mimeType : unknownType,
        sizeBytes: file.size ?? 0,
        uri: file.uri,
    };
}

export function photosOf({ assets }: ImagePickerResult): PickedFile[] {
    return (assets ?? []).map(({ fileName, fileSize, mimeType, uri }) =>
        asPickedFile({
            mimeType,
            // Cameras give a shot no name, or a random one.
            name:
                !fileName || /^[\da-f-]{36}\./iu.test(fileName)
                    ? "photo.jpg"
                    : fileName,
            size: fileSize,
            uri,
        }),
    );
}
