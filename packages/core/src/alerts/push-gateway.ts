import type { Unsubscribe } from "../platform";
import type { DevicePlatform } from "@care-chat/protocol";

import { createNanoEvents } from "nanoevents";

/** Says who wrote, never what. */
export interface PushNotification {
    conversationId: string;
    isReminder?: boolean;
    senderName: string | undefined;
}

export interface PushGateway {
    onNotification: (
        handler: (notification: PushNotification) => void,
    ) => Unsubscribe;
    register: (deviceId: string, platform: DevicePlatform) => Promise<void>;
    unregister: () => Promise<void>;
}

/** Records its registration in memory, and delivers what it is told to while registered. */
export class LocalPushGateway implements PushGateway {
    registration: null | { deviceId: string; platform: DevicePlatform } = null;

    private readonly events = createNanoEvents<{
        notification: (notification: PushNotification) => void;
    }>();

    register(deviceId: string, platform: DevicePlatform): Promise<void> {
        this.registration = { deviceId, platform };
        return Promise.resolve();
    }

    unregister(): Promise<void> {
        this.registration = null;
        return Promise.resolve();
    }

    onNotification(
        handler: (notification: PushNotification) => void,
    ): Unsubscribe {
        return this.events.on("notification", handler);
    }

    fire(notification: PushNotification): void {
        if (this.registration) this.events.emit("notification", notification);
    }
}
