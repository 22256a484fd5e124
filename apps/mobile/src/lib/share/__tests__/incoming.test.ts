import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";

import { sharedCopies, useIncomingShares } from "../incoming";

// Only the native side is replaced: the library's own hook and parsing run.
jest.mock("expo-share-intent/build/ExpoShareIntentModule", () => {
    const listeners = new Map();
    const module = {
        addListener(name, listener) {
            listeners.set(name, listener);
            return { remove: () => listeners.delete(name) };
        },
        clearShareIntent: () => (module.waiting = null),
        async getShareIntent() {
            await Promise.resolve();
            if (module.waiting)
                listeners.get("onChange")({ value: module.waiting });
        },
        waiting: null,
    };
    return { __esModule: true, default: module };
});
jest.mock("expo-linking", () => ({
    createURL: (path) => `carechat://${path}`,
    useLinkingURL: () => "carechat://dataUrl=carechatShareKey#file",
}));
jest.mock("expo-crypto", () => ({
    randomUUID: require("node:crypto").randomUUID,
}));

const isIos = Platform.OS === "ios";
const source = new Directory(
    isIos ? "file:///app-group" : "content://other.app/files",
);
const copies = () =>
    new Directory(Paths.cache, "Shared").list().map(({ uri }) => uri);

function sharedFile(name, content, description = {}) {
    const file = new File(source, name);
    file.write(content);
    return {
        fileName: "scan.pdf",
        [isIos ? "path" : "contentUri"]: file.uri,
        mimeType: "application/pdf",
        ...description,
    };
}

async function launchWith(value) {
    ShareIntentModule.waiting = isIos ? JSON.stringify(value) : value;
    const onShare = jest.fn();
    renderHook(() => useIncomingShares(onShare));
    await waitFor(() => expect(onShare).toHaveBeenCalled());
    return onShare;
}

beforeEach(async () => {
    source.create({ idempotent: true, intermediates: true });
    jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue(
        isIos ? { group: source } : {},
    );
    await sharedCopies.sweep([]);
});

test("files of one name are all copied and measured, once, and can be removed again", async () => {
    new File(source, ".system").write("");
    const onShare = await launchWith({
        files: [sharedFile("1", "first"), sharedFile("2", "second")],
    });
    for (const state of ["inactive", "background", "active"])
        await act(async () =>
            AppState.addEventListener.mock.lastCall[1](state),
        );

    expect(onShare).toHaveBeenCalledTimes(1);
    const [{ files }] = onShare.mock.lastCall;
    expect(
        files.map(({ fileName, sizeBytes, uri }) => [
            fileName,
            sizeBytes,
            new File(uri).textSync(),
        ]),
    ).toEqual([
        ["scan.pdf", 5, "first"],
        ["scan.pdf", 6, "second"],
    ]);
    // The extension's copies go; another app's own files stay.
    expect(source.list().map(({ name }) => name)).toEqual(
        isIos ? [".system"] : [".system", "1", "2"],
    );

    await sharedCopies.sweep([files[1].uri]);
    expect(copies()).toEqual([files[1].uri]);
    await sharedCopies.discard(files[1].uri);
    expect(copies()).toEqual([]);
});

test("a huge file is not copied, and an unreadable one does not lose the rest", async () => {
    const gone = sharedFile("gone", "", { fileName: null });
    new File(source, "gone").delete();
    const onShare = await launchWith({
        files: [
            sharedFile("film", "", {
                fileName: "film.mp4",
                fileSize: 2e9,
                mimeType: "video/mp4",
            }),
            gone,
            sharedFile("3", "third"),
        ],
    });
    const [{ files }] = onShare.mock.lastCall;
    expect(files).toMatchObject([
        { fileName: "film.mp4", sizeBytes: 2e9 },
        { fileName: "Shared file" },
        { fileName: "scan.pdf" },
    ]);
    expect(copies()).toEqual([files[2].uri]);
});

test("text arrives as it was written", async () => {
    const text = "Rota: https://rota.example/week?n=2";
    expect(await launchWith({ text })).toHaveBeenCalledWith(
        expect.objectContaining({ files: [], text }),
    );
});

if (!isIos)
    test("another app cannot have this one share its private files", async () => {
        const secret = new File(Paths.document, "secret");
        secret.write("private");
        const onShare = await launchWith({
            files: [{ contentUri: secret.uri, mimeType: "text/plain" }],
        });
        expect(onShare.mock.lastCall[0].files).toEqual([]);
    });
