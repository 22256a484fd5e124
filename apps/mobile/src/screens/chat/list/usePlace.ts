import type { Conversation } from "@care-chat/protocol";

import { useClient } from "@care-chat/core/react";

import { useCallback, useEffect, useRef, useState } from "react";

import { succeeds } from "../succeeds";

/** Where the reader has asked to be. Each request is a new object. */
export type Place = {
    /** Changes when other messages have taken the place of the loaded ones, so the list starts afresh. */
    stretch: number;
} & ({ at: "end" | "unread" } | { at: "message"; seq: number });

interface Placing {
    jumpTo: (seq: number) => void;
    /** Undefined until the messages that the chat opens at are loaded. */
    place: Place | undefined;
    showLatest: () => void;
}

export function usePlace(
    chat: Conversation,
    { onSeqTaken, seq }: { onSeqTaken: () => void; seq: number | undefined },
): Placing {
    const { timelines } = useClient();
    const { id } = chat;
    const [unreadAfter] = useState(() =>
        seq === undefined && chat.unreadCount > 0
            ? chat.lastReadSeq
            : undefined,
    );
    const [place, setPlace] = useState<Place | undefined>(() =>
        (seq ?? unreadAfter) === undefined
            ? { at: "end", stretch: 0 }
            : undefined,
    );
    const lastRequest = useRef(0);

    const jumpTo = useCallback(
        (target: number) => {
            const request = ++lastRequest.current;
            const before = timelines.get(id);
            void succeeds(timelines.showAround(id, target)).then((isShown) => {
                if (request !== lastRequest.current) return;
                const isFar = timelines.get(id) !== before;
                setPlace((old = { at: "end", stretch: 0 }) =>
                    isShown
                        ? {
                              at: "message",
                              seq: target,
                              stretch: old.stretch + Number(isFar),
                          }
                        : old,
                );
            });
        },
        [id, timelines],
    );

    const showLatest = useCallback(() => {
        lastRequest.current++;
        const isFar = Boolean(timelines.get(id)?.detour);
        if (isFar) timelines.showLatest(id);
        setPlace((old) => ({
            at: "end",
            stretch: (old?.stretch ?? 0) + Number(isFar),
        }));
    }, [id, timelines]);

    useEffect(() => {
        if (unreadAfter === undefined) return;
        // Without a connection it opens at what is cached.
        void timelines.showAround(id, unreadAfter).then(() => {
            setPlace((old) => old ?? { at: "unread", stretch: 0 });
        });
    }, [id, timelines, unreadAfter]);

    useEffect(() => {
        if (seq === undefined) return;
        jumpTo(seq);
        onSeqTaken();
    }, [jumpTo, onSeqTaken, seq]);

    return { jumpTo, place, showLatest };
}
