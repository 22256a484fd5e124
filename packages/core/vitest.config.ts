import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        globalSetup: ["../testing/src/postgres-setup.ts"],
        hookTimeout: 120_000,
        include: ["src/**/__tests__/*.test.ts"],
        testTimeout: 120_000,
    },
});
