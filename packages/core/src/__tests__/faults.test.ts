import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { startTestServer } from "@care-chat/server/testing";
import { freePort } from "@care-chat/testing/ports";
import { createDatabase, startPostgres } from "@care-chat/testing/postgres";

import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { startServerProcess } from "./support/server-process";
import { eventually, StaffDevice, succeeds } from "./support/staff-device";

const seed = Number(process.env.SEED ?? 20270106);
const messageCount = Number(process.env.MESSAGES ?? 500);
const messagesPerFault = 25;
const names = ["Anna", "Ben", "Chiara", "Dawid"];

const faults = {
    "app restart": ({ device }) => device.restart(),
    "dropped connection": ({ device }) => device.link.dropConnections(),
    "lost acks": async ({ device }) => {
        device.link.isDeaf = true;
        await sleep(150);
        device.link.dropConnections();
        device.link.restore();
    },
    "no Wi-Fi": async ({ device }) => {
        device.link.cut();
        await sleep(300);
        device.link.restore();
    },
    "Postgres crash": async ({ site }) => {
        await site.postgres.stop("crash");
        await site.postgres.start();
    },
    "server killed": async ({ site }) => {
        // Nothing but this may end it: it has to outlive a Postgres crash by itself.
        expect(site.server.isRunning()).toBe(true);
        await site.server.kill();
        site.server = await startServerProcess(site.settings);
    },
};

async function openSite() {
    const postgres = await startPostgres({ durable: true });
    const { url } = await createDatabase(postgres);
    const setUp = await startTestServer({ source: { url } });
    const { people } = await setUp.createOrganisation(names);
    await setUp.close();
    const settings = {
        DATA_DIR: await mkdtemp(path.join(tmpdir(), "care-chat-faults-")),
        DATABASE_URL: url,
        PORT: String(await freePort()),
    };
    const site = {
        postgres,
        server: await startServerProcess(settings),
        settings,
        staff: [],
    };
    onTestFinished(async () => {
        await Promise.all(site.staff.map((device) => device.close()));
        await site.server.kill();
        await postgres.destroy();
        await rm(settings.DATA_DIR, { recursive: true });
    });
    for (const person of people) {
        site.staff.push(
            await StaffDevice.create(`http://127.0.0.1:${settings.PORT}`),
        );
        await site.staff.at(-1).signIn(person);
    }
    return site;
}

/** A file may fail, as the spec says, and its sender then taps Retry. A text never may. */
function retryFailedFiles(device, retried) {
    for (const { id, kind } of device.unsent.filter(
        ({ localStatus }) => localStatus === "failed",
    )) {
        if (kind !== "media") continue;
        retried.add(id);
        device.client.outbox.retry(id);
    }
}

test(
    `${messageCount} messages survive every fault: none lost or doubled, in one order for everyone`,
    { timeout: 200_000 + messageCount * 200 },
    async () => {
        const site = await openSite();
        const { staff } = site;
        const [anna] = staff;
        const chats = [];
        for (const name of ["Ward 1", "Ward 2", "Ward 3"]) {
            chats.push(
                await succeeds(
                    anna.client.management.createGroup({
                        id: anna.client.newId(),
                        memberIds: staff.map(({ id }) => id),
                        name,
                    }),
                ),
            );
        }
        await Promise.all(
            staff.flatMap((device) => chats.map((chat) => device.load(chat))),
        );

        const plan = fc.sample(
            fc.noBias(
                fc.record({
                    chat: fc.nat(chats.length - 1),
                    hasFile: fc.nat(19).map((n) => n === 0),
                    sender: fc.nat(staff.length - 1),
                }),
            ),
            { numRuns: messageCount, seed },
        );
        // Each round holds every kind of fault once, in a seeded order.
        const kinds = Object.keys(faults);
        const schedule = fc
            .sample(fc.shuffledSubarray(kinds, { minLength: kinds.length }), {
                numRuns: messageCount,
                seed,
            })
            .flat();
        const written = [];
        const retried = new Set();

        for (let start = 0; start < messageCount; start += messagesPerFault) {
            const batch = plan.slice(start, start + messagesPerFault);
            const fault = schedule[start / messagesPerFault];
            await eventually(() => {
                for (const device of staff) retryFailedFiles(device, retried);
                expect(
                    staff.flatMap(({ unsent }) => unsent).length,
                ).toBeLessThan(messagesPerFault);
            }, 60_000);
            for (const [index, { chat, hasFile, sender }] of batch.entries()) {
                const text = `Note ${start + index}`;
                const files = hasFile
                    ? [await staff[sender].pick(Buffer.from(text.repeat(5000)))]
                    : [];
                written.push({
                    chat: chats[chat],
                    hasFile,
                    id: await staff[sender].send(chats[chat], text, { files }),
                    senderId: staff[sender].id,
                    text,
                });
            }
            // The batch is on its way as the fault strikes.
            await faults[fault]({ device: staff[batch.at(-1).sender], site });
        }
        await eventually(() => {
            for (const device of staff) retryFailedFiles(device, retried);
            expect(staff.flatMap(({ unsent }) => unsent)).toEqual([]);
        }, 90_000);
        expect(site.server.isRunning()).toBe(true);

        for (const chat of chats) {
            // Past ten minutes the stored token may have lapsed; the client's own call renews it.
            await succeeds(anna.client.management.setMuted(chat, false));
            const stored = (await anna.storedMessages(chat)).filter(
                ({ kind }) => kind !== "system",
            );
            const expected = written.filter((message) => message.chat === chat);
            expect(stored.map(({ text }) => text).sort()).toEqual(
                expected.map(({ text }) => text).sort(),
            );

            for (const device of staff) {
                const ownTexts = (messages) =>
                    messages
                        .filter(
                            ({ id, senderId }) =>
                                senderId === device.id && !retried.has(id),
                        )
                        .map(({ text }) => text);
                expect(ownTexts(stored)).toEqual(ownTexts(expected));
                await device.load(chat);
                await eventually(async () => {
                    while (device.client.timelines.get(chat).latest.hasOlder)
                        await succeeds(device.client.timelines.loadOlder(chat));
                    expect(device.texts(chat)).toEqual(
                        stored.map(({ text }) => text),
                    );
                }, 60_000);
            }

            const withFiles = stored.filter(
                ({ attachments }) => attachments.length > 0,
            );
            expect(withFiles).toHaveLength(
                expected.filter(({ hasFile }) => hasFile).length,
            );
            for (const { attachments, text } of withFiles) {
                expect(await anna.download(attachments[0].storageKey)).toBe(
                    text.repeat(5000),
                );
            }
        }
    },
);
