import type { Routes } from "../../navigation/types";

import { ShareScreen } from "./ShareScreen";

export interface ShareParams {
    Share: undefined;
}

export const shareRoutes: Routes<ShareParams> = {
    Share: { path: "share", screen: ShareScreen },
};
