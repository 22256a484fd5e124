import type { Context } from "../context";
import type { ChatList } from "../conversations/chat-list";
import type { Reading } from "../conversations/reading";
import type { Account } from "../members/account";
import type { Directory } from "../members/directory";
import type { Outbox } from "../outbox/outbox";
import type { Alert } from "../platform";
import type { PushGateway, PushNotification } from "./push-gateway";

import { sharedWords } from "@care-chat/protocol";

import { attempt } from "../result";
import { LivePushGateway } from "./live-gateway";

const words = sharedWords.alerts;
/** A stalled notifier must not hold up the wipe at sign-out. */
const stopLimitMs = 1000;

interface Sources {
    account: Account;
    chats: ChatList;
    directory: Directory;
    outbox: Outbox;
    reading: Reading;
}

/** Decides which notifications the user is shown. Alerts are a courtesy: their failure never stops messaging. */
export class Alerts {
    private readonly context: Context;
    private readonly deviceId: string;
    private readonly gateway: PushGateway;
    private readonly sources: Sources;

    constructor(context: Context, sources: Sources, deviceId: string) {
        const { lifetime, platform } = context;
        this.context = context;
        this.deviceId = deviceId;
        this.gateway =
            platform.pushGateway ?? new LivePushGateway(context, sources);
        this.sources = sources;
        lifetime.own(
            this.gateway.onNotification((notification) => {
                this.announce(notification);
            }),
        );
        sources.account.$me.listen(() => {
            this.register();
        });
        sources.outbox.events.on("failed", ({ conversationId }) => {
            this.show({ conversationId, kind: "notSent", text: words.notSent });
        });
        sources.chats.events.on(
            "changed",
            ({ id, lastReadSeq, unreadCount }, before) => {
                if (
                    before &&
                    lastReadSeq > before.lastReadSeq &&
                    unreadCount === 0
                )
                    this.dismiss(id);
            },
        );
        sources.reading.events.on("lookedAt", (id) => {
            this.dismiss(id);
        });
        sources.chats.events.on("dropped", (id) => {
            this.dismiss(id);
        });
        void attempt(platform.notifier.start);
    }

    register(): void {
        this.context.background.run("device", () =>
            this.gateway.register(this.deviceId, this.context.platform.kind),
        );
    }

    async stop(): Promise<void> {
        // Not awaited, as signing out works offline. Ending the session removes the registration too.
        void attempt(() => this.gateway.unregister());
        await Promise.race([
            attempt(this.context.platform.notifier.stop),
            new Promise<void>((resolve) => setTimeout(resolve, stopLimitMs)),
        ]);
    }

    private announce({
        conversationId,
        isReminder,
        senderName = words.unknownSender,
    }: PushNotification): void {
        const chat = this.sources.chats.get(conversationId);
        const { alertsForDirect, alertsForGroups } =
            this.sources.account.$me.get();
        if (
            !chat ||
            chat.muted ||
            !(chat.type === "direct" ? alertsForDirect : alertsForGroups)
        )
            return;
        const text = isReminder
            ? words.reminder(senderName)
            : words.newMessage(senderName);
        this.show({ conversationId, kind: "message", text });
    }

    private show(alert: Alert): void {
        if (this.sources.reading.isLookingAt(alert.conversationId)) return;
        void attempt(() => this.context.platform.notifier.show(alert));
    }

    private dismiss(conversationId: string): void {
        void attempt(() =>
            this.context.platform.notifier.dismiss(conversationId),
        );
    }
}
