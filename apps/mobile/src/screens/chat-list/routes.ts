import type { Routes } from "../../navigation/types";

import { ChatListScreen } from "./ChatListScreen";

export interface ChatListParams {
    ChatList: undefined;
}

export const chatListRoutes: Routes<ChatListParams> = {
    ChatList: { path: "", screen: ChatListScreen },
};
