import { routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import { callPublic } from "../transport/http";
import { eventually, succeeds } from "./support/staff-device";
import { photo, useWard } from "./support/ward";

const { createPeople, openDevice, openWard, server } = useWard();
const storedSession = ({ platform }) =>
    JSON.parse(platform.disk.secrets.get("session"));
const expireAccessToken = ({ id }) =>
    server().sql(
        "update session_tokens set access_expires_at = now() where session_id in (select id from sessions where user_id = $1)",
        [id],
    );

test("an expired access token is refreshed silently, even when the first reply is lost", async () => {
    const { anna, ben, group } = await openWard();
    await anna.goOffline();
    await anna.send(group, "Written offline");
    await expireAccessToken(anna);
    const refreshes = () =>
        anna.link.requests.filter((request) => request === "POST /auth/refresh")
            .length;
    anna.link.intercept = (request) =>
        request === "POST /auth/refresh" && refreshes() === 1
            ? "lose"
            : undefined;

    await anna.goOnline();
    await anna.outboxEmptied();
    await expireAccessToken(anna);
    await Promise.all(
        [true, false].map((muted) =>
            succeeds(anna.client.management.setMuted(group, muted)),
        ),
    );

    expect(refreshes()).toBe(3);
    expect(await ben.storedTexts(group)).toEqual(["Written offline"]);
});

test("an ended session asks for the same person's password; their outbox waits and never sends as another", async () => {
    const { anna, ben, chiara, group } = await openWard();
    const owner = anna.person;
    await anna.goOffline();
    await anna.send(group, "Kept");
    await callPublic(server().url, routes.logout, {
        body: { refreshToken: storedSession(anna).refreshToken },
    });
    anna.link.restore();
    await eventually(() =>
        expect(anna.session).toMatchObject({
            expired: { userId: owner.id },
            status: "signedOut",
        }),
    );
    expect(await anna.device.countUnsent(owner.id)).toBe(1);

    await anna.signIn(chiara.person);
    expect(anna.unsent).toEqual([]);
    await succeeds(anna.device.signOut());
    await anna.signIn(owner);
    await anna.outboxEmptied();

    expect(
        (await ben.storedMessages(group)).filter(({ kind }) => kind === "text"),
    ).toMatchObject([{ senderId: owner.id, text: "Kept" }]);
});

test("deactivation ends a live session at once", async () => {
    const { anna, ben } = await openWard();
    await succeeds(anna.client.directory.deactivate(ben.id));
    await eventually(() => expect(ben.session.status).toBe("signedOut"));
    expect((await ben.device.signIn(ben.person)).failure.message).toBe(
        "Your account has been deactivated",
    );
});

test("signing out offline leaves only the profile, revokes the session later, and alerts nobody", async () => {
    const { anna, ben, chiara, group } = await openWard();
    const { disk } = ben.platform;
    await succeeds(
        ben.client.account.setAvatar(
            (await ben.pick(await photo(), "me.jpg", "image")).uri,
        ),
    );
    await eventually(() =>
        expect(ben.device.$profiles.get()[0].avatarLocalPath).not.toBeNull(),
    );
    await ben.open(group);
    await ben.deliver(group, "Marker", {
        files: [await ben.pick(Buffer.from("Marker"))],
    });
    const direct = await succeeds(anna.client.management.openDirect(ben.id));
    const { refreshToken } = storedSession(ben);
    await ben.goOffline();

    await succeeds(ben.device.signOut());
    expect([
        disk.blobs.size,
        disk.secrets.size,
        disk.temporary.size,
        disk.avatars.size,
    ]).toEqual([0, 0, 0, 1]);
    expect(await ben.readableStorage()).not.toMatch(
        new RegExp(`Marker|${refreshToken}`),
    );

    ben.link.restore();
    ben.platform.announceNetwork();
    await eventually(() =>
        expect(disk.preferences.get("revocations")).toBe("[]"),
    );
    await expect(
        callPublic(server().url, routes.refresh, { body: { refreshToken } }),
    ).rejects.toMatchObject({ code: "session_expired" });
    await anna.deliver(direct, "Before the next sign-in");
    await ben.signIn(chiara.person);
    await anna.deliver(direct, "After it");
    await anna.deliver(group, "For the next person");
    await eventually(() =>
        expect(
            ben.platform.alerts.log.map(({ conversationId }) => conversationId),
        ).toEqual([group]),
    );
});

test("a chat list that arrives after the next person has signed in lands nowhere", async () => {
    const { anna, ben, chiara } = await openWard();
    const previous = ben.person;
    await anna.deliver(
        await succeeds(anna.client.management.openDirect(ben.id)),
        "Private",
    );
    ben.link.intercept = (request) =>
        request === "GET /conversations" ? "hold" : undefined;
    const { chats, queryClient } = ben.client;
    const lateReply = queryClient
        .query({ ...chats.query, staleTime: 0 })
        .catch(() => "refused");
    await eventually(() => expect(ben.link.heldReplies).not.toEqual([]));
    ben.link.intercept = () => undefined;

    await succeeds(ben.device.signOut());
    await ben.signIn(chiara.person);
    ben.link.releaseReplies();

    expect(await lateReply).toBe("refused");
    await eventually(async () =>
        expect(await ben.readableStorage()).toMatch(/Ward 3/),
    );
    expect(await ben.readableStorage()).not.toMatch(/Private/);
    expect(
        [...ben.platform.disk.blobs.keys()].filter((name) =>
            name.startsWith(previous.id),
        ),
    ).toEqual([]);
});

test("a session that may not be resumed asks for the password and drops its cache", async () => {
    const { anna, group } = await openWard();
    await anna.deliver(group, "Marker");
    await eventually(async () =>
        expect(await anna.readableStorage()).toMatch(/Marker/),
    );
    anna.platform.mayResumeSession = async () => false;
    await anna.restart();
    expect(anna.session).toMatchObject({
        expired: { userId: anna.id },
        status: "signedOut",
    });
    expect(await anna.readableStorage()).not.toMatch(/Marker/);
});

test("a tablet keeps the 20 most recent profiles, and forgets one on request", async () => {
    const [first, ...others] = await createPeople(
        Array.from({ length: 21 }, (_, n) => `Carer ${n}`),
    );
    const tablet = await openDevice(first);
    for (const person of others) {
        await succeeds(tablet.device.signOut());
        await tablet.signIn(person);
    }
    const names = () =>
        tablet.device.$profiles.get().map(({ displayName }) => displayName);
    expect(names()).toEqual(
        others.map(({ displayName }) => displayName).reverse(),
    );

    await succeeds(tablet.device.signOut({ forgetProfile: true }));
    await succeeds(tablet.device.removeProfile(others[0].id));
    await tablet.restart();
    expect(names()).toEqual(
        others
            .slice(1, -1)
            .map(({ displayName }) => displayName)
            .reverse(),
    );
});

test("signing out wipes the device although the notifier never answers", async () => {
    const { anna } = await openWard();
    anna.platform.notifier.stop = () => new Promise(() => {});

    await succeeds(anna.device.signOut());

    const { blobs, secrets } = anna.platform.disk;
    expect([...blobs.keys(), ...secrets.keys()]).toEqual([]);
});
