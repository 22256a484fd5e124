import type { ColorName, TextVariant } from "../theme";
import type { ReactNode } from "react";
import type { TextProps } from "react-native";

import { Text as NativeText } from "react-native";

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
                typography[variant],
                { color: colors[color] },
                // Left to itself, a right-to-left name would stray from its avatar.
                { textAlign: centered ? "center" : "left" },
                style,
            ]}
            {...props}
        />
    );
}
