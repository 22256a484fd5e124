import { readFile } from "node:fs/promises";

import {
    cleanPhoto,
    examine,
    markedPhoto,
    secret,
    turnedPhoto,
    withPosition,
} from "@care-chat/server/testing/photos";

import sharp from "sharp";

import { expect, expectAccessible } from "./support";
import {
    attach,
    drag,
    namesIn,
    sendSet,
    storedBytes,
    storedMessages,
    test,
    tilesOf,
} from "./support/attachments";
import { button } from "./support/shell";

// The marked photo at 3024 × 4032, stored on its side and with a position. sharp cannot write HEIC.
const heicFile = new URL("support/marked-portrait.heic", import.meta.url);

const chosen = async (name, content, mimeType = "image/jpeg") => ({
    buffer: await content,
    mimeType,
    name,
});

/** The server cleans photos too, so what left the device is looked at apart from what was stored. */
async function watchUploads(page) {
    const parts = await page.evaluateHandle(() => {
        const seen = [];
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
            if (body instanceof FormData) seen.push(body.get("file"));
            send.call(this, body);
        };
        return seen;
    });
    return async (index) =>
        Buffer.from(
            await parts.evaluate(
                async (seen, at) =>
                    new Uint8Array(await seen[at].arrayBuffer()),
                index,
            ),
        );
}

async function expectClean(
    reader,
    uploaded,
    { storageKey, thumbKey },
    width,
    height,
) {
    expect(uploaded.includes(secret) || uploaded.includes("Exif")).toBe(false);
    const { format, quarters } = cleanPhoto;
    expect(await examine(uploaded)).toMatchObject({
        format,
        height,
        quarters,
        width,
    });
    expect(await examine(await storedBytes(reader, storageKey))).toEqual({
        ...cleanPhoto,
        height,
        width,
    });
    expect(await examine(await storedBytes(reader, thumbKey))).toMatchObject(
        cleanPhoto,
    );
}

test("all eight orientations leave the device upright and unmirrored", async ({
    ward: { ben, chat, page },
}) => {
    const uploaded = await watchUploads(page);
    const files = [1, 2, 3, 4, 5, 6, 7, 8].map((orientation) =>
        chosen(`${orientation}.jpg`, turnedPhoto(orientation)),
    );
    await attach(page, "Gallery", await Promise.all(files));
    await sendSet(page);

    const [{ attachments }] = await storedMessages(ben, chat, 1);
    for (const index of files.keys())
        await expectClean(
            ben,
            await uploaded(index),
            attachments[index],
            1800,
            1200,
        );
});

for (const source of ["Gallery", "Document"])
    test(`by ${source}, HEIC, CMYK, transparent and located photos leave the device as plain JPEGs`, async ({
        ward: { ben, chat, page },
    }) => {
        const uploaded = await watchUploads(page);
        const files = await Promise.all([
            chosen("small.jpg", withPosition(markedPhoto()).jpeg().toBuffer()),
            chosen(
                "print.jpg",
                markedPhoto().toColourspace("cmyk").jpeg().toBuffer(),
            ),
            chosen(
                "ink.png",
                markedPhoto().unflatten().png().toBuffer(),
                "image/png",
            ),
            // Most PCs know no type for it.
            chosen(
                "IMG_1.HEIC",
                readFile(heicFile),
                "application/octet-stream",
            ),
        ]);
        await attach(page, source, files);
        await sendSet(page);

        const [stored] = await storedMessages(ben, chat, 1);
        expect(namesIn(stored)).toEqual([
            "small.jpg",
            "print.jpg",
            "ink.jpg",
            "IMG_1.jpg",
        ]);
        for (const [index, photo] of stored.attachments.entries()) {
            const size = index === 3 ? [1536, 2048] : [600, 400];
            await expectClean(ben, await uploaded(index), photo, ...size);
        }
    });

test("what is blacked out is in no upload, stored photo or thumbnail, also after turning", async ({
    ward: { ben, chat, page },
}) => {
    const uploaded = await watchUploads(page);
    await attach(page, "Gallery", [
        await chosen("wristband.jpg", turnedPhoto(6)),
    ]);
    await button(page, "Black out").click();
    const photo = page.getByRole("img", { name: /^Photo with/u });
    await drag(photo, [-0.01, -0.01], [0.51, 0.51]);
    await drag(photo, [0.6, 0.6], [0.9, 0.9]);
    await expect(photo).toHaveAccessibleName("Photo with 2 boxes");
    await button(page, "Undo").click();
    await expectAccessible(page);
    await button(page, "Done").click();
    await button(page, "Rotate").click();
    await sendSet(page);

    const [
        {
            attachments: [stored],
        },
    ] = await storedMessages(ben, chat, 1);
    expect(stored).toMatchObject({ height: 1800, width: 1200 });
    const inOwnBubble = await tilesOf(page)
        .locator("img")
        .evaluate(
            async ({ src }) =>
                new Uint8Array(await (await fetch(src)).arrayBuffer()),
        );
    for (const copy of [
        await uploaded(0),
        Buffer.from(inOwnBubble),
        await storedBytes(ben, stored.storageKey),
        await storedBytes(ben, stored.thumbKey),
    ]) {
        expect((await examine(copy)).quarters).toEqual([
            "white",
            "dark",
            "white",
            "white",
        ]);
        const pixels = await sharp(copy).raw().toBuffer();
        const isReddish = (red, at) => at % 3 === 0 && red - pixels[at + 1] > 8;
        expect(pixels.some(isReddish)).toBe(false);
    }
});
