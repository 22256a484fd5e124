import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "../../components";
import { size, space } from "../../theme";
import { words } from "../../words";

interface Props {
    /** Stands at the end. */
    children?: ReactNode;
    onClose: () => void;
    subtitle?: string;
    title: string;
}

/** The top of a black stage: the way out, and what is being shown. */
export function StageHeader({
    children,
    onClose,
    subtitle,
    title,
}: Props): ReactNode {
    return (
        <View style={styles.bar}>
            <IconButton
                icon="close"
                label={words.common.close}
                onPress={onClose}
                variant="outlined"
            />
            <View style={styles.words}>
                <Text numberOfLines={1} role="heading" variant="strong">
                    {title}
                </Text>
                {subtitle ? (
                    <Text numberOfLines={1} variant="secondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        minHeight: size.header + space.xs,
        paddingLeft: space.sm,
        paddingRight: space.gutter,
    },
    words: { flex: 1 },
});
