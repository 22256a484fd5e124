import type { DraftContent } from "@care-chat/core";
import type { MentionText } from "@care-chat/core/transcript";
import type { ReactNode } from "react";
import type { TextInput } from "react-native";

import { useClient, useDraft } from "@care-chat/core/react";
import { DraftSender, mentionsIn } from "@care-chat/core/transcript";
import { isBlank } from "@care-chat/protocol";

import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, toast } from "../../../components";
import { feel } from "../../../lib/haptics";
import { space } from "../../../theme";
import { words } from "../../../words";
import { AttachButton } from "../../attachments";
import { VoiceComposer } from "../../voice";
import { ConfirmIconToggle } from "./ConfirmToggle";
import { focusesOnOpening } from "./fieldBehaviour";
import { isTooLong, LengthNote } from "./LengthNote";
import { MentionPicker } from "./MentionPicker";
import { MessageField } from "./MessageField";
import { AskingStrip, ReplyStrip } from "./Strips";
import { useMentioning } from "./useMentioning";

interface Props {
    conversationId: string;
    focusCount: number;
    isGroup: boolean;
    onSent: () => void;
}

const noDraft: DraftContent = { text: "" };

/** The stored draft is its only copy of the text, so text shared from another app shows at once. */
export function DraftComposer({
    conversationId,
    focusCount,
    isGroup,
    onSent,
}: Props): ReactNode {
    const client = useClient();
    const { drafts, typing } = client;
    const draft = useDraft(conversationId) ?? noDraft;
    const field = useRef<TextInput>(null);
    const [sender] = useState(() => new DraftSender(client, conversationId));
    // An empty draft is not stored, but the request may come before the first word or a photo.
    const [isAsking, setIsAsking] = useState(draft.needsConfirmation ?? false);
    const labels = words.chat.composer;

    useEffect(() => {
        if (focusCount > 0 || focusesOnOpening) field.current?.focus();
    }, [focusCount]);

    function getDraft(): DraftContent {
        const { replyToId, ...written } = drafts.get(conversationId) ?? noDraft;
        return {
            mentions: mentionsIn(written),
            needsConfirmation: isAsking,
            replyToId,
            text: written.text,
        };
    }

    function change(changes: Partial<DraftContent>): void {
        drafts.save(conversationId, {
            ...(drafts.get(conversationId) ?? noDraft),
            needsConfirmation: isAsking,
            ...changes,
        });
    }

    function write(written: MentionText): void {
        change(written);
        if (written.text !== "") typing.announce(conversationId);
    }

    function ask(needsConfirmation: boolean): void {
        setIsAsking(needsConfirmation);
        change({ needsConfirmation });
    }

    async function send(): Promise<void> {
        if (isTooLong(getDraft().text)) return;
        const result = await sender.send();
        if (!result) return;
        feel(result.ok ? "send" : "failure");
        if (!result.ok) {
            toast(result.failure.message, "warning");
            return;
        }
        ask(false);
        onSent();
    }

    function afterFilesSent(): void {
        setIsAsking(false);
        change({ needsConfirmation: false, replyToId: undefined });
        onSent();
    }

    const mentioning = useMentioning(draft, {
        conversationId,
        isGroup,
        onChange: write,
    });
    const hasText = !isBlank(draft.text);
    const stopReplying = (): void => {
        change({ replyToId: undefined });
    };

    return (
        <>
            <MentionPicker {...mentioning} />
            {draft.replyToId !== undefined && (
                <ReplyStrip
                    conversationId={conversationId}
                    messageId={draft.replyToId}
                    onRemove={stopReplying}
                />
            )}
            {isAsking && <AskingStrip />}
            <LengthNote text={draft.text} />
            <VoiceComposer
                conversationId={conversationId}
                getDraft={getDraft}
                onSent={afterFilesSent}
                showMicrophone={!hasText}
            >
                <View style={[styles.row, !hasText && styles.beforeMicrophone]}>
                    <AttachButton
                        conversationId={conversationId}
                        getDraft={getDraft}

                        onSent={afterFilesSent}
                    />
                    <MessageField
                        accessory={
                            isGroup && (
                                <ConfirmIconToggle
                                    onChange={ask}
                                    value={isAsking}
                                />
                            )
                        }
                        label={labels.label}
                        mentioning={mentioning}
                        onEscape={stopReplying}
                        onSubmit={() => void send()}
                        ref={field}
                        value={draft.text}
                    />
                    {hasText && (
                        <IconButton
                            disabled={isTooLong(draft.text)}
                            icon="arrow-up"
                            label={labels.send}
                            onPress={() => {
                                field.current?.focus();
                                void send();
                            }}
                            variant="main"
                        />
                    )}
                </View>
            </VoiceComposer>
        </>
    );
}

const styles = StyleSheet.create({
    beforeMicrophone: { paddingRight: space.xs },
    row: { alignItems: "flex-end", flexDirection: "row", gap: space.xs },
});
