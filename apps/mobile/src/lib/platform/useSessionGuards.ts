import { randomUUID } from "expo-crypto";
import {
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { useEffect } from "react";
import { Platform } from "react-native";

const fullBlur = 1;

/** Keeps chats out of the app switcher. Android can only do so by also refusing screenshots. */
export function useSessionGuards(): void {
    useEffect(() => {
        if (Platform.OS === "ios")
            void enableAppSwitcherProtectionAsync(fullBlur);
        // The library skips a key that it has seen, though an app that its service kept alive reopens in a new window.
        else void preventScreenCaptureAsync(randomUUID());
    }, []);
}
