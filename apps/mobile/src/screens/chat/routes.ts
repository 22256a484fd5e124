import type { Routes } from "../../navigation/types";

import { ChatScreen } from "./ChatScreen";
import { ChatSearchScreen } from "./search/ChatSearchScreen";

export interface ChatParams {
    Chat: { conversationId: string; seq?: number };
    ChatSearch: { conversationId: string };
}

export const chatRoutes: Routes<ChatParams> = {
    Chat: {
        parse: { seq: Number },
        path: "chats/:conversationId",
        screen: ChatScreen,
    },
    ChatSearch: {
        parent: "Chat",
        path: "chats/:conversationId/search",
        screen: ChatSearchScreen,
    },
};
