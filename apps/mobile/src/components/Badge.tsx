import type { ColorName } from "../theme";
import type { IconName } from "./Icon";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors, radius } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const highestCount = 99;

/** A count in a pill. Shows nothing for zero. */
export function Badge({
    count,
    quiet = false,
}: {
    count: number;
    quiet?: boolean;
}): ReactNode {
    if (count === 0) return null;
    return (
        <View style={[styles.pill, quiet && styles.quiet]} testID="badge">
            <Text color="onAccent" style={styles.count} variant="caption">
                {count > highestCount ? `${highestCount}+` : count}
            </Text>
        </View>
    );
}

/** A word of status in an outline, such as "Owner". */
export function Tag({
    color = "textMuted",
    icon,
    label,
}: {
    color?: ColorName;
    icon?: IconName;
    label: string;
}): ReactNode {
    return (
        <View style={[styles.tag, { borderColor: colors[color] }]}>
            {icon && <Icon color={color} name={icon} size={13} />}
            <Text color={color} style={styles.count} variant="caption">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    count: { fontWeight: "700" },
    pill: {
        alignItems: "center",
        backgroundColor: colors.accent,
        borderRadius: radius.round,
        minWidth: 22,
        paddingHorizontal: 6,
        paddingVertical: 3,
    },
    quiet: { backgroundColor: colors.borderStrong },
    tag: {
        alignItems: "center",
        borderWidth: 1,
        flexDirection: "row",
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 2,
    },
});
