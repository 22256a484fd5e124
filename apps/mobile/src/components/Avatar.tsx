import type { ReactNode } from "react";

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { avatarColor, colors, radius, size as sizes } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
    id: string;
    name: string;
    /** A file on this device. */
    photoUri?: null | string | undefined;
    size?: number;
}

export function Avatar({
    id,
    name,
    photoUri,
    size = sizes.avatar,
}: Props): ReactNode {
    const [initial = ""] =
        /[\p{L}\p{N}]/u.exec(name.normalize()) ?? name.trim();
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { backgroundColor: avatarColor(id), height: size, width: size },
            ]}
        >
            <Text
                allowFontScaling={false}
                color="white"
                style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
                variant="title"
            >
                {initial.toUpperCase()}
            </Text>
            {photoUri ? (
                <Image
                    accessibilityLabel=""
                    cachePolicy="memory"
                    recyclingKey={id}
                    source={photoUri}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

export function GroupAvatar({
    size = sizes.avatar,
}: Pick<Props, "size">): ReactNode {
    return (
        <View
            style={[styles.circle, styles.group, { height: size, width: size }]}
        >
            <Icon name="people-outline" size={size / 2} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {
        alignItems: "center",
        borderRadius: radius.round,
        justifyContent: "center",
        overflow: "hidden",
    },
    group: {
        backgroundColor: colors.fillStrong,
        borderColor: colors.borderStrong,
        borderWidth: 1,
    },
});
