import { randomBytes, randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";

import { limits } from "@care-chat/protocol";

import { beforeAll, expect, test, vi } from "vitest";

import { refusal, serverForFile, staff } from "../../__tests__/ward";
import {
    download,
    formEnd,
    formStart,
    markedPhoto,
    postForm,
    recording,
    rowOf,
    storedKeys,
    upload,
} from "./fixtures";

vi.mock("node:fs/promises", async (original) => {
    const real = await original();
    return { ...real, writeFile: vi.fn(real.writeFile) };
});

const server = serverForFile();
let anna, ben;
beforeAll(async () => {
    [anna, ben] = await staff(server, "Anna", "Ben");
});

test.each([
    ["Pflegeplan März.pdf", "Pflegeplan März.pdf"],
    ["护理记录 🩺.pdf", "护理记录 🩺.pdf"],
    ['خطة "الرعاية"; 100%.pdf', 'خطة "الرعاية"; 100%.pdf'],
    ["../..\\x\r\nSet-Cookie: a", ".._.._x__Set-Cookie: a"],
    ["report\u202efdp.exe", "report_fdp.exe"],
    [" ", "file"],
])("a document named %j arrives byte for byte", async (given, fileName) => {
    const content = Buffer.concat([
        Buffer.from("%PDF-1.4\n"),
        randomBytes(5000),
    ]);
    const stored = await upload(server, anna, content, {
        fileName: given,
        kind: "image",
    });
    expect(await rowOf(server, stored)).toMatchObject({
        fileName,
        kind: "file",
        mimeType: "application/pdf",
        sizeBytes: content.length,
        thumbKey: null,
    });

    const { body, headers } = await download(server, anna, stored.storageKey);
    expect(body.equals(content)).toBe(true);
    expect(headers).toMatchObject({
        "cache-control": "no-store",
        "content-type": "application/pdf",
        "x-content-type-options": "nosniff",
    });
    expect(headers["content-disposition"]).toMatch(/^attachment; [ -~]+$/u);
    expect(
        decodeURIComponent(
            headers["content-disposition"].split(/filename\*?=/u).at(-1),
        ),
    ).toContain(fileName);
});

test.each([
    [
        "page.html",
        "<!doctype html><script>alert(1)</script>",
        "application/octet-stream",
    ],
    [
        "logo.svg",
        '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
        "application/octet-stream",
    ],
    [
        "logo.svg",
        '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>',
        "application/octet-stream",
    ],
    ["rota.csv", "name,shift", "text/csv"],
    ["notes.txt", Buffer.from("\ufeffBed 4", "utf16le"), "text/plain"],
])(
    "%s is served as a download that cannot run",
    async (fileName, content, type) => {
        const { storageKey } = await upload(server, anna, content, {
            fileName,
        });
        const { headers } = await download(server, anna, storageKey);
        expect(headers["content-type"]).toContain(type);
        expect(headers["content-disposition"]).toMatch(/^attachment/u);
        expect(headers["content-security-policy"]).toContain(
            "default-src 'none'",
        );
    },
);

test("fields may follow the file, and downloads honour ranges", async () => {
    const stored = await (
        await postForm(server, anna, [formStart, "0123456789", formEnd])
    ).json();
    expect((await rowOf(server, stored)).fileName).toBe("scan.bin");
    const part = await download(server, anna, stored.storageKey, {
        range: "bytes=2-4",
    });
    expect([
        part.status,
        part.headers["content-range"],
        String(part.body),
    ]).toEqual([206, "bytes 2-4/10", "234"]);
    expect(
        (
            await download(server, anna, stored.storageKey, {
                range: "bytes=50-",
            })
        ).status,
    ).toBe(416);
});

test("one id makes one upload, also when several arrive at once", async () => {
    const before = await storedKeys(server);
    const photo = await markedPhoto().jpeg().toBuffer();
    const id = randomUUID();
    const send = (person) => upload(server, person, photo, { id });
    const [first, ...others] = await Promise.all([anna, anna, anna].map(send));
    expect([...others, await send(anna)]).toEqual([first, first, first]);
    expect(await refusal(send(ben))).toBe("id_taken");
    expect(await storedKeys(server)).toEqual(
        [...before, first.storageKey, first.thumbKey].sort(),
    );
});

test("a voice message must be AAC in MP4, of an allowed length", async () => {
    const aac = await recording("aac", 2);
    const waveform = Array.from(
        { length: limits.waveformBars },
        (_, bar) => bar,
    );
    const stored = await upload(server, anna, aac, {
        durationMs: "1990",
        kind: "audio",
        waveform: waveform.join(","),
    });
    expect(await rowOf(server, stored)).toMatchObject({
        durationMs: 1990,
        kind: "audio",
        mimeType: "audio/mp4",
        waveform,
    });
    const measured = await rowOf(
        server,
        await upload(server, anna, aac, { kind: "audio" }),
    );
    expect(measured.durationMs).toBeCloseTo(2000, -2);

    const send = (content) =>
        refusal(upload(server, anna, content, { kind: "audio" }));
    expect(await send(await recording("opus", 2))).toBe("unreadable_media");
    expect(await send(aac.subarray(0, 100))).toBe("unreadable_media");
    expect(await send("<html>")).toBe("unreadable_media");
    expect(await send(await recording("aac", 0.5))).toBe("invalid_input");
});

test("25 MB passes; a byte more is refused and nothing is kept", async () => {
    const largest = await upload(server, anna, Buffer.alloc(limits.fileBytes));
    expect((await rowOf(server, largest)).sizeBytes).toBe(limits.fileBytes);
    const before = await storedKeys(server);
    for (const size of [limits.fileBytes + 1, 2 * limits.fileBytes])
        await expect(
            upload(server, anna, Buffer.alloc(size)),
        ).rejects.toMatchObject({ error: "file_too_large", status: 413 });
    expect(await storedKeys(server)).toEqual(before);
});

test("bad forms are refused and leave nothing", async () => {
    const before = await storedKeys(server);
    expect(await refusal(upload(server, anna, ""))).toBe("file_empty");
    for (const fields of [
        { kind: "video" },
        { id: "7" },
        { fileName: "a\0b" },
        { fileName: "n".repeat(256) },
        { waveform: "1,2" },
    ])
        expect(await refusal(upload(server, anna, "text", fields))).toBe(
            "invalid_input",
        );
    for (const chunks of [
        [formStart, "cut short"],
        [formEnd.slice(2)],
        [formStart, "one\r\n", formStart, "two", formEnd],
        [formStart, "no kind\r\n--cut--\r\n"],
        ["no form at all"],
    ])
        expect(
            await (await postForm(server, anna, chunks)).json(),
        ).toMatchObject({ error: "invalid_input" });
    expect(await storedKeys(server)).toEqual(before);
});

test("an upload that its sender abandons leaves nothing", async () => {
    const before = await storedKeys(server);
    const sender = new AbortController();
    async function* stalling() {
        yield formStart + "x".repeat(100_000);
        await expect.poll(() => storedKeys(server)).not.toEqual(before);
        sender.abort();
    }
    await expect(
        postForm(server, anna, stalling(), sender.signal),
    ).rejects.toThrow("aborted");
    await expect.poll(() => storedKeys(server)).toEqual(before);
});

test.each([
    ["the upload", 0],
    ["the cleaned photo", 1],
    ["the thumbnail", 2],
])(
    "a disk that fills while writing %s gives a clear error and no partial file",
    async (_, goodWrites) => {
        const before = await storedKeys(server);
        const realWrite = writeFile.getMockImplementation();
        for (let write = 0; write < goodWrites; write++)
            writeFile.mockImplementationOnce(realWrite);
        writeFile.mockImplementationOnce(async (file) => {
            await realWrite(file, "half");
            throw Object.assign(new Error("no space left"), { code: "ENOSPC" });
        });
        await expect(
            upload(server, anna, await markedPhoto().png().toBuffer()),
        ).rejects.toMatchObject({ error: "storage_full", status: 507 });
        expect(await storedKeys(server)).toEqual(before);
    },
);
