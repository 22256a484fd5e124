import type { Routes } from "../../navigation/types";

import { NameGroupScreen } from "./NameGroupScreen";
import { NewDirectScreen } from "./NewDirectScreen";
import { NewGroupScreen } from "./NewGroupScreen";

export interface NewChatParams {
    NameGroup: undefined;
    NewDirect: undefined;
    NewGroup: undefined;
}

export const newChatRoutes: Routes<NewChatParams> = {
    NameGroup: {
        parent: "NewGroup",
        path: "new/group/name",
        screen: NameGroupScreen,
    },
    NewDirect: { path: "new/direct", screen: NewDirectScreen },
    NewGroup: { path: "new/group", screen: NewGroupScreen },
};
