import { routes } from "@care-chat/protocol";
import { createDatabase, startPostgres } from "@care-chat/testing/postgres";

import { expect, onTestFinished, test } from "vitest";

import { openDatabase } from "../database/database";
import { createLog } from "../http/log";
import { startTestServer } from "../testing";
import { uploadFile } from "../testing/upload";
import {
    at,
    expectContiguous,
    heard,
    onDevice,
    openDirect,
    received,
    refusal,
    say,
    settle,
    staff,
    texts,
} from "./ward";

async function start(options?) {
    const server = await startTestServer(options);
    onTestFinished(server.close);
    return server;
}

test("nodes that start together on an empty database take turns to migrate it", async () => {
    const { drop, url } = await createDatabase();
    onTestFinished(drop);
    const starts = await Promise.allSettled(
        [1, 2, 3].map(async () => (await openDatabase({ url })).close()),
    );
    expect(starts.map(({ reason }) => reason)).toEqual([
        undefined,
        undefined,
        undefined,
    ]);
});

test("long lists are compressed, and files are not", async () => {
    const server = await start();
    const [anna] = await staff(
        server,
        ...Array.from({ length: 8 }, (_, n) => `Carer ${n}`),
    );
    const notes = "Turned at two. ".repeat(500);
    const { storageKey } = await uploadFile(
        { ...anna, url: server.url },
        notes,
        { fileName: "notes.txt" },
    );
    const get = (path) =>
        fetch(server.url + path, {
            headers: { authorization: `Bearer ${anna.accessToken}` },
        });

    const directory = await get("/members");
    expect(directory.headers.get("content-encoding")).toBe("gzip");
    expect((await directory.json()).items).toHaveLength(8);
    const file = await get(`/media/${storageKey}`);
    expect(file.headers.get("content-length")).toBe(String(notes.length));
    expect(await file.text()).toBe(notes);
});

test("OpenAPI describes every route", async () => {
    const server = await start();
    const response = await fetch(`${server.url}/openapi.json`);
    expect(response.headers.get("x-content-type-options")).toBe("nosniff");
    const { paths } = await response.json();
    for (const { body, method, path, summary } of Object.values(routes)) {
        const operation =
            paths[path.replace(/:(\w+)/gu, "{$1}")]?.[method.toLowerCase()];
        expect(operation, path).toMatchObject({
            summary,
            ...(body && { requestBody: {} }),
        });
    }
});

test("while Postgres is away everything is `unavailable`, and afterwards the same sockets carry on", async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.destroy);
    const options = {
        log: createLog("silent"),

        source: await createDatabase(cluster),
    };
    const [server, other] = [await start(options), await start(options)];
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const bensTablet = await onDevice(other, ben);
    const chat = await openDirect(anna, ben);
    await say(anna, chat, "Before");

    await cluster.stop("crash");
    expect(await anna.send(chat.id, "During")).toMatchObject({
        reason: "unavailable",
    });
    await expect(server.client().call(routes.health)).rejects.toMatchObject({
        error: "unavailable",
        status: 503,
    });
    expect(await refusal(anna.call(routes.getMe))).toBe("unavailable");
    await expect(anna.connect()).rejects.toThrow("unavailable");

    await cluster.start();
    await server.client().call(routes.health);
    await expect
        .poll(async () => {
            await anna.socket.emitWithAck("typing", {
                conversationId: chat.id,
            });
            return received(bensTablet, "typing").length;
        })
        .toBeGreaterThan(0);
    await say(anna, chat, "After");
    for (const device of [ben, bensTablet]) {
        await expect
            .poll(() => texts(heard(device)))
            .toEqual(["Before", "After"]);
        expectContiguous(device, chat);
    }
});

test("a shutdown acknowledges exactly what it stored, and leaves clients free to reconnect", async () => {
    const server = await start();
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const closed = new Promise((resolve) =>
        anna.socket.once("disconnect", resolve),
    );
    await Promise.race(
        Array.from({ length: 500 }, (_, index) =>
            anna.send(chat.id, `Note ${index}`),
        ),
    );
    await server.restart();
    expect(await closed).toBe("transport close");
    const acknowledged = received(anna, "message:ack").filter(
        ({ status }) => status === "sent",
    );
    expect(await server.sql("select from messages")).toHaveLength(
        acknowledged.length,
    );
    await say(await anna.connect(), chat, "Back");
});

test("the rate limit is per user, and says when to try again", async () => {
    const server = await start({ ratePerMinute: 20 });
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const acks = await Promise.all(
        Array.from({ length: 50 }, () => anna.send(chat.id, "Again")),
    );
    expect(acks.at(-1)).toMatchObject({ reason: "rate_limited" });
    await expect(anna.call(routes.getMe)).rejects.toMatchObject({
        retryAfterSeconds: expect.any(Number),
        status: 429,
    });
    await say(ben, chat, "From the same address");
});

test("logs name a fault and hold nothing that people wrote", async () => {
    const lines = [];
    const server = await start({
        log: createLog("trace", { write: (line) => lines.push(line) }),
    });
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    const message = await say(anna, chat, "Fine");
    await anna.call(routes.searchMessages, {
        ...at(chat),
        query: { q: "secret" },
    });
    await fetch(`${server.url}/secret?q=secret`);

    await server.sql(
        "alter table messages add check (text <> 'secret'), add check (text::int > 0) not valid",
    );
    expect(await anna.send(chat.id, "secret")).toMatchObject({
        reason: "internal",
    });
    expect(
        await refusal(
            anna.call(routes.editMessage, {
                ...at(message),
                body: { text: "another secret" },
            }),
        ),
    ).toBe("internal");
    await settle(anna);
    expect(lines.join("")).toMatch(/23514[^]*\/messages\/:id.*22P02/u);
    for (const secret of [
        "secret",
        anna.password,
        anna.accessToken,
        anna.email,
    ])
        expect(lines.join("")).not.toContain(secret);
});
