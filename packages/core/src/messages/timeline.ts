import type { Message, MessagePage } from "@care-chat/protocol";

import { limits } from "@care-chat/protocol";

/** An unbroken run of a chat's messages, oldest first. */
export interface Stretch {
    hasNewer: boolean;
    hasOlder: boolean;
    messages: Message[];
}

export interface Timeline {
    /** Shown instead of `latest` after a jump to a message far above it. */
    detour: null | Stretch;
    latest: Stretch;
    /** Every change up to this number has been applied. */
    rev: number;
}

export function stretchOf({ hasMore, hasNewer, items }: MessagePage): Stretch {
    return { hasNewer, hasOlder: hasMore, messages: items };
}

export function shownStretch(timeline: Timeline): Stretch {
    return timeline.detour ?? timeline.latest;
}

/** A stretch that has reached the chat's end is the latest one. */
export function showing(timeline: Timeline, stretch: Stretch): Timeline {
    return stretch.hasNewer
        ? { ...timeline, detour: stretch }
        : { ...timeline, detour: null, latest: stretch };
}

/** What is kept of a chat that is not open. */
export function atRest(timeline: Timeline): Timeline {
    const { messages } = timeline.latest;
    if (messages.length <= limits.pageSize)
        return { ...timeline, detour: null };
    const latest = {
        hasNewer: false,
        hasOlder: true,
        messages: messages.slice(-limits.pageSize),
    };
    return { ...timeline, detour: null, latest };
}

export function covers(
    { hasNewer, hasOlder, messages }: Stretch,
    seq: number,
): boolean {
    const isBefore = hasOlder && seq < (messages[0]?.seq ?? Infinity);
    const isAfter = hasNewer && seq > (messages.at(-1)?.seq ?? -Infinity);
    return !isBefore && !isAfter;
}

/** Takes in the messages that belong to the stretch. For one message, the higher `rev` wins. */
export function merged(
    stretch: Stretch,
    incoming: readonly Message[],
): Stretch {
    let messages = stretch.messages;
    for (const message of incoming.filter(({ seq }) => covers(stretch, seq))) {
        // Most changes are at the end.
        const index = messages.findLastIndex(({ seq }) => seq <= message.seq);
        const held =
            messages[index]?.seq === message.seq ? messages[index] : undefined;
        if (held && held.rev >= message.rev) continue;
        if (messages === stretch.messages) messages = [...messages];
        if (held) messages[index] = message;
        else messages.splice(index + 1, 0, message);
    }
    return messages === stretch.messages ? stretch : { ...stretch, messages };
}

export function withMessages(
    timeline: Timeline,
    incoming: readonly Message[],
): Timeline {
    const { detour, latest } = timeline;
    return {
        ...timeline,
        detour: detour && merged(detour, incoming),
        latest: merged(latest, incoming),
    };
}
