const namesShown = 4;

/** Each sentence takes the actor's name, or "You" for the reader. */
export const systemLines = {
    added: (actor: string, people: string): string =>
        `${actor} added ${people}`,
    addedWithHistory: (actor: string, people: string): string =>
        `${actor} added ${people} and shared earlier messages`,
    created: (actor: string, name: string): string =>
        `${actor} created the group “${name}”`,
    deactivated: (person: string): string =>
        `${person} left the group because their account was deactivated`,
    described: (actor: string): string => `${actor} changed the description`,
    joined: (actor: string): string => `${actor} joined as an admin`,
    left: (actor: string): string => `${actor} left the group`,
    list: (names: readonly string[]): string => {
        const rest = names.length - namesShown;
        const parts =
            rest > 1
                ? [...names.slice(0, namesShown), `${rest} others`]
                : [...names];
        const last = parts.pop() ?? "";
        return parts.length > 0 ? `${parts.join(", ")} and ${last}` : last;
    },
    madeOwner: (actor: string, person: string): string =>
        `${actor} made ${person} the owner`,
    pinned: (actor: string): string => `${actor} pinned a message`,
    reader: "you",
    reminded: (actor: string): string =>
        `${actor} sent a reminder to confirm a message`,
    removed: (actor: string, person: string): string =>
        `${actor} removed ${person}`,
    renamed: (actor: string, name: string): string =>
        `${actor} renamed the group to “${name}”`,
    succeeded: (person: string): string => `Ownership passed to ${person}`,
    tookOver: (actor: string): string => `${actor} took over as owner`,
    unpinned: (actor: string): string => `${actor} removed the pinned message`,
    withdrew: (actor: string): string => `${actor} withdrew a message`,
} as const;
