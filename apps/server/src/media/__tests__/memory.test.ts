import { randomBytes } from "node:crypto";

import { limits } from "@care-chat/protocol";
import { runCommand } from "@care-chat/testing/command";

import { expect, onTestFinished, test } from "vitest";

import { openDirect, say, serverForFile, staff } from "../../__tests__/ward";
import { testClient } from "../../testing/client";
import { formEnd, formStart, postForm, storedKeys } from "./fixtures";

const server = serverForFile();
const megabyte = randomBytes(2 ** 20).fill(0, 0, 64);

const reportMemory = `setInterval(() => console.log("resident", process.memoryUsage.rss()), 50).unref()`;

function residentMegabytes(command) {
    return Array.from(
        command.output().matchAll(/resident (\d+)\n/gu),
        ([, bytes]) => bytes / 2 ** 20,
    );
}

test("twenty largest uploads at once and a 2 GB one fit in a small heap and 150 MB, while texts go through", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const command = runCommand(["serve"], {
        DATA_DIR: server.dataDir,
        DATABASE_URL: server.database.source.url,
        NODE_OPTIONS: `--max-old-space-size=128 --import=data:text/javascript,${encodeURIComponent(reportMemory)}`,
    });
    onTestFinished(() => command.stop("SIGKILL"));
    const url = await command.printed(/listening on (\S+)/u);
    const line = await testClient(url, ben.accessToken).connect();

    await command.printed(/listening[^]*resident/u);
    const resting = residentMegabytes(command).at(-1);

    // No upload ends until a text has been stored in the thick of them.
    let text;
    async function* form(megabytes) {
        yield formStart;
        for (let sent = 0; sent < megabytes; sent++) {
            if (sent === 12) text ??= say(line, chat, "Bed 4 needs turning");
            yield megabyte;
        }
        await text;
        yield formEnd;
    }
    const replies = await Promise.all(
        Array.from({ length: 20 }, () =>
            postForm({ url }, anna, form(limits.fileBytes / 2 ** 20)),
        ),
    );
    const sender = new AbortController();
    const oversized = await postForm({ url }, anna, form(2048), sender.signal);
    sender.abort();

    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(oversized.status).toBe(413);
    expect(await storedKeys(server)).toHaveLength(20);
    expect(Math.max(...residentMegabytes(command)) - resting).toBeLessThan(150);
});
