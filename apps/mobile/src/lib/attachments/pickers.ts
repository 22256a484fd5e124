import type { Pickers } from "./sources";
import type { PickedFile } from "@care-chat/core/attachments";
import type { DocumentPickerAsset } from "expo-document-picker";

import { attempt } from "@care-chat/core";

import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

import { asPickedFile, photosOf } from "./sources";

// At full quality the picker copies a photo without decoding it.
const photoOptions = { mediaTypes: "images", quality: 1 } as const;

export const pickers: Pickers = {
    async camera() {
        const { granted } = await requestCameraPermissionsAsync();
        return granted ? photosOf(await launchCameraAsync(photoOptions)) : null;
    },
    async document() {
        const { assets } = await getDocumentAsync({
            // The library would copy a huge video on the main thread, before we know its size.
            copyToCacheDirectory: false,
            multiple: true,
        });
        return Promise.all((assets ?? []).map(takenOver));
    },
    gallery: async ({ single } = { single: false }) =>
        photosOf(
            await launchImageLibraryAsync({
                ...photoOptions,
                allowsMultipleSelection: !single,
                orderedSelection: true,
                // No cap here, so that the app gets to explain its own.
                selectionLimit: 0,
            }),
        ),
};

/**
 * Some of Android's providers give no size, and a file of unknown size must not be read into memory.
 * iOS hands over a copy in a folder that signing out would not sweep.
 */
async function takenOver(asset: DocumentPickerAsset): Promise<PickedFile> {
    const isOriginal = Platform.OS === "android";
    if (isOriginal && asset.size) return asPickedFile(asset);
    const copied = await attempt(async () => {
        const folder = new Directory(Paths.cache, "DocumentPicker");
        folder.create({ idempotent: true });
        const copy = new File(folder, randomUUID());
        await new File(asset.uri)[isOriginal ? "copy" : "move"](copy);
        return { size: copy.size, uri: copy.uri };
    });
    // If it cannot be copied it cannot be read either, and the preview flags it.
    return asPickedFile({ ...asset, ...(copied.ok && copied.value) });
}
