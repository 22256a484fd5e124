import {
    foldForSearch,
    searchTerms,
    toOneLine,
    wholeNumberPattern,
} from "@care-chat/protocol";

import escapeRegExp from "escape-string-regexp";

const leadIn = 24;

export interface ExcerptPart {
    isMatch: boolean;
    text: string;
}

/** A search result's text from shortly before the whole phrase or the first match, with the matches marked. */
export function excerptOf(text: string, query: string): ExcerptPart[] {
    // A letter stays together with its accents.
    const letters = toOneLine(text).match(/\P{M}\p{M}*/gu) ?? [];
    const find = searchIn(letters);
    const patterns = searchTerms(query).map(
        (term) => wholeNumberPattern(term) ?? escapeRegExp(term),
    );
    const matched = new Set(patterns.flatMap(find));
    const first =
        find(patterns.join(" "))[0] ?? find(patterns.join("|"))[0] ?? 0;
    const from = first > 2 * leadIn ? first - leadIn : 0;

    const parts: ExcerptPart[] = from ? [{ isMatch: false, text: "…" }] : [];
    for (const [offset, letter] of letters.slice(from).entries()) {
        const isMatch = matched.has(from + offset);
        const last = parts.at(-1);
        if (last?.isMatch === isMatch) last.text += letter;
        else parts.push({ isMatch, text: letter });
    }
    return parts;
}

/** Gives a search for the letters that a pattern matches, as indexes in ascending order. */
function searchIn(letters: string[]): (pattern: string) => number[] {
    // Folding changes lengths, as from "ß" to "ss", so each folded unit remembers its letter.
    const folded = letters.map(foldForSearch);
    const letterAt = folded.flatMap(({ length }, index) =>
        Array.from({ length }, () => index),
    );
    const haystack = folded.join("");
    return (pattern) =>
        Array.from(haystack.matchAll(new RegExp(pattern, "gu"))).flatMap(
            ({ 0: found, index }) =>
                letterAt.slice(index, index + found.length),
        );
}
