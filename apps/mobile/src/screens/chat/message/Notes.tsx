import type { ChatMessage } from "@care-chat/core";
import type { SystemEvent } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, usePersonLookup } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../../components";
import { formatTime } from "../../../lib/dates";
import { systemLine } from "../../../lib/systemLine";
import { colors, radius, size, space } from "../../../theme";
import { words } from "../../../words";
import { useName } from "../useName";
import { Quote } from "./Quote";
import { timeBeside } from "./Stamp";

export function SystemNote({
    event,
    message,
}: {
    event: SystemEvent;
    message: ChatMessage;
}): ReactNode {
    const personOf = usePersonLookup();
    const line = systemLine(event, {
        actorId: message.senderId,
        nameOf: (id) => personOf(id)?.displayName ?? words.alerts.unknownSender,
        readerId: useClient().userId,
    });
    return (
        <View style={styles.system}>
            <Text centered variant="secondary">
                <Text style={styles.italic} variant="secondary">
                    {line}
                </Text>
                <Text variant="caption">
                    {`\u2002${formatTime(message.createdAt)}`}
                </Text>
            </Text>
            {"messageId" in event && event.type !== "pinned" && (
                <Quote
                    conversationId={message.conversationId}
                    messageId={event.messageId}
                />
            )}
        </View>
    );
}

export function DeletedNote({ message }: { message: ChatMessage }): ReactNode {
    const { createdAt, deletedAt, deletedBy } = message;
    const name = useName(deletedBy);
    const isByReader = deletedBy === useClient().userId;
    return (
        <View style={styles.deleted}>
            <Icon color="textMuted" name="ban-outline" size={16} />
            <Text style={[styles.italic, styles.words]} variant="secondary">
                {words.chat.message.deletedBy(
                    isByReader ? words.systemLines.reader : name,
                    timeBeside(deletedAt ?? createdAt, createdAt),
                )}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    deleted: {
        alignItems: "center",
        alignSelf: "flex-start",
        borderColor: colors.borderStrong,
        borderRadius: radius.bubble,
        borderStyle: "dashed",
        borderWidth: 1,
        flexDirection: "row",
        gap: 6,
        marginRight: space.md,
        padding: 10,
    },
    italic: { fontStyle: "italic" },
    system: {
        alignSelf: "center",
        gap: 6,
        maxWidth: "100%",
        paddingHorizontal: space.xl,
        paddingVertical: space.sm,
        width: size.dialog,
    },
    words: { flexShrink: 1 },
});
