import type { Unsubscribe } from "@care-chat/core";
import type { DevicePlatform } from "@care-chat/protocol";

import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { atom } from "nanostores";
import { AppState, Platform } from "react-native";

export const kind: DevicePlatform = Platform.OS === "ios" ? "ios" : "android";

export const defaultServerUrl = String(
    Constants.expoConfig?.extra?.["serverUrl"] ?? "",
);

/** A phone checks the server's address for HTTPS instead. */
export const isSecureContext = true as boolean;

export const $foreground = atom(AppState.currentState !== "background");
AppState.addEventListener("change", (state) => {
    $foreground.set(state === "active");
});

// By default the library probes a third party's server. Our socket is the only probe needed.
NetInfo.configure({
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
});

export function onNetworkChange(listener: () => void): Unsubscribe {
    let known: string | undefined;
    // The library also reports on subscribing, and whenever the signal strength changes.
    return NetInfo.addEventListener(({ isConnected, type }) => {
        const network = `${type} ${String(isConnected)}`;
        if (known !== undefined && network !== known) listener();
        known = network;
    });
}
