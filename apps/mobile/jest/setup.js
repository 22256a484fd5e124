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
