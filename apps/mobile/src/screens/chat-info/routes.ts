import type { Routes } from "../../navigation/types";

import { AddMembersScreen } from "./AddMembersScreen";
import { ChatInfoScreen } from "./ChatInfoScreen";
import { ChatMembersScreen } from "./ChatMembersScreen";
import { EditGroupScreen } from "./EditGroupScreen";

export interface ChatInfoParams {
    AddMembers: { conversationId: string };
    ChatInfo: { conversationId: string };
    ChatMembers: { conversationId: string };
    EditGroup: { conversationId: string };
    /** Chat info, reached from an admin's list of groups. */
    ManageGroup: { conversationId: string };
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
    ChatMembers: {
        parent: "ChatInfo",
        path: "chats/:conversationId/members",
        screen: ChatMembersScreen,
    },
    EditGroup: {
        parent: "ChatInfo",
        path: "chats/:conversationId/edit",
        screen: EditGroupScreen,
    },
    ManageGroup: {
        parent: "Groups",
        path: "settings/groups/:conversationId",
        screen: ChatInfoScreen,
    },
};
