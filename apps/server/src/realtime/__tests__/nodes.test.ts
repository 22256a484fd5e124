import { limits, routes } from "@care-chat/protocol";

import pg from "pg";
import { expect, onTestFinished, test } from "vitest";

import {
    add,
    at,
    createGroup,
    expectContiguous,
    heard,
    onDevice,
    openDirect,
    received,
    refusal,
    remove,
    say,
    serverForFile,
    settle,
    staff,
    texts,
    view,
} from "../../__tests__/ward";
import { startServerProcess, startTestServer } from "../../testing";

const first = serverForFile();

async function anotherNode(options) {
    const node = await startTestServer({
        source: first.database.source,
        ...options,
    });
    onTestFinished(node.close);
    return node;
}

async function overhearNotices() {
    const listener = new pg.Client(first.database.source.url);
    const notices = [];
    await listener
        .on("notification", ({ payload }) => notices.push(payload))
        .connect();
    onTestFinished(() => listener.end());
    await listener.query('listen "socket.io#/"');
    return notices;
}

/** Two nodes that are known to hear each other, with the same people connected to each. */
async function onTwoNodes(...names) {
    const second = await anotherNode({ reviewIntervalMs: 3_600_000 });
    const here = await staff(first, ...names);
    const there = await Promise.all(
        here.map((person) => onDevice(second, person)),
    );
    for (const [from, to] of [
        [here, there],
        [there, here],
    ])
        await expect
            .poll(async () => {
                await from[0].call(routes.updateMe, {
                    body: { jobRole: from[0].socket.id },
                });
                return received(to[0], "member:updated").map(
                    ({ user }) => user.jobRole,
                );
            })
            .toContain(from[0].socket.id);
    return { here, second, there };
}

test("a node alone sends no notices, and starts to when another process joins it", async () => {
    const notices = await overhearNotices();
    const [anna, ben, chiara] = await staff(first, "Anna", "Ben", "Chiara");
    const alone = await openDirect(anna, chiara);
    await say(anna, alone, "Nobody else needs to know");

    const second = await startServerProcess({
        DATA_DIR: first.dataDir,
        DATABASE_URL: first.database.source.url,
    });
    onTestFinished(() => second.stop());
    const bensTablet = await onDevice(second, ben);
    const shared = await openDirect(anna, ben);
    await say(anna, shared, "There");
    await say(bensTablet, shared, "And back");

    for (const device of [anna, bensTablet])
        await expect
            .poll(() => texts(heard(device)).slice(-2))
            .toEqual(["There", "And back"]);
    await expect.poll(() => notices.join()).toContain(shared.id);
    expect(notices.join()).not.toContain(alone.id);
});

test("messages sent through two nodes reach everyone in one order, and only ids pass between the nodes", async () => {
    const { here, there } = await onTwoNodes("Anna", "Ben", "Chiara");
    const notices = await overhearNotices();

    const group = await createGroup(here[0], here.slice(1), {
        name: "A secret ward",
    });
    await Promise.all(
        [here[0], there[1], there[2]].map(async (person) => {
            for (let n = 0; n < 30; n++) {
                const message = await say(person, group, `secret ${n}`);
                if (n % 10 === 0)
                    await person.call(routes.editMessage, {
                        ...at(message),
                        body: { text: "secret, edited" },
                    });
            }
        }),
    );
    const { rev } = await view(here[0], group);
    const stored = await first.sql(
        "select id, seq from messages where conversation_id = $1 order by seq",
        [group.id],
    );
    for (const device of [...here, ...there]) {
        await expect.poll(() => expectContiguous(device, group)).toBe(rev);
        expect(heard(device)).toMatchObject(stored);
    }

    const updatesBefore = received(there[1], "conversation:updated").length;
    await here[1].socket.emitWithAck("message:read", {
        conversationId: group.id,
        seq: rev,
    });
    await expect
        .poll(() => received(there[1], "conversation:updated"))
        .toHaveLength(updatesBefore + 1);
    expect(notices.join()).toContain(group.id);
    expect(notices.join()).not.toContain("secret");
});

