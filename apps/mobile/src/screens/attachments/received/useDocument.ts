import type { ChatAttachment } from "@care-chat/core";

import { attempt } from "@care-chat/core";
import {
    useAttachmentFile,
    useClient,
    useTransferProgress,
} from "@care-chat/core/react";

import { useEffect, useRef } from "react";

import { confirm, toast } from "../../../components";
import { openDocument } from "../../../lib/attachments";
import { words } from "../../../words";

interface Document {
    cancel: () => void;
    /** From 0 to 1 while it is being downloaded. */
    fraction: number | undefined;
    isLocal: boolean;
    open: () => Promise<void>;
}

const handOverHint = "document-leaves-app";

export function useDocument(
    conversationId: string,
    file: ChatAttachment,
): Document {
    const { hints, media, queryClient } = useClient();
    const { data, isFetching, refetch } = useAttachmentFile(
        conversationId,
        file,
        { enabled: false, size: "full" },
    );
    const fraction = useTransferProgress(file.id);
    // A download that ends after the user has moved on must not open over something else.
    const isWanted = useRef(false);
    useEffect(
        () => () => {
            isWanted.current = false;
        },
        [file.id],
    );

    async function mayHandOver(): Promise<boolean> {
        if (await hints.wasShown(handOverHint)) return true;
        const agreed = await confirm({
            ...words.attachments.document.handOver,
            icon: "open-outline",
        });
        if (agreed) void attempt(() => hints.markShown(handOverHint));
        return agreed;
    }

    return {
        cancel() {
            isWanted.current = false;
            const { queryKey } = media.attachmentQuery(
                conversationId,
                file,
                "full",
            );
            void queryClient.cancelQueries({ queryKey });
        },
        fraction: isFetching ? (fraction ?? 0) : undefined,
        isLocal: data !== undefined,
        async open() {
            isWanted.current = await mayHandOver();
            const wanted = (): boolean => isWanted.current;
            if (!wanted()) return;
            const { data: copy, error } = data
                ? { data, error: null }
                : await refetch();
            if (!wanted()) return;
            if (error) toast(error.message, "warning");
            if (!copy) return;
            const opened = await attempt(() => openDocument(copy.uri, file));
            if (!opened.ok)
                toast(words.attachments.document.noViewer, "warning");
        },
    };
}
