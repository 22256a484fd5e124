import type { ReactNode } from "react";

import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, mark, size, space } from "../../theme";

export function Mark(): ReactNode {
    return (
        <View aria-hidden style={{ marginBottom: space.sm }}>
            <Svg height={size.header} viewBox="0 0 24 24" width={size.header}>
                <Path d={mark.brackets} fill="none" stroke={colors.accent} />
                <Path d={mark.bubble} fill={colors.text} />
                <Path d={mark.heart} fill={colors.accent} />
            </Svg>
        </View>
    );
}
