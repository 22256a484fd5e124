import type { ColorName } from "../theme";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors } from "../theme";

const stroke = 2;
const corners = [
    { borderLeftWidth: stroke, borderTopWidth: stroke, left: 0, top: 0 },
    { borderRightWidth: stroke, borderTopWidth: stroke, right: 0, top: 0 },
    { borderBottomWidth: stroke, borderLeftWidth: stroke, bottom: 0, left: 0 },
    {
        borderBottomWidth: stroke,
        borderRightWidth: stroke,
        bottom: 0,
        right: 0,
    },
];

/** Marks the four corners of its parent, over the parent's outline. */
export function Brackets({ color }: { color: ColorName }): ReactNode {
    return (
        <View style={styles.frame}>
            {corners.map((corner, index) => (
                <View
                    key={index}
                    style={[
                        styles.mark,
                        corner,
                        { borderColor: colors[color] },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { inset: -1, pointerEvents: "none", position: "absolute" },
    mark: { height: 9, position: "absolute", width: 9 },
});
