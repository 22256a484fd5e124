import type { VoiceNote } from "@care-chat/core/voice";
import type { ReactNode } from "react";

import { ActivityIndicator, StyleSheet } from "react-native";

import { IconButton } from "../../components";
import { colors, size } from "../../theme";
import { words } from "../../words";
import { Bar, Well } from "./Bar";
import { NotePlayer } from "./NotePlayer";

interface Props {
    isSending: boolean;
    note: VoiceNote;
    onDiscard: () => void;
    onSend: () => void;
}

export function ReviewBar({
    isSending,
    note,
    onDiscard,
    onSend,
}: Props): ReactNode {
    return (
        <Bar label={words.voice.review}>
            <IconButton
                color="destructive"
                disabled={isSending}
                icon="trash-outline"
                label={words.voice.discard}
                onPress={onDiscard}
                variant="outlined"
            />
            <Well>
                <NotePlayer
                    bars={note.waveform}
                    durationMs={note.durationMs}
                    load={() => Promise.resolve(note.uri)}
                />
            </Well>
            {isSending ? (
                <ActivityIndicator
                    aria-label={words.voice.sending}
                    color={colors.accentText}
                    style={styles.spinner}
                />
            ) : (
                <IconButton
                    icon="arrow-up"
                    label={words.voice.send}
                    onPress={onSend}
                    variant="main"
                />
            )}
        </Bar>
    );
}

const styles = StyleSheet.create({
    spinner: { height: size.target, width: size.target },
});
