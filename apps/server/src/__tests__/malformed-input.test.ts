import { randomUUID } from "node:crypto";

import { errorBodySchema, limits, pathOf, routes } from "@care-chat/protocol";

import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";

import { maxPayloadBytes } from "../http/app";
import { createGroup, onDevice, say, serverForFile, staff } from "./ward";

const server = serverForFile();
const seed = 2027;
let admin, ben, group, plausible;

const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: "binary" }),
    fc.constantFrom(
        "",
        "\0",
        "\ud800",
        "'; --",
        "%",
        "\\",
        "a".repeat(limits.textLength + 1),
        -1,
        0.5,
        2 ** 31,
        1e308,
        null,
        [null],
    ),
);

/** Mostly good fields with a few bad ones, so that input gets past the first check and as deep as it can. */
function fields(names) {
    const field = (name) =>
        fc.oneof(
            { arbitrary: fc.constantFrom(...plausible[name]), weight: 6 },
            junk,
        );
    return fc.record(
        Object.fromEntries(names.map((name) => [name, field(name)])),
    );
}
const namesIn = (schema) =>
    (schema?.options ?? [schema]).flatMap((option) =>
        Object.keys(option?.shape ?? {}),
    );
const inAddress = (values) =>
    Object.fromEntries(
        Object.entries(values).flatMap(([name, value]) =>
            value === undefined
                ? []
                : [
                      [
                          name,
                          (typeof value === "string"
                              ? value
                              : JSON.stringify(value)
                          ).toWellFormed(),
                      ],
                  ],
        ),
    );

function request(method, address, body, type = "application/json") {
    return fetch(server.url + address, {
        body,
        headers: {
            authorization: `Bearer ${admin.accessToken}`,
            "content-type": type,
        },
        method,
    });
}

beforeAll(async () => {
    let chiara, dev;
    [admin, ben, chiara, dev] = await staff(
        server,
        "Admin",
        "Ben",
        "Chiara",
        "Dev",
    );
    group = await createGroup(admin, [ben, chiara, dev]);
    const messages = [
        await say(admin, group, "Plain"),
        await say(ben, group, { needsConfirmation: true, text: "Asked" }),
    ];
    const messageIds = [undefined, ...messages.map(({ id }) => id)];
    const cursor = [undefined, undefined, undefined, 0, 2, 2 ** 31 - 1];
    const known = {
        after: cursor,
        around: cursor,
        attachmentIds: [undefined, [], [randomUUID()]],
        avatarKey: [undefined, null, "key"],
        before: cursor,
        conversationId: [group.id, randomUUID()],
        email: ["someone@malformed.example"],
        id: [group.id, chiara.id, ...messageIds.slice(1), randomUUID()],
        kind: ["text", "media", "image"],
        memberIds: [[ben.id], [ben.id, dev.id]],
        mentions: [undefined, [{ label: "Ben", userId: ben.id }]],
        ownerId: [undefined, ben.id, randomUUID()],
        pinnedMessageId: [null, ...messageIds],
        platform: ["web"],
        refreshTokenHash: ["0".repeat(64)],
        replyToId: messageIds,
        seq: cursor,
        since: cursor,
        type: ["direct", "group"],
        userId: [dev.id, randomUUID()],
        userIds: [[dev.id], [randomUUID()]],
        writtenAt: [
            undefined,
            "0000-01-01T00:00:00-23:59",
            "9999-12-31T23:59:59.999999999Z",
        ],
    };
    const isFlag = /^(?:alerts|is|mail|muted|needs|push|share)/u;
    plausible = new Proxy(known, {
        get: (_, name) =>
            known[name] ??
            (isFlag.test(name)
                ? [true, false]
                : ["Some words", "😀 ß \\ % '\" ﷺ"]),
    });
});

test.each(Object.entries(routes))(
    "%s answers any input without a fault",
    async (_, route) => {
        const body = fc.oneof(
            {
                arbitrary: fields(namesIn(route.body)).map((value) =>
                    JSON.stringify(value),
                ),
                weight: 8,
            },
            fc.json(),
            fc.string(),
        );
        await fc.assert(
            fc.asyncProperty(
                fields(namesIn(route.params)),
                fields(namesIn(route.query)),
                body,
                async (params, query, text) => {
                    const address = `${pathOf(route, inAddress(params))}?${new URLSearchParams(inAddress(query))}`;
                    const response = await request(
                        route.method,
                        address,
                        route.method === "GET" ? null : text,
                    );
                    expect(response.status).toBeLessThan(500);
                    expect(response.headers.get("cache-control")).toBe(
                        "no-store",
                    );
                    (response.ok ? route.reply : errorBodySchema).parse(
                        await response.json(),
                    );
                },
            ),
            { numRuns: 40, seed },
        );
    },
);

test("events answer any input without a fault", async () => {
    const sendFields = [
        "conversationId",
        "kind",
        "text",
        "attachmentIds",
        "mentions",
        "replyToId",
        "needsConfirmation",
        "writtenAt",
    ];
    await fc.assert(
        fc.asyncProperty(
            fields(sendFields),
            fields(["conversationId", "seq"]),
            junk,
            async (send, signal, anything) => {
                expect((await admin.send(group.id, send)).reason).not.toBe(
                    "internal",
                );
                for (const event of [
                    "message:send",
                    "message:read",
                    "typing",
                    "unknown",
                    "notice",
                    "error",
                ])
                    admin.socket.emit(event, anything, anything);
                for (const event of ["message:read", "typing"])
                    for (const payload of [signal, anything])
                        expect(
                            (await admin.socket.emitWithAck(event, payload))
                                .error,
                        ).not.toBe("internal");
            },
        ),
        { numRuns: 200, seed },
    );
    for (const token of [42, {}, "\0"])
        await expect(server.client(token).connect()).rejects.toThrow(
            "session_expired",
        );
});

test("broken requests are answered in the error shape, naming the cause", async () => {
    for (const [reply, status, message] of [
        [request("PATCH", "/me", "{"), 400, /JSON/u],
        [
            request("PATCH", "/me", '{"displayName":" "}'),
            400,
            /^displayName: Enter a name$/u,
        ],
        [request("PATCH", "/me", "<me/>", "text/xml"), 415, /Media Type/u],
        [
            request("PATCH", "/me", `"${"a".repeat(maxPayloadBytes)}"`),
            413,
            /too large/u,
        ],
        [request("GET", "/messages/%E0%A4%A"), 400, /url/u],
        [request("GET", "/nowhere"), 404, /available/u],
    ]) {
        const response = await reply;
        expect([
            response.status,
            errorBodySchema.parse(await response.json()).message,
        ]).toEqual([status, expect.stringMatching(message)]);
    }
});

test("an oversized or garbled frame closes only its own socket", async () => {
    const [oversized, garbled] = [
        await onDevice(server, ben),
        await onDevice(server, ben),
    ];
    void oversized.send(group.id, "a".repeat(maxPayloadBytes));
    garbled.socket.io.engine.write("2{");
    await expect
        .poll(() => oversized.socket.connected || garbled.socket.connected)
        .toBe(false);
    await say(ben, group, "Unharmed");
});
