import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { afterAll, expect, test } from "vitest";

import { serverForFile } from "../../__tests__/ward";

const script = `static/index-${"0a".repeat(16)}.js`;
const webDir = await mkdtemp(path.join(tmpdir(), "care-chat-web-"));
await mkdir(path.join(webDir, "static"));
for (const [name, content] of [
    ["index.html", "the page"],
    ["service-worker.js", "the worker"],
    [script, "the script"],
    [`${script}.br`, brotliCompressSync("the script")],
    [`${script}.gz`, gzipSync("the script")],
])
    await writeFile(path.join(webDir, name), content);
const server = serverForFile({ webDir });
afterAll(() => rm(webDir, { recursive: true }));

async function get(address, headers = {}) {
    const response = await fetch(`${server.url}/${address}`, { headers });
    return {
        ...Object.fromEntries(response.headers),
        body: await response.text(),
        status: response.status,
    };
}

test("hashed files are compressed and cached for good; the worker never is", async () => {
    for (const encoding of ["br", "gzip"])
        expect(
            await get(script, { "accept-encoding": encoding }),
        ).toMatchObject({
            body: "the script",
            "cache-control": expect.stringContaining("immutable"),
            "content-encoding": encoding,
            "content-type": expect.stringContaining("javascript"),
        });
    expect(await get("service-worker.js")).toMatchObject({
        body: "the worker",
        "cache-control": "no-store",
    });
});

test("a screen's address gets the page, but the API's addresses and missing files do not", async () => {
    const asBrowser = { accept: "text/html,*/*" };
    for (const address of [
        "",
        "?from=mail",
        "chats/7/info",
        "set-password",
        "settings/members",
    ])
        expect(await get(address, asBrowser)).toMatchObject({
            body: "the page",
            "cache-control": "no-store",
            "content-security-policy":
                expect.stringContaining("default-src 'none'"),
            "x-content-type-options": "nosniff",
        });
    expect((await get("conversations", asBrowser)).status).toBe(401);
    expect((await get("conversations/7/nothing", asBrowser)).status).toBe(404);
    expect((await get("auth/login", asBrowser)).status).toBe(404);
    expect((await get("static/gone.js")).status).toBe(404);
});
