import type { RefObject } from "react";

import { useEffect, useEffectEvent, useState } from "react";

const tabStops =
    ':is(a[href], button, input, textarea, [tabindex]):not([tabindex="-1"], [disabled])';

export function useModalFocus(
    frame: RefObject<HTMLElement | null>,
    onTop: boolean,
    onClose: () => void,
): void {
    const close = useEffectEvent(onClose);
    const [opener] = useState(() => document.activeElement);

    useEffect(() => {
        if (!frame.current?.contains(document.activeElement))
            frame.current?.focus({ preventScroll: true });
        return () => {
            // The chosen action may have sent the focus somewhere better.
            const lost = document.activeElement === document.body;
            if (lost && opener instanceof HTMLElement)
                opener.focus({ preventScroll: true });
        };
    }, [frame, opener]);

    useEffect(() => {
        if (!onTop) return;
        const onKeyDown = (event: KeyboardEvent): void => {
            if (event.key === "Tab" && frame.current)
                keepFocusInside(frame.current, event);
            if (event.key !== "Escape" || event.isComposing) return;
            event.stopPropagation();
            close();
        };
        // Text inputs stop their key events, so listen on the way down.
        document.addEventListener("keydown", onKeyDown, true);
        return () => {
            document.removeEventListener("keydown", onKeyDown, true);
        };
    }, [frame, onTop]);
}

function keepFocusInside(frame: HTMLElement, event: KeyboardEvent): void {
    const stops = [...frame.querySelectorAll<HTMLElement>(tabStops)];
    if (event.shiftKey) stops.reverse();
    const focused = document.activeElement;
    const inside = focused !== frame && frame.contains(focused);
    if (inside && focused !== stops.at(-1)) return;
    event.preventDefault();
    stops[0]?.focus();
}
