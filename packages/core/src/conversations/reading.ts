import type { Context } from "../context";
import type { Timelines } from "../messages/timelines";
import type { Unsubscribe } from "../platform";
import type { ChatList } from "./chat-list";

import { createNanoEvents } from "nanoevents";

/** Knows which chat the user is looking at, and marks it read. */
export class Reading {
    readonly events = createNanoEvents<{
        lookedAt: (conversationId: string) => void;
    }>();
    private readonly chats: ChatList;
    private readonly context: Context;
    private shown: undefined | { conversationId: string };
    private readonly timelines: Timelines;

    constructor(context: Context, chats: ChatList, timelines: Timelines) {
        this.chats = chats;
        this.context = context;
        this.timelines = timelines;
        const markRead = (): void => {
            this.markRead();
        };
        chats.events.on("changed", markRead);
        timelines.events.on("changed", markRead);
        context.lifetime.own(
            context.platform.$foreground.listen(() => {
                this.look();
            }),
        );
    }

    /** Call when a chat comes into view, and call the result when it goes out of view. */
    show(conversationId: string): Unsubscribe {
        const shown = { conversationId };
        this.shown = shown;
        this.look();
        return () => {
            if (this.shown === shown) this.shown = undefined;
        };
    }

    isLookingAt(conversationId: string): boolean {
        return (
            this.shown?.conversationId === conversationId &&
            this.context.platform.$foreground.get()
        );
    }

    private look(): void {
        const id = this.shown?.conversationId;
        if (id === undefined || !this.isLookingAt(id)) return;
        this.events.emit("lookedAt", id);
        this.markRead();
    }

    private markRead(): void {
        const chat = this.shown && this.chats.get(this.shown.conversationId);
        if (!chat?.lastMessage || !this.isLookingAt(chat.id)) return;
        // Messages that could not be loaded have not been seen, and keep their badge.
        const loadedRev = this.timelines.get(chat.id)?.rev ?? 0;
        if (loadedRev >= chat.lastMessage.seq)
            this.chats.markRead(chat.id, chat.lastMessage.seq);
    }
}
