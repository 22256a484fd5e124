import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import { useEffect, useState } from "react";

/**
 * Gives a list's `onEndReached`. A list reports its end only once, so a report that comes
 * during a refresh is kept until the next page can be asked for.
 */
export function usePaging(
    query: UseInfiniteQueryResult,
    rowCount: number,
): () => void {
    const { fetchNextPage, hasNextPage, isError, isFetching } = query;
    const [rowsAtEnd, setRowsAtEnd] = useState<number>();
    const isDue =
        rowsAtEnd === rowCount && hasNextPage && !isFetching && !isError;
    useEffect(() => {
        if (isDue) void fetchNextPage();
    }, [fetchNextPage, isDue]);
    return () => {
        setRowsAtEnd(rowCount);
    };
}
