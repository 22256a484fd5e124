import type { Routes } from "../../navigation/types";

import { SharedMediaScreen } from "./SharedMediaScreen";

export interface AttachmentsParams {
    SharedMedia: { conversationId: string };
}

export const attachmentsRoutes: Routes<AttachmentsParams> = {
    SharedMedia: {
        parent: "ChatInfo",
        path: "chats/:conversationId/media",
        screen: SharedMediaScreen,
    },
};
