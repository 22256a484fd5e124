import type { IconName } from "../../../components";
import type { Composing } from "../composer/useComposing";
import type { ChatMessage } from "@care-chat/core";
import type { MessageAction } from "@care-chat/core/transcript";
import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";
import { actionsFor } from "@care-chat/core/transcript";
import { previewOf } from "@care-chat/protocol";

import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { confirm, Notice, Row, Sheet, Text, toast } from "../../../components";
import { formatDayAndTime } from "../../../lib/dates";
import { space } from "../../../theme";
import { words } from "../../../words";
import { succeeds } from "../succeeds";
import { useName } from "../useName";

interface Props {
    chat: Conversation;
    composing: Composing;
    isReadOnly: boolean;
    message: ChatMessage;
    onClose: () => void;
}

const looks: Record<MessageAction, { destructive?: boolean; icon: IconName }> =
    {
        copy: { icon: "copy-outline" },
        delete: { destructive: true, icon: "trash-outline" },
        discard: { destructive: true, icon: "trash-outline" },
        edit: { icon: "pencil-outline" },
        pin: { icon: "pin-outline" },
        reply: { icon: "arrow-undo-outline" },
        retry: { icon: "refresh" },
        unpin: { icon: "pin" },
        withdraw: { destructive: true, icon: "close-circle-outline" },
    };

export function MessageMenu(props: Props): ReactNode {
    const { chat, isReadOnly, message, onClose } = props;
    const reader = useMe();
    const [now] = useState(Date.now);
    const sender = useName(message.senderId);
    const handlers = useHandlers(props);
    const { actions } = words.chat;
    return (
        <Sheet
            onClose={onClose}
            open
            title={message.failure ? words.chat.message.notSent : actions.title}
        >
            <Text numberOfLines={1} variant="caption">
                {`${sender} · ${formatDayAndTime(message.createdAt)}`}
            </Text>
            <Text color="textSoft" numberOfLines={2} style={styles.preview}>
                {previewOf(message)}
            </Text>
            {message.failure ? (
                <Notice text={message.failure} tone="warning" />
            ) : null}
            {actionsFor(message, { chat, isReadOnly, now, reader }).map(
                (action) => (
                    <Row
                        key={action}
                        label={actions[action]}
                        onPress={() => {
                            onClose();
                            void handlers[action]();
                        }}
                        {...looks[action]}
                    />
                ),
            )}
        </Sheet>
    );
}

function useHandlers({
    chat,
    composing,
    message,
}: Props): Record<MessageAction, () => unknown> {
    const { management, messages, outbox } = useClient();
    const { actions, questions } = words.chat;
    const { id } = message;
    const agreesTo = (
        action: "delete" | "discard" | "withdraw",
    ): Promise<boolean> => confirm({ ...questions[action], ...looks[action] });
    const setPin = (pinnedMessageId: null | string): Promise<boolean> =>
        succeeds(management.update(chat.id, { pinnedMessageId }));

    return {
        async copy() {
            const isCopied = await setStringAsync(message.text ?? "");
            if (isCopied) toast(actions.copied);
            else toast(actions.copyFailed, "warning");
        },
        async delete() {
            if (await agreesTo("delete"))
                await succeeds(messages.deleteForEveryone(id));
        },
        async discard() {
            if (await agreesTo("discard")) await outbox.discard(id);
        },
        edit() {
            composing.edit(message);
        },
        async pin() {
            if (!chat.pinnedMessageId || (await confirm(questions.replacePin)))
                await setPin(id);
        },
        reply() {
            composing.replyTo(id);
        },
        retry() {
            outbox.retry(id);
        },
        unpin: () => setPin(null),
        async withdraw() {
            if (await agreesTo("withdraw"))
                await succeeds(messages.withdraw(id));
        },
    };
}

const styles = StyleSheet.create({
    preview: { marginBottom: space.xs, marginTop: -space.xs },
});
