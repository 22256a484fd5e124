import type { ChatAttachment } from "@care-chat/core";
import type { ReactNode } from "react";

import { useAttachmentFile } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Icon, Touchable } from "../../../components";
import { colors } from "../../../theme";
import { Picture } from "../Picture";

interface Props {
    /** Lies over the picture. */
    children?: ReactNode;
    conversationId: string;
    label: string;
    onLongPress?: (() => void) | undefined;
    onPress: () => void;
    photo: ChatAttachment;
}

/** Takes an equal share of its row, and loads only the thumbnail. */
export function PhotoTile({
    children,
    conversationId,
    photo,
    ...touch
}: Props): ReactNode {
    const { data, isError } = useAttachmentFile(conversationId, photo, {
        size: "thumbnail",
    });
    return (
        <View style={styles.tile}>
            <Touchable style={styles.target} {...touch}>
                {data ? (
                    <Picture fit="cover" uri={data.uri} />
                ) : (
                    <Icon
                        color="control"
                        name={
                            isError ? "cloud-offline-outline" : "image-outline"
                        }
                    />
                )}
            </Touchable>
            <View style={styles.over}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    over: { inset: 0, pointerEvents: "none", position: "absolute" },
    target: { alignItems: "center", flex: 1, justifyContent: "center" },
    tile: { backgroundColor: colors.field, flex: 1 },
});
