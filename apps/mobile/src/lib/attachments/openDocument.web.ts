import type { FileLabel } from "@care-chat/core";

/** Always a download: shown in a tab, a colleague's file would have this app's origin. */
export function openDocument(
    uri: string,
    { fileName }: FileLabel,
): Promise<void> {
    const link = document.createElement("a");
    link.download = fileName;
    link.href = uri;
    link.click();
    return Promise.resolve();
}
