import { limits } from "@care-chat/protocol";

import { describe, expect, it, vi } from "vitest";

import { Failure } from "../../result";
import { noEdit, turnClockwise } from "../geometry";
import { PendingSet } from "../pending-set";

const jpeg = (text) => Buffer.from(`\xff\xd8\xff${text}`, "latin1");
const covered = {
    boxes: [{ height: 0.5, width: 0.5, x: 0, y: 0 }],
    quarterTurns: 0,
};

/** A set on a disk in memory, whose "drawing" appends what was done to the photo. */
function setUp() {
    const disk = new Map();
    let written = 0;
    const drawing = { atOnce: 0, mostAtOnce: 0 };
    const tools = {
        drawPhoto: vi.fn(async ({ bytes }, { boxes, quarterTurns }) => {
            drawing.mostAtOnce = Math.max(drawing.mostAtOnce, ++drawing.atOnce);
            await new Promise((resolve) => setImmediate(resolve));
            drawing.atOnce--;
            const done = Buffer.from(` ${boxes.length}b${quarterTurns}t`);
            return {
                bytes: Buffer.concat([bytes.subarray(0, 40), done]),
                height: 3,
                width: 4,
            };
        }),
        files: {
            discard: async (uri) => void disk.delete(uri),
            read: vi.fn(async (uri) => {
                if (!disk.has(uri)) throw new Error("No such file");
                return disk.get(uri);
            }),
            write: vi.fn(async (bytes) => {
                const uri = `copy ${++written}`;
                disk.set(uri, bytes);
                return uri;
            }),
        },
    };
    const set = new PendingSet(tools);
    const items = () => set.$items.get();
    const pick = (fileName, bytes, mimeType = "application/octet-stream") => {
        disk.set(fileName, bytes);
        return { fileName, mimeType, sizeBytes: bytes.length, uri: fileName };
    };
    return {
        disk,
        drawing,
        items,
        photo: (name) => pick(`${name}.jpeg`, jpeg(name), "image/jpeg"),
        pick,
        prepared: () =>
            vi.waitFor(() => {
                expect(items().some((item) => item.isPreparing)).toBe(false);
            }),
        async send() {
            let queued = null;
            const result = await set.send(async (files) => {
                queued = files;
                return { ok: true };
            });
            return { queued, result };
        },
        set,
        stored: () =>
            [...disk.values()].map((bytes) => bytes.toString("latin1", 3)),
        tools,
    };
}

