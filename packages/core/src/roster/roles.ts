import type { User } from "@care-chat/protocol";

type Employee = Pick<User, "jobRole">;

export interface RoleFilter {
    count: number;
    key: string;
    /** The spelling that most people use. */
    label: string;
}

const keys = new WeakMap<Employee, string>();

/** People type their own role, so "Night nurse" and "night  Nurse" are one. */
function roleKey(person: Employee): string {
    let key = keys.get(person);
    if (key === undefined) {
        key = person.jobRole.normalize().toLowerCase().replace(/\s/gu, "");
        keys.set(person, key);
    }
    return key;
}

/** The commonest role first. */
export function roleFilters(people: readonly Employee[]): RoleFilter[] {
    const filters = new Map<string, RoleFilter>();
    const uses = new Map<string, number>();
    for (const person of people) {
        const key = roleKey(person);
        if (key === "") continue;
        const label = person.jobRole.trim().replace(/\s+/gu, " ");
        const filter = filters.get(key) ?? { count: 0, key, label };
        const used = (uses.get(label) ?? 0) + 1;
        uses.set(label, used);
        if (used > (uses.get(filter.label) ?? 0)) filter.label = label;
        filter.count += 1;
        filters.set(key, filter);
    }
    const collator = new Intl.Collator();
    return [...filters.values()].sort(
        (a, b) => b.count - a.count || collator.compare(a.label, b.label),
    );
}

/** Those who hold any of the roles; with no role chosen, everyone. */
export function withRoles<T extends Employee>(
    people: readonly T[],
    roleKeys: readonly string[],
): readonly T[] {
    if (roleKeys.length === 0) return people;
    return people.filter((person) => roleKeys.includes(roleKey(person)));
}
