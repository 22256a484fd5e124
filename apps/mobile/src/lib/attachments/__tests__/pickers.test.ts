import { takeOffers } from "@care-chat/core/attachments";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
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
jest.mock("expo-crypto", () => ({ randomUUID: () => "copy" }));
jest.mock("expo-file-system", () => {
    class Entry {
        size = 2 ** 31;
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join("/");
            this.contentUri = this.uri.replace("file://", "content://app");
        }
        async copy() {
            if (this.uri.endsWith("gone")) throw new Error("Not found");
        }
        create() {}
    }
    return { Directory: Entry, File: Entry, Paths: { cache: "file:///cache" } };
});
jest.mock("../../platform/files", () => ({
    files: { discard: jest.fn(async () => undefined) },
}));

const isAndroid = Platform.OS === "android";
const cancelled = { assets: null, canceled: true };
const shot = {
    assets: [{ fileName: null, uri: "file:///cache/ImagePicker/1.jpg" }],
    canceled: false,
};

beforeEach(() => AsyncStorage.clear());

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

test("a document is copied only to learn a size that its provider left out", async () => {
    getDocumentAsync.mockResolvedValue({
        assets: [
            { name: "plan.pdf", size: 900, uri: "content://docs/plan" },
            { name: "film", size: null, uri: "content://cloud/film" },
            { name: "gone", size: null, uri: "content://cloud/gone" },
        ],
    });
    expect(await pickers.document()).toMatchObject([
        { sizeBytes: 900, uri: "content://docs/plan" },
        { sizeBytes: 2 ** 31, uri: "file:///cache/DocumentPicker/copy" },
        { fileName: "gone", mimeType: "application/octet-stream" },
    ]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
        copyToCacheDirectory: false,
        multiple: true,
    });
});

test("discarding removes our copy and never the user's own document", async () => {
    await tools.files.discard("content://docs/plan");
    await tools.files.discard("file:///cache/copy");
    expect(files.discard.mock.calls).toEqual([["file:///cache/copy"]]);
});

test("a document goes to Android's viewer with leave to read it, or to the sheet of iOS", async () => {
    await openDocument("file:///cache/plan.pdf", {
        mimeType: "application/pdf",
    });
    const intent = [
        "android.intent.action.VIEW",
        {
            data: "content://app/cache/plan.pdf",
            flags: 1,
            type: "application/pdf",
        },
    ];
    expect([startActivityAsync.mock.calls, shareAsync.mock.calls]).toEqual(
        isAndroid ? [[intent], []] : [[], [["file:///cache/plan.pdf"]]],
    );
});

describe("when the app is ended behind the camera, which only Android does", () => {
    const destination = { conversationId: "ward", userId: "anna" };

    async function relaunchAs(userId) {
        ImagePicker.getPendingResultAsync.mockResolvedValue(shot);
        const client = { userId };
        const chat = await recoverPhotos(client);
        const offered = [];
        takeOffers(client, "ward", (offer) => offered.push(...offer.files));
        return { chat, offered: offered.length };
    }

    const killed = () =>
        new Promise((reached) => {
            void withRecovery(destination, () => new Promise(() => reached()));
        });
    const nothing = { chat: null, offered: 0 };

    test("the photo returns to its user and chat, once", async () => {
        await killed();
        expect(await relaunchAs("anna")).toEqual(
            isAndroid ? { chat: "ward", offered: 1 } : nothing,
        );
        expect(await relaunchAs("anna")).toEqual(nothing);
    });

    test("the next user never gets it", async () => {
        await killed();
        expect(await relaunchAs("ben")).toEqual(nothing);
        expect(files.discard).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    });

    test("a picker that returns leaves no note of the chat", async () => {
        await withRecovery(destination, async () => []);
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });
});
