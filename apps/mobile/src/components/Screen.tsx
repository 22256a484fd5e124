import type { ReactNode } from "react";

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import {
    SafeAreaView,
    useSafeAreaInsets,
} from "react-native-safe-area-context";

import { colors, size, space } from "../theme";
import { Discs } from "./Discs";
import { KeyboardSpace } from "./KeyboardSpace";

interface Parts {
    children: ReactNode;
    /** Stays below the content and above the keyboard, for the main button. */
    footer?: ReactNode;
    header?: ReactNode;
}

interface Props extends Parts {
    discs?: boolean;
    /**
     * `scroll` pads and scrolls its children; `column` leaves both to a list of
     * your own; `full` also drops the width limit.
     */
    layout?: "column" | "full" | "scroll";
}

/** Kept in view below the field that is being typed in: its error, or the form's button. */
const belowField = size.target + 2 * space.lg;

export function Screen({
    discs = false,
    layout = "scroll",
    ...parts
}: Props): ReactNode {
    return (
        <View style={styles.page}>
            {discs && <Discs />}
            {layout === "scroll" ? (
                <Scrolling {...parts} />
            ) : (
                <Filling isColumn={layout === "column"} {...parts} />
            )}
        </View>
    );
}

function Scrolling({ children, footer, header }: Parts): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <SafeAreaView style={styles.fill}>
            {header}
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + belowField}
                contentContainerStyle={[styles.column, styles.padded]}
                keyboardShouldPersistTaps="handled"
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                offset={{ opened: bottom }}
                onLayout={({ nativeEvent }) => {
                    setFooterHeight(nativeEvent.layout.height);
                }}
            >
                <Footer>{footer}</Footer>
            </KeyboardStickyView>
        </SafeAreaView>
    );
}

function Filling({
    children,
    footer,
    header,
    isColumn,
}: Parts & { isColumn: boolean }): ReactNode {
    return (
        <KeyboardSpace>
            <SafeAreaView style={styles.fill}>
                {header}
                <View style={[styles.fill, isColumn && styles.column]}>
                    {children}
                </View>
                <Footer>{footer}</Footer>
            </SafeAreaView>
        </KeyboardSpace>
    );
}

function Footer({ children }: { children: ReactNode }): ReactNode {
    return children ? (
        <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent]}>
                {children}
            </View>
        </View>
    ) : null;
}

const styles = StyleSheet.create({
    column: { alignSelf: "center", maxWidth: size.content, width: "100%" },
    fill: { flex: 1 },
    footer: {
        backgroundColor: colors.page,
        borderTopColor: colors.border,
        borderTopWidth: 1,
    },
    footerContent: { gap: space.sm, padding: space.gutter },
    padded: { flexGrow: 1, gap: space.lg, padding: space.gutter },
    page: { backgroundColor: colors.page, flex: 1 },
});
