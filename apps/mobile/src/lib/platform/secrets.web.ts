import type { KeyValueStore } from "@care-chat/core";

import { claimTab } from "./tab.web";

// Each call waits for the claim, which empties the storage of a copied tab.
export const secrets: KeyValueStore = {
    async getItem(key) {
        await claimTab();
        return sessionStorage.getItem(key);
    },
    async removeItem(key) {
        await claimTab();
        sessionStorage.removeItem(key);
    },
    async setItem(key, value) {
        await claimTab();
        sessionStorage.setItem(key, value);
    },
};

export async function mayResumeSession(): Promise<boolean> {
    return (await claimTab()).wasJustOpen;
}
