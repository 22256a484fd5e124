import type { User } from "@care-chat/protocol";

import { useClient, usePeople } from "@care-chat/core/react";

import { useMemo } from "react";

/** Everyone who can be written to or added, less those given. */
export function useColleagues(exceptIds: readonly string[]): User[] {
    const people = usePeople().data;
    return useMemo(() => {
        const excluded = new Set(exceptIds);
        return (people ?? []).filter(
            ({ id, status }) => status !== "deactivated" && !excluded.has(id),
        );
    }, [exceptIds, people]);
}

/** Everyone who can be written to or added, less the user. */
export function useOtherColleagues(): User[] {
    const { userId } = useClient();
    return useColleagues(useMemo(() => [userId], [userId]));
}
