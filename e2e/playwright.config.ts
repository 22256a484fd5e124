import { availableParallelism } from "node:os";

import { chromiumOptions } from "@care-chat/testing/programs";

import { defineConfig } from "@playwright/test";

export default defineConfig({
    expect: { timeout: 15_000, toPass: { timeout: 60_000 } },
    forbidOnly: Boolean(process.env["CI"]),
    fullyParallel: true,
    globalSetup: "../packages/testing/src/postgres-setup.ts",
    reporter: "list",
    testMatch: "*.spec.ts",
    timeout: 120_000,
    use: {
        actionTimeout: 20_000,
        launchOptions: chromiumOptions(),
        locale: "en-GB",
        screenshot: "only-on-failure",
        timezoneId: "Europe/London",
        viewport: { height: 844, width: 390 },
    },
    workers: Math.min(availableParallelism(), 2),
});
