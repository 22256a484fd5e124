// Only Android ends an app while its picker is in front; see the twin.
import type { Destination } from "./sources";
import type { Client } from "@care-chat/core";

export function withRecovery<Picked>(
    _destination: Destination,
    pick: () => Promise<Picked>,
): Promise<Picked> {
    return pick();
}

export const recoverPhotos: (client: Client) => Promise<null | string> = () =>
    Promise.resolve(null);
