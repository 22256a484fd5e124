import type { PreparationTools } from "@care-chat/core/attachments";

import { files } from "../platform/files";
import { drawPhoto } from "./drawPhoto";

export const tools: PreparationTools = { drawPhoto, files };
