import { randomBytes } from "node:crypto";

import { limits } from "@care-chat/protocol";

import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";

import { refusal, serverForFile, staff } from "../../__tests__/ward";
import {
    cleanPhoto,
    download,
    examine,
    markedPhoto,
    rowOf,
    secret,
    storedKeys,
    turnedPhoto,
    upload,
    withPosition,
} from "./fixtures";

const server = serverForFile();
let anna, ben;
beforeAll(async () => {
    [anna, ben] = await staff(server, "Anna", "Ben");
});

async function roundTrip(content, fields = { kind: "image" }) {
    const stored = await upload(server, anna, content, fields);
    return {
        photo: (await download(server, anna, stored.storageKey)).body,
        row: await rowOf(server, stored),
        thumbnail: (await download(server, anna, stored.thumbKey)).body,
    };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "orientation %i comes out upright, thumbnail too",
    async (orientation) => {
        const jpeg = await turnedPhoto(orientation);
        const { photo, row, thumbnail } = await roundTrip(jpeg);
        expect(await examine(photo)).toEqual({
            ...cleanPhoto,
            height: 1200,
            width: 1800,
        });
        expect(await examine(thumbnail)).toEqual({
            ...cleanPhoto,
            height: 427,
            width: 640,
        });
        expect(row).toMatchObject({
            height: 1200,
            sizeBytes: photo.length,
            width: 1800,
        });
    },
);

test.each(["jpeg", "png", "webp", "avif", "gif", "tiff"])(
    "a %s sent as a document becomes a JPEG without its position",
    async (format) => {
        const before = await storedKeys(server);
        const content = await withPosition(markedPhoto())
            .toFormat(format)
            .toBuffer();
        const { photo, row, thumbnail } = await roundTrip(content, {
            fileName: "Рана 1.bin",
            kind: "file",
        });
        expect(await examine(photo)).toEqual({
            ...cleanPhoto,
            height: 400,
            width: 600,
        });
        expect(await examine(thumbnail)).toMatchObject(cleanPhoto);
        expect(row).toMatchObject({
            fileName: "Рана 1.jpg",
            kind: "image",
            mimeType: "image/jpeg",
        });
        expect(await storedKeys(server)).toEqual(
            [...before, row.storageKey, row.thumbKey].sort(),
        );
    },
);

test("large photos shrink, transparency turns white, and other colour spaces become sRGB", async () => {
    const large = await roundTrip(
        await markedPhoto(3000, 4000).jpeg().toBuffer(),
    );
    expect(await examine(large.photo)).toEqual({
        ...cleanPhoto,
        height: limits.imageEdge,
        width: 1536,
    });

    for (const image of [
        markedPhoto().unflatten().png(),
        markedPhoto().toColourspace("rgb16").png(),
        markedPhoto().withIccProfile("cmyk").toColourspace("cmyk").jpeg(),
        markedPhoto().withIccProfile("p3").jpeg(),
    ])
        expect(
            await examine((await roundTrip(await image.toBuffer())).photo),
        ).toMatchObject(cleanPhoto);

    const clear = sharp({
        create: { background: "#0000", channels: 4, height: 8, width: 8 },
    });
    const { quarters } = await examine(
        (await roundTrip(await clear.png().toBuffer())).photo,
    );
    expect(quarters).toEqual(["white", "white", "white", "white"]);
});

test.each([false, true])(
    "a prepared JPEG (progressive: %s) keeps its bytes, less anything hidden in or after it",
    async (progressive) => {
        const noise = sharp(randomBytes(300 * 200 * 3), {
            raw: { channels: 3, height: 200, width: 300 },
        });
        const prepared = await noise.clone().jpeg({ progressive }).toBuffer();
        expect((await roundTrip(prepared)).photo.equals(prepared)).toBe(true);

        const tagged = await withPosition(noise)
            .jpeg({ progressive })
            .toBuffer();
        const comment = Buffer.from([
            0xff,
            0xfe,
            0,
            secret.length + 2,
            ...Buffer.from(secret),
        ]);
        const loaded = Buffer.concat([
            tagged.subarray(0, 2),
            comment,
            tagged.subarray(2),
            tagged,
        ]);
        expect((await roundTrip(loaded)).photo.equals(prepared)).toBe(true);
    },
);

test("a scan of several pages stays a document, with every page", async () => {
    const page = await markedPhoto().png().toBuffer();
    const scan = await sharp([page, page], { join: { animated: true } })
        .tiff()
        .toBuffer();
    const stored = await upload(server, anna, scan, { fileName: "fax.tif" });
    expect(
        (await download(server, anna, stored.storageKey)).body.equals(scan),
    ).toBe(true);
});

test("an avatar is a small square that only the organisation can read", async () => {
    const [stranger] = await staff(server, "Stranger");
    const content = await withPosition(markedPhoto()).jpeg().toBuffer();
    const { storageKey, thumbKey } = await upload(server, anna, content, {
        kind: "avatar",
    });
    expect(thumbKey).toBeNull();
    expect(
        await examine((await download(server, ben, storageKey)).body),
    ).toEqual({ ...cleanPhoto, height: 256, width: 256 });
    expect((await download(server, stranger, storageKey)).status).toBe(404);
});

test("photos that cannot be cleaned are refused, and nothing is kept", async () => {
    const before = await storedKeys(server);
    const jpeg = await markedPhoto().jpeg().toBuffer();
    const heic = Buffer.from(`\0\0\0\x18ftypheic\0\0\0\0mif1heic${secret}`);
    const huge = await sharp({
        create: {
            background: "white",
            channels: 3,
            height: 10_001,
            width: 10_000,
        },
    })
        .jpeg({ optimiseCoding: false })
        .toBuffer();

    await expect(upload(server, anna, heic)).rejects.toMatchObject({
        error: "unreadable_media",
        message: expect.stringContaining("HEIC"),
    });
    await expect(upload(server, anna, huge)).rejects.toMatchObject({
        error: "image_too_large",
        status: 413,
    });
    for (const [content, kind] of [
        [jpeg.subarray(0, 20), "file"],
        [jpeg.subarray(0, jpeg.length / 2), "image"],
        ["not a photo", "image"],
        ["%PDF-1.4 not a face", "avatar"],
    ])
        expect(await refusal(upload(server, anna, content, { kind }))).toBe(
            "unreadable_media",
        );
    expect(await storedKeys(server)).toEqual(before);
});