describe("a set under preparation", () => {
    it("keeps the first ten across several picks, and prepares them one at a time", async () => {
        const { disk, drawing, items, photo, send, set } = setUp();
        const photos = [..."abcdefghijkl"].map(photo);

        expect(set.add(photos.slice(0, 4))).toBe(0);
        expect(set.add(photos.slice(4))).toBe(2);
        expect(items().filter((item) => item.isPreparing)).toHaveLength(10);

        const { queued } = await send();
        expect(queued.map(({ fileName }) => fileName)).toEqual(
            [..."abcdefghij"].map((name) => `${name}.jpg`),
        );
        expect(drawing.mostAtOnce).toBe(1);
        expect([...disk.keys()]).toEqual(queued.map(({ uri }) => uri));
        expect(items()).toEqual([]);
    });

    it("sends in the order shown, photos by their content and the rest untouched", async () => {
        const { disk, items, pick, send, set } = setUp();
        const plan = Buffer.from("%PDF-1.7 plan");
        set.add([
            pick("plan.pdf", plan, "application/pdf"),
            pick("scan.pdf", jpeg("scan"), "application/pdf"),
        ]);
        set.move(items()[1].id, 0);

        const { queued } = await send();
        expect(queued).toMatchObject([
            { fileName: "scan.jpg", height: 3, kind: "image", width: 4 },
            { fileName: "plan.pdf", kind: "file", mimeType: "application/pdf" },
        ]);
        expect(disk.get(queued[1].uri)).toEqual(plan);
    });

    it("flags each unsendable file with its reason, and sends once they are removed", async () => {
        const { disk, items, pick, prepared, send, set, tools } = setUp();
        const over = Buffer.alloc(limits.fileBytes + 1);
        set.add([
            { ...pick("film", over, "video/mp4"), sizeBytes: 2 ** 31 },
            { ...pick("mislabelled", over), sizeBytes: 1 },
            pick("empty", Buffer.alloc(0)),
            pick("broken", Buffer.from("<html>"), "image/png"),
            { ...pick("moved", over), uri: "nowhere" },
            pick("exactly", over.subarray(1), "application/zip"),
            pick("large photo", Buffer.concat([jpeg(""), over]), "image/jpeg"),
        ]);
        expect(items()[0].failure.code).toBe("file_too_large");
        await prepared();

        expect(items().map(({ failure }) => failure?.code)).toEqual([
            "file_too_large",
            "file_too_large",
            "file_empty",
            "unreadable_media",
            "unreadable_media",
            undefined,
            undefined,
        ]);
        expect(tools.files.read).not.toHaveBeenCalledWith("film");
        expect(disk.has("film")).toBe(false);
        expect(await send()).toMatchObject({ queued: null });

        for (const { failure, id } of items()) if (failure) set.remove(id);
        expect((await send()).queued).toHaveLength(2);
    });

    it("says so when the device is full", async () => {
        const { items, photo, prepared, set, tools } = setUp();
        tools.files.write.mockRejectedValue(new Error("No space left"));
        set.add([photo("a")]);
        await prepared();
        expect(items()[0].failure.code).toBe("device_storage");
    });

    it("sends the latest edit even if Send comes first, and keeps no earlier copy", async () => {
        const { items, photo, prepared, send, set, stored } = setUp();
        set.add([photo("a")]);
        await prepared();
        const [{ id }] = items();
        set.edit(id, turnClockwise(noEdit));
        await prepared();
        set.edit(id, covered);
        set.edit(id, turnClockwise(covered));

        await send();
        expect(stored()).toEqual(["a 0b0t 1b1t"]);
    });

    it("goes back to the unedited copy when every edit is undone", async () => {
        const { items, photo, prepared, send, set, stored } = setUp();
        set.add([photo("a")]);
        await prepared();
        set.edit(items()[0].id, covered);
        await prepared();
        set.edit(items()[0].id, noEdit);

        await send();
        expect(stored()).toEqual(["a 0b0t"]);
    });

    it("never sends a photo whose boxes could not be drawn", async () => {
        const { items, photo, prepared, send, set, stored, tools } = setUp();
        set.add([photo("a")]);
        await prepared();
        tools.drawPhoto.mockRejectedValueOnce(new Error("Out of memory"));
        set.edit(items()[0].id, covered);

        expect(await send()).toMatchObject({ queued: null });
        expect(items()[0].file).toBeNull();

        set.edit(items()[0].id, covered);
        await send();
        expect(stored()).toEqual(["a 0b0t 1b0t"]);
    });

    it("stays whole if the outbox refuses it, and is queued once if Send is tapped twice", async () => {
        const { photo, send, set, stored } = setUp();
        set.add([photo("a")]);
        const failure = new Failure("device_storage");
        expect(await set.send(async () => ({ failure, ok: false }))).toEqual({
            failure,
            ok: false,
        });

        const [first, second] = await Promise.all([send(), send()]);
        expect([first.queued.length, second.queued]).toEqual([1, null]);
        expect(stored()).toEqual(["a 0b0t"]);
    });

    it("leaves nothing behind when abandoned in the middle of its work", async () => {
        const { disk, drawing, items, photo, prepared, set, tools } = setUp();
        set.add([photo("a"), photo("b")]);
        await prepared();
        set.edit(items()[0].id, covered);
        set.add([photo("c"), photo("d")]);
        while (drawing.atOnce === 0) await Promise.resolve();
        set.abandon();

        await vi.waitFor(() => {
            expect([...disk.keys()]).toEqual([]);
        });
        expect(tools.drawPhoto).toHaveBeenCalledTimes(3);
    });
});

it("keeps a photo whose decoder could not be fetched, until it is retried or removed", async () => {
    const { disk, items, photo, prepared, set, tools } = setUp();
    const offline = new Failure("offline");
    tools.drawPhoto
        .mockRejectedValueOnce(offline)
        .mockRejectedValueOnce(offline);
    set.add([photo("heel"), photo("hip")]);
    await prepared();

    set.remove(items()[1].id);
    set.retry();
    await prepared();

    expect(items()).toMatchObject([
        { failure: null, file: { fileName: "heel.jpg" } },
    ]);
    expect([...disk.keys()]).toEqual([items()[0].file.uri]);
});
