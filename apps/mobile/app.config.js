const { require: requireSource } = require("tsx/cjs/api");

const { version } = require("../../package.json");

const { colors } = requireSource("./src/theme/colors.ts", __filename);

const appId = process.env.APP_ID ?? "org.carechat.app";
// Far above the limit of one send, so that the app gets to say "Max 10 items".
const sharedItems = 100;

module.exports = {
    android: {
        adaptiveIcon: {
            backgroundColor: colors.page,
            foregroundImage: "./assets/icon-android.png",
        },
        allowBackup: false,
        blockedPermissions: [
            "android.permission.READ_MEDIA_IMAGES",
            "android.permission.SYSTEM_ALERT_WINDOW",
        ],
        package: appId,
    },
    backgroundColor: colors.page,
    extra: { serverUrl: process.env.SERVER_URL ?? "" },
    icon: "./assets/icon.png",
    ios: { bundleIdentifier: appId, supportsTablet: true },
    name: "Care Chat",
    plugins: [
        "./plugins/with-alerts",
        [
            "expo-build-properties",
            {
                android: {
                    // Notifee ships its Android library inside its package. Gradle resolves this from android/app.
                    extraMavenRepos: [
                        "../../node_modules/@notifee/react-native/android/libs",
                    ],
                },
            },
        ],
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-splash-screen",
            {
                backgroundColor: colors.page,
                image: "./assets/icon.png",
                imageWidth: 120,
            },
        ],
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
    web: {
        favicon: "./assets/icon.png",
        output: "single",
        themeColor: colors.page,
    },
};
