import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { space } from "../theme";
import { Text } from "./Text";

interface Props {
    children?: ReactNode;
    /** Stands opposite the title, such as a count. */
    detail?: string | undefined;
    footnote?: string | undefined;
    title: string;
}

export function Section({
    children,
    detail,
    footnote,
    title,
}: Props): ReactNode {
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <Text aria-level={2} role="heading" variant="label">
                    {title}
                </Text>
                {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
            {children}
            {footnote ? <Text variant="secondary">{footnote}</Text> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        columnGap: space.sm,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
    section: { gap: space.sm },
});
