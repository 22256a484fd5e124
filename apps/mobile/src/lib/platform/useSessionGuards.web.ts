import { isUnsent } from "@care-chat/core";
import { useClient } from "@care-chat/core/react";

import { useEffect } from "react";

/** Has the browser ask before it closes a tab that holds unsent messages. */
export function useSessionGuards(): void {
    const { outbox } = useClient();
    useEffect(() => {
        const ask = (event: Event): void => {
            if (outbox.$entries.get().some(isUnsent)) event.preventDefault();
        };
        window.addEventListener("beforeunload", ask);
        return () => {
            window.removeEventListener("beforeunload", ask);
        };
    }, [outbox]);
}
