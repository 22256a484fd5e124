import type { Pickers } from "./sources";
import type { PickedFile } from "@care-chat/core/attachments";
import type { DocumentPickerOptions } from "expo-document-picker";

import { getDocumentAsync } from "expo-document-picker";
import { CameraType, launchCameraAsync } from "expo-image-picker";

import { asPickedFile, photosOf } from "./sources";

export const pickers: Pickers = {
    camera: async () =>
        photosOf(await launchCameraAsync({ cameraType: CameraType.back })),
    document: () => chooseFiles({ multiple: true }),
    // The image picker drops a whole batch over one file of unknown type, which HEIC is on most PCs.
    gallery: ({ single } = { single: false }) =>
        chooseFiles({ multiple: !single, type: ["image/*", ".heic", ".heif"] }),
};

async function chooseFiles(
    options: DocumentPickerOptions,
): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ ...options, base64: false });
    return (assets ?? []).map(asPickedFile);
}
