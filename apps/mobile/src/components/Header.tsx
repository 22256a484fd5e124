import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { goBack } from "../navigation/actions";
import { colors, largeTextScale, size, space } from "../theme";
import { words } from "../words";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
    /** Icon buttons at the end. */
    actions?: ReactNode;
    /** Before the title, such as an avatar. */
    leading?: ReactNode;
    /** Leaves the screen unless set; null hides the arrow. */
    onBack?: (() => void) | null;
    onPress?: (() => void) | undefined;
    /** Says what a tap on the title does. */
    pressLabel?: string;
    subtitle?: null | string | undefined;
    title: string;
}

export function Header({
    actions,
    leading,
    onBack = goBack,
    onPress,
    pressLabel,
    subtitle,
    title,
}: Props): ReactNode {
    const heading = (
        <>
            {leading}
            <View style={styles.words}>
                <Text
                    maxFontSizeMultiplier={largeTextScale}
                    numberOfLines={1}
                    role="heading"
                    variant="strong"
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text
                        maxFontSizeMultiplier={largeTextScale}
                        numberOfLines={1}
                        variant="secondary"
                    >
                        {subtitle}
                    </Text>
                ) : null}
            </View>
        </>
    );
    return (
        <View style={[styles.bar, !onBack && styles.inset]}>
            {onBack && (
                <IconButton
                    icon="chevron-back"
                    label={words.common.back}
                    onPress={onBack}
                />
            )}
            {onPress ? (
                <Touchable
                    label={pressLabel}
                    onPress={onPress}
                    style={styles.heading}
                >
                    {heading}
                </Touchable>
            ) : (
                <View style={styles.heading}>{heading}</View>
            )}
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        alignItems: "center",
        borderBottomColor: colors.border,
        borderBottomWidth: 1,
        flexDirection: "row",
        minHeight: size.header + 1,
        paddingHorizontal: space.xs,
    },
    heading: { alignItems: "center", flex: 1, flexDirection: "row", gap: 10 },
    inset: { paddingLeft: space.gutter },
    words: { flex: 1, paddingVertical: space.xs },
});
