export interface PressActions {
    onLongPress: (() => void) | undefined;
    /** Set for a checkbox or a switch. */
    onToggle: (() => void) | undefined;
}

/** Other ways than a finger to the same actions: on a phone, the screen reader's. */
export function pressShortcuts({ onLongPress }: PressActions): object {
    return onLongPress
        ? {
              accessibilityActions: [{ name: "longpress" }],
              onAccessibilityAction: onLongPress,
          }
        : {};
}
