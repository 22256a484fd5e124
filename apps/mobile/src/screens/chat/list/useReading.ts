import type { Conversation } from "@care-chat/protocol";

import { useClient } from "@care-chat/core/react";

import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

/**
 * Marks the chat read while it is in view. Gives the read position from before,
 * which is where the "New messages" divider goes.
 */
export function useReading(chat: Conversation): number | undefined {
    const { $connection, chats, reading } = useClient();
    const { id } = chat;
    // Until the connection is up, a count of zero may be out of date.
    const [lastReadSeq, setLastReadSeq] = useState(() =>
        chat.unreadCount > 0 || $connection.get() !== "online"
            ? chat.lastReadSeq
            : undefined,
    );

    useFocusEffect(
        useCallback(() => {
            const markPosition = (): void => {
                setLastReadSeq(chats.get(id)?.lastReadSeq);
            };
            if (chats.get(id)?.unreadCount) markPosition();
            const hide = reading.show(id);
            // A locked phone may learn only after its return what it has missed.
            const leaving = AppState.addEventListener("change", (state) => {
                if (state === "background") markPosition();
            });
            return () => {
                hide();
                leaving.remove();
            };
        }, [chats, id, reading]),
    );
    return lastReadSeq;
}
