const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

export function hasRightToLeft(text: string): boolean {
    return rightToLeft.test(text);
}

/** For someone's words inside a sentence of ours, which an Arabic or Hebrew name would otherwise turn around. */
export function isolated(text: string): string {
    // A left-to-right mark, then the text between "first strong isolate" and its end.
    return hasRightToLeft(text) ? `\u200e\u2068${text}\u2069` : text;
}
