import type { ChatMessage } from "@care-chat/core";
import type { ReactNode } from "react";

import { useChat, useClient } from "@care-chat/core/react";

import { useStore } from "@nanostores/react";
import { useQuery } from "@tanstack/react-query";
import { atom } from "nanostores";
import { useEffect } from "react";

import { navigationRef } from "../../../navigation/actions";
import { Viewer } from "./Viewer";

interface Viewing {
    message: ChatMessage;
    photoId: string;
}

// Kept apart from the bubble, which the list unmounts when new messages push it out of view.
const $viewing = atom<null | Viewing>(null);

export function openViewer(message: ChatMessage, photoId: string): void {
    $viewing.set({ message, photoId });
}

function close(): void {
    $viewing.set(null);
}

export function MessageViewer(): ReactNode {
    const viewing = useStore($viewing);
    useEffect(() => close, []);
    return viewing && <LiveViewer {...viewing} />;
}

/** Follows the message from the outbox to the server, and closes when it or its chat is gone. */
function LiveViewer({ message: tapped, photoId }: Viewing): ReactNode {
    const { conversationId, id } = tapped;
    const { lookups, outbox } = useClient();
    const entry = useStore(outbox.$entries).find((other) => other.id === id);
    const stored = useQuery({
        ...lookups.messageQuery(conversationId, id),
        enabled: !entry,
    }).data;
    const isChatLost = useChat(conversationId).data === null;
    const isGone = isChatLost || stored === null || stored?.deleted === true;

    useEffect(() => {
        if (isGone) close();
    }, [isGone]);
    useEffect(() => navigationRef.addListener("state", close), []);
    if (isGone) return null;

    const { createdAt, senderId, text } = stored ?? tapped;
    const attachments: ChatMessage["attachments"] = (stored ?? entry ?? tapped)
        .attachments;
    return (
        <Viewer
            conversationId={conversationId}
            firstId={photoId}
            onClose={close}
            photos={attachments
                .filter(({ kind }) => kind === "image")
                .map((photo) => ({
                    ...photo,
                    caption: text,
                    createdAt,
                    senderId,
                }))}
        />
    );
}
