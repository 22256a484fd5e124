import type { Conversation } from "@care-chat/protocol";

import { useClient } from "@care-chat/core/react";

import { useStore } from "@nanostores/react";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { $openOverlays } from "../../../components";

/**
 * Marks the chat read while it is in view. Gives the read position from before,
 * which is where the "New messages" divider goes.
 */
export function useReading(chat: Conversation): number | undefined {
    const { reading } = useClient();
    const { id } = chat;
    const isCovered = useStore($openOverlays) > 0;
    useFocusEffect(
        useCallback(
            () => (isCovered ? undefined : reading.show(id)),
            [id, isCovered, reading],
        ),
    );

    // What arrives before the reader's eyes is never drawn as unread. What came
    // during an outage, or while they looked away, gets the divider as they catch up.
    const unreadAfter = chat.unreadCount > 0 ? chat.lastReadSeq : undefined;
    const [seen, setSeen] = useState({ dividerSeq: unreadAfter, unreadAfter });
    if (seen.unreadAfter !== unreadAfter)
        setSeen({
            dividerSeq: seen.unreadAfter ?? seen.dividerSeq,
            unreadAfter,
        });
    return seen.dividerSeq;
}
