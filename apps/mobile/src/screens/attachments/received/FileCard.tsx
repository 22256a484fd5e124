import type { ChatAttachment } from "@care-chat/core";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { colors, radius, space } from "../../../theme";
import { words } from "../../../words";
import { fileIcon, typeAndSize } from "../describe";
import { ProgressRing, ringSide } from "./ProgressRing";
import { useDocument } from "./useDocument";

interface Props {
    conversationId: string;
    file: ChatAttachment;
    /** Stands in place of the download icon while the file is unsent. */
    mark?: ReactNode;
    /** A further line, such as who sent it. */
    note?: string;
    onLongPress?: (() => void) | undefined;
}

export function FileCard({
    conversationId,
    file,
    mark = false,
    note,
    onLongPress,
}: Props): ReactNode {
    const { document: said } = words.attachments;
    const { cancel, fraction, isLocal, open } = useDocument(
        conversationId,
        file,
    );
    const isDownloading = fraction !== undefined;
    const details = typeAndSize(file);
    const action = isDownloading ? (
        <ProgressRing
            fraction={fraction}
            icon="stop"
            label={said.downloading(file.fileName)}
        />
    ) : (
        <Icon
            color="textMuted"
            name={isLocal ? "open-outline" : "download-outline"}
            size={20}
        />
    );
    return (
        <View>
            <Touchable
                label={
                    isDownloading
                        ? said.cancelDownload(file.fileName)
                        : said.open(file.fileName, details)
                }
                onLongPress={onLongPress}
                onPress={isDownloading ? cancel : () => void open()}
                style={styles.card}
            >
                <View style={styles.tile}>
                    <Icon name={fileIcon(file.fileName)} size={20} />
                </View>
                <View style={styles.words}>
                    <Text color="text" variant="secondary">
                        {file.fileName}
                    </Text>
                    <Text variant="caption">{details}</Text>
                    {note ? (
                        <Text numberOfLines={1} variant="caption">
                            {note}
                        </Text>
                    ) : null}
                </View>
            </Touchable>
            {/* Beside the button, since a screen reader does not look for a progress bar inside one. */}
            <View style={styles.end}>{mark === false ? action : mark}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        backgroundColor: colors.fill,
        borderColor: colors.outline,
        borderRadius: radius.bubble,
        borderWidth: 1,
        flexDirection: "row",
        gap: 10,
        padding: space.sm,
        paddingRight: ringSide + 2 * space.sm,
    },
    end: {
        alignItems: "center",
        bottom: 0,
        justifyContent: "center",
        pointerEvents: "none",
        position: "absolute",
        right: space.sm,
        top: 0,
        width: ringSide,
    },
    tile: {
        alignItems: "center",
        backgroundColor: colors.fillStrong,
        borderRadius: radius.bubble,
        height: 38,
        justifyContent: "center",
        width: 38,
    },
    words: { flex: 1 },
});
