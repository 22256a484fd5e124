import type { Unsubscribe } from "@care-chat/core";

import { atom } from "nanostores";

export const kind = "web";
export const defaultServerUrl = location.origin;

/** Without HTTPS, or localhost, a browser withholds its cryptography. */
export const { isSecureContext } = window;

export const $foreground = atom(!document.hidden);
document.addEventListener("visibilitychange", () => {
    $foreground.set(!document.hidden);
});

export function onNetworkChange(
    listener: (hasNetwork: boolean) => void,
): Unsubscribe {
    const report = (): void => {
        listener(navigator.onLine);
    };
    window.addEventListener("online", report);
    window.addEventListener("offline", report);
    return () => {
        window.removeEventListener("online", report);
        window.removeEventListener("offline", report);
    };
}
