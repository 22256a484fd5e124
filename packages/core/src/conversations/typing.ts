import type { Context } from "../context";
import type { Unsubscribe } from "../platform";

import { map } from "nanostores";

const repeatMs = 3000;
const shownForMs = 5000;

export class Typing {
    /** The ids of those who are typing, by chat. */
    readonly $byChat = map<Record<string, string[] | undefined>>();

    private readonly context: Context;
    private readonly expiries = new Map<string, Unsubscribe>();
    private lastSent = { at: 0, conversationId: "" };

    constructor(context: Context) {
        this.context = context;
        context.connection.on("typing", ({ conversationId, userId }) => {
            if (userId !== context.userId) this.show(conversationId, userId);
        });
        context.connection.on("message:new", ({ conversationId, messages }) => {
            for (const { senderId } of messages) {
                this.hide(conversationId, senderId);
                if (senderId === context.userId) this.lastSent.at = 0;
            }
        });
    }

    /** Call on every keystroke. */
    announce(conversationId: string): void {
        const at = Date.now();
        if (
            this.lastSent.conversationId === conversationId &&
            at - this.lastSent.at < repeatMs
        )
            return;
        this.lastSent = { at, conversationId };
        this.context.connection.sendTyping(conversationId);
    }

    private show(conversationId: string, userId: string): void {
        const typists = this.$byChat.get()[conversationId] ?? [];
        if (!typists.includes(userId))
            this.$byChat.setKey(conversationId, [...typists, userId]);
        this.expiries.get(conversationId + userId)?.();
        this.expiries.set(
            conversationId + userId,
            this.context.lifetime.after(shownForMs, () => {
                this.hide(conversationId, userId);
            }),
        );
    }

    private hide(conversationId: string, userId: string): void {
        const cancelExpiry = this.expiries.get(conversationId + userId);
        if (!cancelExpiry) return;
        cancelExpiry();
        this.expiries.delete(conversationId + userId);
        this.$byChat.setKey(
            conversationId,
            this.$byChat.get()[conversationId]?.filter((id) => id !== userId),
        );
    }
}
