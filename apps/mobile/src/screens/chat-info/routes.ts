import type { Routes } from "../../navigation/types";

import { AddMembersScreen } from "./AddMembersScreen";
import { ChatInfoScreen } from "./ChatInfoScreen";

export interface ChatInfoParams {
    AddMembers: { conversationId: string };
    ChatInfo: { conversationId: string };
}

export const chatInfoRoutes: Routes<ChatInfoParams> = {
    AddMembers: {
        parent: "ChatInfo",
        path: "chats/:conversationId/add",
        screen: AddMembersScreen,
    },
    ChatInfo: {
        parent: "Chat",
        path: "chats/:conversationId/info",
        screen: ChatInfoScreen,
    },
};
