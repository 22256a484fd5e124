import type { User } from "@care-chat/protocol";

import { useMemo } from "react";

/** In the order of picking, less anyone who has stopped being a candidate since. */
export function usePicked(
    candidates: readonly User[],
    pickedIds: readonly string[],
): User[] {
    const byId = useMemo(
        () => new Map(candidates.map((person) => [person.id, person])),
        [candidates],
    );
    return useMemo(
        () => pickedIds.flatMap((id) => byId.get(id) ?? []),
        [byId, pickedIds],
    );
}
