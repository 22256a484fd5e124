import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { IconButton, Screen, Text } from "../../components";
import { goBack } from "../../navigation/actions";
import { size, space } from "../../theme";
import { words } from "../../words";
import { WaitingShare } from "../share/WaitingShare";

interface Props {
    canGoBack?: boolean;
    children: ReactNode;
    headline: string;
    hint?: string | undefined;
    label?: string | undefined;
    /** Above the headline. */
    picture?: ReactNode;
    wide?: boolean;
}

/** The frame of every signed-out screen. */
export function AuthScreen({
    canGoBack = false,
    children,
    headline,
    hint,
    label = words.common.appName,
    picture,
    wide = false,
}: Props): ReactNode {
    const back = (
        <IconButton
            icon="chevron-back"
            label={words.common.back}
            onPress={goBack}
            style={styles.back}
        />
    );
    return (
        <Screen discs header={canGoBack && back}>
            <View style={[styles.column, !wide && styles.narrow]}>
                <View style={styles.heading}>
                    {picture}
                    <Text color="accentText" variant="label">
                        {label}
                    </Text>
                    <Text role="heading" variant="headline">
                        {headline}
                    </Text>
                    {hint ? <Text color="textMuted">{hint}</Text> : null}
                </View>
                <WaitingShare />
                {children}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    back: { alignSelf: "flex-start", margin: space.xs },
    column: {
        alignSelf: "center",
        flexGrow: 1,
        gap: space.lg,
        justifyContent: "center",
        padding: space.xl - space.gutter,
        width: "100%",
    },
    heading: { gap: space.sm, marginBottom: space.sm },
    narrow: { maxWidth: size.dialog },
});
