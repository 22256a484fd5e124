import type { Attaching } from "../useAttaching";
import type { PendingItem } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { awaitsConnection } from "@care-chat/core/attachments";
import { useChat, useChatTitle, usePerson } from "@care-chat/core/react";
import { limits } from "@care-chat/protocol";

import { StyleSheet, View } from "react-native";

import { Button, Counter, Notice, Text } from "../../../components";
import { colors, size, space } from "../../../theme";
import { words } from "../../../words";
import { ConfirmIconToggle } from "../../chat/composer/ConfirmToggle";
import { MentionPicker } from "../../chat/composer/MentionPicker";
import { MessageField } from "../../chat/composer/MessageField";
import { AskingStrip, ReplyStrip } from "../../chat/composer/Strips";
import { useMentioning } from "../../chat/composer/useMentioning";
import { fitsCaption } from "../useCaption";

interface Props {
    attaching: Attaching;
    conversationId: string;
    onShow: (item: PendingItem) => void;
}

export function CaptionBar({
    attaching,
    conversationId,
    onShow,
}: Props): ReactNode {
    const { caption, isSending, items } = attaching;
    const { needsConfirmation = false, replyToId, text } = caption.content;
    const { preview } = words.attachments;
    const isGroup = useChat(conversationId).data?.type === "group";
    const mentioning = useMentioning(caption.content, {
        conversationId,
        isGroup,
        onChange: caption.write,
    });
    const flagged = items.filter(({ failure }) => failure);
    const [firstFlagged] = flagged;
    const canRetry = flagged.some(awaitsConnection);
    const canSend = !firstFlagged && fitsCaption(text);
    const counter = <Counter limit={limits.captionLength} text={text} />;

    function send(): void {
        if (canSend) void attaching.send();
    }

    return (
        <View style={styles.bar}>
            <View style={styles.column}>
                {canRetry && (
                    <Notice text={preview.needsConnection} tone="warning">
                        <Button
                            label={words.common.tryAgain}
                            onPress={() => {
                                attaching.set.retry();
                            }}
                            style={styles.noticeAction}
                            variant="quiet"
                        />
                    </Notice>
                )}
                {firstFlagged && !canRetry && (
                    <Notice
                        text={preview.flagged(flagged.length)}
                        tone="warning"
                    >
                        <Button
                            label={preview.showFlagged}
                            onPress={() => {
                                onShow(firstFlagged);
                            }}
                            style={styles.noticeAction}
                            variant="quiet"
                        />
                    </Notice>
                )}
                {!fitsCaption(text) && (
                    <Notice text={preview.captionTooLong} tone="warning">
                        {counter}
                    </Notice>
                )}
                <View style={isSending && styles.inert}>
                    <MentionPicker {...mentioning} />
                    {replyToId !== undefined && (
                        <ReplyStrip
                            conversationId={conversationId}
                            messageId={replyToId}
                            onRemove={caption.stopReplying}
                        />
                    )}
                    {needsConfirmation && <AskingStrip />}
                    {fitsCaption(text) && (
                        <View style={styles.counter}>{counter}</View>
                    )}
                    <View style={styles.row}>
                        <MessageField
                            accessory={
                                isGroup && (
                                    <ConfirmIconToggle
                                        onChange={caption.ask}
                                        value={needsConfirmation}
                                    />
                                )
                            }
                            label={preview.caption}
                            mentioning={mentioning}
                            onEscape={caption.stopReplying}
                            onSubmit={send}
                            readOnly={isSending}
                            value={text}
                        />
                    </View>
                </View>
                <View style={styles.row}>
                    <Recipient conversationId={conversationId} />
                    <Button
                        busy={isSending}
                        disabled={!canSend}
                        icon="arrow-up"
                        label={preview.send}
                        onPress={send}
                    />
                </View>
            </View>
        </View>
    );
}

/** Stands by Send, for a last look at who will see this. */
function Recipient({ conversationId }: { conversationId: string }): ReactNode {
    const { preview } = words.attachments;
    const chat = useChat(conversationId).data;
    const title = useChatTitle(chat);
    const peer = usePerson(chat?.peerId);
    const detail =
        chat?.type === "group"
            ? preview.members(chat.memberCount)
            : peer?.jobRole;
    return (
        <View accessible style={styles.recipient}>
            <Text numberOfLines={2} variant="strong">
                {preview.to(title)}
            </Text>
            {detail ? (
                <Text numberOfLines={1} variant="secondary">
                    {detail}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.bar,
        borderTopColor: colors.border,
        borderTopWidth: 1,
    },
    column: {
        alignSelf: "center",
        gap: space.sm,
        maxWidth: size.content,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
        width: "100%",
    },
    counter: { alignItems: "flex-end" },
    inert: { pointerEvents: "none" },
    noticeAction: { marginRight: -space.gutter },
    recipient: { flex: 1 },
    row: { alignItems: "center", flexDirection: "row", gap: space.md },
});
