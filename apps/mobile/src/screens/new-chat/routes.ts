import type { Routes } from "../../navigation/types";

import { NewDirectScreen } from "./NewDirectScreen";
import { NewGroupScreen } from "./NewGroupScreen";

export interface NewChatParams {
    NewDirect: undefined;
    NewGroup: undefined;
}

export const newChatRoutes: Routes<NewChatParams> = {
    NewDirect: { path: "new/direct", screen: NewDirectScreen },
    NewGroup: { path: "new/group", screen: NewGroupScreen },
};
