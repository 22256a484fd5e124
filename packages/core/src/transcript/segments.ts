import type { Mention } from "@care-chat/protocol";

import { LinkifyIt } from "linkify-it";

import { mentionSpans } from "./mentions";
import { phoneNumbersIn } from "./phone-numbers";

export type Segment = (
    | { kind: "link"; url: string }
    | { kind: "mention"; userIds: string[] }
    | { kind: "plain" }
) & { start: number; text: string };

const linkify = new LinkifyIt({ fuzzyLink: true });
// Without a scheme, "5 mg.No pain" would be an address in Norway.
const plainlyAnAddress =
    /^www\.|^[^/]+\.(?:com|edu|eu|gov|net|org|uk)(?:[/:?#]|$)/u;

/** Splits a message into plain text, mentions, web links and phone numbers. Joined, they are the text. */
export function segmentsOf(
    text: string,
    mentions: readonly Mention[],
): Segment[] {
    const marked: Segment[] = [
        ...mentionSpans(text, mentions).map((span) => ({
            ...span,
            kind: "mention" as const,
        })),
        ...webLinksIn(text),
        ...phoneNumbersIn(text).map(({ end, start, url }) => ({
            kind: "link" as const,
            start,
            text: text.slice(start, end),
            url,
        })),
    ].sort((a, b) => a.start - b.start);

    const segments: Segment[] = [];
    let start = 0;
    const addPlain = (end: number): void => {
        if (end > start)
            segments.push({
                kind: "plain",
                start,
                text: text.slice(start, end),
            });
    };
    for (const segment of marked) {
        if (segment.start < start) continue;
        addPlain(segment.start);
        segments.push(segment);
        start = segment.start + segment.text.length;
    }
    addPlain(text.length);
    return segments;
}

function webLinksIn(text: string): Segment[] {
    return (linkify.match(text) ?? [])
        .filter(({ raw, schema }) =>
            schema ? /^https?:$/u.test(schema) : plainlyAnAddress.test(raw),
        )
        .map(({ index, raw, schema }) => ({
            kind: "link",
            start: index,
            text: raw,
            url: schema ? raw : `https://${raw}`,
        }));
}
