import type { ReactNode } from "react";

import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary, ErrorState, Screen } from "./components";
import { isSecureContext } from "./lib/platform/system";
import { Root } from "./navigation/Root";
import { ShareIntake } from "./screens/share/ShareIntake";
import { colors } from "./theme";
import { words } from "./words";

export function App(): ReactNode {
    return (
        <GestureHandlerRootView style={styles.page}>
            <StatusBar style="light" />
            <SafeAreaProvider>
                <KeyboardProvider>
                    {isSecureContext ? (
                        <CrashBoundary>
                            <Root />
                            <ShareIntake />
                        </CrashBoundary>
                    ) : (
                        <Screen>
                            <ErrorState message={words.common.insecure} />
                        </Screen>
                    )}
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    page: { backgroundColor: colors.page, flex: 1 },
});
