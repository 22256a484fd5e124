const untransformed =
    "/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@legendapp|@notifee|nanostores|@nanostores|nanoevents|p-limit|yocto-queue|linkify-it|uc.micro))";

module.exports = {
    projects: ["ios", "android"].map((platform) => ({
        clearMocks: true,
        preset: `jest-expo/${platform}`,
        setupFiles: ["react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["<rootDir>/jest/setup.js"],
        testMatch: ["<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}"],
        transformIgnorePatterns: [
            untransformed,
            "/node_modules/react-native-reanimated/plugin/",
            "/node_modules/@react-native/babel-preset/",
        ],
    })),
    testTimeout: 60_000,
};
