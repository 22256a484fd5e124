import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { EmptyState, Screen } from "../../components";
import { useWideLayout } from "../../lib/useWideLayout";
import { size } from "../../theme";
import { words } from "../../words";
import { ChatListPane } from "./ChatListPane";

export function ChatListScreen(): ReactNode {
    // In a wide window the list has a pane of its own, beside this screen.
    if (!useWideLayout()) return <ChatListPane />;
    return (
        <Screen discs>
            <View style={styles.middle}>
                <EmptyState
                    hint={words.chatList.pickChat}
                    title={words.chatList.pickChatTitle}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    middle: { margin: "auto", maxWidth: size.dialog },
});
