export type PhotoFormat =
    "avif" | "bmp" | "gif" | "heic" | "jpeg" | "png" | "webp";

// Each is matched against the file's first bytes, written in hexadecimal.
const signatures: [PhotoFormat, RegExp][] = [
    ["jpeg", /^ffd8ff/u],
    ["png", /^89504e470d0a1a0a/u],
    ["gif", /^474946383[79]61/u],
    ["webp", /^52494646.{8}57454250/u],
    // "BM" alone would also match a note that begins "BMI".
    ["bmp", /^424d.{8}0{8}.{10}000000/u],
];
const claimedPhoto = /^image\/(avif|bmp|gif|hei[cf]|jpe?g|png|webp)$/iu;
const colourProfileBytes = 16_384;

/** Goes by the content, since Android names HEIC photos ".jpeg" and other apps name them anything. */
export function photoFormatOf(bytes: Uint8Array): null | PhotoFormat {
    const start = bytes.subarray(0, 32);
    const hex = Array.from(start, (byte) =>
        byte.toString(16).padStart(2, "0"),
    ).join("");
    const [format] = signatures.find(([, pattern]) => pattern.test(hex)) ?? [];
    if (format) return format;

    // Videos use the same container, under other brands.
    const text = String.fromCharCode(...start);
    if (text.slice(4, 8) !== "ftyp") return null;
    if (/avi[fs]/u.test(text)) return "avif";
    return /hei[cmsx]|hev[cx]|m[is]f1/u.test(text) ? "heic" : null;
}

export function claimsToBePhoto(mimeType: string): boolean {
    return claimedPhoto.test(mimeType);
}

/** iPhones record in this wider colour space. Taken for sRGB, reds look paler than they were. */
export function isDisplayP3(bytes: Uint8Array): boolean {
    // A profile spells its name in ASCII or in UTF-16.
    const letters = bytes.subarray(0, colourProfileBytes).filter(Boolean);
    return /Display ?P3/u.test(String.fromCharCode(...letters));
}
