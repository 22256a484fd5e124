import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";
import { canManageGroup } from "@care-chat/protocol";

import { StyleSheet, View } from "react-native";

import {
    confirm,
    Icon,
    IconButton,
    OfflineBanner,
    Text,
    Touchable,
} from "../../../components";
import { useWideLayout } from "../../../lib/useWideLayout";
import { colors, space } from "../../../theme";
import { words } from "../../../words";
import { succeeds } from "../succeeds";
import { useQuotedLink } from "../useQuoted";

export function TopBars({ chat }: { chat: Conversation }): ReactNode {
    const me = useMe();
    const isBesideList = useWideLayout();
    return (
        <>
            {!isBesideList && <OfflineBanner />}
            {chat.pinnedMessageId !== null && (
                <PinBar
                    canUnpin={canManageGroup(me, chat)}
                    conversationId={chat.id}
                    messageId={chat.pinnedMessageId}
                />
            )}
        </>
    );
}

function PinBar({
    canUnpin,
    conversationId,
    messageId,
}: {
    canUnpin: boolean;
    conversationId: string;
    messageId: string;
}): ReactNode {
    const { management } = useClient();
    const { name, onPress, preview } = useQuotedLink(conversationId, messageId);
    const { actions, pin, questions } = words.chat;

    async function unpin(): Promise<void> {
        if (await confirm(questions.unpin))
            await succeeds(
                management.update(conversationId, { pinnedMessageId: null }),
            );
    }

    return (
        <View style={styles.bar}>
            <Touchable onPress={onPress} style={styles.pin}>
                <Icon color="accentText" name="pin" size={20} />
                <View style={styles.words}>
                    <Text numberOfLines={1} variant="caption">
                        {name ? pin.by(name) : pin.title}
                    </Text>
                    <Text color="text" numberOfLines={1} variant="secondary">
                        {preview}
                    </Text>
                </View>
            </Touchable>
            {canUnpin && (
                <IconButton
                    color="textMuted"
                    icon="close"
                    label={actions.unpin}
                    onPress={() => void unpin()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.bar,
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
        flexDirection: "row",
        paddingRight: space.xs,
    },
    pin: {
        alignItems: "center",
        flex: 1,
        flexDirection: "row",
        gap: space.gutter,
        paddingLeft: space.lg,
        paddingRight: space.sm,
        paddingVertical: space.xs,
    },
    words: { flex: 1 },
});
