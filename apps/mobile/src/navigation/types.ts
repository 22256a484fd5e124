import type { AttachmentsParams } from "../screens/attachments/routes";
import type { AuthParams } from "../screens/auth/routes";
import type { ChatInfoParams } from "../screens/chat-info/routes";
import type { ChatListParams } from "../screens/chat-list/routes";
import type { ChatParams } from "../screens/chat/routes";
import type { NewChatParams } from "../screens/new-chat/routes";
import type { SettingsParams } from "../screens/settings/routes";
import type { ShareParams } from "../screens/share/routes";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

type FeatureParams = AttachmentsParams &
    AuthParams &
    ChatInfoParams &
    ChatListParams &
    ChatParams &
    NewChatParams &
    SettingsParams &
    ShareParams;

export type RouteName = keyof FeatureParams;
export type RouteParams = { [Name in RouteName]: FeatureParams[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
    RouteParams,
    Name
>;

export interface Route<Name extends RouteName> {
    /** The screen that Back leads to after a reload; it gets the same `conversationId`. */
    parent?: RouteName;
    /** Turns parts of the address into parameters that are not strings. */
    parse?: Record<string, (value: string) => unknown>;
    /** Must differ from every path of the API, which shares the origin. */
    path: string;
    screen: ComponentType<ScreenProps<Name>>;
}

/** What a feature's `routes.ts` exports. */
export type Routes<Params> = {
    [Name in keyof Params & RouteName]: Route<Name>;
};

export type RouteTable = Partial<Routes<RouteParams>>;
