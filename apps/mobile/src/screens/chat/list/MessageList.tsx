import type { Place } from "./usePlace";
import type { ShownTimeline } from "@care-chat/core/react";
import type { TranscriptRow } from "@care-chat/core/transcript";
import type { LegendListRef } from "@legendapp/list/react-native";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { LegendList } from "@legendapp/list/react-native";
import { useCallback, useDeferredValue, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../../theme";
import { words } from "../../../words";
import { MessageRow } from "../message/MessageRow";
import { JumpToLatest } from "./JumpToLatest";
import { keyboardBehaviour } from "./keyboardBehaviour";
import { PageEdge, usePaging } from "./paging";
import { useScrolling } from "./useScrolling";

interface Props {
    conversationId: string;
    onShowLatest: () => void;
    place: Place;
    rows: TranscriptRow[];
    timeline: ShownTimeline;
    topInset: number;
}

/** In heights of the list. Early enough that a page is there before the reader is. */
const pagingDistance = 2;

export function MessageList({
    conversationId,
    onShowLatest,
    place,
    rows,
    timeline: { failure, hasNewer, hasOlder, isLoaded, retry },
    topInset,
}: Props): ReactNode {
    const { timelines } = useClient();
    const list = useRef<LegendListRef>(null);
    const older = usePaging(() => timelines.loadOlder(conversationId));
    const newer = usePaging(() => timelines.loadNewer(conversationId));
    const { highlightedSeq, initialScroll, isAtEnd } = useScrolling(
        list,
        rows,
        place,
    );
    // A step behind the data, or the list would follow the last page to its end.
    const followsEnd = useDeferredValue(!hasNewer) && !hasNewer;

    const renderItem = useCallback(
        ({ item }: { item: TranscriptRow }) => (
            <MessageRow
                isHighlighted={item.message.seq === highlightedSeq}
                row={item}
            />
        ),
        [highlightedSeq],
    );

    return (
        <View
            aria-label={words.chat.list.label}
            role="region"
            style={styles.fill}
        >
            <LegendList
                alignItemsAtEnd
                data={rows}
                estimatedItemSize={72}
                extraData={highlightedSeq}
                keyExtractor={keyOf}
                ListFooterComponent={
                    <View style={styles.footer}>
                        {hasNewer && <PageEdge {...newer} />}
                    </View>
                }
                ListHeaderComponent={
                    <View style={{ paddingTop: topInset }}>
                        {hasOlder && <PageEdge {...older} />}
                        {!isLoaded && (
                            <PageEdge
                                hasFailed={failure !== null}
                                load={retry}
                            />
                        )}
                    </View>
                }
                maintainScrollAtEnd={followsEnd}
                maintainVisibleContentPosition
                onEndReached={hasNewer ? newer.load : null}
                onEndReachedThreshold={pagingDistance}
                onStartReached={hasOlder ? older.load : null}
                onStartReachedThreshold={pagingDistance}
                recycleItems={false}
                ref={list}
                renderItem={renderItem}
                style={styles.fill}
                testID="message-list"
                {...initialScroll}
                {...keyboardBehaviour}
            />
            {(hasNewer || !isAtEnd) && (
                <JumpToLatest
                    conversationId={conversationId}
                    onPress={onShowLatest}
                />
            )}
        </View>
    );
}

function keyOf({ message }: TranscriptRow): string {
    return message.id;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: { paddingBottom: space.md },
});
