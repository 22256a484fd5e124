import type { Client } from "../client";
import type { Unsubscribe } from "../platform";
import type { PickedFile } from "./prepare";
import type { WritableAtom } from "nanostores";

import { atom } from "nanostores";

export interface Offer {
    caption: string;
    conversationId: string;
    files: readonly PickedFile[];
}

// Held by client and in memory, so no offer reaches the next user or the next launch.
const waiting = new WeakMap<Client, WritableAtom<readonly Offer[]>>();

/** Has that chat open its preview with the files, once. They then belong to the preview, which deletes them. */
export function offerFiles(
    client: Client,
    conversationId: string,
    files: readonly PickedFile[],
    caption = "",
): void {
    const $offers = offersOf(client);
    $offers.set([...$offers.get(), { caption, conversationId, files }]);
}

/** Takes the chat's waiting offers, and later ones as they come. */
export function takeOffers(
    client: Client,
    conversationId: string,
    take: (offer: Offer) => void,
): Unsubscribe {
    const $offers = offersOf(client);
    return $offers.subscribe(() => {
        const offers = $offers.get();
        const own = offers.filter(
            (offer) => offer.conversationId === conversationId,
        );
        if (own.length === 0) return;
        $offers.set(offers.filter((offer) => !own.includes(offer)));
        for (const offer of own) take(offer);
    });
}

function offersOf(client: Client): WritableAtom<readonly Offer[]> {
    const $offers = waiting.get(client) ?? atom<readonly Offer[]>([]);
    waiting.set(client, $offers);
    return $offers;
}
