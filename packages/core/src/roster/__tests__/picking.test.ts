import { describe, expect, it } from "vitest";

import {
    namesakeIds,
    ownerFirst,
    pick,
    placesLeft,
    roleFilters,
    searchAccounts,
    unpick,
    withRoles,
} from "..";

describe("picking", () => {
    it("keeps the order of picking, and picks nobody twice", () => {
        expect(pick(["c", "a"], ["a", "b"], 3)).toEqual(["c", "a", "b"]);
        expect(unpick(["c", "a", "b"], ["a", "x"])).toEqual(["c", "b"]);
    });

    it("picks nobody where not all fit", () => {
        expect(pick(["a"], ["b", "c"], 2)).toBeNull();
    });

    it("counts the creator among the 256", () => {
        expect([1, 255, 256].map(placesLeft)).toEqual([255, 1, 0]);
    });
});

describe("role filters", () => {
    const staff = [
        "night  nurse",
        "Doctor",
        "Night nurse",
        "",
        "Carer",
        "NIGHTNURSE",
        "Night\u00a0nurse",
    ].map((jobRole) => ({ jobRole }));

    it("joins roles that differ in case or spacing, under the usual spelling", () => {
        expect(
            roleFilters(staff).map(({ count, label }) => [label, count]),
        ).toEqual([
            ["Night nurse", 4],
            ["Carer", 1],
            ["Doctor", 1],
        ]);
    });

    it("shows those with any chosen role", () => {
        const [nurses, carers] = roleFilters(staff);
        expect(withRoles(staff, [nurses.key])).toHaveLength(4);
        expect(withRoles(staff, [nurses.key, carers.key])).toHaveLength(5);
        expect(withRoles(staff, [])).toEqual(staff);
    });
});

describe("lists of people", () => {
    const people = [
        ["Anna Müller", "am1", "active"],
        ["anna  Muller", "am2", "invited"],
        ["Ben Okafor", "bo1", "active"],
        ["Ben Okafor", "bo2", "deactivated"],
    ].map(([displayName, id, status]) => ({
        displayName,
        email: `${id}@home.example`,
        id,
        jobRole: "Carer",
        status,
    }));

    it("finds namesakes among current colleagues", () => {
        expect([...namesakeIds(people)]).toEqual(["am1", "am2"]);
    });

    it("finds an account by name or by address", () => {
        expect(searchAccounts(people, "muller")).toEqual(people.slice(0, 2));
        expect(searchAccounts(people, " BO2@home")).toEqual([people[3]]);
    });

    it("puts the owner before the rest", () => {
        const members = [
            { displayName: "Émile", role: "member" },
            { displayName: "Zoe", role: "owner" },
            { displayName: "Fatima", role: "member" },
            { displayName: "Dora", role: "member" },
        ];
        expect(ownerFirst(members).map((each) => each.displayName)).toEqual([
            "Zoe",
            "Dora",
            "Émile",
            "Fatima",
        ]);
    });
});
