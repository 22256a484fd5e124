import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { routes } from "@care-chat/protocol";

import { afterAll, beforeAll, expect } from "vitest";

import { longestRestMs } from "../realtime/fan-out";
import { startTestServer } from "../testing";

/** One server for the tests of a file; each test brings its own organisation. */
export function serverForFile(options?) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options));
    });
    afterAll(() => server.close());
    return server;
}

/** Signed-in, connected colleagues. Those whose name starts with "Admin" are admins. */
export async function staff(server, ...names) {
    const { people } = await server.createOrganisation(
        names.map((displayName) => ({
            displayName,
            isAdmin: displayName.startsWith("Admin"),
        })),
    );
    return Promise.all(people.map((person) => onDevice(server, person)));
}

export async function onDevice(server, person) {
    const client = await server.signIn(person);
    return { ...person, ...client, ...(await client.connect()) };
}

export const at = (resource) => ({ params: { id: resource.id } });
export const ids = (items) => items.map(({ id }) => id);
export const texts = (messages) =>
    messages.filter(({ kind }) => kind !== "system").map(({ text }) => text);

export function createGroup(creator, colleagues, fields = {}) {
    return creator.call(routes.createConversation, {
        body: {
            id: randomUUID(),
            memberIds: ids(colleagues),
            name: "Ward 3 Night",
            type: "group",
            ...fields,
        },
    });
}

export function openDirect(person, colleague) {
    return person.call(routes.createConversation, {
        body: { id: randomUUID(), memberIds: [colleague.id], type: "direct" },
    });
}

export function add(manager, group, people, shareHistory?) {
    return manager.call(routes.addMembers, {
        ...at(group),
        body: { shareHistory, userIds: ids(people) },
    });
}

export function remove(manager, group, person) {
    return manager.call(routes.removeMember, {
        params: { id: group.id, userId: person.id },
    });
}

export const change = (person, group, body) =>
    person.call(routes.updateConversation, { ...at(group), body });
export const view = (person, chat) =>
    person.call(routes.getConversation, at(chat));
export const page = (person, chat, query?) =>
    person.call(routes.listMessages, { ...at(chat), query });

export async function systemLines(person, chat) {
    return (await page(person, chat)).items.flatMap(
        ({ system }) => system ?? [],
    );
}

export async function say(person, chat, content) {
    const ack = await person.send(chat.id, content);
    expect(ack).toMatchObject({ status: "sent" });
    return ack;
}

export function received(person, name) {
    return person.events
        .filter((event) => event.name === name)
        .map(({ payload }) => payload);
}

export const heard = (person) =>
    received(person, "message:new").flatMap(({ messages }) => messages);

/** A round trip on each socket: whatever the server emitted before it has then arrived. */
export async function settle(...people) {
    await sleep(longestRestMs);
    await Promise.all(
        people.map(({ socket }) => socket.emitWithAck("typing", {})),
    );
}

export function expectContiguous(person, chat) {
    const spans = person.events
        .map(({ payload }) => payload)
        .filter(
            ({ conversationId, messages }) =>
                messages && conversationId === chat.id,
        );
    expect(spans.slice(1).map(({ fromRev }) => fromRev)).toEqual(
        spans.slice(0, -1).map(({ toRev }) => toRev),
    );
    return spans.at(-1).toRev;
}

export async function refusal(request) {
    const outcome = await request.then(
        () => ({ error: "accepted" }),
        (error) => error,
    );
    return outcome.error ?? outcome;
}

/** A row for a file that was uploaded and not yet sent. */
export async function uploaded(
    server,
    person,
    kind = "image",
    fileName = "photo.jpg",
) {
    const [upload] = await server.sql(
        `insert into attachments (id, org_id, uploader_id, kind, storage_key, file_name, search_name, mime_type, size_bytes)
        values (gen_random_uuid(), $1, $2, $3, md5(random()::text), $4, lower($4), 'image/jpeg', 1)
        returning id, storage_key`,
        [person.orgId, person.id, kind, fileName],
    );
    return upload;
}
