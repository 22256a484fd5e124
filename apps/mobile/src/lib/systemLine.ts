import type { SystemEvent } from "@care-chat/protocol";

import { words } from "../words";
import { isolated } from "./textDirection";

interface Cast {
    /** The system message's `senderId`. */
    actorId: string;
    nameOf: (userId: string) => string;
    readerId: string;
}

/** The sentence for a change to a group, such as "Anna added Ben and Chiara". */
export function systemLine(
    event: SystemEvent,
    { actorId, nameOf, readerId }: Cast,
): string {
    const lines = words.systemLines;
    const actor =
        actorId === readerId ? words.common.you : isolated(nameOf(actorId));
    const person = (userId: string): string =>
        userId === readerId ? lines.reader : isolated(nameOf(userId));

    switch (event.type) {
        case "added": {
            const others = event.userIds.filter((id) => id !== actorId);
            if (others.length === 0) return lines.joined(actor);
            // The reader comes first, so that a shortened list still names them.
            const people = lines.list(
                [
                    ...event.userIds.filter((id) => id === readerId),
                    ...event.userIds.filter((id) => id !== readerId),
                ].map(person),
            );
            return event.sharedHistory
                ? lines.addedWithHistory(actor, people)
                : lines.added(actor, people);
        }
        case "created":
        case "renamed":
            return lines[event.type](actor, isolated(event.name));
        case "deactivated":
        case "succeeded":
            return lines[event.type](person(event.userId));
        case "madeOwner":
            return event.userId === actorId
                ? lines.tookOver(actor)
                : lines.madeOwner(actor, person(event.userId));
        case "removed":
            return lines.removed(actor, person(event.userId));
        default:
            return lines[event.type](actor);
    }
}
