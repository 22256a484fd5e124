import type { Metadata, ResizeOptions } from "sharp";

import { readFile } from "node:fs/promises";

import { limits } from "@care-chat/protocol";

import pLimit from "p-limit";
import sharp from "sharp";

import { Refusal } from "../http/refusal";
import { stripJpeg } from "./jpeg-segments";

export interface Picture {
    height: number;
    jpeg: Buffer;
    thumbnail: Buffer | null;
    width: number;
}

const avatarEdge = 256;
const thumbnailEdge = 640;

// Each file is read once, and the cache would hold deleted ones open.
sharp.cache(false);
// This bounds memory, and leaves threads for file writes and password checks.
const inTurn = pLimit(2);

/** Reads the header only, so a refusal is quick however many pixels it claims. */
export async function inspectImage(file: string): Promise<Metadata> {
    const header = await sharp(file, { limitInputPixels: false })
        .metadata()
        .catch(unreadable);
    if (header.width * header.height > limits.imagePixels)
        throw new Refusal("image_too_large");
    return header;
}

/** An upright sRGB JPEG within the size limit and with no metadata, and its thumbnail. */
export function preparePhoto(file: string, header: Metadata): Promise<Picture> {
    return inTurn(async () => {
        const intact = hasPreparedPixels(header)
            ? stripJpeg(await readFile(file))
            : null;
        const photo = intact
            ? { height: header.height, jpeg: intact, width: header.width }
            : await render(file, within(limits.imageEdge));
        const thumbnail = await render(photo.jpeg, within(thumbnailEdge));
        return { ...photo, thumbnail: thumbnail.jpeg };
    });
}

export function prepareAvatar(file: string): Promise<Picture> {
    const square = { height: avatarEdge, width: avatarEdge };
    return inTurn(async () => ({
        ...(await render(file, { ...square, fit: "cover" })),
        thumbnail: null,
    }));
}

function hasPreparedPixels(header: Metadata): boolean {
    // A profile's name is in ASCII or in UTF-16, depending on its version.
    const profile = header.icc?.toString("latin1").replaceAll("\0", "");
    return (
        header.format === "jpeg" &&
        header.space === "srgb" &&
        (profile?.includes("sRGB") ?? true) &&
        (header.orientation ?? 1) === 1 &&
        Math.max(header.width, header.height) <= limits.imageEdge
    );
}

function within(edge: number): ResizeOptions {
    return {
        fit: "inside",
        height: edge,
        width: edge,
        withoutEnlargement: true,
    };
}

async function render(
    image: Buffer | string,
    size: ResizeOptions,
): Promise<Omit<Picture, "thumbnail">> {
    // Real cameras write files that raise warnings, so only errors count.
    const { data, info } = await sharp(image, { failOn: "error" })
        .autoOrient()
        .resize(size)
        .flatten({ background: "white" })
        .jpeg({ quality: limits.imageQuality * 100 })
        .toBuffer({ resolveWithObject: true })
        .catch(unreadable);
    return { height: info.height, jpeg: data, width: info.width };
}

function unreadable(): never {
    throw new Refusal("unreadable_media");
}
