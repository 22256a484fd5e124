import { useClient } from "@care-chat/core/react";

import { useEffect } from "react";

import { countUnsent } from "../../screens/auth/countUnsent";

/** Has the browser ask before it closes a tab that holds unsent messages. */
export function useSessionGuards(): void {
    const client = useClient();
    useEffect(() => {
        const ask = (event: Event): void => {
            if (countUnsent(client) > 0) event.preventDefault();
        };
        window.addEventListener("beforeunload", ask);
        return () => {
            window.removeEventListener("beforeunload", ask);
        };
    }, [client]);
}
