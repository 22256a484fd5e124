import type { ScrollViewProps } from "react-native";

/** A drag puts the keyboard away, and a button in a message works at the first tap. */
export const keyboardBehaviour: Pick<
    ScrollViewProps,
    "keyboardDismissMode" | "keyboardShouldPersistTaps"
> = { keyboardDismissMode: "on-drag", keyboardShouldPersistTaps: "handled" };
