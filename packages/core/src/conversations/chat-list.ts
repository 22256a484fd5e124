import type { Context } from "../context";
import type { Changes } from "../sync/feed";
import type { Conversation, ConversationDetail } from "@care-chat/protocol";
import type { UseQueryOptions } from "@tanstack/react-query";

import { routes } from "@care-chat/protocol";

import { replaceEqualDeep } from "@tanstack/react-query";
import { createNanoEvents } from "nanoevents";

import { asFailure } from "../result";
import { keys } from "../sync/keys";
import { applyChanges, newestFirst, readUpTo } from "./summary";

interface ChatEvents {
    /** `before` is absent for a chat that is new to the list; `isFirstLoad` when the whole list is. */
    changed: (
        chat: Conversation,
        before: Conversation | undefined,
        isFirstLoad: boolean,
    ) => void;
    /** The membership has ended, and with it the right to anything cached under it. */
    dropped: (conversationId: string) => void;
}

/** The user's chats: fetched on connecting, then kept true by events. */
export class ChatList {
    readonly events = createNanoEvents<ChatEvents>();
    readonly query: UseQueryOptions<Conversation[]> = {
        queryFn: async () => {
            await this.fetchAll();
            return this.all() ?? [];
        },
        queryKey: keys.chats,
    };

    private readonly byId: Map<string, Conversation>;
    private readonly context: Context;
    // Replies can overtake each other. Each request takes a ticket, and the later ticket wins.
    private lastTicket = 0;
    private listTicket = 0;
    private readonly tickets = new Map<string, number>();

    constructor(context: Context) {
        this.context = context;
        this.byId = new Map(this.all()?.map((chat) => [chat.id, chat]));
        context.connection.on("conversation:updated", ({ conversationId }) => {
            this.refresh(conversationId);
        });
        context.feed.listen((changes) => {
            if (!changes.isLive) return;
            const chat = this.get(changes.conversationId);
            if (chat)
                this.commit([[chat.id, this.withChanges(chat, [changes])]]);
            else if (this.all()) this.refresh(changes.conversationId);
        });
    }

    all(): Conversation[] | undefined {
        return this.context.queryClient.getQueryData(keys.chats);
    }

    get(conversationId: string): Conversation | undefined {
        return this.byId.get(conversationId);
    }

    refreshAll(): void {
        this.context.background.run("chats", () => this.fetchAll());
    }

    refresh(conversationId: string): void {
        this.context.background.run(`chat ${conversationId}`, () =>
            this.fetchOne(conversationId),
        );
    }

    /** Makes a change whose reply is the conversation, and takes that reply into the list. */
    async change(
        request: () => Promise<Conversation | ConversationDetail>,
    ): Promise<string> {
        const ticket = ++this.lastTicket;
        const { id, wasTaken } = await this.context.feed.fetch(
            request,
            (reply, missed) => ({
                id: reply.id,
                wasTaken: this.take(ticket, reply.id, ownView(reply), missed),
            }),
        );
        // The request that overtook this one may have been answered before the change was made.
        if (!wasTaken) await this.fetchOne(id);
        return id;
    }

    forget(conversationId: string): void {
        this.take(++this.lastTicket, conversationId, null, []);
    }

    markRead(conversationId: string, seq: number): void {
        const chat = this.get(conversationId);
        if (!chat || seq <= chat.lastReadSeq) return;
        this.commit([[chat.id, readUpTo(chat, seq)]]);
        this.sendReadPosition(chat.id, seq);
    }

    private async fetchAll(): Promise<void> {
        const { api, feed } = this.context;
        const ticket = ++this.lastTicket;
        await feed.fetch(
            () => api.call(routes.listConversations),
            ({ items }, missed) => {
                if (ticket < this.listTicket) return;
                this.listTicket = ticket;
                const fetched = new Map(items.map((chat) => [chat.id, chat]));
                const ids = new Set([...this.byId.keys(), ...fetched.keys()]);
                this.commit(
                    [...ids]
                        .filter((id) => ticket > (this.tickets.get(id) ?? 0))
                        .map((id) => [
                            id,
                            this.reconciled(fetched.get(id) ?? null, missed),
                        ]),
                );
            },
        );
    }

