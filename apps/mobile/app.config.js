const { require: requireSource } = require("tsx/cjs/api");

const { version } = require("../../package.json");

const { colors } = requireSource("./src/theme/colors.ts", __filename);

const appId = process.env.APP_ID ?? "org.carechat.app";
// Far above the limit of one send, so that the app gets to say "Max 10 items".
const sharedItems = 100;

module.exports = {
    android: {
        allowBackup: false,
        blockedPermissions: [
            "android.permission.READ_MEDIA_IMAGES",
            "android.permission.SYSTEM_ALERT_WINDOW",
        ],
        package: appId,
        permissions: ["android.permission.POST_NOTIFICATIONS"],
    },
    backgroundColor: colors.page,
    extra: { serverUrl: process.env.SERVER_URL ?? "" },
    ios: { bundleIdentifier: appId, supportsTablet: true },
    name: "Care Chat",
    plugins: [
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-image-picker",
            {
                cameraPermission:
                    "Care Chat uses the camera for photos that you send to colleagues.",
                photosPermission:
                    "Care Chat sends only the photos that you pick.",
            },
        ],
        [
            "expo-audio",
            {
                enableBackgroundPlayback: false,
                microphonePermission:
                    "Care Chat uses the microphone while you record a voice message.",
            },
        ],
        [
            "expo-share-intent",
            {
                androidIntentFilters: ["text/*", "*/*"],
                androidMultiIntentFilters: ["*/*"],
                iosActivationRules: {
                    NSExtensionActivationSupportsFileWithMaxCount: sharedItems,
                    NSExtensionActivationSupportsImageWithMaxCount: sharedItems,
                    NSExtensionActivationSupportsMovieWithMaxCount: sharedItems,
                    NSExtensionActivationSupportsText: true,
                    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
                },
            },
        ],
    ],
    scheme: "carechat",
    slug: "care-chat",
    userInterfaceStyle: "dark",
    version,
    web: { output: "single", themeColor: colors.page },
};
