import { randomUUID } from "node:crypto";

import { limits, routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import {
    at,
    onDevice,
    openDirect,
    refusal,
    say,
    serverForFile,
    staff,
} from "../../__tests__/ward";
import { sha256 } from "../secrets";
import { forgetExpiredCredentials } from "../sessions";

const server = serverForFile();
const visit = (route, body) => server.client().call(route, { body });
const refresh = ({ refreshToken }) => visit(routes.refresh, { refreshToken });
const guess = (email) =>
    refusal(server.signIn({ email, password: "not the password" }));
const tokenOf = ({ link }) => link.split("#token=")[1];
const untilClosed = ({ socket }) =>
    expect.poll(() => socket.connected).toBe(false);

test("sign-in ignores the address's case and spaces, and stores no secret as it is", async () => {
    const [anna] = await staff(server, "Anna");
    const session = await server.signIn({
        ...anna,
        email: ` ${anna.email.toUpperCase()} `,
    });
    expect(await session.call(routes.getMe)).toEqual(session.user);
    const stored = JSON.stringify(
        await server.sql(
            "select * from session_tokens, passwords where user_id = $1",
            [anna.id],
        ),
    );
    expect(stored).toContain("$argon2id$");
    for (const secret of [
        session.accessToken,
        session.refreshToken,
        anna.password,
    ])
        expect(stored).not.toContain(secret);
});

test("the fifth failure locks an address, known or not, for a time that attempts do not extend", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    for (const email of [anna.email, "nobody@sessions.example"]) {
        const outcomes = await Promise.all(
            Array.from({ length: 8 }, () => guess(email)),
        );
        expect(outcomes.sort()).toEqual([
            ...Array(4).fill("locked"),
            ...Array(4).fill("wrong_credentials"),
        ]);
    }
    const lock = () =>
        server.sql(
            "select locked_until from sign_in_failures where email_hash = $1",
            [sha256(anna.email)],
        );
    const before = await lock();
    const locked = await server.signIn(anna).catch((error) => error);
    expect(locked).toMatchObject({ error: "locked", status: 429 });
    expect(locked.retryAfterSeconds).toBeLessThanOrEqual(limits.lockoutSeconds);
    expect(await lock()).toEqual(before);
    await anna.call(routes.getMe);
    await server.signIn(ben);

    await server.sql("update sign_in_failures set locked_until = now()");
    for (let round = 0; round < 2; round++) {
        for (let failure = 1; failure < limits.lockoutFailures; failure++)
            expect(await guess(anna.email)).toBe("wrong_credentials");
        await server.signIn(anna);
    }
});

test("a socket outlives its access token, which then opens nothing new", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const chat = await openDirect(anna, ben);
    await server.sql(
        "update session_tokens set access_expires_at = now() where access_hash = $1",
        [sha256(anna.accessToken)],
    );
    expect(await refusal(anna.call(routes.getMe))).toBe("session_expired");
    await expect(anna.connect()).rejects.toThrow("session_expired");
    await say(anna, chat, "Still here");
    await server.client((await refresh(anna)).accessToken).call(routes.getMe);
});

test("a refresh token survives a lost reply, and its reuse after its successor ends the session", async () => {
    const [anna] = await staff(server, "Anna");
    await refresh(anna);
    const second = await refresh(anna);
    const third = await refresh(second);
    expect(await refusal(refresh(anna))).toBe("session_expired");
    expect(await refusal(refresh(third))).toBe("session_expired");
    await untilClosed(anna);
});

test("a session unused for a month is over, and housekeeping keeps only live ones", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    await server.sql(
        "update sessions set refreshed_at = now() - interval '31 days' where user_id = any ($1)",
        [[anna.id, ben.id]],
    );
    expect(await refusal(refresh(anna))).toBe("session_expired");
    await forgetExpiredCredentials(server.database);
    expect(
        await server.sql("select user_id from sessions where org_id = $1", [
            anna.orgId,
        ]),
    ).toEqual([{ userId: chiara.id }]);
});

