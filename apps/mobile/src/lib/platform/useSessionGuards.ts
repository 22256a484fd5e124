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
        void (Platform.OS === "ios"
            ? enableAppSwitcherProtectionAsync(fullBlur)
            : preventScreenCaptureAsync());
    }, []);
}
