import type { Tone } from "../Notice";
import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { atom } from "nanostores";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { motion, size, space } from "../../theme";
import { Notice } from "../Notice";

const $toast = atom<null | { text: string; tone: Tone }>(null);

/** Shows a short message above everything else, in place of the one before. */
export function toast(text: string, tone: Tone = "info"): void {
    $toast.set({ text, tone });
}

function clear(): void {
    $toast.set(null);
}

export function ToastHost(): ReactNode {
    const shown = useStore($toast);
    const { top } = useSafeAreaInsets();
    useEffect(() => clear, []);
    useEffect(() => {
        if (!shown) return;
        const timer = setTimeout(clear, motion.toastMs);
        return () => {
            clearTimeout(timer);
        };
    }, [shown]);
    return (
        <View
            aria-live="polite"
            style={[styles.stage, { top: top + size.header + space.sm }]}
        >
            <View style={styles.card}>{shown && <Notice {...shown} />}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { maxWidth: size.dialog },
    stage: {
        alignItems: "center",
        left: space.gutter,
        pointerEvents: "none",
        position: "absolute",
        right: space.gutter,
    },
});
