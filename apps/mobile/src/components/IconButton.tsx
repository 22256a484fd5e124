import type { ColorName } from "../theme";
import type { IconName } from "./Icon";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { StyleSheet, View } from "react-native";

import { colors, radius } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
    color?: ColorName;
    disabled?: boolean;
    icon: IconName;
    label: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    /** `onPhoto` stays visible over any picture. */
    variant?: "main" | "onPhoto" | "outlined" | "plain";
}

export function IconButton({
    variant = "plain",
    color = variant === "main" ? "onAccent" : "textSoft",
    icon,
    style,
    ...props
}: Props): ReactNode {
    return (
        <Touchable style={[styles.target, style]} {...props}>
            <View style={[styles.circle, styles[variant]]}>
                <Icon color={color} name={icon} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    circle: {
        alignItems: "center",
        borderRadius: radius.round,
        height: 42,
        justifyContent: "center",
        width: 42,
    },
    main: { backgroundColor: colors.accent },
    onPhoto: { backgroundColor: colors.scrim },
    outlined: { borderColor: colors.borderStrong, borderWidth: 1 },
    plain: {},
    target: {
        alignItems: "center",
        borderRadius: radius.round,
        justifyContent: "center",
    },
});
