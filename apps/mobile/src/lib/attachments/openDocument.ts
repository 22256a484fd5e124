import type { FileLabel } from "@care-chat/core";

import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const grantReadPermission = 1;

/** Hands a downloaded file to another app. Rejects where none can open it. */
export async function openDocument(
    uri: string,
    { mimeType }: FileLabel,
): Promise<void> {
    if (Platform.OS === "ios") return shareAsync(uri);
    await startActivityAsync("android.intent.action.VIEW", {
        data: new File(uri).contentUri,
        flags: grantReadPermission,
        type: mimeType,
    });
}
