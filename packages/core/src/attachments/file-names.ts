import { limits, toOneLine } from "@care-chat/protocol";

const extension = /(?<=.)\.([\p{L}\p{N}]{1,8})$/u;
// Direction overrides can make "exe.pdf" of "fdp.exe".
const unsafe = /[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069]/gu;

/** In lower case, without the dot; empty where there is none. */
export function extensionOf(fileName: string): string {
    return extension.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

/** The same name, unless the server could not store it. The extension always survives. */
export function storableName(fileName: string): string {
    const name = toOneLine(fileName).replace(unsafe, "") || "file";
    const ending = extension.exec(name)?.[0] ?? "";
    const stem = Array.from(name.slice(0, name.length - ending.length));
    return (
        stem.slice(0, limits.fileNameLength - ending.length).join("") + ending
    );
}

export function jpegName(fileName: string): string {
    return storableName(`${fileName.replace(extension, "")}.jpg`);
}
