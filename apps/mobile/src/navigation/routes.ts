import type { RouteTable } from "./types";

import { attachmentsRoutes } from "../screens/attachments/routes";
import { passwordLinkRoutes, signInRoutes } from "../screens/auth/routes";
import { chatInfoRoutes } from "../screens/chat-info/routes";
import { chatListRoutes } from "../screens/chat-list/routes";
import { chatRoutes } from "../screens/chat/routes";
import { newChatRoutes } from "../screens/new-chat/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { shareRoutes } from "../screens/share/routes";

export const signedInRoutes: RouteTable = {
    ...chatListRoutes,
    ...chatRoutes,
    ...chatInfoRoutes,
    ...attachmentsRoutes,
    ...newChatRoutes,
    ...settingsRoutes,
    ...shareRoutes,
    ...passwordLinkRoutes,
};

export const signedOutRoutes: RouteTable = {
    ...signInRoutes,
    ...passwordLinkRoutes,
};
