import type { Context } from "../context";
import type { ChatList } from "../conversations/chat-list";
import type { Result } from "../result";
import type { Changes } from "../sync/feed";
import type { Stretch, Timeline } from "./timeline";
import type { Message, MessagePage, RouteInput } from "@care-chat/protocol";
import type { UseQueryOptions } from "@tanstack/react-query";

import { limits, routes } from "@care-chat/protocol";

import { createNanoEvents } from "nanoevents";

import { attempt, Failure } from "../result";
import { keys } from "../sync/keys";
import {
    atRest,
    covers,
    merged,
    showing,
    shownStretch,
    stretchOf,
    withMessages,
} from "./timeline";

/** Beyond this many missed changes, starting again from the latest page is quicker than replaying them. */
const catchUpLimit = 10 * limits.pageSize;

type Cursor = RouteInput<typeof routes.listMessages>["query"];

/** The loaded messages of each chat that has been opened. */
export class Timelines {
    readonly events = createNanoEvents<{
        changed: (conversationId: string) => void;
    }>();

    private readonly chats: ChatList;
    private readonly context: Context;

    constructor(context: Context, chats: ChatList) {
        this.chats = chats;
        this.context = context;
        context.feed.listen((changes) => {
            this.apply(changes);
        });
        chats.events.on("changed", ({ id }) => {
            // The chat list hears a live event first; by the next microtask this has heard it too.
            queueMicrotask(() => {
                this.catchUpIfBehind(id);
            });
        });
        chats.events.on("dropped", (id) => {
            this.dropCache(id);
        });
    }

    query(id: string): UseQueryOptions<Timeline> {
        return {
            queryFn: () =>
                this.fetchPage(id, {}, (page, missed) => {
                    const first = {
                        detour: null,
                        latest: stretchOf(page),
                        rev: page.rev,
                    };
                    const timeline = missed.reduce(advanced, first);
                    this.store(id, timeline);
                    this.catchUpIfBehind(id);
                    return timeline;
                }),
            queryKey: keys.chat(id, "timeline"),
        };
    }

    get(id: string): Timeline | undefined {
        return this.context.queryClient.getQueryData(keys.chat(id, "timeline"));
    }

    loadOlder(id: string): Promise<Result> {
        return this.extend(id, {
            cursorOf: ({ hasOlder, messages }) =>
                hasOlder ? { before: messages[0]?.seq } : undefined,
            join: (shown, page) => ({
                ...shown,
                hasOlder: page.hasMore,
                messages: [...page.items, ...shown.messages],
            }),
        });
    }

    loadNewer(id: string): Promise<Result> {
        return this.extend(id, {
            cursorOf: ({ hasNewer, messages }) =>
                hasNewer ? { after: messages.at(-1)?.seq } : undefined,
            join: (shown, page) => ({
                ...shown,
                hasNewer: page.hasNewer,
                messages: [...shown.messages, ...page.items],
            }),
        });
    }

    /** Makes the shown stretch one that covers `seq`, however old that is. */
    showAround(id: string, seq: number): Promise<Result> {
        return attempt(async () => {
            const timeline = await this.context.queryClient.query(
                this.query(id),
            );
            if (covers(shownStretch(timeline), seq)) return;
            if (covers(timeline.latest, seq)) {
                this.showLatest(id);
                return;
            }
            await this.fetchPage(id, { around: seq }, (page, missed) => {
                this.update(id, (current) =>
                    showing(
                        current,
                        merged(stretchOf(page), messagesOf(missed)),
                    ),
                );
            });
        });
    }

    showLatest(id: string): void {
        this.update(id, (timeline) => ({ ...timeline, detour: null }));
    }

    /** Call when the chat's screen closes, to let go of the pages that were scrolled through. */
    release(id: string): void {
        this.update(id, atRest);
    }

    catchUpAll(): void {
        for (const { id } of this.chats.all() ?? []) this.catchUpIfBehind(id);
    }

    catchUpTo(id: string, rev: number): void {
        if ((this.get(id)?.rev ?? Infinity) < rev)
            this.context.background.run(`catch up ${id}`, () =>
                this.catchUp(id),
            );
    }

    private catchUpIfBehind(id: string): void {
        this.catchUpTo(id, this.chats.get(id)?.rev ?? 0);
    }

