import type { AccessibilityActionEvent, View } from "react-native";

import { AccessibilityInfo } from "react-native";

/** Props for a control that gestures drive, so that a screen reader can still activate it. */
export function activationProps(onActivate: () => void): object {
    return {
        accessibilityActions: [{ name: "activate" }],
        onAccessibilityAction: onActivate,
    };
}

/** Props that move a slider by one step, back (-1) or on (1), without dragging. */
export function steppingProps(onStep: (direction: -1 | 1) => void): object {
    return {
        accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
            onStep(nativeEvent.actionName === "increment" ? 1 : -1);
        },
    };
}

/** For a view that has replaced the control which had the focus. */
export function inheritFocus(view: null | View): void {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
