import type { KeyboardEvent, MouseEvent, SyntheticEvent } from "react";
import type { View } from "react-native";

const directions: Partial<Record<string, -1 | 1>> = {
    ArrowDown: -1,
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: 1,
};

function preventDefault(event: SyntheticEvent): void {
    event.preventDefault();
}

export function activationProps(onActivate: () => void): object {
    return {
        // A click that counts no presses came from the keyboard or a screen reader.
        onClick: ({ detail }: MouseEvent) => {
            if (detail === 0) onActivate();
        },
        onContextMenu: preventDefault,
        // The click that follows a tap would land on whatever has taken this control's place.
        onTouchEnd: preventDefault,
    };
}

export function steppingProps(onStep: (direction: -1 | 1) => void): object {
    return {
        onKeyDown: (event: KeyboardEvent) => {
            const direction = directions[event.key];
            if (!direction) return;
            event.preventDefault();
            onStep(direction);
        },
    };
}

export function inheritFocus(view: null | View): void {
    const { activeElement, body } = document;
    if (activeElement === body || activeElement?.getClientRects().length === 0)
        view?.focus();
}
