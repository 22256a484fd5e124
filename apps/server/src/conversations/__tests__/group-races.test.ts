import { limits, routes } from "@care-chat/protocol";

import pg from "pg";
import { expect, test, vi } from "vitest";

import {
    add,
    at,
    createGroup,
    expectContiguous,
    heard,
    ids,
    onDevice,
    refusal,
    remove,
    serverForFile,
    settle,
    staff,
    view,
} from "../../__tests__/ward";

const server = serverForFile();

async function bigOrganisation(size) {
    const { people } = await server.createOrganisation(
        Array.from({ length: size }, (_, index) => ({
            displayName: `Nurse ${index}`,
            isAdmin: index < 2,
        })),
    );
    return people;
}

test("a full group takes as many queries as a small one, and two admins cannot both fill the last place", async () => {
    const people = await bigOrganisation(limits.groupMembers + 2);
    const [first, second] = await Promise.all(
        people.slice(0, 2).map((person) => onDevice(server, person)),
    );
    const others = people.slice(2);
    const query = vi.spyOn(pg.Client.prototype, "query");
    const queriesFor = async (colleagues) => {
        query.mockClear();
        await createGroup(first, colleagues);
        return query.mock.calls.filter(([text]) => !text.includes("set jit"))
            .length;
    };
    expect(await queriesFor(others.slice(0, limits.groupMembers - 1))).toBe(
        await queriesFor(others.slice(0, 2)),
    );
    query.mockRestore();
    expect(await refusal(createGroup(first, others))).toBe("group_full");

    const group = await createGroup(first, others.slice(2));
    const outcomes = await Promise.all(
        [add(first, group, [others[0]]), add(second, group, [others[1]])].map(
            refusal,
        ),
    );
    expect(outcomes.sort()).toEqual(["accepted", "group_full"]);
    expect((await view(first, group)).members).toHaveLength(
        limits.groupMembers,
    );
});

test("members leaving at once leave exactly one owner, or an archived group", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    for (let round = 0; round < 8; round++) {
        const group = await createGroup(anna, [ben, chiara]);
        const everyone = round % 2 === 0;
        await Promise.all(
            (everyone ? [anna, ben, chiara] : [anna, ben]).map((person) =>
                remove(person, group, person),
            ),
        );
        expect(
            await server.sql(
                "select owner_id, member_count from conversations where id = $1",
                [group.id],
            ),
        ).toEqual([
            everyone
                ? { memberCount: 0, ownerId: null }
                : { memberCount: 1, ownerId: chiara.id },
        ]);
    }
});

test("a removal that races with sends is wholly before or after each of them", async () => {
    const [anna, ben, chiara] = await staff(server, "Anna", "Ben", "Chiara");
    for (let round = 0; round < 8; round++) {
        const group = await createGroup(anna, [ben, chiara]);
        const state = { isRemoved: false };
        const chatter = async (person) => {
            while (!state.isRemoved) await person.send(group.id, "Busy");
            return person.send(group.id, "Last");
        };
        const [, bensLast] = await Promise.all([
            chatter(anna),
            chatter(ben),
            remove(anna, group, ben).then(() => (state.isRemoved = true)),
        ]);
        expect(bensLast.reason).toBe("not_found");

        await settle(ben, chiara);
        const ofGroup = (person) =>
            heard(person).filter(
                ({ conversationId }) => conversationId === group.id,
            );
        const removal = ofGroup(chiara).find(
            ({ system }) => system?.type === "removed",
        );
        expect(ofGroup(ben).filter(({ seq }) => seq >= removal.seq)).toEqual(
            [],
        );
        expect(
            ofGroup(chiara).filter(
                ({ senderId, seq }) => senderId === ben.id && seq > removal.seq,
            ),
        ).toEqual([]);
        expect(ofGroup(chiara)).toHaveLength(expectContiguous(chiara, group));
    }
});

test("nobody stays in a group that they were added to while being deactivated", async () => {
    const people = await bigOrganisation(10);
    const admin = await onDevice(server, people[0]);
    const group = await createGroup(admin, people.slice(1, 3));
    for (const person of people.slice(3))
        await Promise.all([
            refusal(add(admin, group, [person])),
            admin.call(routes.deactivateMember, at(person)),
        ]);
    expect(
        (await view(admin, group)).members.map(({ userId }) => userId),
    ).toEqual(ids(people.slice(0, 3)));
});
