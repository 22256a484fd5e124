import type { Place } from "./usePlace";
import type { ShownTimeline } from "@care-chat/core/react";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { rowsOf } from "@care-chat/core/transcript";

import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState, ErrorState, LoadingState } from "../../../components";
import { size, space } from "../../../theme";
import { words } from "../../../words";
import { MessageList } from "./MessageList";

interface Props {
    /** They lie over the top of the list, so that their coming and going moves no message. */
    bars: ReactNode;
    conversationId: string;
    lastReadSeq: number | undefined;
    onShowLatest: () => void;
    place: Place | undefined;
    timeline: ShownTimeline;
}

export function Transcript({
    bars,
    lastReadSeq,
    place,
    timeline,
    ...list
}: Props): ReactNode {
    const { userId: readerId } = useClient();
    const { hasOlder, isLoaded, messages } = timeline;
    const targetSeq = place?.at === "message" ? place.seq : undefined;
    const rows = useMemo(
        () => rowsOf(messages, { hasOlder, lastReadSeq, readerId, targetSeq }),
        [hasOlder, lastReadSeq, messages, readerId, targetSeq],
    );
    const [barsHeight, setBarsHeight] = useState(0);

    return (
        <View style={styles.fill}>
            <View
                onLayout={({ nativeEvent }) => {
                    setBarsHeight(nativeEvent.layout.height);
                }}
                style={styles.bars}
            >
                {bars}
            </View>
            {place && rows.length > 0 ? (
                <MessageList
                    key={`${place.stretch} ${String(isLoaded)}`}
                    place={place}
                    rows={rows}
                    timeline={timeline}
                    topInset={barsHeight}
                    {...list}
                />
            ) : (
                <View style={styles.state}>
                    {isLoaded && place ? (
                        <EmptyState {...words.chat.empty} />
                    ) : timeline.failure ? (
                        <ErrorState
                            message={timeline.failure.message}
                            onRetry={timeline.retry}
                        />
                    ) : (
                        <LoadingState />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: { left: 0, position: "absolute", right: 0, top: 0, zIndex: 1 },
    fill: { flex: 1, overflow: "hidden" },
    state: {
        alignSelf: "center",
        flex: 1,
        justifyContent: "center",
        maxWidth: size.dialog,
        padding: space.xl,
        width: "100%",
    },
});
