import type { User } from "@care-chat/protocol";
import type { UseQueryResult } from "@tanstack/react-query";

import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { sortedByName } from "../members/search";
import { useClient } from "./client";
import { useSelected } from "./use-selected";

/** Everyone in the organisation by name: the user, and invited and deactivated people, included. */
export function usePeople(): UseQueryResult<User[]> {
    return useQuery({ ...useClient().directory.query, select: sortedByName });
}

export function usePerson(userId: null | string | undefined): undefined | User {
    return useSelected(
        useClient().directory.$byId,
        (byId) => byId[userId ?? ""],
    );
}

/** For naming several people at once. Its identity changes when anyone does. */
export function usePersonLookup(): (userId: string) => undefined | User {
    const people = useQuery(useClient().directory.query).data;
    return useCallback((userId) => people?.byId[userId], [people]);
}
