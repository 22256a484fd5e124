import { randomUUID } from "node:crypto";

import { routes } from "@care-chat/protocol";

import { beforeAll, expect, test } from "vitest";

import {
    at,
    createGroup,
    onDevice,
    openDirect,
    received,
    refusal,
    say,
    serverForFile,
    settle,
    staff,
    uploaded,
} from "./ward";

const server = serverForFile();
const guarded = Object.entries(routes).filter(([, route]) => !route.isPublic);
let anna, ben, device, direct, group, intruders, message, pending, photo;

/** For each route: a request aimed at what Anna has, and the answers for a colleague and for another organisation's admin. */
function attempts(intruder) {
    const missing = (input) => [input, "not_found", "not_found"];
    const harmless = (input) => [input, "accepted", "accepted"];
    const forAdmins = (input, answer = "not_found") => [
        input,
        "forbidden",
        answer,
    ];
    return {
        addMembers: missing({
            ...at(group),
            body: { shareHistory: true, userIds: [intruder.id] },
        }),
        confirmMessage: missing(at(message)),
        createConversation: [
            {
                body: {
                    id: group.id,
                    memberIds: [anna.id, ben.id],
                    name: "Mine",
                    type: "group",
                },
            },
            "id_taken",
            "unknown_member",
        ],
        deactivateMember: forAdmins(at(anna)),
        deleteMessage: missing(at(message)),
        downloadMedia: missing({ params: { key: photo.storageKey } }),
        editMessage: missing({ ...at(message), body: { text: "Changed" } }),
        getConversation: missing(at(group)),
        getMe: harmless(),
        getMessage: missing(at(message)),
        inviteMember: forAdmins(
            { body: { email: anna.email, jobRole: "" } },
            "email_taken",
        ),
        listConfirmations: missing(at(message)),
        listConversations: harmless(),
        listGroups: forAdmins({}, "accepted"),
        listMembers: harmless({ query: { since: 0 } }),
        listMessages: missing(at(direct)),
        listSharedMedia: missing({ ...at(group), query: { kind: "image" } }),
        registerDevice: harmless({
            body: { platform: "web", pushEnabled: true },
            params: { id: intruder.id },
        }),
        remindOutstanding: missing(at(message)),
        removeMember: missing({ params: { id: group.id, userId: ben.id } }),
        renewInvitation: forAdmins({ ...at(pending), body: { mail: false } }),
        searchMessages: missing({ ...at(group), query: { q: "secret" } }),
        unregisterDevice: harmless(at(device)),
        updateConversation: missing({ ...at(group), body: { name: "Mine" } }),
        updateMe: [
            { body: { avatarKey: photo.storageKey } },
            "attachment_missing",
            "attachment_missing",
        ],
        updateMembership: missing({ ...at(group), body: { muted: true } }),
        // It names nothing but an upload's id, which the media tests cover.
        uploadMedia: [{}, "invalid_input", "invalid_input"],
        withdrawMessage: missing(at(message)),
    };
}

function annasWorld() {
    return server.sql(
        `select c::text from conversations c union all select m::text from memberships m union all select m::text from messages m
        union all select a::text from attachments a union all select c::text from confirmations c
        union all select u::text from users u union all select l::text from password_links l
        union all select d::text from device_registrations d where user_id = $1 order by 1`,
        [anna.id],
    );
}

beforeAll(async () => {
    let chiara, colleague;
    [anna, ben, chiara, colleague] = await staff(
        server,
        "Admin Anna",
        "Ben",
        "Chiara",
        "Colleague",
    );
    intruders = [colleague, ...(await staff(server, "Admin Elsewhere"))];
    group = await createGroup(anna, [ben, chiara], { name: "A secret ward" });
    direct = await openDirect(anna, ben);
    photo = await uploaded(server, anna);
    message = await say(anna, group, {
        attachmentIds: [photo.id],
        kind: "media",
        needsConfirmation: true,
        text: "A secret",
    });
    pending = (
        await anna.call(routes.inviteMember, {
            body: { email: "pending@isolation.example", jobRole: "" },
        })
    ).user;
    device = { id: randomUUID() };
    await anna.call(routes.registerDevice, {
        ...at(device),
        body: { platform: "ios", pushEnabled: true },
    });
});

test.each(guarded)(
    "%s needs a token, and neither shows nor changes what is someone else's",
    async (name, route) => {
        const before = await annasWorld();
        for (const [index, intruder] of intruders.entries()) {
            const [input, ...answers] = attempts(intruder)[name];
            expect(await refusal(server.client().call(route, input))).toBe(
                "session_expired",
            );
            const reply = intruder.call(route, input);
            expect(await refusal(reply)).toBe(answers[index]);
            const shown = JSON.stringify(await reply.catch(() => null));
            for (const trace of [
                "secret",
                group.id,
                direct.id,
                ...(intruder.orgId === anna.orgId ? [] : [anna.orgId]),
            ])
                expect(shown).not.toContain(trace);
        }
        expect(await annasWorld()).toEqual(before);
    },
);

test("events neither reach into nor leak out of someone else's chat", async () => {
    await expect(server.client().connect()).rejects.toThrow("session_expired");
    const before = await annasWorld();
    for (const intruder of intruders)
        for (const { id: conversationId } of [group, direct]) {
            expect(await intruder.send(conversationId, "Hello")).toMatchObject({
                reason: "not_found",
            });
            for (const event of ["message:read", "typing"])
                expect(
                    await intruder.socket.emitWithAck(event, {
                        conversationId,
                        seq: 1,
                    }),
                ).toEqual({ error: "not_found" });
        }
    expect(await annasWorld()).toEqual(before);

    const listeners = [
        ...intruders,
        ...(await Promise.all(
            intruders.map((person) => onDevice(server, person)),
        )),
    ];
    await say(anna, direct, "Another secret");
    await anna.socket.emitWithAck("typing", { conversationId: group.id });
    await anna.call(routes.withdrawMessage, at(message));
    await settle(ben, ...listeners);
    expect(received(ben, "typing")).toEqual([
        { conversationId: group.id, userId: anna.id },
    ]);
    for (const { events, orgId } of listeners)
        expect(
            events.filter(
                ({ name, payload }) =>
                    name !== "message:ack" && payload.user?.orgId !== orgId,
            ),
        ).toEqual([]);
});
