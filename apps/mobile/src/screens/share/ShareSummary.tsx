import type { Share } from "@care-chat/core/share";
import type { ReactNode } from "react";

import { claimsToBePhoto, refusalOf } from "@care-chat/core/attachments";

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../components";
import { colors, radius, space } from "../../theme";
import { words } from "../../words";

const tileSize = 64;

/** What is about to be shared, so that the user can tell before picking a chat. */
export function ShareSummary({ share }: { share: Share }): ReactNode {
    const [first] = share.files;
    const { detail, title } = describe(share);
    return (
        <View style={styles.summary}>
            <View style={styles.tile}>
                <Icon
                    name={first ? "document-outline" : "text-outline"}
                    size={26}
                />
                {/* The icon shows through where the picture cannot be drawn. */}
                {first &&
                    claimsToBePhoto(first.mimeType) &&
                    !refusalOf(first) && (
                        <Image
                            accessibilityLabel=""
                            cachePolicy="none"
                            source={first.uri}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
            </View>
            <View style={styles.words}>
                <Text numberOfLines={1} variant="strong">
                    {title}
                </Text>
                {detail ? (
                    <Text numberOfLines={2} variant="secondary">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

function describe({ files, text }: Share): { detail: string; title: string } {
    const [first] = files;
    if (!first) return { detail: text, title: words.share.text };
    if (files.length === 1) return { detail: text, title: first.fileName };
    return {
        detail: files.map(({ fileName }) => fileName).join(", "),
        title: words.share.files(files.length),
    };
}

const styles = StyleSheet.create({
    summary: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingTop: space.gutter,
    },
    tile: {
        alignItems: "center",
        backgroundColor: colors.field,
        borderColor: colors.border,
        borderRadius: radius.bubble,
        borderWidth: 1,
        height: tileSize,
        justifyContent: "center",
        overflow: "hidden",
        width: tileSize,
    },
    words: { flex: 1 },
});
