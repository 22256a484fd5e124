import { common } from "./common";

export const notifications = {
    allow: "Allow",
    connectionChannel: "Staying connected",
    invitation: "Get alerts for new messages",
    listening: "Connected, so that new messages reach you",
    messageChannel: "Messages",
    notNow: "Not now",
    tabTitle: (chats: number): string =>
        chats > 0 ? `(${chats}) ${common.appName}` : common.appName,
} as const;
