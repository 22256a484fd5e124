import { foldForSearch, searchTerms, toOneLine } from "@care-chat/protocol";

const leadIn = 24;

export interface ExcerptPart {
    isMatch: boolean;
    text: string;
}

/** A search result's text from shortly before its first match, with the matches marked. */
export function excerptOf(text: string, query: string): ExcerptPart[] {
    // A letter stays together with its accents.
    const letters = toOneLine(text).match(/\P{M}\p{M}*/gu) ?? [];
    const matched = matchedLetters(letters, query);
    const first = matched.size > 0 ? Math.min(...matched) : 0;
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

function matchedLetters(letters: string[], query: string): Set<number> {
    // Folding changes lengths, as from "ß" to "ss", so each folded unit remembers its letter.
    const folded = letters.map(foldForSearch);
    const letterAt = folded.flatMap(({ length }, index) =>
        Array.from({ length }, () => index),
    );
    const haystack = folded.join("");
    const matched = new Set<number>();
    for (const term of searchTerms(query)) {
        let at = haystack.indexOf(term);
        for (; at >= 0; at = haystack.indexOf(term, at + 1))
            for (const index of letterAt.slice(at, at + term.length))
                matched.add(index);
    }
    return matched;
}
