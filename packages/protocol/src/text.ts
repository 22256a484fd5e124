import * as z from "zod";

import { sharedWords } from "./words";

// Postgres stores neither a NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;
const invisible = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
const lineBreaks = /[\n\r\t\v\f\u2028\u2029]+/gu;

// Unicode has no decomposition for these letters, but people search for them in plain ones.
const plainLetters: Record<string, string> = {
    "’": "'",
    æ: "ae",
    đ: "d",
    ð: "d",
    ħ: "h",
    ı: "i",
    ł: "l",
    ø: "o",
    œ: "oe",
    ß: "ss",
    þ: "th",
    ς: "σ",
};
const hasPlainLetter = new RegExp(
    `[${Object.keys(plainLetters).join("")}]`,
    "gu",
);

export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });
export const counterSchema = z
    .int()
    .min(0)
    .max(2 ** 31 - 1);

export function codePointCount(text: string): number {
    return Array.from(text).length;
}

export function isBlank(text: string): boolean {
    return invisible.test(text);
}

/** Search compares folded text, so that "lukasz" finds "Łukasz". */
export function foldForSearch(text: string): string {
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/gu, "")
        .toLowerCase()
        .replace(hasPlainLetter, (letter) => plainLetters[letter] ?? letter);
}

/** A person's name or role matches when it holds every word of the query. */
export function searchTerms(query: string): string[] {
    return foldForSearch(query).split(/\s+/u).filter(Boolean);
}

/** In messages a short number matches only whole, so that room 4 is not room 14. Postgres reads the pattern too. */
export function wholeNumberPattern(term: string): string | undefined {
    return /^\d{1,3}$/u.test(term) ? `(?<![0-9])${term}(?![0-9])` : undefined;
}

export function toOneLine(text: string): string {
    return text.replace(lineBreaks, " ").trim();
}

/** Any storable text of at most `maxLength` code points. */
export function textSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .refine(
            (text) => !unstorable.test(text),
            sharedWords.invalid.characters,
        )
        .refine(
            (text) =>
                text.length <= maxLength || codePointCount(text) <= maxLength,
            sharedWords.invalid.tooLong(maxLength),
        );
}

export function lineSchema(
    maxLength: number,
): z.ZodPipe<z.ZodString, z.ZodString> {
    return z.string().overwrite(toOneLine).pipe(textSchema(maxLength));
}

export function nameSchema(
    maxLength: number,
): z.ZodPipe<z.ZodString, z.ZodString> {
    return lineSchema(maxLength).refine(
        (name) => !isBlank(name),
        sharedWords.invalid.blankName,
    );
}
