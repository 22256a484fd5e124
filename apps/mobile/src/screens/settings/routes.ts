import type { Routes } from "../../navigation/types";

import { EditProfileScreen } from "./EditProfileScreen";
import { GroupsScreen } from "./GroupsScreen";
import { InviteScreen } from "./InviteScreen";
import { MembersScreen } from "./MembersScreen";
import { SettingsScreen } from "./SettingsScreen";

export interface SettingsParams {
    EditProfile: undefined;
    Groups: undefined;
    Invite: undefined;
    Members: undefined;
    Settings: undefined;
}

export const settingsRoutes: Routes<SettingsParams> = {
    EditProfile: {
        parent: "Settings",
        path: "settings/profile",
        screen: EditProfileScreen,
    },
    Groups: {
        parent: "Settings",
        path: "settings/groups",
        screen: GroupsScreen,
    },
    Invite: {
        parent: "Members",
        path: "settings/members/invite",
        screen: InviteScreen,
    },
    Members: {
        parent: "Settings",
        path: "settings/members",
        screen: MembersScreen,
    },
    Settings: { path: "settings", screen: SettingsScreen },
};
