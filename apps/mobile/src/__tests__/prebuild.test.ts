import { execFileSync } from "node:child_process";
import {
    cpSync,
    existsSync,
    mkdirSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Platform } from "react-native";

import { colors } from "../theme";

const repository = path.join(__dirname, "../../../..");
const copy = mkdtempSync(path.join(tmpdir(), "care-chat-prebuild-"));
const app = path.join(copy, "apps/mobile");
const read = (file) => readFileSync(path.join(app, Platform.OS, file), "utf8");

// Prebuild writes into the project, so it runs on a copy.
beforeAll(() => {
    mkdirSync(app, { recursive: true });
    for (const file of [
        "package.json",
        ...[
            "app.config.js",
            "assets",
            "package.json",
            "plugins",
            "src/theme",
        ].map((name) => `apps/mobile/${name}`),
    ])
        cpSync(path.join(repository, file), path.join(copy, file), {
            recursive: true,
        });
    for (const folder of ["node_modules", "apps/mobile/node_modules"])
        symlinkSync(path.join(repository, folder), path.join(copy, folder));
    execFileSync(
        "node_modules/.bin/expo",
        ["prebuild", "--no-install", "--platform", Platform.OS],
        {
            cwd: app,
            env: {
                ...process.env,
                CI: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_OFFLINE: "1",
            },
            stdio: "pipe",
        },
    );
}, 240_000);

afterAll(() => rmSync(copy, { recursive: true }));

function checkAndroid() {
    const manifest = read("app/src/main/AndroidManifest.xml");
    const permissions = Object.fromEntries(
        [
            ...manifest.matchAll(
                /<uses-permission[^>]*android\.permission\.(\w+)"[^>]*>/g,
            ),
        ].map(([tag, name]) => [name, !tag.includes('tools:node="remove"')]),
    );
    expect(permissions).toMatchObject({
        FOREGROUND_SERVICE_REMOTE_MESSAGING: true,
        POST_NOTIFICATIONS: true,
        READ_MEDIA_IMAGES: false,
        RECORD_AUDIO: true,
        SYSTEM_ALERT_WINDOW: false,
    });
    expect(permissions).not.toHaveProperty("FOREGROUND_SERVICE_MEDIA_PLAYBACK");
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
        'android:foregroundServiceType="remoteMessaging"',
    );
    const filters = manifest.split("</intent-filter>");
    for (const action of ['action.SEND"', 'action.SEND_MULTIPLE"'])
        expect(filters.find((filter) => filter.includes(action))).toContain(
            'android:mimeType="*/*"',
        );

    expect(read("app/src/main/res/drawable/notification_icon.xml")).toContain(
        "<vector",
    );
    expect(read("app/src/main/res/values/colors.xml")).toContain(
        `"splashscreen_background">${colors.page}<`,
    );
    const [{ url }] = JSON.parse(
        /extraMavenRepos=(.*)/.exec(read("gradle.properties"))[1],
    );
    expect(
        existsSync(path.join(app, "android/app", url, "app/notifee/core")),
    ).toBe(true);
}

function checkIos() {
    const info = read("CareChat/Info.plist");
    for (const use of ["Camera", "Microphone", "PhotoLibrary"])
        expect(info).toMatch(
            new RegExp(`NS${use}UsageDescription</key>\\s*<string>Care Chat `),
        );
    expect(info).not.toMatch(/UIBackgroundModes|NSFaceIDUsageDescription/);
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(read("CareChat/CareChat.entitlements")).toContain(
        "group.org.carechat.app",
    );

    const extension = read("ShareExtension/ShareExtension-Info.plist");
    for (const kind of ["File", "Image"])
        expect(extension).toMatch(
            new RegExp(`Supports${kind}WithMaxCount</key>\\s*<integer>100<`),
        );
    expect(extension).toContain("NSExtensionActivationSupportsText");
}

test(
    "the native project has the share filters, permissions and backup setting",
    { android: checkAndroid, ios: checkIos }[Platform.OS],
);
