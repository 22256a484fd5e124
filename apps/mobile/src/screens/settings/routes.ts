import type { Routes } from "../../navigation/types";

import { EditProfileScreen } from "./EditProfileScreen";
import { forAdmins } from "./forAdmins";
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
        screen: forAdmins(GroupsScreen),
    },
    Invite: {
        parent: "Members",
        path: "settings/members/invite",
        screen: forAdmins(InviteScreen),
    },
    Members: {
        parent: "Settings",
        path: "settings/members",
        screen: forAdmins(MembersScreen),
    },
    Settings: { path: "settings", screen: SettingsScreen },
};
