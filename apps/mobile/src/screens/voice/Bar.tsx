import type { ReactNode } from "react";

import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { inheritFocus } from "../../lib/voice/access";
import { colors, space } from "../../theme";

/** Stands in the composer's place. */
export function Bar({
    children,
    label,
}: {
    children: ReactNode;
    label: string;
}): ReactNode {
    const bar = useRef<View>(null);
    useEffect(() => {
        inheritFocus(bar.current);
    }, []);
    return (
        <View
            aria-label={label}
            ref={bar}
            role="group"
            style={styles.bar}
            tabIndex={-1}
        >
            {children}
        </View>
    );
}

/** The part of a bar that lies where the text field was. */
export function Well({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.well}>{children}</View>;
}

const styles = StyleSheet.create({
    bar: { alignItems: "center", flexDirection: "row", gap: space.xs },
    well: {
        backgroundColor: colors.field,
        flex: 1,
        justifyContent: "center",
    },
});
