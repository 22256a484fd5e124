import type { Alert, Notifier } from "@care-chat/core";
import type {
    Event,
    Notification,
    NotificationSettings,
} from "@notifee/react-native";

import notifee, {
    AndroidForegroundServiceType,
    AndroidImportance,
    AndroidVisibility,
    AuthorizationStatus,
    EventType,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { colors } from "../../theme";
import { words } from "../../words";
import { $alertPermission, $tappedChatId } from "./alertState";
import { $foreground } from "./system";

const kinds: Alert["kind"][] = ["message", "notSent"];
const androidLook = {
    color: colors.accent,
    pressAction: { id: "default" },
    smallIcon: "notification_icon",
    visibility: AndroidVisibility.PRIVATE,
};

let isRunning = false;

// Notifee wants these before any screen exists. The service has no work but to keep the app alive.
notifee.registerForegroundService(() => new Promise(() => undefined));
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
});
// The user may come back from the system's settings.
$foreground.listen(() => {
    void notifee.getNotificationSettings().then(notePermission);
});

export async function askForAlerts(): Promise<void> {
    notePermission(await notifee.requestPermission());
}

export const notifier: Notifier = {
    async dismiss(conversationId) {
        await notifee.cancelDisplayedNotifications(
            kinds.map((kind) => `${kind}.${conversationId}`),
        );
    },
    async show({ conversationId, kind, text }) {
        const channelId = await notifee.createChannel({
            id: "messages",
            importance: AndroidImportance.HIGH,
            name: words.notifications.messageChannel,
            sound: "default",
        });
        await displayWhileRunning({
            android: { ...androidLook, channelId, showTimestamp: true },
            body: text,
            data: { conversationId },
            id: `${kind}.${conversationId}`,
            ios: { sound: "default", threadId: conversationId },
        });
    },
    async start() {
        isRunning = true;
        if (Platform.OS === "android") await stayConnected();
        await askForAlerts();
    },
    async stop() {
        isRunning = false;
        $tappedChatId.set(null);
        await notifee.stopForegroundService();
        await notifee.cancelAllNotifications();
    },
};

async function stayConnected(): Promise<void> {
    // On Android, a tap that launched the app raises no event.
    noteTap((await notifee.getInitialNotification())?.notification);
    const channelId = await notifee.createChannel({
        id: "connection",
        importance: AndroidImportance.LOW,
        name: words.notifications.connectionChannel,
    });
    await displayWhileRunning({
        android: {
            ...androidLook,
            asForegroundService: true,
            channelId,
            foregroundServiceTypes: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
            ],
            ongoing: true,
        },
        body: words.notifications.listening,
        id: "connection",
    });
}

/** A sign-out can overtake the steps before this one. */
async function displayWhileRunning(notification: Notification): Promise<void> {
    if (isRunning) await notifee.displayNotification(notification);
}

function handleEvent({ detail, type }: Event): void {
    if (type === EventType.PRESS) noteTap(detail.notification);
}

function noteTap(notification: Notification | undefined): void {
    const conversationId = notification?.data?.["conversationId"];
    if (typeof conversationId === "string") $tappedChatId.set(conversationId);
}

function notePermission({ authorizationStatus }: NotificationSettings): void {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
        $alertPermission.set("unasked");
    else
        $alertPermission.set(
            authorizationStatus === AuthorizationStatus.DENIED
                ? "denied"
                : "granted",
        );
}
