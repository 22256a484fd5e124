const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
} = require("expo/config-plugins");
const { require: requireSource } = require("tsx/cjs/api");

const { bubble, heart } = requireSource(
    "../src/theme/mark.ts",
    __filename,
).mark;

/** What Notifee needs on Android and does not set up by itself. */
module.exports = (config) =>
    withPlugins(config, [withConnectionService, withStatusBarIcon]);

// Of the service types that fit, only this one has no time limit.
function withConnectionService(config) {
    const permitted = AndroidConfig.Permissions.withPermissions(config, [
        "android.permission.FOREGROUND_SERVICE",
        "android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING",
        "android.permission.POST_NOTIFICATIONS",
    ]);
    return withAndroidManifest(permitted, (mod) => {
        const name = "app.notifee.core.ForegroundService";
        AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults,
        );
        application.service = [
            ...(application.service ?? []).filter(
                ({ $ }) => $["android:name"] !== name,
            ),
            {
                $: {
                    "android:exported": "false",
                    "android:foregroundServiceType": "remoteMessaging",
                    "android:name": name,
                    "tools:replace": "android:foregroundServiceType",
                },
            },
        ];
        return mod;
    });
}

function withStatusBarIcon(config) {
    return withDangerousMod(config, [
        "android",
        async (mod) => {
            const folder = path.join(
                mod.modRequest.platformProjectRoot,
                "app/src/main/res/drawable",
            );
            await mkdir(folder, { recursive: true });
            await writeFile(
                path.join(folder, "notification_icon.xml"),
                `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#ffffffff" android:fillType="evenOdd" android:pathData="${bubble}${heart}" />
</vector>
`,
            );
            return mod;
        },
    ]);
}
