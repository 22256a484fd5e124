import type { ChatMessage } from "@care-chat/core";
import type { TranscriptRow } from "@care-chat/core/transcript";
import type { ReactNode } from "react";

import { useClient, usePerson } from "@care-chat/core/react";

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { PersonAvatar, Text } from "../../../components";
import { colors, size, space } from "../../../theme";
import { words } from "../../../words";
import { Bubble } from "./Bubble";
import { DateSeparator, UnreadDivider } from "./Dividers";
import { DeletedNote, SystemNote } from "./Notes";

const avatarSize = 32;

export const MessageRow = memo(function MessageRow({
    isHighlighted,
    row: { message, startsDay, startsRun, startsUnread },
}: {
    isHighlighted: boolean;
    row: TranscriptRow;
}): ReactNode {
    return (
        <View style={styles.column}>
            {startsUnread && <UnreadDivider />}
            {startsDay && <DateSeparator moment={message.createdAt} />}
            {message.system ? (
                <SystemNote event={message.system} message={message} />
            ) : (
                <View
                    aria-current={isHighlighted}
                    style={[
                        styles.message,
                        startsRun && styles.first,
                        isHighlighted && styles.highlighted,
                    ]}
                    testID="message"
                >
                    {startsRun && <Sender senderId={message.senderId} />}
                    {message.deleted ? (
                        <DeletedNote message={message} />
                    ) : (
                        <Bubble message={message} />
                    )}
                </View>
            )}
        </View>
    );
});

function Sender({ senderId }: Pick<ChatMessage, "senderId">): ReactNode {
    const person = usePerson(senderId);
    const isReader = senderId === useClient().userId;
    return (
        <View style={styles.sender}>
            <View style={styles.avatar}>
                <PersonAvatar size={avatarSize} userId={senderId} />
            </View>
            <Text
                color={isReader ? "accentText" : "textSoft"}
                numberOfLines={1}
                style={styles.name}
                variant="secondaryStrong"
            >
                {person?.displayName ?? words.alerts.unknownSender}
            </Text>
            <Text numberOfLines={1} style={styles.role} variant="caption">
                {person?.jobRole}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { left: -avatarSize - space.sm, position: "absolute", top: 2 },
    column: { alignSelf: "center", maxWidth: size.content, width: "100%" },
    first: { marginTop: space.sm },
    highlighted: { backgroundColor: colors.selectedFill },
    message: {
        paddingLeft: space.md + avatarSize + space.sm,
        paddingVertical: 2,
    },
    name: { flexShrink: 1 },
    role: { flex: 1, minWidth: size.target },
    sender: {
        alignItems: "baseline",
        flexDirection: "row",
        gap: space.sm,
        paddingBottom: space.xs,
        paddingRight: space.md,
    },
});
