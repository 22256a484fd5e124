import type { PickedFile } from "@care-chat/core/attachments";
import type { Share, SharedCopies } from "@care-chat/core/share";

import { unknownType } from "@care-chat/core/attachments";

import { useEffect } from "react";

import { askWorker } from "../serviceWorker.web";

/** What public/service-worker.js hands over. */
interface Parked {
    files: File[];
    sharedAt: number;
    text: string;
    title: string;
    url: string;
}

const uris = new Set<string>();

export const sharedCopies: SharedCopies = {
    discard(uri) {
        uris.delete(uri);
        URL.revokeObjectURL(uri);
        return Promise.resolve();
    },
    async sweep(keep) {
        for (const uri of uris)
            if (!keep.includes(uri)) await sharedCopies.discard(uri);
    },
};

/** A share to the installed web app always loads the page, so asking once is enough. */
export function useIncomingShares(onShare: (share: Share) => void): void {
    useEffect(() => {
        askWorker<Parked>("share").then(
            (parked) => {
                if (parked) onShare(shareOf(parked));
            },
            // A private window has no service workers, and cannot be shared to either.
            () => undefined,
        );
    }, [onShare]);
}

function shareOf({ files, sharedAt, text, title, url }: Parked): Share {
    // Apps often repeat the title and the link in the text, and give a file's name as the title.
    const lines = [
        files.length > 0 || text.includes(title) ? "" : title,
        text,
        text.includes(url) ? "" : url,
    ];
    return {
        files: files.map(hold),
        sharedAt,
        // A form sends its line breaks as CR LF.
        text: lines.filter(Boolean).join("\n").replaceAll("\r\n", "\n"),
    };
}

function hold(file: File): PickedFile {
    // Without its type, shared HTML or SVG cannot run as our origin.
    const uri = URL.createObjectURL(file.slice(0, file.size, unknownType));
    uris.add(uri);
    return {
        fileName: file.name,
        mimeType: file.type || unknownType,
        sizeBytes: file.size,
        uri,
    };
}
