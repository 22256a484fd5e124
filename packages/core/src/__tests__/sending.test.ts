import { limits } from "@care-chat/protocol";

import { expect, test } from "vitest";

import { eventually, succeeds } from "./support/staff-device";
import { photo, useWard } from "./support/ward";

const { openWard, server } = useWard();
const uploadsOf = ({ link }) =>
    link.requests.filter((request) => request === "POST /media").length;

test("a message whose ack is lost is stored once, alerts once and ends as sent", async () => {
    const { anna, ben, group } = await openWard();
    await anna.open(group);
    anna.link.isDeaf = true;
    await anna.send(group, "Gave 5 mg");
    await eventually(() => expect(ben.chat(group).unreadCount).toBe(1));
    expect(anna.bubbles(group)).toMatchObject([{ localStatus: "queued" }]);

    await anna.goOffline();
    await anna.goOnline();
    await anna.outboxEmptied();

    expect(anna.texts(group)).toEqual(["Gave 5 mg"]);
    expect(await ben.storedTexts(group)).toEqual(["Gave 5 mg"]);
    expect(ben.platform.alerts.log).toEqual([
        { conversationId: group, kind: "message", text: "Anna – New message" },
    ]);
});

test("photos and texts written offline stay queued, then arrive in the order written", async () => {
    const { anna, ben, group } = await openWard();
    await ben.open(group);
    await anna.goOffline();
    const files = await Promise.all(
        [1, 2, 3, 4].map(async (n) =>
            anna.pick(await photo(), `${n}.jpg`, "image"),
        ),
    );
    await Promise.all([
        anna.send(group, "A", { files }),
        ...["B", "C", "D"].map((text) => anna.send(group, text)),
    ]);
    expect(anna.unsent.map(({ localStatus }) => localStatus)).toEqual([
        "queued",
        "queued",
        "queued",
        "queued",
    ]);

    await anna.goOnline();

    await eventually(() =>
        expect(ben.texts(group)).toEqual(["A", "B", "C", "D"]),
    );
    expect(
        ben.bubbles(group)[0].attachments.map(({ fileName }) => fileName),
    ).toEqual(["1.jpg", "2.jpg", "3.jpg", "4.jpg"]);
});

test("a full outbox survives a restart without the picker's files, encrypted, and sends once", async () => {
    const { anna, ben, group } = await openWard();
    await anna.goOffline();
    const texts = Array.from({ length: 120 }, (_, n) => `Round ${n}`);
    for (const text of texts) await anna.send(group, text);
    await anna.send(group, "Files", {
        files: [
            await anna.pick(await photo(), "heel.jpg", "image"),
            await anna.pick(Buffer.from("Fluid chart")),
        ],
    });

    await anna.restart();
    expect(anna.platform.disk.temporary.size).toBe(0);
    expect(
        Buffer.concat([...anna.platform.disk.blobs.values()]).toString(),
    ).not.toMatch(/Round|Fluid chart/);
    await anna.goOnline();
    await anna.outboxEmptied();

    expect(await ben.storedTexts(group)).toEqual([...texts, "Files"]);
    await ben.load(group);
    const copy = await ben.client.queryClient.query(
        ben.client.media.attachmentQuery(
            group,
            ben.bubbles(group).at(-1).attachments[1],
            "full",
        ),
    );
    expect(String(await ben.platform.files.read(copy.uri))).toBe("Fluid chart");
    await eventually(() =>
        expect(
            [...anna.platform.disk.blobs.keys()].filter((name) =>
                name.includes("outbox"),
            ),
        ).toEqual([]),
    );
});