test("sign-out, by token or by hash, ends that session and its device registration and no other", async () => {
    const [phone, ben] = await staff(server, "Anna", "Ben");
    const tablet = await onDevice(server, phone);
    const register = (person, id) =>
        person.call(routes.registerDevice, {
            body: { platform: "android", pushEnabled: true },
            params: { id },
        });
    const registered = () =>
        server.sql(
            "select device_id, user_id from device_registrations where org_id = $1",
            [ben.orgId],
        );
    const tabletId = randomUUID();
    await register(phone, randomUUID());
    await register(tablet, tabletId);

    await visit(routes.logout, { refreshToken: phone.refreshToken });
    await untilClosed(phone);
    expect(await refusal(phone.call(routes.getMe))).toBe("session_expired");
    expect(await registered()).toEqual([
        { deviceId: tabletId, userId: phone.id },
    ]);

    // Anna signed out of the tablet offline, and Ben signs in before the server hears of it.
    await register(ben, tabletId);
    const refreshTokenHash = sha256(tablet.refreshToken);
    expect(await refusal(refresh({ refreshToken: refreshTokenHash }))).toBe(
        "session_expired",
    );
    await tablet.call(routes.unregisterDevice, { params: { id: tabletId } });
    await visit(routes.logout, { refreshTokenHash });
    await visit(routes.logout, { refreshTokenHash });
    await untilClosed(tablet);
    expect(await registered()).toEqual([
        { deviceId: tabletId, userId: ben.id },
    ]);
    await ben.call(routes.unregisterDevice, { params: { id: tabletId } });
    expect(await registered()).toEqual([]);
});

test("a reset link works once, ends earlier sessions and lifts the lock", async () => {
    const [anna] = await staff(server, "Anna");
    const mailFor = (to) => server.mail.filter((mail) => mail.to === to);
    expect(
        await visit(routes.forgotPassword, {
            email: "nobody@sessions.example",
        }),
    ).toEqual({ ok: true });
    expect(mailFor("nobody@sessions.example")).toEqual([]);
    for (let attempt = 0; attempt < 7; attempt++) {
        await visit(routes.forgotPassword, { email: anna.email });
        await guess(anna.email);
    }
    const [expired, token, other] = mailFor(anna.email).map(tokenOf);
    expect(mailFor(anna.email)).toHaveLength(5);

    const password = "Pflegekräfte 2027";
    await server.sql(
        "update password_links set expires_at = now() where hash = $1",
        [sha256(expired)],
    );
    expect(
        await refusal(visit(routes.setPassword, { password, token: expired })),
    ).toBe("link_invalid");
    expect(await visit(routes.describePasswordLink, { token })).toMatchObject({
        email: anna.email,
        purpose: "reset",
    });
    const uses = await Promise.all(
        [token, token].map(() =>
            refusal(visit(routes.setPassword, { password, token })),
        ),
    );
    expect(uses.sort()).toEqual(["accepted", "link_invalid"]);
    expect(
        await refusal(visit(routes.setPassword, { password, token: other })),
    ).toBe("link_invalid");

    await untilClosed(anna);
    expect(await refusal(refresh(anna))).toBe("session_expired");
    expect(await refusal(server.signIn(anna))).toBe("wrong_credentials");
    await server.signIn({
        email: anna.email,
        password: password.normalize("NFD"),
    });
});

test("deactivation acts at once, and is told only to someone with the password", async () => {
    const [admin, ben] = await staff(server, "Admin", "Ben");
    await visit(routes.forgotPassword, { email: ben.email });
    expect(await admin.call(routes.deactivateMember, at(ben))).toMatchObject({
        status: "deactivated",
    });
    await untilClosed(ben);
    expect(await refusal(ben.call(routes.getMe))).toBe("session_expired");
    expect(await refusal(refresh(ben))).toBe("session_expired");
    expect(await guess(ben.email)).toBe("wrong_credentials");
    await expect(server.signIn(ben)).rejects.toMatchObject({
        error: "deactivated",
        status: 403,
    });
    expect(
        await refusal(
            visit(routes.setPassword, {
                password: "a way back in",
                token: tokenOf(server.mail.at(-1)),
            }),
        ),
    ).toBe("link_invalid");
});
