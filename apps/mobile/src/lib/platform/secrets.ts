import type { KeyValueStore } from "@care-chat/core";

import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const installMarker = "installed";

// Readable while the phone is locked in a pocket, and never restored to another device.
const options = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secrets: KeyValueStore = {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
};

/** The iOS keychain outlives the app, so a new install must not trust a session found there. */
export async function mayResumeSession(): Promise<boolean> {
    if (await AsyncStorage.getItem(installMarker)) return true;
    await AsyncStorage.setItem(installMarker, "yes");
    return false;
}
