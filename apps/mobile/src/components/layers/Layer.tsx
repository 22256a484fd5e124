import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { NavigationContext } from "@react-navigation/native";
import { atom } from "nanostores";
import {
    use,
    useCallback,
    useId,
    useLayoutEffect,
    useRef,
    useSyncExternalStore,
} from "react";
import { StyleSheet, View } from "react-native";

import { KeyboardSpace } from "../KeyboardSpace";
import { useModalFocus } from "./useModalFocus";

interface LayerProps {
    children: ReactNode;
    label: string;
    /** Escape, Android's Back and VoiceOver's scrub call this. */
    onClose: () => void;
    role?: "alertdialog" | "dialog";
}

// In order of opening, which is the order of stacking.
const $layers = atom<ReadonlyMap<string, LayerProps>>(new Map());

/**
 * Shows its children over the whole window while it is mounted. It is no native
 * modal, since iOS can show neither a picker nor a second modal beside one.
 */
export function Layer(props: LayerProps): ReactNode {
    // An alert or a share can open another screen, which a layer left open must not cover.
    const screen = use(NavigationContext);
    const isInFront = useSyncExternalStore(
        useCallback(
            (onChange: () => void) => {
                const stops = [
                    screen?.addListener("focus", onChange),
                    screen?.addListener("blur", onChange),
                ];
                return () => {
                    for (const stop of stops) stop?.();
                };
            },
            [screen],
        ),
        () => screen?.isFocused() ?? true,
    );
    return isInFront && <ShownLayer {...props} />;
}

function ShownLayer(props: LayerProps): null {
    const id = useId();
    // A layout effect reaches the host within the same keystroke, so fields lose no input.
    useLayoutEffect(() => {
        $layers.set(new Map($layers.get()).set(id, props));
    }, [id, props]);
    useLayoutEffect(
        () => () => {
            const rest = new Map($layers.get());
            rest.delete(id);
            $layers.set(rest);
        },
        [id],
    );
    return null;
}

export function LayerHost({ children }: { children: ReactNode }): ReactNode {
    const layers = [...useStore($layers)];
    return (
        <>
            <View
                aria-hidden={layers.length > 0}
                collapsable={false}
                style={styles.fill}
            >
                {children}
            </View>
            {layers.map(([id, layer], index) => (
                <OpenLayer
                    key={id}
                    onTop={index === layers.length - 1}
                    {...layer}
                />
            ))}
        </>
    );
}

function OpenLayer({
    children,
    label,
    onClose,
    onTop,
    role = "dialog",
}: LayerProps & { onTop: boolean }): ReactNode {
    const frame = useRef<View>(null);
    useModalFocus(frame, onTop, onClose);
    return (
        <View
            aria-hidden={!onTop}
            aria-label={label}
            aria-modal={onTop}
            onAccessibilityEscape={onClose}
            ref={frame}
            role={role}
            style={StyleSheet.absoluteFill}
            tabIndex={-1}
        >
            <KeyboardSpace>
                <View style={styles.fill}>{children}</View>
            </KeyboardSpace>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
