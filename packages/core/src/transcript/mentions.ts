import type { Mention } from "@care-chat/protocol";

export interface MentionText {
    mentions?: Mention[] | undefined;
    text: string;
}

interface MentionQuery {
    end: number;
    /** What has been typed after the "@". */
    query: string;
    start: number;
}

interface MentionSpan {
    start: number;
    text: string;
    /** Several where namesakes were picked. */
    userIds: string[];
}

// An "@" straight after a Latin letter belongs to an e-mail address.
const sign = /(?<![\w.@])@/gu;
const nameSoFar = /^(?:[^\s@]+(?: [^\s@]*)?)?$/u;
// Scripts that are written without spaces have no letter case.
const wordGoesOn = /^[\p{Ll}\p{Lu}\p{N}]/u;

/** Where the text names the people who were picked. The longest name wins, so "@Ann" is not found in "@Ann Lee". */
export function mentionSpans(
    text: string,
    mentions: readonly Mention[],
): MentionSpan[] {
    if (mentions.length === 0) return [];
    return Array.from(text.matchAll(sign)).flatMap(({ index }) => {
        const named = mentions.filter(
            ({ label }) =>
                text.startsWith(label, index + 1) &&
                !wordGoesOn.test(text.slice(index + 1 + label.length)),
        );
        if (named.length === 0) return [];
        const length = Math.max(...named.map(({ label }) => label.length));
        return {
            start: index,
            text: text.slice(index, index + 1 + length),
            userIds: named
                .filter(({ label }) => label.length === length)
                .map(({ userId }) => userId),
        };
    });
}

/** The mentions that are still in the text. */
export function mentionsIn({ mentions = [], text }: MentionText): Mention[] {
    const named = mentionSpans(text, mentions).flatMap((span) => span.userIds);
    return mentions.filter(({ userId }) => named.includes(userId));
}

/** Adds those whose name was typed or pasted in full. Namesakes must be picked. */
export function withTypedMentions(
    { mentions = [], text }: MentionText,
    people: readonly Mention[],
): MentionText {
    const named = mentionSpans(text, people).flatMap(({ userIds }) =>
        userIds.length === 1 ? userIds : [],
    );
    const typed = people.filter(({ userId }) => named.includes(userId));
    const picked = mentions.filter(({ userId }) => !named.includes(userId));
    return { mentions: [...picked, ...typed], text };
}

/** The unfinished "@name" that ends at the caret, if there is one. */
export function mentionQueryAt(
    { mentions = [], text }: MentionText,
    caret: number,
): MentionQuery | undefined {
    const typed = text.slice(0, caret);
    const start = Array.from(typed.matchAll(sign)).at(-1)?.index;
    if (start === undefined) return undefined;
    const query = typed.slice(start + 1);
    // At its very end, "@Ann" may still become "@Annette".
    const isPicked = mentionSpans(text, mentions).some(
        (span) => span.start === start && span.text !== `@${query}`,
    );
    return nameSoFar.test(query) && !isPicked
        ? { end: typed.length, query, start }
        : undefined;
}

/** Completes the query with the person picked, and says where the caret goes. */
export function withMention(
    { mentions = [], text }: MentionText,
    { end, start }: MentionQuery,
    mention: Mention,
): MentionText & { caret: number } {
    const head = `${text.slice(0, start)}@${mention.label} `;
    return {
        caret: head.length,
        mentions: [
            ...mentions.filter(({ userId }) => userId !== mention.userId),
            mention,
        ],
        text: head + text.slice(end).replace(/^ /u, ""),
    };
}
