// npm test                    runs every layer
// npm test -- LAYER [ARGS]    runs one, and passes ARGS on to its tool
/* eslint-disable perfectionist/sort-objects -- layers are listed in the order they start */
import { buildServer, buildWeb, exportApp, install } from "./lib/build.js";
import { checkLicences } from "./lib/licences.js";
import { fail, pnpm, run, step } from "./lib/run.js";
import { requirePrograms } from "./lib/system.js";

const [chosen, ...args] = process.argv.slice(2);
const quiet = true;

const everywhere = (script) =>
    run(pnpm("-r", "--no-bail", "--sequential", script), { quiet });
const build = () => buildServer().then(buildWeb);
const vitest = (cwd) => run(["vitest", "run", ...args], { cwd });

// These print only their failures, so they can run beside a suite.
const checks = {
    bundles: async () => {
        await build();
        await exportApp("apps/mobile/.expo/bundles", [
            "--platform=ios",
            "--platform=android",
            // Hermes has no compiler for Linux on Arm.
            ...(process.arch === "arm64" ? ["--no-bytecode"] : []),
        ]);
    },
    lint: async () => {
        const tooling = ["*.js", "scripts", "packages/eslint-config"];
        await run(["eslint", ...tooling], { quiet });
        await everywhere("lint");
    },
    types: () => everywhere("typecheck"),
    format: () => run(["prettier", "--check", "--cache", "."], { quiet }),
    licences: checkLicences,
};

const suites = {
    protocol: () => vitest("packages/protocol"),
    server: async () => {
        await requirePrograms(["postgresql"]);
        await buildServer();
        await vitest("apps/server");
    },
    core: async () => {
        await requirePrograms(["postgresql"]);
        await buildServer();
        await vitest("packages/core");
    },
    mobile: () => run(["jest", ...args], { cwd: "apps/mobile" }),
};

async function e2e() {
    await requirePrograms(["chromium", "postgresql"]);
    await build();
    await run(["playwright", "test", ...args], { cwd: "e2e" });
}

const layers = { ...checks, ...suites, e2e };
const failed = [];

async function runAll(queue) {
    while (queue.length > 0) {
        const name = queue.shift();
        await step(name, layers[name]).catch((error) => {
            console.error(`${error.message}\n✗ ${name}`);
            failed.push(name);
        });
    }
}

if (chosen && !Object.hasOwn(layers, chosen))
    fail(new Error(`Choose a layer: ${Object.keys(layers).join(", ")}`));
await install().catch(fail);

if (chosen) {
    await runAll([chosen]);
} else {
    await requirePrograms(["chromium", "postgresql"]).catch(fail);
    await buildServer().catch(fail);
    const queue = Object.keys(checks);
    await Promise.all([
        runAll(queue),
        runAll(Object.keys(suites)).then(() => runAll(queue)),
    ]);
    await runAll(["e2e"]);
}
if (failed.length > 0) fail(new Error(`Failed: ${failed.join(", ")}`));
console.error("✓ All passed");
