import type { ChatAttachment, ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { layOutGrid } from "@care-chat/core/attachments";
import { useClient } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { confirm, Icon, Text, Touchable } from "../../../components";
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
    const isFirstInBubble = !message.confirmation && message.replyToId === null;
    const mark = (attachment: ChatAttachment): ReactNode =>
        (isOnItsWay || localStatus === "failed") && (
            <UploadMark attachment={attachment} hasFailed={!isOnItsWay} />
        );
    return (
        <View style={[styles.set, isFirstInBubble && styles.first]}>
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

    // It stops before it asks: whoever picked the wrong chat has no second to spare.
    async function cancel(): Promise<void> {
        feel("discard");
        outbox.stop(id);
        if (await confirm({ ...sending.stopped, destructive: true }))
            await outbox.discard(id);
    }

    return (
        <View style={styles.line}>
            <Text style={styles.progress} variant="secondary">
                {localStatus === "uploading"
                    ? sending.progress(uploaded, attachments.length)
                    : sending.waiting(attachments.length)}
            </Text>
            <Touchable
                label={sending.cancel}
                onPress={() => void cancel()}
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
/** Photos reach into the padding that a bubble keeps around its text. */
const bleed = { side: 7, top: 5 };

const styles = StyleSheet.create({
    cancel: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        paddingLeft: space.md,
    },
    corner: { bottom: space.xs, position: "absolute", right: space.xs },
    first: { marginTop: -bleed.top },
    grid: {
        borderRadius: radius.bubble - gridGap,
        gap: gridGap,
        overflow: "hidden",
    },
    line: {
        alignItems: "center",
        flexDirection: "row",
        marginVertical: -6,
        paddingHorizontal: bleed.side,
    },
    progress: { flex: 1 },
    row: { flexDirection: "row", gap: gridGap, width: "100%" },
    set: { gap: space.xs, marginHorizontal: -bleed.side },
});
