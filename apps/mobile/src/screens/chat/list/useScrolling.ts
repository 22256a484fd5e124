import type { Place } from "./usePlace";
import type { TranscriptRow } from "@care-chat/core/transcript";
import type { LegendListRef } from "@legendapp/list/react-native";
import type { RefObject } from "react";

import { useEffect, useEffectEvent, useRef, useState } from "react";
import { PixelRatio } from "react-native";

interface Scrolling {
    highlightedSeq: number | undefined;
    initialScroll:
        | { initialScrollAtEnd: true }
        | { initialScrollIndex: { index: number; viewOffset: number } };
    isAtEnd: boolean;
}

const highlightMs = 2000;
/** Clears the bars, and shows a little of what came before. */
const headroom = 120;

/** Takes the list to the place asked for, and reports whether it is at its end. */
export function useScrolling(
    list: RefObject<LegendListRef | null>,
    rows: readonly TranscriptRow[],
    place: Place,
): Scrolling {
    const viewOffset = headroom * PixelRatio.getFontScale();
    const [initialScroll] = useState<Scrolling["initialScroll"]>(() => {
        const index = indexOf(place, rows);
        return index < 0
            ? { initialScrollAtEnd: true }
            : { initialScrollIndex: { index, viewOffset } };
    });

    const goTo = useEffectEvent((target: Place) => {
        const index = indexOf(target, rows);
        void (index < 0
            ? list.current?.scrollToEnd({ animated: false })
            : list.current?.scrollToIndex({
                  animated: false,
                  index,
                  viewOffset,
              }));
    });
    const reached = useRef(place);
    useEffect(() => {
        if (reached.current !== place) goTo(place);
        reached.current = place;
    }, [place]);

    // What was missed can arrive all at once; reading then starts at its top.
    const firstUnreadId = rows.find((row) => row.startsUnread)?.message.id;
    const knownUnreadId = useRef(firstUnreadId);
    const stopAtUnread = useEffectEvent(() => {
        const isSeveral = !rows.at(-1)?.startsUnread;
        if (isSeveral && list.current?.getState().isFollowingEnd)
            goTo({ at: "unread", stretch: place.stretch });
    });
    useEffect(() => {
        if (firstUnreadId && firstUnreadId !== knownUnreadId.current)
            stopAtUnread();
        knownUnreadId.current = firstUnreadId;
    }, [firstUnreadId]);

    return {
        highlightedSeq: useHighlight(place),
        initialScroll,
        isAtEnd: useIsAtEnd(list),
    };
}

function indexOf(place: Place, rows: readonly TranscriptRow[]): number {
    if (place.at === "message")
        return rows.findIndex(({ message }) => message.seq >= place.seq);
    return place.at === "unread"
        ? rows.findIndex((row) => row.startsUnread)
        : -1;
}

function useHighlight(place: Place): number | undefined {
    const [faded, setFaded] = useState<Place>();
    useEffect(() => {
        if (place.at !== "message") return;
        const timer = setTimeout(() => {
            setFaded(place);
        }, highlightMs);
        return () => {
            clearTimeout(timer);
        };
    }, [place]);
    return place.at === "message" && place !== faded ? place.seq : undefined;
}

function useIsAtEnd(list: RefObject<LegendListRef | null>): boolean {
    const [isAtEnd, setIsAtEnd] = useState(true);
    useEffect(() => {
        const listen = list.current?.getState().listen;
        let isPlaced = false;
        const update = (): void => {
            const state = list.current?.getState();
            if (state && isPlaced)
                setIsAtEnd(state.isWithinMaintainScrollAtEndThreshold);
        };
        const stops = [
            listen?.("isWithinMaintainScrollAtEndThreshold", update),
            listen?.("readyToRender", (isReady) => {
                isPlaced = isReady;
                update();
            }),
        ];
        return () => {
            for (const stop of stops) stop?.();
        };
    }, [list]);
    return isAtEnd;
}
