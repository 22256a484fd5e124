import type { BlobStore, Bytes } from "@care-chat/core";

import { createStore, del, delMany, get, keys, set } from "idb-keyval";

import { claimTab, liveTabIds } from "./tab.web";

// Each tab has keys of its own, and so a shelf of its own.
type Place = [tabId: string, name: string];

const store = createStore("care-chat", "blobs");
let shelf: Promise<string> | undefined;

async function clearAbandonedShelves(): Promise<string> {
    const { id } = await claimTab();
    const places = await keys<Place>(store);
    const live = await liveTabIds();
    await delMany(
        places.filter(([tabId]) => !live.has(tabId)),
        store,
    );
    return id;
}

function ownShelf(): Promise<string> {
    return (shelf ??= clearAbandonedShelves());
}

export const blobs: BlobStore = {
    async list() {
        const own = await ownShelf();
        return (await keys<Place>(store))
            .filter(([tabId]) => tabId === own)
            .map(([, name]) => name);
    },
    read: async (name) =>
        (await get<Bytes>([await ownShelf(), name], store)) ?? null,
    remove: async (name) => del([await ownShelf(), name], store),
    write: async (name, bytes) => set([await ownShelf(), name], bytes, store),
};
