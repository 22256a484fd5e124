import { availableParallelism } from "node:os";

import { findChromium } from "@care-chat/testing/programs";

import { defineConfig } from "@playwright/test";

export default defineConfig({
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env["CI"]),
    fullyParallel: true,
    globalSetup: "../packages/testing/src/postgres-setup.ts",
    reporter: "list",
    testMatch: "*.spec.ts",
    timeout: 120_000,
    use: {
        actionTimeout: 20_000,
        launchOptions: {
            args: [
                "--use-fake-device-for-media-stream",
                "--use-fake-ui-for-media-stream",
                // Whatever the page or the browser itself asks for, nothing leaves this machine.
                "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
                "--no-proxy-server",
            ],
            executablePath: findChromium() ?? "chromium",
        },
        locale: "en-GB",
        screenshot: "only-on-failure",
        timezoneId: "Europe/London",
        viewport: { height: 844, width: 390 },
    },
    workers: Math.min(availableParallelism(), 3),
});
