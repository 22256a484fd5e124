export interface PhoneNumber {
    end: number;
    start: number;
    url: string;
}

const units =
    "mg|mcg|µg|μg|g|kg|ml|l|iu|ie|units?|mmol|kcal|h|hrs?|hours?|mins?|minutes?|days?|times|am|pm|uhr";
const candidates = new RegExp(
    [
        // Not the tail of a word, a figure or a row of figures.
        String.raw`(?<![\p{L}\p{N}+#]|\d[ .,:/-])`,
        // A country code or an area code.
        String.raw`(?:\+[1-9]\d*(?: ?\(0\) ?\d+| \d(?= ))?|\(0\d+\) ?\d+|0\d+)`,
        String.raw`(?:[ \u00a0/]\d{2,}|-\d+)*`,
        // Not the start of a time, a decimal or an amount.
        String.raw`(?![\p{L}\p{N}%]|[.,:/-]\d| (?:${units})(?!\p{L}))`,
    ].join(""),
    "giu",
);
const date =
    /^\d{2}([ /-])\d{2}\1(?:19|20)\d{2}(?!\d)|^\d{2}([/-])\d{2}\2\d{2}(?: |$)/u;
const timeOfDay = /^(?:[01]\d|2[0-4])(?:[0-5]\d)?$/u;

/** Ward messages are full of doses, dates and times, so a doubtful number stays text. */
export function phoneNumbersIn(text: string): PhoneNumber[] {
    return Array.from(text.matchAll(candidates)).flatMap(
        ({ 0: written, index }) => {
            const dialled = written.replace(/\(0\)|[^\d+]/gu, "");
            return hasPhoneLength(dialled) && !isDateOrTimes(written)
                ? {
                      end: index + written.length,
                      start: index,
                      url: `tel:${dialled}`,
                  }
                : [];
        },
    );
}

function hasPhoneLength(dialled: string): boolean {
    return /^(?:\+\d{10,15}|00\d{10,15}|0[1-9]\d{7,11})$/u.test(dialled);
}

function isDateOrTimes(written: string): boolean {
    return (
        date.test(written) ||
        written.split(/[\s/-]/u).every((group) => timeOfDay.test(group))
    );
}
