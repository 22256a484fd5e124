import type { ReactNode } from "react";

import { NavigationContainer } from "@react-navigation/native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Layers } from "./components";
import { navigationRef } from "./navigation/actions";
import { ChatListScreen } from "./screens/chat-list/ChatListScreen";

export function App(): ReactNode {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <NavigationContainer ref={navigationRef}>
                        <Layers>
                            <ChatListScreen />
                        </Layers>
                    </NavigationContainer>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
