import type { OutgoingFile } from "../outbox/entry";
import type { Bytes, FileLabel, Files, TemporaryFile } from "../platform";
import type { PhotoEdit, Size } from "./geometry";
import type { PhotoFormat } from "./photo-format";

import { limits } from "@care-chat/protocol";

import { Failure } from "../result";
import { jpegName, storableName } from "./file-names";
import { noEdit } from "./geometry";
import { claimsToBePhoto, photoFormatOf } from "./photo-format";

/** A file as a picker, a drop or another app handed it over. */
export interface PickedFile extends FileLabel, TemporaryFile {}

export interface PhotoSource {
    bytes: Bytes;
    format: PhotoFormat;
    uri: string;
}

export interface DrawnPhoto extends Size {
    bytes: Bytes;
}

export interface PreparationTools {
    /** Follows `planDrawing` on white, and gives an upright sRGB JPEG of bare pixels. */
    drawPhoto: (source: PhotoSource, edit: PhotoEdit) => Promise<DrawnPhoto>;
    files: Pick<Files, "discard" | "read" | "write">;
}

export const unknownType = "application/octet-stream";

/** The size limit applies after resizing, so a photo may start out well above it. */
const originalPhotoBytes = 4 * limits.fileBytes;

/** Refuses by the label alone, so that a huge video is never read. */
export function refusalOf({ mimeType, sizeBytes }: PickedFile): Failure | null {
    const mayBePhoto = mimeType === unknownType || claimsToBePhoto(mimeType);
    return sizeBytes > (mayBePhoto ? originalPhotoBytes : limits.fileBytes)
        ? new Failure("file_too_large")
        : null;
}

export function assertDrawable({ height, width }: Size): void {
    if (width * height > limits.imagePixels)
        throw new Failure("image_too_large");
}

/** Makes the copy that will be sent: a photo is drawn afresh, anything else stays byte for byte. */
export async function prepareFile(
    tools: PreparationTools,
    picked: PickedFile,
    edit = noEdit,
): Promise<OutgoingFile> {
    const { mimeType, uri } = picked;
    const bytes = await tools.files.read(uri).catch(unreadable);
    if (bytes.length === 0) throw new Failure("file_empty");

    const format = photoFormatOf(bytes);
    if (!format) {
        if (claimsToBePhoto(mimeType)) throw new Failure("unreadable_media");
        if (bytes.length > limits.fileBytes)
            throw new Failure("file_too_large");
        const label = { fileName: storableName(picked.fileName), mimeType };
        return { ...(await keep(tools, bytes, label)), kind: "file" };
    }

    const { bytes: drawn, ...size } = await tools
        .drawPhoto({ bytes, format, uri }, edit)
        .catch(unreadable);
    // An encoder that runs out of memory gives nothing, and raises no error.
    if (drawn.length === 0) throw new Failure("unreadable_media");
    const label = {
        fileName: jpegName(picked.fileName),
        mimeType: "image/jpeg",
    };
    return { ...(await keep(tools, drawn, label)), ...size, kind: "image" };
}

async function keep(
    { files }: PreparationTools,
    bytes: Bytes,
    label: FileLabel,
): Promise<PickedFile> {
    const uri = await files.write(bytes, label).catch((cause: unknown) => {
        throw new Failure("device_storage", { cause });
    });
    return { ...label, sizeBytes: bytes.length, uri };
}

function unreadable(cause: unknown): never {
    throw cause instanceof Failure
        ? cause
        : new Failure("unreadable_media", { cause });
}
