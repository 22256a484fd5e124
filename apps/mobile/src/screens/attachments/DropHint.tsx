import type { ReactNode } from "react";

import { useChat, useChatTitle } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Brackets, Icon, Text } from "../../components";
import { Layer } from "../../components/layers/Layer";
import { colors, space } from "../../theme";
import { words } from "../../words";

/** Names the chat, since on a wide screen the pointer may be over another one in the list. */
export function DropHint({
    conversationId,
    onClose,
}: {
    conversationId: string;
    onClose: () => void;
}): ReactNode {
    const label = words.attachments.drop(
        useChatTitle(useChat(conversationId).data),
    );
    return (
        <Layer label={label} onClose={onClose}>
            <View style={styles.veil}>
                <View style={styles.frame}>
                    <Icon name="attach" size={44} />
                    <Text centered variant="title">
                        {label}
                    </Text>
                    <Brackets color="accent" />
                </View>
            </View>
        </Layer>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        borderColor: colors.borderStrong,
        borderWidth: 1,
        flex: 1,
        gap: space.md,
        justifyContent: "center",
        padding: space.xl,
    },
    veil: { backgroundColor: colors.scrim, flex: 1, padding: space.xl },
});
