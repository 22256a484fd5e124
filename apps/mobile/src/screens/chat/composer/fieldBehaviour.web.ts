import type { KeyActions } from "./fieldBehaviour";
import type { KeyboardEvent } from "react";

export const focusesOnOpening = matchMedia("(pointer: fine)").matches;

export const growing = { fieldSizing: "content" };

/** Safari ends a composition before the key that ends it, and marks that key only so. */
const composingKeyCode = 229;

export function keyHandlers(actions: KeyActions): object {
    return {
        onKeyPress: (event: KeyboardEvent) => {
            const action = actions[event.key];
            const isComposing =
                event.nativeEvent.isComposing ||
                // eslint-disable-next-line @typescript-eslint/no-deprecated -- nothing has replaced it for this
                event.keyCode === composingKeyCode;
            if (!action || event.shiftKey || isComposing) return;
            event.preventDefault();
            action();
        },
        rows: 1,
    };
}
