import type { Tables } from "../database/tables";
import type { Picture } from "./images";
import type { UploadFields } from "@care-chat/protocol";

import { stat } from "node:fs/promises";

import { uploadFieldsSchema } from "@care-chat/protocol";

import { invalidInput, Refusal } from "../http/refusal";
import {
    contentTypeOf,
    isReadablePhoto,
    isSealedPhoto,
    unknownType,
} from "./content-types";
import { jpegName, safeFileName } from "./file-names";
import { inspectImage, prepareAvatar, preparePhoto } from "./images";
import { measureVoiceNote } from "./voice";

type Columns = Tables["attachments"];

export interface Prepared {
    facts: Partial<
        Pick<Columns, "durationMs" | "height" | "waveform" | "width">
    > &
        Pick<Columns, "fileName" | "kind" | "mimeType" | "sizeBytes">;
    /** To be stored in place of the file that arrived. */
    picture?: Picture;
}

/** Decides from its content what an uploaded file is, and what is to be kept of it. */
export async function prepare(
    file: string,
    fields: UploadFields,
): Promise<Prepared> {
    const { size: sizeBytes } = await stat(file);
    if (sizeBytes === 0) throw new Refusal("file_empty");
    const fileName = safeFileName(fields.fileName);
    const common = { fileName, sizeBytes };

    if (fields.kind === "audio")
        return { facts: { ...common, ...(await voiceFacts(file, fields)) } };

    const mimeType = await contentTypeOf(file, fileName);
    if (isSealedPhoto(mimeType))
        throw new Refusal("unreadable_media", {
            message:
                "The server cannot remove the location from HEIC or raw photos. Send this one as a JPEG.",
        });

    if (isReadablePhoto(mimeType)) {
        const header = await inspectImage(file);
        if (fields.kind === "avatar")
            return asPicture("avatar", "avatar", await prepareAvatar(file));
        // A TIFF of several pages is a scan or a fax: a photo would keep only its first page.
        if (header.format !== "tiff" || (header.pages ?? 1) === 1)
            return asPicture(
                "image",
                fileName,
                await preparePhoto(file, header),
            );
    }

    const isBrokenPhoto = fields.kind === "image" && mimeType === unknownType;
    if (fields.kind === "avatar" || isBrokenPhoto)
        throw new Refusal("unreadable_media");
    return { facts: { ...common, kind: "file", mimeType } };
}

function asPicture(
    kind: "avatar" | "image",
    fileName: string,
    picture: Picture,
): Prepared {
    return {
        facts: {
            fileName: jpegName(fileName),
            height: picture.height,
            kind,
            mimeType: "image/jpeg",
            sizeBytes: picture.jpeg.length,
            width: picture.width,
        },
        picture,
    };
}

async function voiceFacts(
    file: string,
    fields: UploadFields,
): Promise<Omit<Prepared["facts"], "fileName" | "sizeBytes">> {
    const measured = await measureVoiceNote(file);
    // The recorder's figure wins: encoders pad a recording, which could push it over the limit.
    const durationMs = fields.durationMs ?? measured;
    if (!uploadFieldsSchema.shape.durationMs.safeParse(durationMs).success)
        throw invalidInput([], "This recording is too short or too long.");
    return {
        durationMs,
        kind: "audio",
        mimeType: "audio/mp4",
        waveform: fields.waveform ?? null,
    };
}
