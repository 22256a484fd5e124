import type { People } from "./directory";
import type { User } from "@care-chat/protocol";

import { foldForSearch, searchTerms } from "@care-chat/protocol";

type Findable = Pick<User, "displayName" | "jobRole">;

// Folding and sorting 5,000 names is too slow for every keystroke, so each is done once.
const foldedTexts = new WeakMap<Findable, string>();
const sortedLists = new WeakMap<People, User[]>();

export function sortedByName(people: People): User[] {
    let sorted = sortedLists.get(people);
    if (!sorted) {
        const collator = new Intl.Collator();
        sorted = Object.values(people.byId)
            .filter((user) => user !== undefined)
            .sort((a, b) => collator.compare(a.displayName, b.displayName));
        sortedLists.set(people, sorted);
    }
    return sorted;
}

/** Those whose name or role holds every word of the query, ignoring case and accents. */
export function searchPeople<T extends Findable>(
    people: readonly T[],
    query: string,
): readonly T[] {
    const terms = searchTerms(query);
    if (terms.length === 0) return people;
    return people.filter((person) => {
        let text = foldedTexts.get(person);
        if (text === undefined) {
            text = foldForSearch(`${person.displayName} ${person.jobRole}`);
            foldedTexts.set(person, text);
        }
        return terms.every((term) => text.includes(term));
    });
}
