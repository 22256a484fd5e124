import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { Directory, File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

import { platform } from "..";
import { keptAvatarUri } from "../files";

const [[netInfoSettings]] = NetInfo.configure.mock.calls;
const { blobs, crypto, files, secrets } = platform;
const bytes = (text) => new TextEncoder().encode(text);
const text = (data) => new TextDecoder().decode(data);
const pdf = { fileName: "plan.pdf", mimeType: "application/pdf" };

test("storage finishes a write that a crash left whole, and drops a partial one", async () => {
    const vault = new Directory(Paths.document, "vault");
    vault.create();
    vault.createFile("a_whole", null).write("new");
    vault.createFile("b", null).write("old");
    vault.createFile("b_partial", null).write("ne");

    expect((await blobs.list()).sort()).toEqual(["a", "b"]);
    expect(text(await blobs.read("a"))).toBe("new");
    expect(text(await blobs.read("b"))).toBe("old");

    await blobs.write("b", bytes("newer"));
    await blobs.remove("a");
    await blobs.remove("a");
    expect(await blobs.list()).toEqual(["b"]);
    expect(await blobs.read("a")).toBeNull();
    expect(text(await blobs.read("b"))).toBe("newer");
});

test("only the right key opens what was sealed, and no two sealings are alike", async () => {
    const key = await crypto.newKey();
    const sealed = await crypto.encrypt(key, bytes("Bed 4"));
    expect(text(await crypto.decrypt(key, sealed))).toBe("Bed 4");
    expect(await crypto.encrypt(key, bytes("Bed 4"))).not.toEqual(sealed);
    await expect(
        crypto.decrypt(await crypto.newKey(), sealed),
    ).rejects.toBeDefined();
});

test("secrets stay on this device, and a new install does not resume a session", async () => {
    await secrets.setItem("session", "tokens");
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "tokens", {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.clear();
    expect(await platform.mayResumeSession()).toBe(false);
    expect(await platform.mayResumeSession()).toBe(true);
});

test.each([
    ["План ухода (2).pdf", "План ухода (2).pdf"],
    ["../../vault/50% #1?.pdf", "_._.._vault_50_ _1_.pdf"],
    [`${"看".repeat(250)}.pdf`, `${"看".repeat(56)}.pdf`],
])(
    "a temporary file named %s stays in a folder of its own",
    async (fileName, stored) => {
        const file = new File(
            await files.write(bytes("content"), { ...pdf, fileName }),
        );
        expect(file.name).toBe(stored);
        expect(text(await files.read(file.uri))).toBe("content");
        await files.discard(file.uri);
        await files.discard(file.uri);
        expect(new Directory(Paths.cache, "care-chat").list()).toEqual([]);
    },
);

test("a launch sweeps our files but keeps the camera's, which only signing out removes", async () => {
    const ours = new File(await files.write(bytes("ours"), pdf));
    const shot = new File(Paths.cache, "ImagePicker", "shot.jpg");
    shot.create({ intermediates: true });
    await files.sweep("ours");
    expect([ours.exists, shot.exists]).toEqual([false, true]);
    await files.sweep("all");
    expect(shot.exists).toBe(false);
});

test("a failed download leaves no file, and tells a refusal from a lost connection", async () => {
    const request = {
        ...pdf,
        headers: {},
        onProgress() {},
        url: "https://chat.home.example/media/key",
    };
    const failWith = (reason) =>
        jest
            .spyOn(File, "downloadFileAsync")
            .mockImplementationOnce(async (_url, file) => {
                file.write("half");
                throw new Error(`Unable to download a file: ${reason}`);
            });

    failWith("response has status: 401");
    expect(await files.download(request)).toEqual({ refusedWith: 401 });
    failWith("response has status 404");
    expect(await files.download(request)).toEqual({ refusedWith: 404 });
    failWith("connection reset");
    await expect(files.download(request)).rejects.toThrow("reset");
    expect(new Directory(Paths.cache, "care-chat").list()).toEqual([]);
});

test("a kept avatar outlasts the sweep, and goes when it is replaced or removed", async () => {
    const keep = async (content) =>
        new File(
            keptAvatarUri(
                await files.keepAvatar(
                    "user",
                    await files.write(bytes(content), pdf),
                ),
            ),
        );
    const first = await keep("first");
    const second = await keep("second");
    await files.sweep("all");
    expect([first.exists, second.textSync()]).toEqual([false, "second"]);
    await files.keepAvatar("user", null);
    expect(second.exists).toBe(false);
});

test("only a real change of network is reported, and no third party is probed", () => {
    const heard = jest.fn();
    platform.onNetworkChange(heard);
    const [report] = NetInfo.addEventListener.mock.lastCall;
    for (const type of ["wifi", "wifi", "none", "cellular"])
        report({ isConnected: type !== "none", type });
    expect(heard).toHaveBeenCalledTimes(2);
    expect(netInfoSettings.reachabilityShouldRun()).toBe(false);
});
