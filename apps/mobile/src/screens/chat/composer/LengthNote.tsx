import type { ReactNode } from "react";

import { codePointCount, limits } from "@care-chat/protocol";

import { StyleSheet, View } from "react-native";

import { Counter, Notice } from "../../../components";
import { space } from "../../../theme";
import { words } from "../../../words";

export function isTooLong(text: string): boolean {
    return codePointCount(text) > limits.textLength;
}

/** A counter near the limit and a warning past it. The text is never cut. */
export function LengthNote({ text }: { text: string }): ReactNode {
    const counter = <Counter limit={limits.textLength} text={text} />;
    return isTooLong(text) ? (
        <View style={styles.warning}>
            <Notice text={words.chat.composer.tooLong} tone="warning">
                {counter}
            </Notice>
        </View>
    ) : (
        <View style={styles.counter}>{counter}</View>
    );
}

const styles = StyleSheet.create({
    counter: { alignItems: "flex-end", paddingHorizontal: 6 },
    warning: { paddingBottom: space.sm, paddingHorizontal: 2 },
});
