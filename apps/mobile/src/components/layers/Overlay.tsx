import type { ReactNode } from "react";

import { atom } from "nanostores";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors } from "../../theme";
import { Layer } from "./Layer";

interface Props {
    children: ReactNode;
    label: string;
    onClose: () => void;
}

export const $openOverlays = atom(0);

/** A black stage over the whole window, for as long as it is mounted. */
export function Overlay({ children, ...layer }: Props): ReactNode {
    useEffect(() => {
        $openOverlays.set($openOverlays.get() + 1);
        return () => {
            $openOverlays.set($openOverlays.get() - 1);
        };
    }, []);

    return (
        <Layer {...layer}>
            <SafeAreaView style={styles.stage}>{children}</SafeAreaView>
        </Layer>
    );
}

const styles = StyleSheet.create({
    stage: { backgroundColor: colors.black, flex: 1 },
});
