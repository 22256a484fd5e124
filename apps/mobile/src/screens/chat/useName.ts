import { useClient, usePerson } from "@care-chat/core/react";

import { isolated } from "../../lib/textDirection";
import { words } from "../../words";

/** A person's name as the reader should see it: "You" for themselves. */
export function useName(userId: null | string | undefined): string {
    const person = usePerson(userId);
    if (userId === useClient().userId) return words.common.you;
    return isolated(person?.displayName ?? words.alerts.unknownSender);
}