    private async catchUp(id: string): Promise<void> {
        for (let hasMore = true; hasMore;) {
            const since = this.get(id)?.rev;
            if (since === undefined) return;
            if ((this.chats.get(id)?.rev ?? 0) - since > catchUpLimit) {
                this.dropCache(id);
                return;
            }
            hasMore = await this.fetchPage(id, { since }, (page, missed) => {
                this.context.feed.publish({
                    conversationId: id,
                    fromRev: since,
                    isLive: false,
                    messages: page.items,
                    toRev: page.rev,
                });
                this.update(id, (timeline) =>
                    missed.reduce(advanced, timeline),
                );
                return page.hasMore;
            });
        }
    }

    private apply(changes: Changes): void {
        const id = changes.conversationId;
        const isOpen = this.context.queryClient
            .getQueryCache()
            .find({ queryKey: keys.chat(id, "timeline") })
            ?.isActive();
        this.update(id, (timeline) => {
            const next = advanced(timeline, changes);
            // Trimming a little late spares it for most messages.
            return isOpen || next.latest.messages.length < catchUpLimit
                ? next
                : atRest(next);
        });
        this.catchUpTo(id, changes.toRev);
    }

    private extend(id: string, { cursorOf, join }: Extension): Promise<Result> {
        return attempt(async () => {
            const timeline = this.get(id);
            const cursor = timeline && cursorOf(shownStretch(timeline));
            if (!cursor) return;
            await this.fetchPage(id, cursor, (page, missed) => {
                this.update(id, (current) => {
                    const shown = shownStretch(current);
                    const now = cursorOf(shown);
                    // The reader has jumped elsewhere, or the same page came twice.
                    if (
                        now?.before !== cursor.before ||
                        now?.after !== cursor.after
                    )
                        return current;
                    return showing(
                        current,
                        merged(join(shown, page), messagesOf(missed)),
                    );
                });
            });
        });
    }

    private fetchPage<T>(
        id: string,
        query: Cursor,
        land: (page: MessagePage, missed: Changes[]) => T,
    ): Promise<T> {
        const { api, feed } = this.context;
        const membershipId = this.chats.get(id)?.membershipId;
        return feed.fetch(
            () => api.call(routes.listMessages, { params: { id }, query }),
            (page, missed) => {
                if (
                    !membershipId ||
                    membershipId !== this.chats.get(id)?.membershipId
                )
                    throw new Failure("not_found");
                return land(
                    page,
                    missed.filter(
                        ({ conversationId }) => conversationId === id,
                    ),
                );
            },
        );
    }

    private update(id: string, change: (timeline: Timeline) => Timeline): void {
        const timeline = this.get(id);
        const next = timeline && change(timeline);
        if (next && next !== timeline) this.store(id, next);
    }

    private store(id: string, timeline: Timeline): void {
        this.context.queryClient.setQueryData(
            keys.chat(id, "timeline"),
            timeline,
        );
        this.events.emit("changed", id);
    }

    /** Quotes, pins and files go too: nothing would tell them of a deletion. */
    private dropCache(id: string): void {
        const { queryClient } = this.context;
        const queryKey = keys.chat(id);
        // Resetting would bring back the data that a query was restored or created with.
        for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
            void query.cancel({ silent: true });
            query.setState({
                data: undefined,
                dataUpdatedAt: 0,
                error: null,
                fetchStatus: "idle",
                status: "pending",
            });
        }
        queryClient.removeQueries({
            predicate: (query) => query.getObserversCount() === 0,
            queryKey,
        });
        void queryClient.refetchQueries({ queryKey, type: "active" });
        this.events.emit("changed", id);
    }
}

interface Extension {
    cursorOf: (shown: Stretch) => Cursor | undefined;
    join: (shown: Stretch, page: MessagePage) => Stretch;
}

/** Changes past a gap wait for the catch-up, so that the reader never sees a hole. */
function advanced(
    timeline: Timeline,
    { fromRev, messages, toRev }: Changes,
): Timeline {
    if (fromRev > timeline.rev || toRev <= timeline.rev) return timeline;
    return { ...withMessages(timeline, messages), rev: toRev };
}

function messagesOf(batches: Changes[]): Message[] {
    return batches.flatMap(({ messages }) => messages);
}