test("removal, deactivation and lockout hold across nodes", async () => {
    const { here, second, there } = await onTwoNodes("Admin", "Ben", "Chiara");
    const [admin, ben, chiara] = here;
    const group = await createGroup(admin, [ben, chiara]);
    await remove(admin, group, ben);
    await say(there[2], group, "After the removal");
    await expect
        .poll(() => texts(heard(chiara)))
        .toEqual(["After the removal"]);
    expect(await there[1].send(group.id, "Hello?")).toMatchObject({
        reason: "not_found",
    });
    await settle(ben);
    expect(texts([...heard(ben), ...heard(there[1])])).toEqual([]);

    await admin.call(routes.deactivateMember, at(chiara));
    await expect.poll(() => there[2].socket.connected).toBe(false);

    const outcomes = [];
    for (let attempt = 0; attempt < limits.lockoutFailures; attempt++)
        outcomes.push(
            await refusal(
                [first, second][attempt % 2].signIn({
                    ...ben,
                    password: "not the password",
                }),
            ),
        );
    expect(outcomes.slice(-2)).toEqual(["wrong_credentials", "locked"]);
    expect(await refusal(second.signIn(ben))).toBe("locked");
});

test("a node that missed a removal or a sign-out still leaks and stores nothing", async () => {
    const deaf = await anotherNode({
        isDeaf: true,
        reviewIntervalMs: 3_600_000,
    });
    const [anna, ben, chiara] = await staff(deaf, "Anna", "Ben", "Chiara");
    const group = await createGroup(anna, [ben, chiara]);
    await remove(await first.signIn(anna), group, ben);
    await say(anna, group, "After the removal");
    await first
        .client()
        .call(routes.logout, { body: { refreshToken: chiara.refreshToken } });
    expect(await chiara.send(group.id, "Signed out")).toMatchObject({
        reason: "session_expired",
    });
    await settle(ben);
    expect(texts(heard(ben))).toEqual([]);
    expect(expectContiguous(chiara, group)).toBe(3);
});

test("a node's review makes up for every notice that it missed", async () => {
    const deaf = await anotherNode({ isDeaf: true, reviewIntervalMs: 100 });
    const [anna, ben, chiara, dev] = await staff(
        first,
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const group = await createGroup(anna, [ben, chiara]);
    const [bensTablet, devsTablet] = [
        await onDevice(deaf, ben),
        await onDevice(deaf, dev),
    ];

    await say(anna, group, "Missed");
    await expect.poll(() => texts(heard(bensTablet))).toEqual(["Missed"]);
    await add(anna, group, [dev]);
    const direct = await openDirect(anna, dev);
    await expect
        .poll(
            () =>
                new Set(
                    received(devsTablet, "conversation:updated").map(
                        ({ conversationId }) => conversationId,
                    ),
                ),
        )
        .toEqual(new Set([direct.id, group.id]));
    await first.client().call(routes.logout, {
        body: { refreshToken: bensTablet.refreshToken },
    });
    await expect.poll(() => bensTablet.socket.connected).toBe(false);
});

test("a socket that connects while its user is added or removed ends up in the right rooms", async () => {
    const [anna, ben, chiara, dev] = await staff(
        first,
        "Anna",
        "Ben",
        "Chiara",
        "Dev",
    );
    const group = await createGroup(anna, [ben, chiara]);
    for (let round = 0; round < 12; round++) {
        const isJoining = round % 2 === 0;
        const state = { isDone: false };
        const changing = (
            isJoining ? add(anna, group, [dev]) : remove(anna, group, dev)
        ).then(() => (state.isDone = true));
        const devices = [];
        while (!state.isDone)
            devices.push(
                ...(await Promise.all([dev.connect(), dev.connect()])),
            );
        await changing;
        await say(anna, group, "Now");
        await settle(...devices);
        for (const device of devices) {
            expect(texts(heard(device))).toEqual(isJoining ? ["Now"] : []);
            device.socket.close();
        }
    }
});
