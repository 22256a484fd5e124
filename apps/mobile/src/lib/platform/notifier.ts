import type { Alert, Notifier } from "@care-chat/core";
import type {
    Event,
    Notification,
    NotificationSettings,
} from "@notifee/react-native";

import { attempt } from "@care-chat/core";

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
import {
    $alertPermission,
    $isSavingBattery,
    $tappedChatId,
} from "./alertState";
import { $foreground } from "./system";

const kinds: Alert["kind"][] = ["message", "notSent"];
const androidLook = {
    color: colors.accent,
    pressAction: { id: "default" },
    smallIcon: "notification_icon",
    visibility: AndroidVisibility.PRIVATE,
};

const isAndroid = Platform.OS === "android";
let isRunning = false;
let isFirstSession = true;

// Notifee wants these before any screen exists. The service has no work but to keep the app alive.
notifee.registerForegroundService(() => new Promise(() => undefined));
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
});
$foreground.listen((isForeground) => {
    if (!isForeground) return;
    // The user may come back from the system's settings.
    void notifee.getNotificationSettings().then(notePermission);
    // Android ends the service without a word when it runs short of memory.
    void attempt(stayConnected);
});

export async function askForAlerts(): Promise<void> {
    notePermission(await notifee.requestPermission());
}

export const openBatterySettings = isAndroid
    ? () => notifee.openBatteryOptimizationSettings()
    : null;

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
        // On Android, a tap that launched the app raises no event. It is not for whoever signs in later.
        if (isAndroid && isFirstSession)
            noteTap((await notifee.getInitialNotification())?.notification);
        await attempt(stayConnected);
        await askForAlerts();
    },
    async stop() {
        isRunning = false;
        isFirstSession = false;
        $tappedChatId.set(null);
        await notifee.stopForegroundService();
        await notifee.cancelAllNotifications();
    },
};

async function stayConnected(): Promise<void> {
    // Android refuses to start a service from the background, where swiping an alert away can launch the app.
    if (!isAndroid || !isRunning || !$foreground.get()) return;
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
    $isSavingBattery.set(await notifee.isBatteryOptimizationEnabled());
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
