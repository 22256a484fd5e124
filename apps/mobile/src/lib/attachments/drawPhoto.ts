import type { Bytes } from "@care-chat/core";
import type {
    DrawnPhoto,
    PhotoEdit,
    PhotoSource,
} from "@care-chat/core/attachments";
import type { SkColorFilter } from "@shopify/react-native-skia";
import type { ImageRef } from "expo-image-manipulator";

import {
    assertDrawable,
    isDisplayP3,
    planDrawing,
    sendingSize,
} from "@care-chat/core/attachments";
import { limits } from "@care-chat/protocol";

import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Image } from "react-native";

import { colors } from "../../theme";
import { files } from "../platform/files";

// In linear light; rows are red, green, blue and alpha.
const displayP3ToSrgb = [
    [1.2249, -0.2249, 0, 0, 0],
    [-0.0421, 1.0421, 0, 0, 0],
    [-0.0196, -0.0786, 1.0982, 0, 0],
    [0, 0, 0, 1, 0],
].flat();

/** The system decodes, since only it reads HEIC. Skia draws, since only it can fill and cover. */
export async function drawPhoto(
    source: PhotoSource,
    edit: PhotoEdit,
): Promise<DrawnPhoto> {
    // This reads the header only. Where it cannot, decoding has the last word.
    const size = await Image.getSize(source.uri).catch(() => null);
    if (size) assertDrawable(size);
    return paint(await decodeUpright(source), edit);
}

async function decodeUpright({ format, uri }: PhotoSource): Promise<Bytes> {
    const context = ImageManipulator.manipulate(uri);
    const rendered: ImageRef[] = [];
    try {
        let image = await context.renderAsync();
        rendered.push(image);
        const size = sendingSize(image);
        if (size.width !== image.width || size.height !== image.height) {
            image = await context.resize(size).renderAsync();
            rendered.push(image);
        }
        // PNG keeps transparency, but is slow to write for a camera's photos, which have none.
        const isOpaque = format === "jpeg" || format === "heic";
        const saved = await image.saveAsync({
            compress: 1,
            format: isOpaque ? SaveFormat.JPEG : SaveFormat.PNG,
        });
        return await files
            .read(saved.uri)
            .finally(() => files.discard(saved.uri));
    } finally {
        for (const held of [...rendered, context]) held.release();
    }
}

function paint(upright: Bytes, edit: PhotoEdit): DrawnPhoto {
    // The garbage collector does not see how large these are.
    const held: { dispose: () => void }[] = [];
    const hold = <T extends { dispose: () => void }>(made: null | T): T => {
        if (!made) throw new Error("Skia could not draw the photo.");
        held.push(made);
        return made;
    };
    try {
        const data = hold(Skia.Data.fromBytes(upright));
        const photo = hold(Skia.Image.MakeImageFromEncoded(data));
        const { boxes, height, transform, width } = planDrawing(
            { height: photo.height(), width: photo.width() },
            edit,
        );
        const surface = hold(Skia.Surface.Make(width, height));
        const canvas = surface.getCanvas();
        const photoPaint = hold(Skia.Paint());
        if (isDisplayP3(upright)) photoPaint.setColorFilter(toSrgb());
        const boxPaint = hold(Skia.Paint());
        boxPaint.setColor(Skia.Color(colors.black));

        const { a, b, c, d, e, f } = transform;
        canvas.clear(Skia.Color(colors.white));
        canvas.save();
        canvas.concat(Skia.Matrix([a, c, e, b, d, f, 0, 0, 1]));
        canvas.drawImage(photo, 0, 0, photoPaint);
        canvas.restore();
        for (const box of boxes) canvas.drawRect(box, boxPaint);

        const jpeg = hold(surface.makeImageSnapshot()).encodeToBytes(
            ImageFormat.JPEG,
            limits.imageQuality * 100,
        );
        return { bytes: new Uint8Array(jpeg), height, width };
    } finally {
        for (const made of held.reverse()) made.dispose();
    }
}

/** Skia's surfaces on phones have no colour space, so it converts nothing by itself. */
function toSrgb(): SkColorFilter {
    const { ColorFilter } = Skia;
    return ColorFilter.MakeCompose(
        ColorFilter.MakeLinearToSRGBGamma(),
        ColorFilter.MakeCompose(
            ColorFilter.MakeMatrix(displayP3ToSrgb),
            ColorFilter.MakeSRGBToLinearGamma(),
        ),
    );
}
