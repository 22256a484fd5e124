import type { IconName } from "./Icon";
import type { ReactNode } from "react";

import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { colors, radius, space } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const tones = {
    info: { icon: "information-circle-outline", ink: "infoText" },
    warning: { icon: "warning", ink: "warningText" },
} as const;

export type Tone = keyof typeof tones;

interface Props {
    /** Runs from edge to edge, under a header. */
    banner?: boolean;
    /** A button at the end. */
    children?: ReactNode;
    icon?: IconName;
    text: string;
    /** Slate for a state of affairs, amber for a failure. */
    tone?: Tone;
}

export function Notice({
    banner = false,
    children,
    icon,
    text,
    tone = "info",
}: Props): ReactNode {
    const { ink } = tones[tone];
    // Browsers announce by the role; phones have to be told.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
    return (
        <View
            style={[
                styles.notice,
                { backgroundColor: colors[tone] },
                !banner && styles.card,
            ]}
        >
            <Icon color={ink} name={icon ?? tones[tone].icon} size={18} />
            <Text
                color={ink}
                role={tone === "warning" ? "alert" : "status"}
                style={styles.text}
                variant="secondary"
            >
                {text}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.row },
    notice: {
        alignItems: "center",
        flexDirection: "row",
        gap: 10,
        paddingHorizontal: space.gutter,
    },
    text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
});
