import path from "node:path";

import { fileTypeFromFile } from "file-type";

const readablePhoto = /^image\/(?:apng|avif|gif|jpeg|png|tiff|webp)$/u;
// HEIC, JPEG XL and camera raw files can hold a position, and sharp cannot rewrite them.
const sealedPhoto =
    /^image\/(?:hei[cf].*|jxl|x-(?:adobe|canon|fujifilm|nikon|olympus|panasonic|sony)-.+)$/u;

// Content cannot tell these apart, and a phone picks its viewer by type. None of them runs in a browser.
const textTypes = new Map([
    [".csv", "text/csv"],
    [".txt", "text/plain"],
]);
const oldOfficeTypes = new Map([
    [".doc", "application/msword"],
    [".ppt", "application/vnd.ms-powerpoint"],
    [".xls", "application/vnd.ms-excel"],
]);

export const unknownType = "application/octet-stream";

/** What the file is, whatever its sender claimed. */
export async function contentTypeOf(
    file: string,
    fileName: string,
): Promise<string> {
    const extension = path.extname(fileName).toLowerCase();
    const { mime } = (await fileTypeFromFile(file)) ?? {};
    // The byte order mark of UTF-16 text, as Notepad and Excel save it, looks like MPEG audio.
    if (mime === undefined || mime === "audio/mpeg")
        return textTypes.get(extension) ?? mime ?? unknownType;
    if (mime === "application/x-cfb")
        return oldOfficeTypes.get(extension) ?? mime;
    // A browser could run the scripts in an XML file, SVG included.
    return /[/+]xml$/u.test(mime) ? unknownType : mime;
}

export function isReadablePhoto(type: string): boolean {
    return readablePhoto.test(type);
}

export function isSealedPhoto(type: string): boolean {
    return sealedPhoto.test(type);
}
