import type { IconName } from "../../components";
import type { ChatAttachment } from "@care-chat/core";

import { extensionOf } from "@care-chat/core/attachments";

import { words } from "../../words";

const icons: [IconName, RegExp][] = [
    ["document-text-outline", /^(pdf|docx?|odt|rtf|txt)$/u],
    ["grid-outline", /^(csv|ods|xlsx?)$/u],
    ["easel-outline", /^(odp|pptx?)$/u],
    ["film-outline", /^(avi|mkv|mov|mp4|webm)$/u],
    ["musical-notes-outline", /^(aac|m4a|mp3|ogg|wav)$/u],
    ["archive-outline", /^(7z|gz|rar|zip)$/u],
    ["image-outline", /^(avif|bmp|gif|hei[cf]|jpe?g|png|svg|tiff?|webp)$/u],
];

export function fileIcon(fileName: string): IconName {
    const extension = extensionOf(fileName);
    const match = icons.find(([, pattern]) => pattern.test(extension));
    return match?.[0] ?? "document-outline";
}

/** Rounded up, so that a file just over the limit never reads as within it. */
export function formatSize(sizeBytes: number): string {
    const units = words.attachments.sizeUnits;
    const step = units.findLastIndex(
        (_, index) => index === 0 || sizeBytes >= 1024 ** index,
    );
    const precision = step < 2 ? 1 : 10;
    const amount =
        Math.ceil((sizeBytes / 1024 ** step) * precision) / precision;
    return `${amount.toLocaleString()} ${units[step] ?? ""}`;
}

export function fileType(fileName: string): string {
    return (
        extensionOf(fileName).toUpperCase() ||
        words.attachments.document.unknownType
    );
}

/** "PDF · 34 KB". */
export function typeAndSize({
    fileName,
    sizeBytes,
}: Pick<ChatAttachment, "fileName" | "sizeBytes">): string {
    return `${fileType(fileName)} · ${formatSize(sizeBytes)}`;
}
