import type { ReactNode } from "react";

import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, space } from "../theme";
import { words } from "../words";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function EmptyState({
    children,
    hint,
    title,
}: {
    /** A button for what to do next. */
    children?: ReactNode;
    hint: string;
    title?: string;
}): ReactNode {
    return (
        <View style={styles.box}>
            {title ? (
                <Text centered color="textSoft" variant="label">
                    {title}
                </Text>
            ) : null}
            <Text centered color="textMuted">
                {hint}
            </Text>
            {children}
        </View>
    );
}

export function LoadingState(): ReactNode {
    return (
        <ActivityIndicator
            aria-label={words.common.loading}
            color={colors.textMuted}
            style={styles.spinner}
        />
    );
}

export function ErrorState({
    message,
    onRetry,
}: {
    message: string;
    onRetry?: (() => void) | undefined;
}): ReactNode {
    return (
        <View style={styles.box}>
            <Icon color="warningText" name="warning-outline" />
            <Text centered color="warningText" variant="label">
                {words.common.loadFailed}
            </Text>
            <Text centered color="textMuted" role="alert">
                {message}
            </Text>
            {onRetry && (
                <Button
                    label={words.common.tryAgain}
                    onPress={onRetry}
                    variant="secondary"
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: "center",
        borderColor: colors.outline,
        borderWidth: 1,
        gap: space.md,
        padding: space.xl,
    },
    spinner: { flexGrow: 1, padding: space.xl },
});
