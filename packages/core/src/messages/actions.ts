import type { Context } from "../context";
import type { ChatList } from "../conversations/chat-list";
import type { Result } from "../result";
import type { Timelines } from "./timelines";
import type { Message, MessageEdit } from "@care-chat/protocol";

import { routes } from "@care-chat/protocol";

import { attempt } from "../result";

/** What can be done to a message once it is sent. Each needs a connection. */
export class MessageActions {
    private readonly chats: ChatList;
    private readonly context: Context;
    private readonly timelines: Timelines;

    constructor(context: Context, chats: ChatList, timelines: Timelines) {
        this.chats = chats;
        this.context = context;
        this.timelines = timelines;
    }

    edit(id: string, body: MessageEdit): Promise<Result> {
        return this.act(
            this.context.api.call(routes.editMessage, { body, params: { id } }),
        );
    }

    deleteForEveryone(id: string): Promise<Result> {
        return this.act(
            this.context.api.call(routes.deleteMessage, { params: { id } }),
        );
    }

    confirm(id: string): Promise<Result> {
        return this.act(
            this.context.api.call(routes.confirmMessage, { params: { id } }),
        );
    }

    withdraw(id: string): Promise<Result> {
        return this.act(
            this.context.api.call(routes.withdrawMessage, { params: { id } }),
        );
    }

    remindOutstanding(id: string): Promise<Result> {
        return attempt(async () => {
            await this.context.api.call(routes.remindOutstanding, {
                params: { id },
            });
        });
    }

    private act(request: Promise<Message>): Promise<Result> {
        return attempt(async () => {
            const { conversationId, rev } = await request;
            // Usually the event has come first. If the socket is down, the change must show all the same.
            this.timelines.catchUpTo(conversationId, rev);
            if ((this.chats.get(conversationId)?.rev ?? 0) < rev)
                this.chats.refresh(conversationId);
        });
    }
}
