import type { Conversation } from "@care-chat/protocol";

import { useClient } from "@care-chat/core/react";

import { useEffect, useEffectEvent, useRef } from "react";

import { announce } from "../../lib/announce";
import { feel } from "../../lib/haptics";
import { words } from "../../words";
import { useName } from "./useName";

/** Tells a screen reader of arrivals and failures, but never a message's text: patients may be listening. */
export function useAnnouncements({ id, lastMessage }: Conversation): void {
    const { outbox, reading, userId } = useClient();
    const sender = useName(lastMessage?.senderId);
    const lastId = lastMessage?.id;
    const announcedId = useRef(lastId);

    const announceArrival = useEffectEvent(() => {
        const isFromColleague =
            lastMessage?.senderId !== userId && lastMessage?.kind !== "system";
        if (isFromColleague && reading.isLookingAt(id))
            announce(words.chat.list.arrived(sender));
    });
    useEffect(() => {
        if (lastId !== announcedId.current) announceArrival();
        announcedId.current = lastId;
    }, [lastId]);

    useEffect(
        () =>
            outbox.events.on("failed", ({ conversationId }) => {
                if (conversationId !== id) return;
                feel("failure");
                announce(words.chat.message.failedAloud);
            }),
        [id, outbox],
    );
}
