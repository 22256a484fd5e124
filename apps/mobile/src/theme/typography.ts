import type { TextStyle } from "react-native";

export const typography = {
    body: { fontSize: 16, lineHeight: 22 },
    caption: { fontSize: 12, lineHeight: 16 },
    headline: { fontSize: 28, fontWeight: "700", lineHeight: 34 },
    label: {
        fontSize: 12,
        fontWeight: "600",
        letterSpacing: 1.2,
        lineHeight: 16,
        textTransform: "uppercase",
    },
    secondary: { fontSize: 14, lineHeight: 20 },
    secondaryStrong: { fontSize: 14, fontWeight: "600", lineHeight: 20 },
    strong: { fontSize: 16, fontWeight: "600", lineHeight: 22 },
    title: { fontSize: 18, fontWeight: "700", lineHeight: 24 },
} as const satisfies Record<string, TextStyle>;

/** Headlines and headers follow the system's text size only this far, to leave room for the content. */
export const largeTextScale = 1.5;

export type TextVariant = keyof typeof typography;
