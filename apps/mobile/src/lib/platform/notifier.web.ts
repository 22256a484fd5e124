import type { Alert, Notifier } from "@care-chat/core";

import { words } from "../../words";
import { $alertPermission, $tappedChatId } from "./alertState";

type Banners = Partial<Record<Alert["kind"], Notification>>;

/** Every chat with an alert, whether or not the browser showed a banner for it. */
const alerted = new Map<string, Banners>();

// The user may come back from the browser's settings.
window.addEventListener("focus", notePermission);

/** Browsers only ask in answer to a click. */
export async function askForAlerts(): Promise<void> {
    await Notification.requestPermission();
    notePermission();
}

export const notifier: Notifier = {
    dismiss(conversationId) {
        clear([conversationId]);
        return Promise.resolve();
    },
    show({ conversationId, kind, text }) {
        const banners = alerted.get(conversationId) ?? {};
        alerted.set(conversationId, banners);
        showCountInTitle();
        if (notePermission() === "granted") {
            banners[kind]?.close();
            const banner = new Notification(text);
            banner.onclick = () => {
                window.focus();
                banner.close();
                $tappedChatId.set(conversationId);
            };
            banners[kind] = banner;
        }
        return Promise.resolve();
    },
    start() {
        notePermission();
        return Promise.resolve();
    },
    stop() {
        clear([...alerted.keys()]);
        return Promise.resolve();
    },
};

function clear(conversationIds: string[]): void {
    for (const id of conversationIds) {
        for (const banner of Object.values(alerted.get(id) ?? {}))
            banner.close();
        alerted.delete(id);
    }
    showCountInTitle();
}

function showCountInTitle(): void {
    document.title = words.notifications.tabTitle(alerted.size);
}

function notePermission(): NotificationPermission {
    // Safari on an iPhone has no such API in a tab.
    const permission =
        "Notification" in window ? Notification.permission : "denied";
    $alertPermission.set(permission === "default" ? "unasked" : permission);
    return permission;
}
