import { sharedWords } from "@care-chat/protocol";

import { attachments } from "./attachments";
import { auth } from "./auth";
import { chat } from "./chat";
import { chatList } from "./chat-list";
import { common } from "./common";
import { groups } from "./groups";
import { notifications } from "./notifications";
import { settings } from "./settings";
import { share } from "./share";
import { systemLines } from "./system-lines";
import { voice } from "./voice";

/** Everything that the app says to its users. */
export const words = {
    ...sharedWords,
    attachments,
    auth,
    chat,
    chatList,
    common,
    groups,
    notifications,
    settings,
    share,
    systemLines,
    voice,
} as const;
