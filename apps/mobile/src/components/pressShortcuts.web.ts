import type { PressActions } from "./pressShortcuts";
import type { KeyboardEvent, MouseEvent } from "react";

export function pressShortcuts({
    onLongPress,
    onToggle,
}: PressActions): object {
    return {
        // The keyboard's menu key arrives here too. A touch is handled already, as a long press.
        onContextMenu: (event: MouseEvent) => {
            if (!onLongPress || event.defaultPrevented) return;
            event.preventDefault();
            onLongPress();
        },
        onKeyDown: (event: KeyboardEvent) => {
            if (!onToggle || event.key !== " ") return;
            event.preventDefault();
            onToggle();
        },
    };
}
