import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        expect: { poll: { interval: 20, timeout: 15_000 } },
        globalSetup: ["../../packages/testing/src/postgres-setup.ts"],
        hookTimeout: 120_000,
        include: ["src/**/__tests__/*.test.ts"],
        testTimeout: 120_000,
    },
});
