import { sharedWords } from "@care-chat/protocol";

import { attachments } from "./attachments";
import { chat } from "./chat";
import { common } from "./common";
import { groups } from "./groups";
import { settings } from "./settings";
import { share } from "./share";
import { systemLines } from "./system-lines";
import { voice } from "./voice";

/** Everything that the app says to its users. */
export const words = {
    ...sharedWords,
    attachments,
    chat,
    common,
    groups,
    settings,
    share,
    systemLines,
    voice,
} as const;
