import { emailSchema } from "@care-chat/protocol";

export interface AddressList {
    /** In lower case, each once. */
    addresses: string[];
    /** What looked meant as an address and is none, as it was written. */
    unreadable: string[];
}

const invisible = /\p{Default_Ignorable_Code_Point}/gu;
const recordEnd = /[\n\r\v\f\u2028\u2029;；]/u;
const cellEnd = /[\t,，、|]/u;
const mailLink = /mailto:([^\s?>\])]*)(?:\?[^\s>\])]*)?/giu;
const quotedName = /["“„][^"“”„@\n]*["“”](?=\s*[<[(][^<[(\s]*@)/gu;
// Outlook writes `Berg, Anna <anna@…>` without quotes.
const surnameFirst = /(?<=^|[>\])],)\s*[^\p{Ll}@,.][^@,.]*,(?=[^@,]+<)/gu;
// A word, or an address in brackets even where it holds a space.
const word = /<[^<>]*>|[^\s<>[\]()]+/gu;
const wrapping = /^[<"'“”„‘’«»•·*–-]+|[>"'“”‘’«».:!?]+$/gu;
const filler = /^(?:and|or|\P{L}*)$/u;
const domainLike = /\p{L}\.\p{L}{2}/u;

/** Reads a list as mail programs, spreadsheets and people write it. Names beside an address are passed over. */
export function parseAddresses(text: string): AddressList {
    const pieces = text
        .replace(invisible, "")
        .replace(mailLink, "$1")
        .replace(quotedName, "")
        .split(recordEnd)
        .flatMap(cellsOf)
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

function cellsOf(record: string): string[] {
    const cells = record.replace(surnameFirst, "").split(cellEnd);
    // A spreadsheet's row has a name, a ward and the like around its one address.
    const isRow = record.includes("\t") && record.split("@").length === 2;
    return isRow
        ? cells.filter((cell) => cell.includes("@") || domainLike.test(cell))
        : cells;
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
