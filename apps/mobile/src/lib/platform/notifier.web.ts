import type { Alert, Notifier } from "@care-chat/core";

import { words } from "../../words";
import { askWorker, serviceWorker } from "../serviceWorker.web";
import { $alertPermission, $tappedChatId } from "./alertState";

/** Every chat with an alert, whether or not the browser showed a banner for it. */
const alerted = new Set<string>();
let lastChange: Promise<unknown> = Promise.resolve();

// The user may come back from the browser's settings.
window.addEventListener("focus", notePermission);

/** Browsers only ask in answer to a click. */
export async function askForAlerts(): Promise<void> {
    await Notification.requestPermission();
    notePermission();
}

export const openBatterySettings = null;

export const notifier: Notifier = {
    dismiss(conversationId) {
        alerted.delete(conversationId);
        return change(() => closeBanners(conversationId));
    },

    show(alert) {
        alerted.add(alert.conversationId);
        return change(() => showBanner(alert));
    },

    async start() {
        notePermission();
        await serviceWorker();
        navigator.serviceWorker.onmessage = ({
            data,
        }: MessageEvent<string>) => {
            $tappedChatId.set(data);
        };
    },

    async stop() {
        alerted.clear();
        await change(() => closeBanners());
        $tappedChatId.set(null);
    },
};

/** One after the other, so that no banner appears after the sign-out that should have closed it. */
function change(banners: () => Promise<void>): Promise<void> {
    document.title = words.notifications.tabTitle(alerted.size);
    return (lastChange = lastChange.then(banners, banners));
}

/** Through the service worker, as Chrome on Android refuses `new Notification`. */
async function showBanner({
    conversationId,
    kind,
    text,
}: Alert): Promise<void> {
    if (notePermission() !== "granted") return;
    const options = {
        data: { conversationId, pageId: await askWorker<string>("pageId") },
        icon: "/icon-192.png",
        renotify: true,
        tag: `${conversationId}.${kind}`,
    };
    await (await serviceWorker()).showNotification(text, options);
}

async function closeBanners(conversationId = ""): Promise<void> {
    for (const banner of await (await serviceWorker()).getNotifications())
        if (banner.tag.startsWith(conversationId)) banner.close();
}

function notePermission(): NotificationPermission {
    // Safari on an iPhone has no such API in a tab.
    const permission =
        "Notification" in window ? Notification.permission : "denied";
    $alertPermission.set(permission === "default" ? "unasked" : permission);
    return permission;
}
