import type { ReactNode, Ref } from "react";
import type { PressableProps, StyleProp, View, ViewStyle } from "react-native";

import { Pressable, StyleSheet } from "react-native";

import { motion, opacity, size } from "../theme";
import { pressShortcuts } from "./pressShortcuts";

interface Props extends Omit<
    PressableProps,
    "children" | "onLongPress" | "onPress" | "style"
> {
    children?: ReactNode;
    /** Without one, the text inside is the label. */
    label?: string | undefined;
    /** In a browser also a right click. */
    onLongPress?: (() => void) | undefined;
    onPress?: (() => void) | undefined;
    ref?: Ref<View>;
    style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Touchable({
    disabled,
    label,
    onLongPress,
    onPress,
    role = "button",
    style,
    ...props
}: Props): ReactNode {
    const toggles = role === "checkbox" || role === "switch";
    return (
        <Pressable
            aria-label={label}
            delayLongPress={motion.longPressMs}
            disabled={disabled}
            onLongPress={
                onLongPress &&
                (() => {
                    onLongPress();
                })
            }
            onPress={
                onPress &&
                (() => {
                    onPress();
                })
            }
            role={role}
            style={({ pressed }) => [
                styles.target,
                pressed && styles.pressed,
                disabled && styles.disabled,
                style,
            ]}
            {...(!disabled &&
                pressShortcuts({
                    onLongPress,
                    onToggle: toggles ? onPress : undefined,
                }))}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: opacity.disabled },
    pressed: { opacity: opacity.pressed },
    target: { minHeight: size.target, minWidth: size.target },
});
