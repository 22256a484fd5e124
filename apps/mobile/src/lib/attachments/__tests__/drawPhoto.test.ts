import { TextDecoder } from "node:util";

import { turnClockwise } from "@care-chat/core/attachments";

import { Skia } from "@shopify/react-native-skia";
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import loadCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import { ImageManipulator } from "expo-image-manipulator";
import { Image } from "react-native";
import sharp from "sharp";

import { drawPhoto } from "../drawPhoto";

// Skia itself draws here, compiled to WebAssembly. sharp stands in for the system's decoder.
const mockDisk = new Map();
jest.mock("@shopify/react-native-skia", () => ({
    ...jest.requireActual(
        "@shopify/react-native-skia/lib/commonjs/skia/types/Image/Image",
    ),
    Skia: {},
}));
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("../../platform/files", () => ({
    files: {
        discard: async (uri) => void mockDisk.delete(uri),
        read: async (uri) => mockDisk.get(uri),
    },
}));

const noEdit = { boxes: [], quarterTurns: 0 };
const unreleased = new Set();

function nativeObject(members) {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
}

function manipulate(original) {
    let pipeline = sharp(original).rotate();
    const context = nativeObject({
        async renderAsync() {
            const { info } = await pipeline
                .clone()
                .raw()
                .toBuffer({ resolveWithObject: true });
            const rendered = pipeline.clone();
            return nativeObject({
                height: info.height,
                async saveAsync({ format }) {
                    const saved = rendered.toFormat(format, { quality: 100 });
                    mockDisk.set("decoded", await saved.toBuffer());
                    return { uri: "decoded" };
                },
                width: info.width,
            });
        },
        resize(size) {
            pipeline = pipeline.resize(size);
            return context;
        },
    });
    return context;
}

async function draw(picture, format, edit = noEdit) {
    const bytes = await picture.toFormat(format).toBuffer();
    ImageManipulator.manipulate.mockImplementation(() => manipulate(bytes));
    const drawn = await drawPhoto({ bytes, format, uri: "picked" }, edit);
    const sent = sharp(Buffer.from(drawn.bytes));
    const pixels = await sent.clone().raw().toBuffer();
    return {
        ...drawn,
        colourAt: (x, y) =>
            [0, 1, 2].map((channel) => {
                const at =
                    Math.floor(y * drawn.height) * drawn.width +
                    Math.floor(x * drawn.width);
                return Math.round(pixels[at * 3 + channel] / 255) * 255;
            }),
        metadata: await sent.metadata(),
    };
}

const plain = (width, height, background) =>
    sharp({ create: { background, channels: 4, height, width } });

/** Red, with a blue top left quarter. */
async function marked(width, height) {
    const quarter = await plain(width / 2, height / 2, "#00f")
        .png()
        .toBuffer();
    return plain(width, height, "#f00").composite([
        { input: quarter, left: 0, top: 0 },
    ]);
}

beforeAll(async () => {
    // Expo's own decoder lacks UTF-16, which CanvasKit asks for.
    globalThis.TextDecoder = TextDecoder;
    Object.assign(Skia, JsiSkApi(await loadCanvasKit()));
});
beforeEach(() => {
    jest.spyOn(Image, "getSize").mockResolvedValue({ height: 1, width: 1 });
});
afterEach(() => {
    expect([...mockDisk.keys(), ...unreleased]).toEqual([]);
});

test("a large photo comes out within the limit, as a JPEG without metadata", async () => {
    const picture = (await marked(4096, 1024)).withExif({
        IFD3: { GPSLatitude: "52/1 31/1 0/1" },
    });
    const { height, metadata, width } = await draw(picture, "jpeg");
    expect([width, height]).toEqual([2048, 512]);
    expect(metadata).toMatchObject({ format: "jpeg", height, width });
    expect(metadata.exif).toBeUndefined();
});

test("a small transparent picture stays small, on white", async () => {
    const { colourAt, width } = await draw(plain(60, 40, "#0000"), "png");
    expect(width).toBe(60);
    expect(colourAt(0.5, 0.5)).toEqual([255, 255, 255]);
});

test("a box is burnt in, and turns with the photo", async () => {
    const box = { height: 0.25, width: 0.25, x: 0, y: 0 };
    const edit = turnClockwise({ ...noEdit, boxes: [box] });
    const { colourAt, height, width } = await draw(
        await marked(400, 200),
        "jpeg",
        edit,
    );
    expect([width, height]).toEqual([200, 400]);
    expect(colourAt(0.9, 0.1)).toEqual([0, 0, 0]);
    expect(colourAt(0.6, 0.4)).toEqual([0, 0, 255]);
    expect(colourAt(0.1, 0.1)).toEqual([255, 0, 0]);
});

test("Display P3 values are converted to sRGB", async () => {
    const picture = await plain(16, 16, "rgb(200, 80, 80)").jpeg().toBuffer();
    // Named but not embedded: this build of Skia would convert a real profile by itself, which a phone's does not.
    const named = Buffer.concat([picture, Buffer.from("Display P3")]);
    ImageManipulator.manipulate.mockImplementation(() =>
        nativeObject({
            renderAsync: async () =>
                nativeObject({
                    height: 16,
                    saveAsync: async () => {
                        mockDisk.set("decoded", named);
                        return { uri: "decoded" };
                    },
                    width: 16,
                }),
        }),
    );
    const { bytes } = await drawPhoto({ format: "heic", uri: "a" }, noEdit);
    const [red, green] = await sharp(Buffer.from(bytes)).raw().toBuffer();
    expect(Math.abs(red - 216)).toBeLessThan(4);
    expect(Math.abs(green - 69)).toBeLessThan(4);
});

test("a photo of too many pixels is refused before it is decoded", async () => {
    Image.getSize.mockResolvedValue({ height: 12_000, width: 16_000 });
    await expect(draw(plain(2, 2, "#f00"), "jpeg")).rejects.toMatchObject({
        code: "image_too_large",
    });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test("it rejects, and lets go of everything, when Skia has no memory", async () => {
    jest.spyOn(Skia.Surface, "Make").mockReturnValueOnce(null);
    await expect(draw(plain(8, 8, "#f00"), "jpeg")).rejects.toThrow(
        "could not draw",
    );
});
