import type { RouteName, RouteParams } from "./types";

import {
    createNavigationContainerRef,
    StackActions,
} from "@react-navigation/native";
import { atom } from "nanostores";

export const navigationRef = createNavigationContainerRef<RouteParams>();

/** True while someone is signed in and these actions can reach their screens. */
export const $canOpenChats = atom(false);

export function goTo<Name extends RouteName>(
    name: Name,
    ...[params]: undefined extends RouteParams[Name]
        ? [RouteParams[Name]?]
        : [RouteParams[Name]]
): void {
    navigationRef.dispatch({
        payload: { name, params, pop: true },
        type: "NAVIGATE",
    });
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}

export function showChatList(): void {
    navigationRef.dispatch(StackActions.popTo("ChatList"));
}

/** Shows a chat, at message `seq` if given, with only the list beneath it. */
export function openChat(conversationId: string, seq?: number): void {
    const params = { conversationId, ...(seq !== undefined && { seq }) };
    navigationRef.dispatch((state) => {
        // A chat that is open already keeps its screen; another never inherits it.
        const open = state.routes.find(
            (route) =>
                route.name === "Chat" &&
                conversationIdOf(route) === conversationId,
        );
        const routes = [
            state.routes[0],
            {
                key: open?.key ?? `Chat-${conversationId}`,
                name: "Chat",
                params,
            },
        ];
        // A stack that keeps its own key adds to the browser's history, where a new one would replace it.
        return { payload: { ...state, index: 1, routes }, type: "RESET" };
    });
}

export function conversationIdOf(route: {
    params?: object | undefined;
}): string | undefined {
    return (route.params as undefined | { conversationId?: string })
        ?.conversationId;
}
