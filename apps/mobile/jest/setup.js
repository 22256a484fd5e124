jest.mock("react-native-worklets", () =>
    require("react-native-worklets/src/mock"),
);
jest.mock("react-native-reanimated", () => ({
    ...require("react-native-reanimated/mock"),
    useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
    require("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@notifee/react-native", () =>
    require("@notifee/react-native/jest-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => {
    const mock = require("@gorhom/bottom-sheet/mock");
    // The library's mock never reports that it has closed.
    class Sheet extends mock.default {
        close() {
            this.props.onClose();
        }
    }
    return { ...mock, __esModule: true, default: Sheet };
});
// The real icon loads its font after rendering, outside of any act().
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-intent-launcher", () => ({
    ActivityAction: {
        APPLICATION_DETAILS_SETTINGS:
            "android.settings.APPLICATION_DETAILS_SETTINGS",
    },
    startActivityAsync: jest.fn(async () => ({ resultCode: -1 })),
}));
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-screen-capture", () => ({
    enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
    preventScreenCaptureAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-secure-store", () => {
    const keychain = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
        deleteItemAsync: async (key) => void keychain.delete(key),
        getItemAsync: async (key) => keychain.get(key) ?? null,
        keychain,
        setItemAsync: jest.fn(
            async (key, value) => void keychain.set(key, value),
        ),
    };
});
// The library's browser twin encrypts for real, where its native mock does nothing.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
    require("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock("expo-crypto", () => {
    const { createHash, randomUUID } = require("node:crypto");
    return {
        ...jest.requireActual("expo-crypto"),
        digestStringAsync: async (_algorithm, text) =>
            createHash("sha256").update(text).digest("hex"),
        randomUUID,
    };
});

// Screens wait for encryption and storage, which a busy machine slows down.
require("@testing-library/react-native").configure({
    asyncUtilTimeout: 15_000,
});
