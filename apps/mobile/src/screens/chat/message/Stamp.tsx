import type { ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { useConnection } from "@care-chat/core/react";
import { waitedSince } from "@care-chat/core/transcript";

import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../../components";
import { formatDayAndTime, formatTime, isSameDay } from "../../../lib/dates";
import { space } from "../../../theme";
import { words } from "../../../words";

const markSize = 14;

/** A time that needs its date only if that differs from the one it stands under. */
export function timeBeside(moment: string, shownDay: string): string {
    return isSameDay(moment, shownDay)
        ? formatTime(moment)
        : formatDayAndTime(moment);
}

/** The time, and for the reader's own message how far it has got. */
export function Stamp({
    isOwn,
    message,
}: {
    isOwn: boolean;
    message: ChatMessage;
}): ReactNode {
    const { createdAt, editedAt, localStatus = "sent" } = message;
    const labels = words.chat.message;
    const writtenAt = waitedSince(message);
    const time = writtenAt
        ? labels.waited(timeBeside(writtenAt, createdAt), formatTime(createdAt))
        : formatTime(createdAt);
    return (
        <View style={styles.stamp}>
            <Text style={styles.time} variant="caption">
                {editedAt ? `${labels.edited} · ${time}` : time}
            </Text>
            {isOwn && localStatus === "sent" && (
                <Icon
                    color="textMuted"
                    label={labels.sent}
                    name="checkmark"
                    size={markSize}
                />
            )}
            {(localStatus === "queued" || localStatus === "uploading") && (
                <WaitingMark />
            )}
        </View>
    );
}

function WaitingMark(): ReactNode {
    const isOnline = useConnection() === "online";
    const { queued, sending } = words.chat.message;
    return (
        <Icon
            color={isOnline ? "textMuted" : "textSoft"}
            label={isOnline ? sending : queued}
            name={isOnline ? "ellipsis-horizontal" : "time-outline"}
            size={markSize}
        />
    );
}

const styles = StyleSheet.create({
    stamp: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        marginLeft: "auto",
        maxWidth: "100%",
        paddingTop: 2,
    },
    time: { flexShrink: 1 },
});