    private async fetchOne(id: string): Promise<void> {
        const { api, feed } = this.context;
        const ticket = ++this.lastTicket;
        await feed.fetch(
            () =>
                api
                    .call(routes.getConversation, { params: { id } })
                    .then(ownView, (error: unknown) => {
                        if (asFailure(error).code !== "not_found") throw error;
                        return null;
                    }),
            (chat, missed) => this.take(ticket, id, chat, missed),
        );
    }

    private take(
        ticket: number,
        id: string,
        chat: Conversation | null,
        missed: Changes[],
    ): boolean {
        if (ticket < Math.max(this.listTicket, this.tickets.get(id) ?? 0))
            return false;
        this.tickets.set(id, ticket);
        this.commit([[id, this.reconciled(chat, missed)]]);
        return true;
    }

    /** Adds to a reply what the server had not yet heard or said when it answered. */
    private reconciled(
        fetched: Conversation | null,
        missed: Changes[],
    ): Conversation | null {
        if (!fetched) return null;
        let chat = this.withChanges(fetched, missed);
        const held = this.get(chat.id);
        if (
            held?.membershipId === chat.membershipId &&
            held.lastReadSeq > chat.lastReadSeq
        ) {
            chat = readUpTo(chat, held.lastReadSeq);
            this.sendReadPosition(chat.id, held.lastReadSeq, {
                thenRecount: chat.unreadCount > 0,
            });
        }
        // An unchanged chat keeps its identity, so its row does not draw again.
        return replaceEqualDeep(held, chat);
    }

    private withChanges(chat: Conversation, batches: Changes[]): Conversation {
        return batches
            .filter(
                ({ conversationId, isLive }) =>
                    isLive && conversationId === chat.id,
            )
            .reduce((current, changes) => {
                const outcome = applyChanges(
                    current,
                    changes,
                    this.context.userId,
                );
                if (outcome.isStale) this.refresh(chat.id);
                return outcome.chat;
            }, chat);
    }

    private sendReadPosition(
        conversationId: string,
        seq: number,
        { thenRecount = false } = {},
    ): void {
        this.context.background.run(`read ${conversationId}`, async () => {
            await this.context.connection.sendReadPosition({
                conversationId,
                seq,
            });
            if (thenRecount) this.refresh(conversationId);
        });
    }

    private commit(updates: [id: string, chat: Conversation | null][]): void {
        const isFirstLoad = !this.all();
        const changed = updates
            .map(([id, chat]) => ({
                before: this.get(id),
                chat: chat ?? undefined,
                id,
            }))
            .filter(({ before, chat }) => before !== chat);
        for (const { chat, id } of changed) {
            if (chat) this.byId.set(id, chat);
            else this.byId.delete(id);
        }
        // Until the whole list has been fetched once, a single chat must not pass for it.
        if (isFirstLoad ? this.listTicket > 0 : changed.length > 0) {
            this.context.queryClient.setQueryData(
                keys.chats,
                [...this.byId.values()].sort(newestFirst),
            );
        }
        for (const { before, chat, id } of changed) {
            const isSameMembership =
                before?.membershipId === chat?.membershipId;
            if (before && !isSameMembership) this.events.emit("dropped", id);
            if (chat)
                this.events.emit(
                    "changed",
                    chat,
                    isSameMembership ? before : undefined,
                    isFirstLoad,
                );
        }
    }
}

function ownView(
    reply: Conversation | ConversationDetail,
): Conversation | null {
    if (!("membershipId" in reply)) return null;
    const chat: Conversation & { members?: unknown } = { ...reply };
    delete chat.members;
    return chat;
}
