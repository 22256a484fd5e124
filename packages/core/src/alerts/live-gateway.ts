import type { Context } from "../context";
import type { ChatList } from "../conversations/chat-list";
import type { Account } from "../members/account";
import type { Directory } from "../members/directory";
import type { Conversation, DevicePlatform } from "@care-chat/protocol";

import { routes } from "@care-chat/protocol";

import { isFromColleague } from "../conversations/summary";
import { LocalPushGateway } from "./push-gateway";

interface Sources {
    account: Account;
    chats: ChatList;
    directory: Directory;
}

/** Raises notifications without a vendor: from what the live connection, or the catch-up after it, brings. */
export class LivePushGateway extends LocalPushGateway {
    private readonly context: Context;
    private readonly sources: Sources;

    constructor(context: Context, sources: Sources) {
        super();
        this.context = context;
        this.sources = sources;
        sources.chats.events.on("changed", (chat, before, isFirstLoad) => {
            if (!isFirstLoad) this.consider(chat, before);
        });
    }

    override async register(
        id: string,
        platform: DevicePlatform,
    ): Promise<void> {
        await super.register(id, platform);
        const { alertsForDirect, alertsForGroups } =
            this.sources.account.$me.get();
        const body = {
            platform,
            pushEnabled: alertsForDirect || alertsForGroups,
        };
        await this.context.api.call(routes.registerDevice, {
            body,
            params: { id },
        });
    }

    override async unregister(): Promise<void> {
        const id = this.registration?.deviceId;
        await Promise.all([
            super.unregister(),
            id &&
                this.context.api.call(routes.unregisterDevice, {
                    params: { id },
                }),
        ]);
    }

    private consider(
        chat: Conversation,
        before: Conversation | undefined,
    ): void {
        const { id: conversationId, lastMessage } = chat;
        if (!lastMessage || lastMessage.seq <= (before?.lastMessage?.seq ?? 0))
            return;
        const senderName = this.sources.directory.get(
            lastMessage.senderId,
        )?.displayName;
        const { seq, system } = lastMessage;
        if (
            system?.type === "reminded" &&
            chat.awaitingConfirmationIds.includes(system.messageId)
        ) {
            this.fire({ conversationId, isReminder: true, senderName });
        } else if (isFromColleague(lastMessage, this.context.userId)) {
            if (seq > chat.lastReadSeq)
                this.fire({ conversationId, senderName });
        } else if (chat.unreadCount > (before?.unreadCount ?? 0)) {
            // Caught up on messages that are no longer the last, so their sender is not known here.
            this.fire({ conversationId, senderName: undefined });
        }
    }
}
