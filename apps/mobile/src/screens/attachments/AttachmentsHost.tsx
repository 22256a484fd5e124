import type { ReactNode } from "react";

import { attempt } from "@care-chat/core";
import { useClient } from "@care-chat/core/react";

import { useEffect } from "react";

import { recoverPhotos } from "../../lib/attachments";
import { openChat } from "../../navigation/actions";
import { MessageViewer } from "./received/MessageViewer";

/** Mounted once for a signed-in user: shows a bubble's photos, and brings back a set that Android interrupted. */
export function AttachmentsHost(): ReactNode {
    const client = useClient();
    useEffect(() => {
        void attempt(async () => {
            const conversationId = await recoverPhotos(client);
            if (conversationId) openChat(conversationId);
        });
    }, [client]);
    return <MessageViewer />;
}
