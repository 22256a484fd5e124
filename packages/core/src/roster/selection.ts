import { limits } from "@care-chat/protocol";

export function placesLeft(memberCount: number): number {
    return Math.max(0, limits.groupMembers - memberCount);
}

/**
 * Keeps the order of picking, which decides who inherits the group. Where the
 * newcomers do not all fit it gives null: picking some of "all night nurses"
 * would leave the others out unnoticed.
 */
export function pick(
    pickedIds: readonly string[],
    ids: readonly string[],
    places: number,
): null | string[] {
    const together = [...new Set([...pickedIds, ...ids])];
    return together.length > places ? null : together;
}

export function unpick(
    pickedIds: readonly string[],
    ids: readonly string[],
): string[] {
    const dropped = new Set(ids);
    return pickedIds.filter((id) => !dropped.has(id));
}
