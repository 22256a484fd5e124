import type { ChatMessage } from "@care-chat/core";
import type { MentionText } from "@care-chat/core/transcript";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";
import { mentionsIn } from "@care-chat/core/transcript";
import { isBlank, previewOf } from "@care-chat/protocol";

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components";
import { space } from "../../../theme";
import { words } from "../../../words";
import { succeeds } from "../succeeds";
import { isTooLong, LengthNote } from "./LengthNote";
import { MentionPicker } from "./MentionPicker";
import { MessageField } from "./MessageField";
import { Strip } from "./Strips";
import { useMentioning } from "./useMentioning";

interface Props {
    isGroup: boolean;
    message: ChatMessage;
    onDone: () => void;
}

/** Edits a sent message, and leaves the chat's draft as it is. A refused edit stays in the field. */
export function EditComposer({ isGroup, message, onDone }: Props): ReactNode {
    const { messages } = useClient();
    const [written, setWritten] = useState<MentionText>({
        mentions: message.mentions,
        text: message.text ?? "",
    });
    const [isSaving, setIsSaving] = useState(false);
    const mentioning = useMentioning(written, {
        conversationId: message.conversationId,
        isGroup,
        onChange: setWritten,
        startsAtEnd: true,
    });
    const text = written.text.trim();
    const canSave = !isSaving && !isBlank(text) && !isTooLong(text);
    const labels = words.chat.composer;

    async function save(): Promise<void> {
        if (!canSave) return;
        setIsSaving(true);
        const isSaved =
            text === message.text ||
            (await succeeds(
                messages.edit(message.id, {
                    mentions: mentionsIn(written),
                    text,
                }),
            ));
        setIsSaving(false);
        if (isSaved) onDone();
    }

    return (
        <>
            <MentionPicker {...mentioning} />
            <Strip
                icon="pencil"
                onRemove={onDone}
                preview={previewOf(message)}
                removeLabel={labels.cancelEdit}
                title={labels.editing}
            />
            <LengthNote text={written.text} />
            <View style={styles.row}>
                <MessageField
                    autoFocus
                    label={labels.editLabel}
                    mentioning={mentioning}
                    onEscape={onDone}
                    onSubmit={() => void save()}
                    readOnly={isSaving}
                    value={written.text}
                />
                <IconButton
                    disabled={!canSave}
                    icon="checkmark"
                    label={labels.saveEdit}
                    onPress={() => void save()}
                    variant="main"
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: "flex-end",
        flexDirection: "row",
        gap: space.xs,
        paddingLeft: 6,
    },
});
