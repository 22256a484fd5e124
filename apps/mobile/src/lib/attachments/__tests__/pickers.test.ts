import { takeOffers } from "@care-chat/core/attachments";

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { openDocument, pickers, recoverPhotos, tools, withRecovery } from "..";
import { files } from "../../platform/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === "android";
const cancelled = { assets: null, canceled: true };
const shot = {
    assets: [
        {
            fileName: null,
            uri: new File(Paths.cache, "ImagePicker", "1.jpg").uri,
        },
    ],
    canceled: false,
};

function stored(uri) {
    const file = new File(uri);
    file.create({ intermediates: true });
    file.write("content");
    return file;
}

beforeEach(() => files.sweep("all"));

test("the camera opens only with permission, and its shot gets a name", async () => {
    ImagePicker.requestCameraPermissionsAsync
        .mockResolvedValueOnce({ granted: false })
        .mockResolvedValue({ granted: true });
    expect(await pickers.camera()).toBeNull();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

    ImagePicker.launchCameraAsync
        .mockResolvedValueOnce(cancelled)
        .mockResolvedValueOnce(shot);
    expect(await pickers.camera()).toEqual([]);
    expect(await pickers.camera()).toMatchObject([
        { fileName: "photo.jpg", uri: shot.assets[0].uri },
    ]);
});

test("the gallery is uncapped, keeps the order of picking and decodes nothing", async () => {
    const names = Array.from({ length: 12 }, (_, n) => `IMG_${12 - n}.HEIC`);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
        assets: names.map((fileName) => ({ fileName, uri: fileName })),
    });
    const picked = await pickers.gallery();
    expect(picked.map(({ fileName }) => fileName)).toEqual(names);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({
            allowsMultipleSelection: true,
            orderedSelection: true,
            quality: 1,
            selectionLimit: 0,
        }),
    );
});

test("a document is taken over on iOS, and copied on Android only to learn its size", async () => {
    const [plan, scan] = ["plan", "scan"].map((name) =>
        stored(`file:///inbox/${name}`),
    );
    getDocumentAsync.mockResolvedValue({
        assets: [
            { name: "plan.pdf", size: 7, uri: plan.uri },
            { name: "scan", size: null, uri: scan.uri },
            { name: "gone", size: null, uri: "file:///inbox/gone" },
        ],
    });
    const swept = expect.stringContaining("/DocumentPicker/");

    expect(await pickers.document()).toMatchObject([
        { sizeBytes: 7, uri: isAndroid ? plan.uri : swept },
        { sizeBytes: 7, uri: swept },
        { fileName: "gone", mimeType: "application/octet-stream" },
    ]);
    expect([plan.exists, scan.exists]).toEqual([isAndroid, isAndroid]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
        copyToCacheDirectory: false,
        multiple: true,
    });
});

test("discarding removes our copy and never the user's own document", async () => {
    const both = [stored("content://docs/plan"), stored(shot.assets[0].uri)];
    for (const { uri } of both) await tools.files.discard(uri);
    expect(both.map(({ exists }) => exists)).toEqual([true, false]);
});

test("a document goes to Android's viewer with leave to read it, or to the sheet of iOS", async () => {
    await openDocument("file:///cache/plan.pdf", {
        mimeType: "application/pdf",
    });
    const intent = [
        "android.intent.action.VIEW",
        {
            data: new File("file:///cache/plan.pdf").contentUri,
            flags: 1,
            type: "application/pdf",
        },
    ];
    expect([startActivityAsync.mock.calls, shareAsync.mock.calls]).toEqual(
        isAndroid ? [[intent], []] : [[], [["file:///cache/plan.pdf"]]],
    );
});

describe("when the app is ended behind the camera, which only Android does", () => {
    const [{ uri }] = shot.assets;
    const nothing = { chat: null, offered: [] };
    const destination = (earlier = []) => ({
        conversationId: "ward",
        earlier: Promise.resolve(earlier),
        userId: "anna",
    });

    async function shootAndDie(earlier?) {
        void withRecovery(destination(earlier), () => new Promise(() => {}));
        await new Promise((resolve) => setTimeout(resolve));
        return stored(uri);
    }

    async function relaunchAs(userId, result = shot) {
        ImagePicker.getPendingResultAsync.mockResolvedValue(result);
        const client = { userId };
        const chat = await recoverPhotos(client);
        const offered = [];
        takeOffers(client, "ward", (offer) => offered.push(...offer.files));
        return { chat, offered };
    }

    test("the photo and those before it return to their user and chat, once", async () => {
        await shootAndDie([
            { fileName: "first.jpg", uri: stored(`${uri}.first`).uri },
        ]);
        expect(await relaunchAs("anna")).toMatchObject(
            isAndroid
                ? {
                      chat: "ward",
                      offered: [{ fileName: "first.jpg" }, { uri }],
                  }
                : nothing,
        );
        expect(await relaunchAs("anna")).toEqual(nothing);
    });

    test("a photo whose result the library lost is found, and no older one", async () => {
        stored(`${uri}.older`);
        await shootAndDie();
        expect(await relaunchAs("anna", null)).toMatchObject(
            isAndroid ? { chat: "ward", offered: [{ uri }] } : nothing,
        );
    });

    test("the next user never gets it", async () => {
        const photo = await shootAndDie();
        expect(await relaunchAs("ben")).toEqual(nothing);
        expect(photo.exists).toBe(!isAndroid);
    });

    test("a picker that returns leaves no note of the chat", async () => {
        await withRecovery(destination(), async () => []);
        expect(new Directory(Paths.cache).list()).toEqual([]);
    });
});
