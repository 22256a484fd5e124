import type { Unsubscribe } from "@care-chat/core";

import { atom } from "nanostores";

export const kind = "web";
export const defaultServerUrl = location.origin;

/** Without HTTPS, or localhost, a browser withholds its cryptography. */
export const { isSecureContext } = window;

// A window behind another program is not hidden, but nobody reads it.
const isInFront = (): boolean => !document.hidden && document.hasFocus();
export const $foreground = atom(isInFront());
for (const [target, event] of [
    [document, "visibilitychange"],
    [window, "focus"],
    [window, "blur"],
] as const)
    target.addEventListener(event, () => {
        $foreground.set(isInFront());
    });

export function onNetworkChange(listener: () => void): Unsubscribe {
    window.addEventListener("online", listener);
    window.addEventListener("offline", listener);
    return () => {
        window.removeEventListener("online", listener);
        window.removeEventListener("offline", listener);
    };
}
