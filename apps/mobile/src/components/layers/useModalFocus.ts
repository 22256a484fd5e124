import type { RefObject } from "react";
import type { View } from "react-native";

import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { AccessibilityInfo, BackHandler, Keyboard } from "react-native";

/** Gives a layer the user's attention, and lets the system's way back close the top one. */
export function useModalFocus(
    frame: RefObject<null | View>,
    onTop: boolean,
    onClose: () => void,
): void {
    const close = useEffectEvent(onClose);

    useLayoutEffect(() => {
        Keyboard.dismiss();
        if (frame.current)
            AccessibilityInfo.sendAccessibilityEvent(frame.current, "focus");
    }, [frame]);

    useEffect(() => {
        if (!onTop) return;
        const listener = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                close();
                return true;
            },
        );
        return () => {
            listener.remove();
        };
    }, [onTop]);
}
