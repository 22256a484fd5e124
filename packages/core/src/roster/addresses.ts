import { emailSchema } from "@care-chat/protocol";

export interface AddressList {
    /** In lower case, each once. */
    addresses: string[];
    /** What looked meant as an address and is none, as it was written. */
    unreadable: string[];
}

const invisible = /\p{Default_Ignorable_Code_Point}/gu;
const lineEnd = /[\n\r\v\f\u2028\u2029]+/gu;
const cellEnd = /[\t,，、|;；]/u;
const quotedCell = /(?<=^|[\t,;])"[^"]*"(?=$|[\t,;])/gmu;
const addressHeading = /(?<!\p{L}|\bno\s(?:e-)?)e?-?mail/iu;
const mailLink = /mailto:([^\s?>\])]*)(?:\?[^\s>\])]*)?/giu;
const quotedName = /["“„][^"“”„@\n]*["“”](?=\s*[<[(][^<[(\s]*@)/gu;
// Outlook writes `Berg, Anna <anna@…>` without quotes.
const surnameFirst =
    /(?<=^|[;；]|[>\])],)\s*[^\p{Ll}@,.;][^@,.;]*,(?=[^@,;]+<)/gu;
// A word, or an address in brackets even where it holds a space.
const word = /<[^<>]*>|[^\s<>[\]()]+/gu;
const wrapping = /^(?:[\w-]+:)?[<"'`“”„‘’«»•·*–-]*|[>"'`“”‘’«»*.:!?]+$/gu;
const filler = /^(?:and|or|\P{L}*)$/u;
const domainLike = /\p{L}\.\p{L}{2}/u;

/** Reads a list as mail programs, spreadsheets and people write it. Names beside an address are passed over. */
export function parseAddresses(text: string): AddressList {
    const lines = text
        .replace(invisible, "")
        .replace(mailLink, "$1")
        .replace(quotedName, "")
        .replace(quotedCell, (cell) => cell.replace(lineEnd, " "))
        .split(lineEnd);
    const bodyStart = headingOf(lines) + 1;
    const isTable = bodyStart > 0 || hasOneAddressPerRow(lines);
    const pieces = lines
        .slice(bodyStart)
        .flatMap((line) =>
            isTable || line.includes("\t")
                ? cellsOfRow(line)
                : line.replace(surnameFirst, "").split(cellEnd),
        )
        .flatMap(piecesOf);
    const addresses = new Set<string>();
    const unreadable = new Set<string>();
    for (const piece of pieces) {
        const address = addressIn(piece);
        if (address) addresses.add(address);
        else unreadable.add(piece);
    }
    return { addresses: [...addresses], unreadable: [...unreadable] };
}

/** The line that names a table's columns, under any title. -1 if there is none. */
function headingOf(lines: string[]): number {
    const first = lines.findIndex(isAddressLike);
    return lines
        .slice(0, Math.max(0, first))
        .findIndex((line) => addressHeading.test(line));
}

function hasOneAddressPerRow(lines: string[]): boolean {
    const rows = lines.filter((line) => line.includes("@"));
    return (
        rows.length > 1 &&
        rows.every((row) => cellEnd.test(row) && row.split("@").length === 2)
    );
}

/** A row has a name, a ward and the like around its address. One without an address is reported whole. */
function cellsOfRow(row: string): string[] {
    const cells = row.split(cellEnd);
    const meant = cells.filter(isAddressLike);
    return meant.length > 0 ? meant : [cells.filter(Boolean).join(" ")];
}

function isAddressLike(text: string): boolean {
    return text.includes("@") || domainLike.test(text);
}

/** The parts of a cell that were meant as addresses, well-formed or not. */
function piecesOf(cell: string): string[] {
    const words = (cell.match(word) ?? []).filter(
        (each) => each.includes("@") || !filler.test(each),
    );
    if (words.length === 0) return [];
    const marked = words.filter((each) => each.includes("@"));
    if (!marked.some(addressIn) && marked.length < 2) return [cell.trim()];

    const pieces: string[] = [];
    let loose: string[] = [];
    for (const each of words) {
        if (!each.includes("@")) {
            loose.push(each);
            continue;
        }
        const strays = each.startsWith("<") ? [] : straysAmong(loose);
        // "anna berg@…" is one mistyped address, and "berg@…" may be someone else's.
        if (
            marked.length === 1 &&
            strays.length > 0 &&
            strays.at(-1) === loose.at(-1)
        )
            return [cell.trim()];
        pieces.push(...strays, each);
        loose = [];
    }
    return [...pieces, ...straysAmong(loose)];
}

/** Words that are no person's name. */
function straysAmong(words: string[]): string[] {
    return /^\p{Ll}/u.test(words[0] ?? "")
        ? words
        : words.filter((each) => domainLike.test(each));
}

function addressIn(piece: string): string | undefined {
    const bare = piece.replace(wrapping, "").replace(/’/gu, "'");
    const address = emailSchema.safeParse(bare).data;
    // "anna@home,example" must not pass as "anna@home".
    return address && /@.+\./u.test(address) ? address : undefined;
}
