import type { ReactNode } from "react";

import { useClient, useStrandedMessages } from "@care-chat/core/react";
import { previewOf } from "@care-chat/protocol";

import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

import { Button, confirm, Notice, toast } from "../../components";
import { space } from "../../theme";
import { words } from "../../words";

/** The oldest message that failed in a chat which the user has since lost, or that was damaged. */
export function StrandedMessage(): ReactNode {
    const { outbox } = useClient();
    const [entry] = useStrandedMessages();
    if (!entry) return null;
    const { id, text } = entry;

    async function copy(): Promise<void> {
        if (await setStringAsync(text ?? "")) toast(words.chatList.copied);
    }
    async function discard(): Promise<void> {
        const agreed = await confirm({
            confirmLabel: words.chatList.discard,
            destructive: true,
            message: words.chatList.discardMessage,
            title: words.chatList.discardTitle,
        });
        if (agreed) await outbox.discard(id);
    }

    return (
        <View style={styles.block}>
            <Notice
                text={
                    entry.conversationId
                        ? words.chatList.stranded(previewOf(entry))
                        : words.chatList.damaged
                }
                tone="warning"
            />
            <View style={styles.actions}>
                {text ? (
                    <Button
                        icon="copy-outline"
                        label={words.chatList.copy}
                        onPress={() => void copy()}
                        style={styles.action}
                        variant="secondary"
                    />
                ) : null}
                <Button
                    icon="trash-outline"
                    label={words.chatList.discard}
                    onPress={() => void discard()}
                    style={styles.action}
                    variant="destructive"
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    action: { flex: 1 },
    actions: { flexDirection: "row", gap: space.sm },
    block: { gap: space.sm, padding: space.gutter, paddingBottom: 0 },
});
