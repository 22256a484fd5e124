import path from "node:path";

import { isBlank, limits } from "@care-chat/protocol";

// Folder separators, control codes, and the direction overrides that can disguise an extension.
const misleading = /[/\\\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export function safeFileName(name = ""): string {
    const safe = name.replace(misleading, "_").trim();
    return isBlank(safe) || /^\.+$/u.test(safe) ? "file" : safe;
}

export function jpegName(name: string): string {
    if (/\.jpe?g$/iu.test(name)) return name;
    const stem = /\.[a-z]\w{1,3}$/iu.test(name) ? path.parse(name).name : name;
    const room = limits.fileNameLength - ".jpg".length;
    return `${Array.from(stem).slice(0, room).join("")}.jpg`;
}
