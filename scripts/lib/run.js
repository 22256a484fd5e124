import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

export const root = path.resolve(import.meta.dirname, "../..");
export const manifest = JSON.parse(
    readFileSync(path.join(root, "package.json"), "utf8"),
);

/** Runs a command, which may be a tool installed in the workspace. Quiet ones show their output only on failure. */
export async function run([command, ...args], { cwd = ".", quiet } = {}) {
    const folder = path.join(root, cwd);
    const child = spawn(command, args, {
        cwd: folder,
        env: {
            ...process.env,
            EXPO_NO_TELEMETRY: "1",
            EXPO_OFFLINE: "1",
            // A global install from git would otherwise make pnpm's install global too.
            npm_config_global: "false",
            PATH: [
                path.join(folder, "node_modules/.bin"),
                path.join(root, "node_modules/.bin"),
                process.env.PATH,
            ].join(path.delimiter),
        },
        stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr])
        stream?.setEncoding("utf8").on("data", (text) => (output += text));
    const [code] = await once(child, "close");
    if (code !== 0)
        throw new Error(`${output}Failed: ${[command, ...args].join(" ")}`);
    return output;
}

/** The workspace's own pnpm version, so that Node is all a newcomer needs. */
export function pnpm(...args) {
    return [
        "npx",
        "--yes",
        "--prefer-offline",
        "--loglevel=error",
        manifest.packageManager,
        ...args,
    ];
}

/** Reports progress on stderr, which leaves stdout to the command that the user asked for. */
export async function step(title, work) {
    const start = Date.now();
    const elapsed = () => `${Math.round((Date.now() - start) / 1000)} s`;
    console.error(`▸ ${title}`);
    const reminder = setInterval(() => {
        console.error(`  ${title}: ${elapsed()} so far`);
    }, 30_000);
    try {
        await work();
        console.error(`✓ ${title} (${elapsed()})`);
    } finally {
        clearInterval(reminder);
    }
}

export function fail(error) {
    console.error(`✗ ${error.message}`);
    process.exit(1);
}
