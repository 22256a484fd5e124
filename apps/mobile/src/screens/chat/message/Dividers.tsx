import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, Text } from "../../../components";
import { formatDay } from "../../../lib/dates";
import { useToday } from "../../../lib/useToday";
import { colors, space } from "../../../theme";
import { words } from "../../../words";

export function DateSeparator({ moment }: { moment: string }): ReactNode {
    const label = formatDay(moment, useToday());
    return <Divider ink="textMuted" label={label} rule="borderStrong" />;
}

export function UnreadDivider(): ReactNode {
    return (
        <Divider
            ink="accentText"
            label={words.chat.list.newMessages}
            rule="selectedOutline"
        />
    );
}

function Divider({
    ink,
    label,
    rule,
}: {
    ink: "accentText" | "textMuted";
    label: string;
    rule: "borderStrong" | "selectedOutline";
}): ReactNode {
    const plus = <Icon color={rule} name="add" size={12} />;
    const line = <View style={[styles.rule, { borderColor: colors[rule] }]} />;
    return (
        <View style={styles.divider}>
            {plus}
            {line}
            <Text
                aria-level={2}
                centered
                color={ink}
                role="heading"
                style={styles.label}
                variant="label"
            >
                {label}
            </Text>
            {line}
            {plus}
        </View>
    );
}

const styles = StyleSheet.create({
    divider: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        paddingBottom: space.xs,
        paddingHorizontal: space.md,
        paddingTop: space.lg,
    },
    label: { flexShrink: 1, paddingHorizontal: space.sm },
    rule: { borderTopWidth: 1, flex: 1 },
});
