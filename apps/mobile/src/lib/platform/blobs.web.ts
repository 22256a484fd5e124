import type { BlobStore, Bytes } from "@care-chat/core";

import { createStore, del, delMany, get, keys, set } from "idb-keyval";

import { claimTab, liveTabIds } from "./tab.web";

// Each tab has keys of its own, and so a shelf of its own.
type Place = [tabId: string, name: string];

const store = createStore("care-chat", "blobs");

async function ownShelf(): Promise<string> {
    return (await claimTab()).id;
}

/** Removes what closed tabs left behind, whose keys went with them. */
export async function sweepClosedTabs(): Promise<void> {
    const places = await keys<Place>(store);
    const live = await liveTabIds();
    await delMany(
        places.filter(([tabId]) => !live.has(tabId)),
        store,
    );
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
