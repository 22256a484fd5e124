import type { NavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { $tappedChatId } from "../lib/platform/alertState";
import { useSessionGuards } from "../lib/platform/useSessionGuards";
import { useWideLayout } from "../lib/useWideLayout";
import { AttachmentsHost } from "../screens/attachments";
import { ChatListPane } from "../screens/chat-list/ChatListPane";
import { colors, size } from "../theme";
import { $canOpenChats, conversationIdOf, openChat } from "./actions";
import { Navigator } from "./Navigator";
import { signedInRoutes } from "./routes";

// The share screen is a chat list itself, and a password link may be for someone else.
const wholeWindow = ["SetPassword", "Share"];
const atChatList = { routes: [{ name: "ChatList" }] };

export function SignedIn({ atLaunch }: { atLaunch: boolean }): ReactNode {
    const canOpenChats = useStore($canOpenChats);
    useSessionGuards();
    useEffect(
        () => () => {
            $canOpenChats.set(false);
        },
        [],
    );
    return (
        <>
            <Navigator
                home="ChatList"
                initialState={atLaunch ? undefined : atChatList}
                layout={({ children, state }) => (
                    <Panes state={state}>{children}</Panes>
                )}
                onReady={() => {
                    $canOpenChats.set(true);
                }}
                routes={signedInRoutes}
            />
            {canOpenChats && <TappedAlert />}
            {canOpenChats && <AttachmentsHost />}
        </>
    );
}

function Panes({
    children,
    state,
}: {
    children: ReactNode;
    state: NavigationState;
}): ReactNode {
    const chat = state.routes.findLast(({ name }) => name === "Chat");
    const hasList =
        useWideLayout() &&
        !wholeWindow.includes(state.routes.at(-1)?.name ?? "");
    // With a provider of its own, a pane keeps clear only of the edges that it touches.
    return (
        <View style={styles.panes}>
            {hasList && (
                <View style={styles.list}>
                    <SafeAreaProvider>
                        <ChatListPane
                            openChatId={chat && conversationIdOf(chat)}
                        />
                    </SafeAreaProvider>
                </View>
            )}
            <SafeAreaProvider>{children}</SafeAreaProvider>
        </View>
    );
}

function TappedAlert(): null {
    const chatId = useStore($tappedChatId);
    useEffect(() => {
        if (chatId === null) return;
        $tappedChatId.set(null);
        openChat(chatId);
    }, [chatId]);
    return null;
}

const styles = StyleSheet.create({
    list: {
        borderRightColor: colors.border,
        borderRightWidth: 1,
        width: size.listPane,
    },
    panes: { flex: 1, flexDirection: "row" },
});
