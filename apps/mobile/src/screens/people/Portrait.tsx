import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Text } from "../../components";
import { space } from "../../theme";

export const portraitSize = 80;

interface Props {
    avatar: ReactNode;
    children?: ReactNode;
    details: (null | string | undefined)[];
    name: string;
}

/** Opens a screen about one person or group. Nothing in it is cut short. */
export function Portrait({
    avatar,
    children,
    details,
    name,
}: Props): ReactNode {
    return (
        <View style={styles.portrait}>
            <View style={styles.avatar}>{avatar}</View>
            <Text centered selectable variant="title">
                {name}
            </Text>
            {details.filter(Boolean).map((detail, index) => (
                <Text centered key={index} selectable variant="secondary">
                    {detail}
                </Text>
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignSelf: "center", marginBottom: space.sm },
    portrait: { gap: space.xs, paddingTop: space.sm },
});
