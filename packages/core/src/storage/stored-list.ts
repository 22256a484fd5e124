import type { KeyValueStore } from "../platform";

import pLimit from "p-limit";

/** A small list in the device's preferences. Each change reads it afresh, since browser tabs share it. */
export class StoredList<T> {
    private readonly inTurn = pLimit(1);
    private readonly key: string;
    private readonly store: KeyValueStore;

    constructor(store: KeyValueStore, key: string) {
        this.key = key;
        this.store = store;
    }

    async read(): Promise<T[]> {
        return JSON.parse((await this.store.getItem(this.key)) ?? "[]") as T[];
    }

    change(edit: (items: T[]) => T[]): Promise<T[]> {
        return this.inTurn(async () => {
            const items = edit(await this.read());
            await this.store.setItem(this.key, JSON.stringify(items));
            return items;
        });
    }
}
