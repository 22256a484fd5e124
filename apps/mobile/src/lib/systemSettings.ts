import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";

/** Opens the app's page in the system's settings. Null in a browser, which has no such link. */
export const openSystemSettings = (async () => {
    if (Platform.OS === "ios") return Linking.openSettings();
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${Constants.expoConfig?.android?.package ?? ""}`,
    });
}) as (() => Promise<void>) | null;
