import type { IconName } from "../Icon";
import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { atom } from "nanostores";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radius, size, space } from "../../theme";
import { words } from "../../words";
import { Button } from "../Button";
import { Text } from "../Text";
import { Backdrop } from "./Backdrop";
import { Layer } from "./Layer";

interface Question {
    /** Null for a plain message with one button. */
    cancelLabel?: null | string;
    /** A verb that says what will happen. */
    confirmLabel: string;
    destructive?: boolean;
    icon?: IconName;
    message: string;
    title: string;
}

const $asked = atom<null | (Question & { answer: (yes: boolean) => void })>(
    null,
);

/** Resolves to true only if the user chose the confirming button. */
export function confirm(question: Question): Promise<boolean> {
    decline();
    return new Promise((resolve) => {
        $asked.set({
            ...question,
            answer: (yes) => {
                $asked.set(null);
                resolve(yes);
            },
        });
    });
}

function decline(): void {
    $asked.get()?.answer(false);
}

export function ConfirmHost(): ReactNode {
    const asked = useStore($asked);
    useEffect(() => decline, []);
    if (!asked) return null;
    const { cancelLabel = words.common.cancel, destructive } = asked;
    return (
        <Layer label={asked.title} onClose={decline} role="alertdialog">
            <View style={styles.stage}>
                <Backdrop onPress={decline} />
                <ScrollView
                    contentContainerStyle={styles.content}
                    style={styles.card}
                >
                    <Text role="heading" variant="title">
                        {asked.title}
                    </Text>
                    <Text color="textSoft" style={styles.message}>
                        {asked.message}
                    </Text>
                    <Button
                        icon={
                            asked.icon ??
                            (destructive ? "trash-outline" : undefined)
                        }
                        label={asked.confirmLabel}
                        onPress={() => {
                            asked.answer(true);
                        }}
                        variant={destructive ? "destructive" : "main"}
                    />
                    {cancelLabel !== null && (
                        <Button
                            label={cancelLabel}
                            onPress={decline}
                            variant="secondary"
                        />
                    )}
                </ScrollView>
            </View>
        </Layer>
    );
}

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.menu,
        borderColor: colors.outline,
        borderRadius: radius.menu,
        borderWidth: 1,
        flexGrow: 0,
        maxWidth: size.dialog,
        width: "100%",
    },
    content: { gap: 10, padding: space.lg },
    message: { marginBottom: space.sm },
    stage: {
        alignItems: "center",
        flex: 1,
        justifyContent: "center",
        padding: space.xl,
    },
});
