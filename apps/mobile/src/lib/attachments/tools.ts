import type { PreparationTools } from "@care-chat/core/attachments";

import { files } from "../platform/files";
import { drawPhoto } from "./drawPhoto";

export const tools: PreparationTools = {
    drawPhoto,
    files: {
        ...files,
        // On Android a picked document is the user's own file, and no copy of ours.
        discard: async (uri) => {
            if (!uri.startsWith("content:")) await files.discard(uri);
        },
    },
};
