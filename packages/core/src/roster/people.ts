import type { Member, User } from "@care-chat/protocol";

import { searchTerms } from "@care-chat/protocol";

import { searchPeople } from "../members/search";

const namesakesByList = new WeakMap<readonly User[], ReadonlySet<string>>();

/** Current colleagues whose names read alike, so that a list must say more about them. */
export function namesakeIds(people: readonly User[]): ReadonlySet<string> {
    const known = namesakesByList.get(people);
    if (known) return known;
    const firstHolders = new Map<string, string>();
    const ids = new Set<string>();
    for (const { displayName, id, status } of people) {
        if (status === "deactivated") continue;
        const name = searchTerms(displayName).join(" ");
        const firstHolder = firstHolders.get(name);
        if (firstHolder === undefined) firstHolders.set(name, id);
        else ids.add(firstHolder).add(id);
    }
    namesakesByList.set(people, ids);
    return ids;
}

/** The owner, then everyone else by name. */
export function ownerFirst(members: readonly Member[]): Member[] {
    const collator = new Intl.Collator();
    return [...members].sort(
        (a, b) =>
            Number(b.role === "owner") - Number(a.role === "owner") ||
            collator.compare(a.displayName, b.displayName),
    );
}

/** An admin also knows people by their address. */
export function searchAccounts(people: readonly User[], query: string): User[] {
    const named = new Set(searchPeople(people, query));
    const address = query.trim().toLowerCase();
    return people.filter(
        (person) => named.has(person) || person.email.includes(address),
    );
}
