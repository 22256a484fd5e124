import type { Context } from "../context";
import type { Failure } from "../result";
import type { Timelines } from "./timelines";
import type {
    Confirmation,
    Message,
    SharedAttachment,
} from "@care-chat/protocol";
import type {
    InfiniteData,
    QueryKey,
    UseInfiniteQueryOptions,
    UseQueryOptions,
} from "@tanstack/react-query";

import { routes } from "@care-chat/protocol";

import { asFailure } from "../result";
import { keys } from "../sync/keys";
import { reload, whileShown } from "../sync/snapshots";
import { shownStretch } from "./timeline";

interface Page<T> {
    hasMore: boolean;
    items: T[];
}

export type PagedQuery<T> = UseInfiniteQueryOptions<
    Page<T>,
    Failure,
    T[],
    QueryKey,
    number | undefined
>;

/** Views of a chat's messages other than its timeline: quotes and pins, confirmations, search, shared media. */
export class MessageLookups {
    private readonly context: Context;
    private readonly timelines: Timelines;

    constructor(context: Context, timelines: Timelines) {
        this.context = context;
        this.timelines = timelines;
        context.feed.listen(({ conversationId, messages }) => {
            for (const message of messages) this.follow(message);
            if (messages.some(({ deleted, editedAt }) => deleted || editedAt))
                this.reload(keys.chat(conversationId, "search"));
            if (messages.some(({ kind }) => kind === "media"))
                this.reload(keys.chat(conversationId, "shared"));
        });
    }

    /** Its data is null for a message that the user may not see. */
    messageQuery(
        conversationId: string,
        id: string,
    ): UseQueryOptions<Message | null> {
        const { api, feed } = this.context;
        return {
            initialData: () => {
                const timeline = this.timelines.get(conversationId);
                return (
                    timeline &&
                    shownStretch(timeline).messages.findLast(
                        (message) => message.id === id,
                    )
                );
            },
            queryFn: () =>
                feed
                    .fetch(
                        () => api.call(routes.getMessage, { params: { id } }),
                        (fetched, missed) =>
                            missed
                                .flatMap(({ messages }) => messages)
                                .reduce(newerCopy, fetched),
                    )
                    .catch((error: unknown) => {
                        if (asFailure(error).code !== "not_found") throw error;
                        return null;
                    }),
            queryKey: keys.chat(conversationId, "message", id),
        };
    }

    confirmationsQuery(
        conversationId: string,
        id: string,
    ): UseQueryOptions<Confirmation[]> {
        return {
            ...whileShown,
            queryFn: async () =>
                (
                    await this.context.api.call(routes.listConfirmations, {
                        params: { id },
                    })
                ).items,
            queryKey: keys.chat(conversationId, "confirmations", id),
        };
    }

    searchQuery(id: string, q: string): PagedQuery<Message> {
        return paged(keys.chat(id, "search", q), (before) =>
            this.context.api.call(routes.searchMessages, {
                params: { id },
                query: { before, q },
            }),
        );
    }

    sharedMediaQuery(
        id: string,
        kind: "file" | "image",
    ): PagedQuery<SharedAttachment> {
        return paged(keys.chat(id, "shared", kind), (before) =>
            this.context.api.call(routes.listSharedMedia, {
                params: { id },
                query: { before, kind },
            }),
        );
    }

    private follow(message: Message): void {
        const { confirmation, conversationId, id, rev, seq } = message;
        if (rev === seq) return;
        this.context.queryClient.setQueryData<Message | null>(
            keys.chat(conversationId, "message", id),
            (held) => (held ? newerCopy(held, message) : undefined),
        );
        if (confirmation)
            this.reload(keys.chat(conversationId, "confirmations", id));
    }

    private reload(queryKey: QueryKey): void {
        void reload(this.context.queryClient, queryKey);
    }
}

function newerCopy(held: Message, other: Message): Message {
    return other.id === held.id && other.rev > held.rev ? other : held;
}

function paged<T extends { seq: number }>(
    queryKey: QueryKey,
    fetchBefore: (seq: number | undefined) => Promise<Page<T>>,
): PagedQuery<T> {
    return {
        ...whileShown,
        getNextPageParam: ({ hasMore, items }) =>
            hasMore ? items.at(-1)?.seq : undefined,
        initialPageParam: undefined,
        queryFn: ({ pageParam }) => fetchBefore(pageParam),
        queryKey,
        select: allItems,
        structuralSharing: true,
    };
}

function allItems<T>({ pages }: InfiniteData<Page<T>>): T[] {
    return pages.flatMap(({ items }) => items);
}
