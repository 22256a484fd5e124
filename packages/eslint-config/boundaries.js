// Imports run one way: mobile → core → protocol ← server.
const network = {
    group: ["axios", "socket.io-client", "ws"],
    message: "Only core's transport folder talks to the server.",
};
const phone = {
    group: ["react-native*", "@react-native*", "expo*", "@expo/*"],
    message: "This package is platform-free: ask for an adapter.",
};
const backEnd = {
    group: [
        "node:*",
        "@care-chat/server",
        "@care-chat/testing",
        "fastify",
        "kysely",
        "pg",
        "sharp",
        "socket.io",
    ],
    message: "This code runs on the user's device.",
};
const client = {
    group: ["@care-chat/core", "@care-chat/core/*"],
    message: "Share code between client and server through protocol.",
};
const neighbours = {
    group: ["**/apps/*/src/**", "**/packages/*/src/**", "@care-chat/mobile"],
    message: "Import another package by its name and exports.",
};

const networkGlobals = ["fetch", "WebSocket", "XMLHttpRequest"];
const browserGlobals = [
    "document",
    "indexedDB",
    "localStorage",
    "navigator",
    "self",
    "sessionStorage",
    "window",
];

function boundary(files, patterns, globals = []) {
    return {
        files: [files],
        ignores: ["**/__tests__/**"],
        rules: {
            "no-restricted-globals": ["error", ...globals],
            "no-restricted-imports": [
                "error",
                { patterns: [neighbours, ...patterns] },
            ],
        },
    };
}

const platformGlobals = [...networkGlobals, ...browserGlobals];

export const boundaries = [
    boundary("apps/mobile/src/**", [network, backEnd], platformGlobals),
    boundary(
        "apps/mobile/src/**/*.web.{ts,tsx}",
        [network, backEnd],
        networkGlobals,
    ),
    boundary("apps/server/src/**", [client, phone]),
    boundary(
        "packages/core/src/**",
        [network, phone, backEnd],
        platformGlobals,
    ),
    boundary(
        "packages/core/src/transport/**",
        [phone, backEnd],
        platformGlobals,
    ),
    boundary("packages/protocol/src/**", [network, phone, backEnd, client]),
];
