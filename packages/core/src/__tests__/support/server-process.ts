import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const command = fileURLToPath(
    new URL("../../../../../apps/server/src/cli/main.ts", import.meta.url),
);

/** `care-chat serve` in a process of its own, so that it can be killed outright. */
export async function startServerProcess(settings) {
    const child = spawn(
        process.execPath,
        ["--import", "tsx", command, "serve"],
        {
            env: { PATH: process.env.PATH, ...settings },
            stdio: ["ignore", "pipe", "ignore"],
        },
    );
    const exited = once(child, "exit");
    await Promise.race([
        once(child.stdout, "data"),
        exited.then(([code]) =>
            Promise.reject(new Error(`The server ended with ${code}`)),
        ),
    ]);
    return {
        isRunning: () => child.exitCode === null && child.signalCode === null,
        async kill() {
            child.kill("SIGKILL");
            await exited;
        },
    };
}
