import type { Platform } from "@care-chat/core";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { blobs } from "./blobs";
import { cryptography } from "./cryptography";
import { files } from "./files";
import { notifier } from "./notifier";
import { mayResumeSession, secrets } from "./secrets";
import { $foreground, defaultServerUrl, kind, onNetworkChange } from "./system";

export const platform: Platform = {
    $foreground,
    blobs,
    crypto: cryptography,
    defaultServerUrl,
    files,
    kind,
    mayResumeSession,
    notifier,
    onNetworkChange,
    preferences: AsyncStorage,
    secrets,
};
