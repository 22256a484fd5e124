import { routes } from "@care-chat/protocol";

import fc from "fast-check";
import { expect, test } from "vitest";

import { shownStretch } from "../messages/timeline";
import { eventually } from "./support/staff-device";
import { useWard } from "./support/ward";

const { closeDevices, createPeople, openDevice, server } = useWard();
const seed = Number(process.env.SEED ?? 20270106);
const numRuns = Number(process.env.RUNS ?? 4);

// Refusals are part of the game: most actors may not do most things.
const actions = {
    add: ({ chat, flag, management, other }) =>
        management.addMembers(chat.id, {
            shareHistory: flag,
            userIds: [other.id],
        }),
    ask: ({ actor, chat }) =>
        actor.send(chat.id, "Please confirm", { needsConfirmation: true }),
    confirm: ({ chat, messages }) =>
        chat.awaitingConfirmationIds[0] &&
        messages.confirm(chat.awaitingConfirmationIds[0]),
    create: ({ actor, management, staff }) =>
        management.createGroup({
            id: actor.client.newId(),
            memberIds: staff.slice(1, 4).map(({ id }) => id),
            name: "Team",
        }),
    delete: ({ message, messages }) =>
        message && messages.deleteForEveryone(message.id),
    direct: ({ management, other }) => management.openDirect(other.id),
    disconnect: ({ actor }) => actor.link.cut(),
    edit: ({ message, messages }) =>
        message && messages.edit(message.id, { text: "Edited" }),
    flicker: ({ actor }) => actor.link.dropConnections(),
    handOver: ({ chat, management, other }) =>
        management.update(chat.id, { ownerId: other.id }),
    leave: ({ chat, flag, management }) => flag && management.leave(chat.id),
    look: ({ actor, chat, flag }) => {
        const lookAway = actor.client.reading.show(chat.id);
        if (flag) lookAway();
    },
    mention: ({ actor, chat, other }) =>
        actor.send(chat.id, "@You", {
            mentions: [{ label: "You", userId: other.id }],
        }),
    mute: ({ chat, flag, management }) => management.setMuted(chat.id, flag),
    pin: ({ chat, management, message }) =>
        management.update(chat.id, { pinnedMessageId: message?.id ?? null }),
    reconnect: ({ staff }) =>
        Promise.all(staff.map((device) => device.goOnline())),
    remove: ({ chat, management, other }) =>
        management.removeMember(chat.id, other.id),
    rename: ({ chat, index, management }) =>
        management.update(chat.id, { name: `Team ${index}` }),
    reply: ({ actor, chat, message }) =>
        actor.send(chat.id, "Reply", { replyToId: message?.id }),
    restart: ({ actor }) => actor.restart(),
    send: ({ actor, chat, index }) => actor.send(chat.id, `Note ${index}`),
    withdraw: ({ message, messages }) =>
        message && messages.withdraw(message.id),
};

const step = fc.record({
    action: fc.constantFrom(
        ...Object.keys(actions),
        "send",
        "send",
        "add",
        "add",
        "reconnect",
    ),
    // The first person is an admin, and acts more often.
    actor: fc.constantFrom(0, 0, 1, 2, 3, 4),
    flag: fc.boolean(),
    index: fc.nat(1000),
    other: fc.nat(4),
    overlapsNext: fc.boolean(),
});

async function play(staff, { action, actor: actorIndex, flag, index, other }) {
    const actor = staff[actorIndex];
    const { chats, lookups, management, messages, timelines } = actor.client;
    const all = chats.all() ?? [];
    const chat = all[index % all.length];
    if (!chat) return actions.create({ actor, management, staff });
    actor.watch(timelines.query(chat.id));
    const message = actor
        .bubbles(chat.id)
        .filter(({ localStatus }) => !localStatus)
        .at(-1 - (index % 3));
    if (message) actor.watch(lookups.messageQuery(chat.id, message.id));
    return actions[action]({
        actor,
        chat,
        flag,
        index,
        management,
        message,
        messages,
        other: staff[other],
        staff,
    });
}

async function expectCacheToEqualFreshFetch(device) {
    expect(
        device.unsent.filter(({ localStatus }) => localStatus !== "failed"),
    ).toEqual([]);
    const { items } = await device.ask(routes.listConversations);
    const byId = (chats) =>
        Object.fromEntries(chats.map((chat) => [chat.id, chat]));
    expect(byId(device.client.chats.all())).toEqual(byId(items));

    for (const { queryKey, state } of device.client.queryClient
        .getQueryCache()
        .findAll({ queryKey: ["chat"] })) {
        const [, id, part] = queryKey;
        if (!state.data) continue;
        const visible = await device.storedMessages(id);
        if (part === "message") expect(visible).toContainEqual(state.data);
        if (part !== "timeline") continue;
        const { hasOlder, messages } = shownStretch(state.data);
        expect(messages).toEqual(
            hasOlder ? visible.slice(-messages.length) : visible,
        );
    }
}

test(
    "after random group actions, sends and outages, every cache equals a fresh fetch",
    { timeout: numRuns * 90_000 },
    async () => {
        const property = fc.asyncProperty(
            fc.array(step, { maxLength: 150, minLength: 120 }),
            async (steps) => {
                const people = await createPeople([
                    "Anna",
                    "Ben",
                    "Chiara",
                    "Dawid",
                    "Efua",
                ]);
                const staff = await Promise.all(
                    people.map((person) => openDevice(person)),
                );
                const running = [];
                for (const next of steps) {
                    if (
                        next.action === "restart" ||
                        next.action === "disconnect"
                    )
                        await Promise.all(running);
                    running.push(play(staff, next));
                    if (!next.overlapsNext || next.action === "restart")
                        await running.at(-1);
                }
                await Promise.all(running);
                await actions.reconnect({ staff });

                await eventually(
                    () => Promise.all(staff.map(expectCacheToEqualFreshFetch)),
                    30_000,
                );
                const groups = (await staff[0].ask(routes.listGroups)).items;
                for (const { id, ownerId } of groups) {
                    const { members } = await staff[0].ask(
                        routes.getConversation,
                        { params: { id } },
                    );
                    expect(
                        members
                            .filter(({ role }) => role === "owner")
                            .map(({ userId }) => userId),
                    ).toEqual([ownerId]);
                }
                const [{ count }] = await server().sql(
                    "select count(*)::int from messages where org_id = $1",
                    [people[0].orgId],
                );
                expect(count).toBeGreaterThan(10);
                await closeDevices();
            },
        );
        await fc.assert(property, { endOnFailure: true, numRuns, seed });
    },
);
