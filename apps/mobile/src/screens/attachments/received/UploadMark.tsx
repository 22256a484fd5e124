import type { ChatAttachment } from "@care-chat/core";
import type { ReactNode } from "react";

import { useTransferProgress } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components";
import { colors, radius } from "../../../theme";
import { words } from "../../../words";
import { ProgressRing, ringSide } from "./ProgressRing";

/** How far one file of an unsent message has come. */
export function UploadMark({
    attachment: { fileName, id, storageKey },
    hasFailed,
}: {
    attachment: ChatAttachment;
    hasFailed: boolean;
}): ReactNode {
    const fraction = useTransferProgress(id);
    const icon = hasFailed ? "warning" : "time-outline";
    return (
        <View style={styles.disc}>
            {storageKey === null && fraction !== undefined ? (
                <ProgressRing
                    fraction={fraction}
                    icon="arrow-up"
                    label={words.attachments.sending.uploading(fileName)}
                />
            ) : (
                <Icon
                    color={hasFailed && !storageKey ? "warningText" : "text"}
                    name={storageKey ? "checkmark" : icon}
                    size={16}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: "center",
        backgroundColor: colors.scrim,
        borderRadius: radius.round,
        height: ringSide,
        justifyContent: "center",
        width: ringSide,
    },
});
