import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** A screen that locks by itself would pause a long recording or message halfway. */
export function useStayAwake(isNeeded: boolean): void {
    const tag = useId();
    useEffect(() => {
        if (!isNeeded) return;
        // A browser may refuse, say on a low battery.
        const activated = activateKeepAwakeAsync(tag).catch(() => undefined);
        return () => {
            activated
                .then(() => deactivateKeepAwake(tag))
                .catch(() => undefined);
        };
    }, [isNeeded, tag]);
}
