import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { pnpm, root, run, step } from "./run.js";
import { whenChanged } from "./stamp.js";

const tooling = ["package.json", "pnpm-lock.yaml", "scripts/lib/build.js"];

export function install() {
    const sources = ["pnpm-lock.yaml", "pnpm-workspace.yaml"];
    const command = pnpm(
        "install",
        "--frozen-lockfile",
        "--prod=false",
        "--config.confirmModulesPurge=false",
    );
    return whenChanged({ output: "node_modules/.pnpm", sources }, () =>
        step("Installing dependencies", () => run(command, { quiet: true })),
    );
}

/** One file that holds the workspace's packages, and imports the root's dependencies. */
export function buildServer() {
    const output = "dist/care-chat.js";
    const sources = [...tooling, "apps/server", "packages/protocol"];
    const command = [
        "esbuild",
        "apps/server/src/cli/main.ts",
        "--bundle",
        "--platform=node",
        "--format=esm",
        "--target=node20",
        "--packages=external",
        "--alias:@care-chat/protocol=./packages/protocol/src/index.ts",
        `--outfile=${output}`,
    ];
    return whenChanged({ output, sources }, () =>
        step("Building the server", () => run(command, { quiet: true })),
    );
}

export function buildWeb() {
    const output = "dist/web";
    const sources = [
        ...tooling,
        "apps/mobile",
        "packages/core",
        "packages/protocol",
    ];
    return whenChanged({ output, sources }, () =>
        step("Building the browser app", async () => {
            await exportApp(output, ["--platform=web"]);
            await compress(path.join(root, output));
        }),
    );
}

export function exportApp(output, flags) {
    return run(
        ["expo", "export", `--output-dir=${path.join(root, output)}`, ...flags],
        { cwd: "apps/mobile", quiet: true },
    );
}

async function compress(folder) {
    const names = await readdir(folder, { recursive: true });
    // Brotli's top two levels take many times as long for a few per cent.
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await Promise.all(
        names
            .filter((name) => /\.(?:css|html|js|svg|ttf|wasm)$/u.test(name))
            .map(async (name) => {
                const file = path.join(folder, name);
                const content = await readFile(file);
                const [br, gz] = await Promise.all([
                    promisify(brotliCompress)(content, { params }),
                    promisify(gzip)(content, { level: 9 }),
                ]);
                await writeFile(`${file}.br`, br);
                await writeFile(`${file}.gz`, gz);
            }),
    );
}
