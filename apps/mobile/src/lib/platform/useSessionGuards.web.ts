import { useClient } from "@care-chat/core/react";

import { useEffect } from "react";

import { countUnsent } from "../../screens/auth/countUnsent";
import { askBeforeUnload } from "../askBeforeUnload";

/** Has the browser ask before it closes a tab that holds unsent messages. */
export function useSessionGuards(): void {
    const client = useClient();
    useEffect(() => askBeforeUnload(() => countUnsent(client) > 0), [client]);
}
