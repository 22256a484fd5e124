import type { IconName } from "./Icon";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ActivityIndicator, StyleSheet } from "react-native";

import { feel } from "../lib/haptics";
import { colors, space } from "../theme";
import { Brackets } from "./Brackets";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const looks = {
    destructive: { brackets: "destructive", ink: "destructive" },
    main: { brackets: "accentText", ink: "onAccent" },
    quiet: { brackets: "transparent", ink: "textSoft" },
    secondary: { brackets: "control", ink: "text" },
} as const;

interface Props {
    /** Shows a spinner and ignores taps. */
    busy?: boolean;
    disabled?: boolean;
    icon?: IconName | undefined;
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    variant?: keyof typeof looks;
}

export function Button({
    busy = false,
    disabled = false,
    icon,
    label,
    onPress,
    style,
    variant = "main",
}: Props): ReactNode {
    const { brackets, ink } = looks[variant];
    return (
        <Touchable
            aria-busy={busy}
            disabled={disabled}
            label={label}
            onPress={() => {
                if (busy) return;
                feel(variant === "destructive" ? "discard" : "tap");
                onPress();
            }}
            style={[styles.button, styles[variant], style]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
            ) : (
                icon && <Icon color={ink} name={icon} size={20} />
            )}
            <Text centered color={ink} style={styles.label} variant="strong">
                {label}
            </Text>
            <Brackets color={brackets} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        borderWidth: 1,
        flexDirection: "row",
        gap: space.sm,
        justifyContent: "center",
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    destructive: { borderColor: colors.borderStrong },
    label: { flexShrink: 1 },
    main: { backgroundColor: colors.accent, borderColor: colors.accent },
    quiet: { borderColor: colors.transparent },
    secondary: { borderColor: colors.borderStrong },
});
