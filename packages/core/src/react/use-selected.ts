import type { ReadableAtom } from "nanostores";

import { useCallback, useSyncExternalStore } from "react";

/** Draws again only when the selected part changes. `select` must not build a new object. */
export function useSelected<T, Part>(
    $store: ReadableAtom<T>,
    select: (value: T) => Part,
): Part {
    const subscribe = useCallback(
        (onChange: () => void) => $store.listen(onChange),
        [$store],
    );
    return useSyncExternalStore(subscribe, () => select($store.get()));
}