test("a refused message fails with its reason, alerts its sender, and lets the next one go", async () => {
    const { anna, ben, group } = await openWard();
    await anna.goOffline();
    const refused = await anna.send(group, "Answer", {
        replyToId: crypto.randomUUID(),
    });
    await anna.send(group, "Next");
    await anna.goOnline();

    await eventually(() =>
        expect(anna.unsent).toMatchObject([
            {
                failure: expect.stringMatching(/replied to/),
                localStatus: "failed",
            },
        ]),
    );
    expect(await ben.storedTexts(group)).toEqual(["Next"]);
    expect(anna.platform.alerts.log).toMatchObject([
        { conversationId: group, kind: "notSent" },
    ]);

    await anna.restart();
    expect(anna.unsent).toMatchObject([{ id: refused, localStatus: "failed" }]);
    await anna.client.outbox.discard(refused);
    await anna.restart();
    expect(anna.unsent).toEqual([]);
});

test("a failing upload fails the set after two quick retries, and Retry sends only the missing files", async () => {
    const { anna, ben, group } = await openWard();
    anna.link.intercept = (request) =>
        request === "POST /media" && uploadsOf(anna) > 1 ? "reset" : undefined;
    const files = await Promise.all(
        ["1", "2", "3"].map((name) => anna.pick(Buffer.from(name), name)),
    );
    const id = await anna.send(group, "Set", { files });
    await eventually(() =>
        expect(anna.unsent).toMatchObject([{ localStatus: "failed" }]),
    );
    expect(uploadsOf(anna)).toBe(1 + 3);

    anna.link.intercept = () => undefined;
    anna.client.outbox.retry(id);
    await anna.outboxEmptied();

    expect(uploadsOf(anna)).toBe(1 + 3 + 2);
    expect(
        (await ben.storedMessages(group))
            .at(-1)
            .attachments.map(({ fileName }) => fileName),
    ).toEqual(["1", "2", "3"]);
});

test("an upload that fails because the link is dead stays queued, though the socket has not noticed", async () => {
    const { anna, group } = await openWard();
    anna.link.intercept = () => "reset";
    await anna.send(group, "Set", {
        files: [await anna.pick(Buffer.from("1"))],
    });
    await eventually(() => expect(uploadsOf(anna)).toBeGreaterThan(3));
    expect(anna.unsent[0].localStatus).not.toBe("failed");

    anna.link.intercept = () => undefined;
    await anna.outboxEmptied();
    expect(await anna.storedTexts(group)).toEqual(["Set"]);
});

test("a stalled upload holds up no other chat, and cancelling it posts nothing", async () => {
    const { anna, ben, group } = await openWard();
    const direct = await succeeds(anna.client.management.openDirect(ben.id));
    anna.link.intercept = (request) =>
        request === "POST /media" && uploadsOf(anna) === 2
            ? "stall"
            : undefined;
    const files = await Promise.all(
        ["1", "2", "3"].map((name) => anna.pick(Buffer.from(name), name)),
    );
    const id = await anna.send(group, "Set", { files });
    await anna.send(group, "After");
    await eventually(() => expect(uploadsOf(anna)).toBe(2));
    await anna.send(direct, "Elsewhere");
    await eventually(async () =>
        expect(await anna.storedTexts(direct)).toEqual(["Elsewhere"]),
    );
    expect(anna.unsent[0].localStatus).toBe("uploading");

    await anna.client.outbox.discard(id);
    await anna.outboxEmptied();

    expect(await ben.storedTexts(group)).toEqual(["After"]);
    expect(anna.platform.disk.temporary.size).toBe(0);
});

test("files that the server swept while their message waited are uploaded again", async () => {
    const { anna, group } = await openWard();
    anna.link.intercept = (request) =>
        request === "POST /media" && uploadsOf(anna) === 2
            ? "stall"
            : undefined;
    await anna.send(group, "Set", {
        files: [
            await anna.pick(Buffer.from("1")),
            await anna.pick(Buffer.from("2")),
        ],
    });
    await eventually(() => expect(uploadsOf(anna)).toBe(2));
    await anna.goOffline();
    await server().sql("delete from attachments where id = $1", [
        anna.unsent[0].attachments[0].id,
    ]);

    await anna.goOnline();
    await anna.outboxEmptied();
    expect((await anna.storedMessages(group)).at(-1).attachments).toHaveLength(
        2,
    );
});

