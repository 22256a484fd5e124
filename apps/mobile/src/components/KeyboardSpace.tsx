import type { ReactNode } from "react";

import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills the window above the keyboard. Its content keeps clear of the home bar by itself. */
export function KeyboardSpace({
    children,
}: {
    children: ReactNode;
}): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, so that gap can slide under it.
            keyboardVerticalOffset={-bottom}
            style={styles.fill}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
