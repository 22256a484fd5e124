import type { ReactNode } from "react";

import { Pressable, StyleSheet } from "react-native";

import { colors } from "../../theme";

/** For fingers and mice only: a layer has a labelled way out of its own. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
    return (
        <Pressable
            aria-hidden
            onPress={onPress}
            style={styles.backdrop}
            tabIndex={-1}
        />
    );
}

const styles = StyleSheet.create({
    backdrop: {
        backgroundColor: colors.backdrop,
        cursor: "auto",
        inset: 0,
        position: "absolute",
    },
});
