import type { Size } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** Takes the free space, and centres in it what `children` makes of its size. */
export function Measured({
    children,
}: {
    children: (size: Size) => ReactNode;
}): ReactNode {
    const [size, setSize] = useState<Size>({ height: 0, width: 0 });
    return (
        <View
            onLayout={({ nativeEvent: { layout } }) => {
                setSize({ height: layout.height, width: layout.width });
            }}
            style={styles.space}
        >
            <View style={styles.centre}>
                {size.width > 0 && size.height > 0 && children(size)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    centre: {
        alignItems: "center",
        inset: 0,
        justifyContent: "center",
        position: "absolute",
    },
    space: { flex: 1, overflow: "hidden" },
});
