import type { Lifetime } from "../lifetime";
import type { Timeline } from "../messages/timeline";
import type { Vault } from "./vault";
import type { Conversation } from "@care-chat/protocol";
import type { Query, QueryClient } from "@tanstack/react-query";
import type {
    PersistedClient,
    Persister,
} from "@tanstack/react-query-persist-client";

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
    persistQueryClientRestore,
    persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { atRest } from "../messages/timeline";
import { attempt } from "../result";
import { keys, readChatKey } from "../sync/keys";

/** Raise it when a cached shape changes: the cache is then fetched again. */
const cacheFormat = "1";
const chatsKeptOffline = 40;

// A large directory seldom changes, so it is not rewritten with every message.
const shelves = ["cache.chats", "cache.directory"] as const;
type Shelf = (typeof shelves)[number];

function shelfOf({ queryKey }: Query): Shelf | undefined {
    if (queryKey[0] === keys.directory[0]) return "cache.directory";
    const part = readChatKey(queryKey)?.part;
    return queryKey[0] === keys.chats[0] ||
        part === "timeline" ||
        part === "message"
        ? "cache.chats"
        : undefined;
}

/** Loads the chat list, the directory and recent messages from the vault, and keeps them saved there. */
export async function keepCacheOffline(
    queryClient: QueryClient,
    vault: Vault,
    lifetime: Lifetime,
): Promise<void> {
    await Promise.all(
        shelves.map(async (shelf) => {
            const options = {
                buster: cacheFormat,
                persister: persisterFor(shelf, vault),
                queryClient,
            };
            // The server has everything that an unreadable cache held.
            await attempt(() =>
                persistQueryClientRestore({ ...options, maxAge: Infinity }),
            );
            const dehydrateOptions = {
                shouldDehydrateQuery: (query: Query): boolean =>
                    shelfOf(query) === shelf && query.state.data !== undefined,
            };
            lifetime.own(
                queryClient.getQueryCache().subscribe((event) => {
                    if (
                        event.type === "updated" &&
                        shelfOf(event.query as Query) === shelf
                    ) {
                        void persistQueryClientSave({
                            ...options,
                            dehydrateOptions,
                        });
                    }
                }),
            );
        }),
    );
}

export async function dropOfflineCache(vault: Vault): Promise<void> {
    await Promise.all(shelves.map((shelf) => vault.remove(shelf)));
}

function persisterFor(shelf: Shelf, vault: Vault): Persister {
    return createAsyncStoragePersister({
        key: shelf,
        serialize: (client) => JSON.stringify(bounded(client)),
        storage: {
            getItem: (name) => vault.readText(name),
            removeItem: (name) => vault.remove(name),
            setItem: (name, text) => vault.writeText(name, text),
        },
    });
}

/** Keeps the latest page of the most recent chats that have been opened. */
function bounded(client: PersistedClient): PersistedClient {
    const { queries } = client.clientState;
    const chats = queries.find(({ queryKey }) => queryKey[0] === keys.chats[0])
        ?.state.data as Conversation[] | undefined;
    const opened = new Set(
        queries
            .map(({ queryKey }) => readChatKey(queryKey))
            .map((key) => key?.part === "timeline" && key.conversationId),
    );
    const kept = new Set(
        chats
            ?.map(({ id }) => id)
            .filter((id) => opened.has(id))
            .slice(0, chatsKeptOffline),
    );
    const keptQueries = queries.flatMap((query) => {
        const key = readChatKey(query.queryKey);
        if (key && !kept.has(key.conversationId)) return [];
        const data =
            key?.part === "timeline"
                ? atRest(query.state.data as Timeline)
                : query.state.data;
        return {
            ...query,
            state: {
                ...query.state,
                data,
                error: null,
                status: "success" as const,
            },
        };
    });
    return { ...client, clientState: { mutations: [], queries: keptQueries } };
}
