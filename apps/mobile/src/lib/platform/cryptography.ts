/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types the keys that it makes as its native base class. */
import type { Bytes, Cryptography } from "@care-chat/core";

import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    CryptoDigestAlgorithm,
    digestStringAsync,
    randomUUID,
} from "expo-crypto";

/** AES-256-GCM: the system's own on a phone, Web Crypto in a browser. */
export const cryptography: Cryptography = {
    async decrypt(key, sealed) {
        return (await aesDecryptAsync(
            AESSealedData.fromCombined(sealed),
            await AESEncryptionKey.import(key, "hex"),
        )) as Bytes;
    },
    async encrypt(key, plain) {
        const sealed = await aesEncryptAsync(
            plain,
            await AESEncryptionKey.import(key, "hex"),
        );
        return (await sealed.combined()) as Bytes;
    },
    newKey: async () => (await AESEncryptionKey.generate()).encoded("hex"),
    randomUuid: randomUUID,
    sha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
