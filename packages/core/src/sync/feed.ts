import type { Unsubscribe } from "../platform";
import type { MessageChanges } from "@care-chat/protocol";

import { createNanoEvents } from "nanoevents";

export interface Changes extends MessageChanges {
    /** From the socket. A catch-up page, in contrast, leaves out messages that changed again later. */
    isLive: boolean;
}

/** Every message change that reaches this client, by socket or by catch-up. */
export class ChangeFeed {
    private readonly events = createNanoEvents<{
        changes: (changes: Changes) => void;
    }>();

    listen(listener: (changes: Changes) => void): Unsubscribe {
        return this.events.on("changes", listener);
    }

    publish(changes: Changes): void {
        this.events.emit("changes", changes);
    }

    /** A reply may be older than changes heard while it travelled. `land` gets those, to apply on top. */
    async fetch<Reply, T>(
        request: () => Promise<Reply>,
        land: (reply: Reply, missed: Changes[]) => T,
    ): Promise<T> {
        const missed: Changes[] = [];
        const stop = this.listen((changes) => missed.push(changes));
        return land(await request().finally(stop), missed);
    }
}