test("what cannot be queued is refused at once, and the caller keeps its files", async () => {
    const { anna, group } = await openWard();
    const { outbox } = anna.client;
    const file = await anna.pick(Buffer.from("1"));
    const failureOf = async (message) =>
        (await outbox.send({ conversationId: group, ...message })).failure;

    expect((await failureOf({ text: "a".repeat(4001) })).message).toBe(
        "Use at most 4000 characters",
    );
    expect(
        (
            await failureOf({
                files: [{ ...file, sizeBytes: limits.fileBytes + 1 }],
            })
        ).code,
    ).toBe("file_too_large");
    anna.platform.blobs.write = () =>
        Promise.reject(new Error("The disk is full"));
    expect((await failureOf({ files: [file] })).code).toBe("device_storage");

    expect(anna.unsent).toEqual([]);
    expect(anna.platform.disk.temporary.has(file.uri)).toBe(true);
});

test("an outbox stored in format 1 is sent", async () => {
    const { anna, ben, group } = await openWard();
    await anna.device.stop();
    const { blobs, crypto, disk } = anna.platform;
    const [id, fileId] = [crypto.randomUuid(), crypto.randomUuid()];
    const store = async (name, text) =>
        blobs.write(
            `${anna.id}.${name}`,
            await crypto.encrypt(
                disk.secrets.get(`vault-key.${anna.id}`),
                Buffer.from(text),
            ),
        );
    await store(`outbox-file.${fileId}`, "Chart");
    // Devices hold entries of this shape, so this text never changes.
    await store(
        `outbox.${id}`,
        `{"format":1,"id":"${id}","conversationId":"${group}","position":7,"kind":"media","text":"Stored",
        "localStatus":"uploading","failure":null,"mentions":[],"needsConfirmation":false,"replyToId":null,
        "writtenAt":"2027-01-01T08:00:00.000Z","attachments":[{"id":"${fileId}","messageId":"${id}","kind":"file",
        "fileName":"chart.txt","mimeType":"text/plain","sizeBytes":5,"storageKey":null,"thumbKey":null,
        "width":null,"height":null,"durationMs":null,"waveform":null}]}`,
    );

    await anna.launch();
    await anna.outboxEmptied();

    const message = (await ben.storedMessages(group)).at(-1);
    expect(message).toMatchObject({
        id,
        text: "Stored",
        writtenAt: "2027-01-01T08:00:00.000Z",
    });
    expect(await ben.download(message.attachments[0].storageKey)).toBe("Chart");
});

test("a proxy that turns away uploads fails the set, and the text behind it goes", async () => {
    const { anna, ben, group } = await openWard();
    anna.link.intercept = (request) =>
        request === "POST /media" ? "bad gateway" : undefined;

    await anna.send(group, "Wound", {
        files: [await anna.pick(await photo())],
    });
    await anna.send(group, "Urgent");

    await eventually(() =>
        expect(anna.unsent).toMatchObject([
            { localStatus: "failed", text: "Wound" },
        ]),
    );
    expect(await ben.storedTexts(group)).toEqual(["Urgent"]);
});

test("what a power cut damaged is reported, and the rest of the outbox goes", async () => {
    const { anna, ben, group } = await openWard();
    await anna.goOffline();
    const id = await anna.send(group, "Damaged");
    await anna.send(group, "Whole");
    await anna.device.stop();
    for (const name of ["drafts", `outbox.${id}`])
        anna.platform.disk.blobs.set(`${anna.id}.${name}`, Buffer.alloc(0));

    anna.link.restore();
    await anna.launch();

    await eventually(() =>
        expect(anna.unsent).toMatchObject([{ id, localStatus: "failed" }]),
    );
    expect(await ben.storedTexts(group)).toEqual(["Whole"]);
});
