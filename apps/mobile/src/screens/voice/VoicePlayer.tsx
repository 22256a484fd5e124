import type { ChatAttachment } from "@care-chat/core";
import type { ReactNode } from "react";

import { useAttachmentFile } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { toast } from "../../components";
import { NotePlayer } from "./NotePlayer";

/** Downloads the message only when it is played. */
export function VoicePlayer({
    attachment,
    conversationId,
}: {
    attachment: ChatAttachment;
    conversationId: string;
}): ReactNode {
    const file = useAttachmentFile(conversationId, attachment, {
        enabled: false,
        size: "full",
    });

    async function load(): Promise<string | undefined> {
        if (file.data) return file.data.uri;
        const { data, error } = await file.refetch({ cancelRefetch: false });
        if (error) toast(error.message, "warning");
        return data?.uri;
    }

    return (
        <View style={styles.size}>
            <NotePlayer
                bars={attachment.waveform ?? []}
                durationMs={attachment.durationMs ?? 0}
                isLoading={file.isFetching}
                key={attachment.id}
                load={load}
            />
        </View>
    );
}

const styles = StyleSheet.create({ size: { maxWidth: "100%", width: 300 } });
