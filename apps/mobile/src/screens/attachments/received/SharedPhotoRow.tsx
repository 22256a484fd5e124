import type { SharedAttachment } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { usePersonLookup } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { formatDayAndTime } from "../../../lib/dates";
import { words } from "../../../words";
import { PhotoTile } from "./PhotoTile";

interface Props {
    columns: number;
    conversationId: string;
    onOpen: (photoId: string) => void;
    /** At most `columns`. */
    photos: readonly SharedAttachment[];
}

export function SharedPhotoRow({
    columns,
    conversationId,
    onOpen,
    photos,
}: Props): ReactNode {
    const personOf = usePersonLookup();
    return (
        <View style={[styles.row, { aspectRatio: columns }]}>
            {Array.from({ length: columns }, (_, column) => {
                const photo = photos[column];
                if (!photo) return <View key={column} style={styles.vacant} />;
                return (
                    <PhotoTile
                        conversationId={conversationId}
                        key={photo.id}
                        label={words.attachments.shared.photoFrom(
                            personOf(photo.senderId)?.displayName ??
                                words.alerts.unknownSender,
                            formatDayAndTime(photo.createdAt),
                        )}
                        onPress={() => {
                            onOpen(photo.id);
                        }}
                        photo={photo}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: 2, paddingBottom: 2, width: "100%" },
    vacant: { flex: 1 },
});
