import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** For queries that no event patches: they are fetched whenever shown, and dropped when not. */
export const whileShown = { gcTime: 0, staleTime: 0 } as const;

/** Invalidating alone would settle for a first fetch that is already under way, and may predate the change. */
export async function reload(
    queryClient: QueryClient,
    queryKey: QueryKey,
): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
}
