import type { Attachment } from "./media";
import type { Message } from "./messages";

import { toOneLine } from "./text";
import { sharedWords } from "./words";

const previewLength = 140;
const { previews } = sharedWords;

type PreviewAttachment = Pick<Attachment, "durationMs" | "fileName" | "kind">;

export type Previewable = Partial<Pick<Message, "confirmation" | "deleted">> &
    Pick<Message, "kind" | "text"> & {
        attachments: readonly PreviewAttachment[];
    };

/** One line that stands for a message in the chat list, a quote or the pin bar. */
export function previewOf(message: Previewable): string {
    if (message.deleted) return previews.deleted;
    if (message.confirmation?.withdrawnAt) return previews.withdrawn;
    if (message.kind === "system") return previews.system;
    const text = shorten(toOneLine(message.text ?? ""));
    const [first] = message.attachments;
    if (!first) return text;
    const label = labelOf(first, message.attachments);
    return text ? previews.withCaption(label, text) : label;
}

export function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function labelOf(
    first: PreviewAttachment,
    all: readonly PreviewAttachment[],
): string {
    if (first.kind === "audio")
        return previews.voice(formatDuration(first.durationMs ?? 0));
    if (all.every(({ kind }) => kind === "image"))
        return previews.photos(all.length);
    return all.length === 1
        ? previews.file(first.fileName)
        : previews.files(all.length);
}

function shorten(text: string): string {
    if (text.length <= previewLength) return text;
    return `${Array.from(text)
        .slice(0, previewLength - 1)
        .join("")}…`;
}
