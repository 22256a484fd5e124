import type { Client } from "@care-chat/core";

import { isUnsent } from "@care-chat/core";

import { countUnsentRecordings } from "../voice/recorders";

/** How many messages signing out, or closing the tab, would lose. */
export function countUnsent(client: Client): number {
    const drafts = Object.values(client.drafts.$byChat.get());
    return (
        client.outbox.$entries.get().filter(isUnsent).length +
        drafts.filter((draft) => draft?.text.trim()).length +
        countUnsentRecordings(client)
    );
}
