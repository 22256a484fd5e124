import { useEffect, useEffectEvent } from "react";

import { desktop } from "../../lib/attachments";

/** Keyboard shortcuts in a browser, by `KeyboardEvent.key`. */
export function useKeys(actions: Record<string, () => void>): void {
    const onKey = useEffectEvent((key: string) => actions[key]?.());
    useEffect(() => desktop.listenForKeys(onKey), []);
}
