import type { PendingItem } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Brackets, Icon, Notice, Text } from "../../../components";
import { colors, opacity, size, space } from "../../../theme";
import { words } from "../../../words";
import { fileIcon, typeAndSize } from "../describe";
import { Picture } from "../Picture";

/** A photo is shown from the very file that would be sent. */
export function PreviewPage({ item }: { item: PendingItem }): ReactNode {
    const { failure, file, isPreparing, picked } = item;
    const described = file ?? picked;
    return (
        <View style={styles.page}>
            {file?.kind === "image" && (
                <View
                    accessible
                    aria-label={file.fileName}
                    role="img"
                    style={[StyleSheet.absoluteFill, isPreparing && styles.dim]}
                >
                    <Picture fit="contain" uri={file.uri} />
                </View>
            )}
            {isPreparing && (
                <ActivityIndicator
                    aria-label={words.attachments.preview.preparing}
                    color={colors.textSoft}
                    size="large"
                />
            )}
            {!isPreparing && file?.kind !== "image" && (
                <View style={styles.card}>
                    {!failure && (
                        <Icon name={fileIcon(described.fileName)} size={48} />
                    )}
                    <View style={styles.words}>
                        <Text
                            centered
                            numberOfLines={failure ? 1 : 5}
                            variant="strong"
                        >
                            {described.fileName}
                        </Text>
                        <Text centered variant="secondary">
                            {typeAndSize(described)}
                        </Text>
                    </View>
                    {failure && (
                        <Notice text={failure.message} tone="warning" />
                    )}
                    <Brackets color={failure ? "warningText" : "control"} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        backgroundColor: colors.bar,
        borderColor: colors.border,
        borderWidth: 1,
        gap: space.md,
        maxWidth: size.listPane,
        padding: space.lg,
        width: "100%",
    },
    dim: { opacity: opacity.disabled },
    page: {
        alignItems: "center",
        flex: 1,
        justifyContent: "center",
        paddingHorizontal: space.xl,
        userSelect: "none",
    },
    words: { alignSelf: "stretch", gap: 2 },
});
