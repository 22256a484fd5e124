import type { Client } from "@care-chat/core";

import { offerFiles } from "@care-chat/core/attachments";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getPendingResultAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { photosOf } from "./sources";
import { tools } from "./tools";

const storageKey = "picker.destination";

interface Destination {
    conversationId: string;
    userId: string;
}

/** Android may end the app while a picker is in front, and then hands over a result that names no user or chat. */
export async function withRecovery<Picked>(
    destination: Destination,
    pick: () => Promise<Picked>,
): Promise<Picked> {
    if (Platform.OS !== "android") return pick();
    await AsyncStorage.setItem(storageKey, JSON.stringify(destination));
    return pick().finally(() => void AsyncStorage.removeItem(storageKey));
}

/** Offers such a result to the chat that it was taken for, and resolves to that chat. Anyone else's is deleted. */
export async function recoverPhotos(client: Client): Promise<null | string> {
    if (Platform.OS !== "android") return null;
    const stored = await AsyncStorage.getItem(storageKey);
    await AsyncStorage.removeItem(storageKey);
    const result = await getPendingResultAsync();
    const photos = result && "assets" in result ? photosOf(result) : [];
    const destination = JSON.parse(stored ?? "null") as Destination | null;
    if (photos.length > 0 && destination?.userId === client.userId) {
        offerFiles(client, destination.conversationId, photos);
        return destination.conversationId;
    }
    await Promise.all(photos.map(({ uri }) => tools.files.discard(uri)));
    return null;
}
