import type { ChatAttachment, ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { layOutGrid } from "@care-chat/core/attachments";
import { useClient } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { feel } from "../../../lib/haptics";
import { radius, space } from "../../../theme";
import { words } from "../../../words";
import { FileCard } from "./FileCard";
import { openViewer } from "./MessageViewer";
import { PhotoTile } from "./PhotoTile";
import { UploadMark } from "./UploadMark";

interface Props {
    message: ChatMessage;
    onLongPress?: (() => void) | undefined;
}

/** What a media message holds above its caption. */
export function AttachmentSet({ message, onLongPress }: Props): ReactNode {
    const { attachments, conversationId, localStatus } = message;
    const photos = attachments.filter(({ kind }) => kind === "image");
    const documents = attachments.filter(({ kind }) => kind !== "image");
    const isOnItsWay = localStatus === "queued" || localStatus === "uploading";
    const mark = (attachment: ChatAttachment): ReactNode =>
        (isOnItsWay || localStatus === "failed") && (
            <UploadMark attachment={attachment} hasFailed={!isOnItsWay} />
        );
    return (
        <View style={styles.set}>
            {photos.length > 0 && (
                <View style={styles.grid}>
                    {layOutGrid(photos).map(({ aspectRatio, photos: row }) => (
                        <View
                            key={row[0]?.id}
                            style={[styles.row, { aspectRatio }]}
                        >
                            {row.map((photo) => (
                                <PhotoTile
                                    conversationId={conversationId}
                                    key={photo.id}
                                    label={words.attachments.viewer.photo(
                                        photos.indexOf(photo) + 1,
                                        photos.length,
                                    )}
                                    onLongPress={onLongPress}
                                    onPress={() => {
                                        openViewer(message, photo.id);
                                    }}
                                    photo={photo}
                                >
                                    <View style={styles.corner}>
                                        {mark(photo)}
                                    </View>
                                </PhotoTile>
                            ))}
                        </View>
                    ))}
                </View>
            )}
            {documents.map((file) => (
                <FileCard
                    conversationId={conversationId}
                    file={file}
                    key={file.id}
                    mark={mark(file)}
                    onLongPress={onLongPress}
                />
            ))}
            {isOnItsWay && <SendingLine message={message} />}
        </View>
    );
}

function SendingLine({ message }: { message: ChatMessage }): ReactNode {
    const { outbox } = useClient();
    const { sending } = words.attachments;
    const { attachments, id, localStatus } = message;
    const uploaded = attachments.filter(({ storageKey }) => storageKey).length;
    return (
        <View style={styles.line}>
            <Text style={styles.progress} variant="secondary">
                {localStatus === "uploading"
                    ? sending.progress(uploaded, attachments.length)
                    : sending.waiting(attachments.length)}
            </Text>
            {/* It asks nothing: whoever picked the wrong chat has no second to spare. */}
            <Touchable
                label={sending.cancel}
                onPress={() => {
                    feel("discard");
                    void outbox.discard(id);
                }}
                style={styles.cancel}
            >
                <Icon
                    color="destructive"
                    name="close-circle-outline"
                    size={18}
                />
                <Text color="destructive" variant="secondaryStrong">
                    {words.common.cancel}
                </Text>
            </Touchable>
        </View>
    );
}

const gridGap = 2;

const styles = StyleSheet.create({
    cancel: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        paddingLeft: space.md,
    },
    corner: { bottom: space.xs, position: "absolute", right: space.xs },
    grid: {
        borderRadius: radius.bubble - gridGap,
        gap: gridGap,
        overflow: "hidden",
    },
    line: { alignItems: "center", flexDirection: "row", marginVertical: -6 },
    progress: { flex: 1 },
    row: { flexDirection: "row", gap: gridGap, width: "100%" },
    set: { gap: 6, maxWidth: "100%", width: 300 },
});
