import type { ColorName, TextVariant } from "../theme";
import type { ReactNode } from "react";
import type { TextProps } from "react-native";

import { Text as NativeText, StyleSheet } from "react-native";

import { colors, largeTextScale, typography } from "../theme";

interface Props extends TextProps {
    centered?: boolean;
    color?: ColorName;
    variant?: TextVariant;
}

const quietVariants: readonly TextVariant[] = ["caption", "label", "secondary"];

export function Text({
    centered = false,
    variant = "body",
    color = quietVariants.includes(variant) ? "textMuted" : "text",
    style,
    ...props
}: Props): ReactNode {
    return (
        <NativeText
            maxFontSizeMultiplier={
                variant === "headline" ? largeTextScale : undefined
            }
            style={[
                variants[variant],
                inks[color],
                centered ? styles.centered : styles.left,
                style,
            ]}
            {...props}
        />
    );
}

// Registered once, as a browser sets a style object anew on every element.
const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
    Object.fromEntries(
        Object.entries(colors).map(([name, color]) => [name, { color }]),
    ),
);

const styles = StyleSheet.create({
    centered: { textAlign: "center" },
    // Left to itself, a right-to-left name would stray from its avatar.
    left: { textAlign: "left" },
});
