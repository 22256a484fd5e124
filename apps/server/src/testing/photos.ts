import type { Sharp } from "sharp";

import sharp from "sharp";

export const secret = "taken at 12 Secret Lane";

/** White, with a red top left quarter, so that any turn or mirroring shows. */
export function markedPhoto(width = 600, height = 400): Sharp {
    return sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
            <rect width="100%" height="100%" fill="white"/><rect width="50%" height="50%" fill="red"/></svg>`,
        ),
    );
}

/** The marked photo at 1800 × 1200, as a camera stores it under this EXIF orientation, from 1 to 8. */
export async function turnedPhoto(orientation: number): Promise<Buffer> {
    const angles = [0, 180, 270, 90];
    const mirrored = await markedPhoto(1800, 1200)
        .flop([2, 4, 5, 7].includes(orientation))
        .png()
        .toBuffer();
    return sharp(mirrored)
        .rotate(angles[Math.floor((orientation - 1) / 2)])
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
}

export function withPosition(image: Sharp): Sharp {
    return image.withExif({
        IFD0: { ImageDescription: secret },
        IFD3: { GPSLatitude: "51/1 30/1 0/1", GPSLatitudeRef: "N" },
    });
}

/** The colours of the four quarters in reading order, and whether any metadata is left. */
export async function examine(
    jpeg: Buffer,
): Promise<typeof cleanPhoto & { height: number; width: number }> {
    const { exif, format, height, icc, iptc, space, width, xmp } =
        await sharp(jpeg).metadata();
    const pixels = await sharp(jpeg)
        .resize(2, 2, { fit: "fill", kernel: "nearest" })
        .raw()
        .toBuffer();
    const quarters = [0, 3, 6, 9].map((at) => {
        if (pixels.readUInt8(at) < 128) return "dark";
        return pixels.readUInt8(at + 1) < 128 ? "red" : "white";
    });
    const hasMetadata =
        Boolean(exif ?? icc ?? iptc ?? xmp) || jpeg.includes(secret);
    return { format, hasMetadata, height, quarters, space, width };
}

export const cleanPhoto = {
    format: "jpeg",
    hasMetadata: false,
    quarters: ["red", "white", "white", "white"],
    space: "srgb",
};
