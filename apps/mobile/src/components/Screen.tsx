import type { ReactNode } from "react";

import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors, size, space } from "../theme";
import { Discs } from "./Discs";
import { KeyboardSpace } from "./KeyboardSpace";

interface Props {
    children: ReactNode;
    discs?: boolean;
    /** Stays below the content and above the keyboard, for the main button. */
    footer?: ReactNode;
    header?: ReactNode;
    /**
     * `scroll` pads and scrolls its children; `column` leaves both to a list of
     * your own; `full` also drops the width limit.
     */
    layout?: "column" | "full" | "scroll";
}

export function Screen({
    children,
    discs = false,
    footer,
    header,
    layout = "scroll",
}: Props): ReactNode {
    return (
        <View style={styles.page}>
            {discs && <Discs />}
            <KeyboardSpace>
                <SafeAreaView style={styles.fill}>
                    {header}
                    {layout === "scroll" ? (
                        <ScrollView
                            contentContainerStyle={[
                                styles.column,
                                styles.padded,
                            ]}
                            keyboardShouldPersistTaps="handled"
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        <View
                            style={[
                                styles.fill,
                                layout === "column" && styles.column,
                            ]}
                        >
                            {children}
                        </View>
                    )}
                    {footer ? (
                        <View style={styles.footer}>
                            <View style={[styles.column, styles.footerContent]}>
                                {footer}
                            </View>
                        </View>
                    ) : null}
                </SafeAreaView>
            </KeyboardSpace>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignSelf: "center", maxWidth: size.content, width: "100%" },
    fill: { flex: 1 },
    footer: { borderTopColor: colors.border, borderTopWidth: 1 },
    footerContent: { gap: space.sm, padding: space.gutter },
    padded: { flexGrow: 1, gap: space.lg, padding: space.gutter },
    page: { backgroundColor: colors.page, flex: 1 },
});
