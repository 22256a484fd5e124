import { spawn } from "node:child_process";
import path from "node:path";

export interface Command {
    /** The exit code, or null after a signal that was not handled. */
    exited: Promise<null | number>;
    /** All that it has printed so far, on either stream. */
    output: () => string;
    pid: number;
    /** Resolves with the pattern's first group once it is printed, and rejects if the command ends first. */
    printed: (pattern: RegExp) => Promise<string>;
    stop: (signal?: NodeJS.Signals) => Promise<null | number>;
}

const builtCommand = path.resolve(
    import.meta.dirname,
    "../../../dist/care-chat.js",
);

/** Runs the built `care-chat` command with these settings and no others. */
export function runCommand(
    args: string[],
    settings: Record<string, string>,
    program = builtCommand,
): Command {
    const child = spawn(process.execPath, [program, ...args], {
        env: { PORT: "0", ...settings },
        stdio: ["ignore", "pipe", "pipe"],
    });
    const abandon = (): void => void child.kill("SIGKILL");
    process.once("exit", abandon);
    const exited = new Promise<null | number>((resolve) => {
        child.once("close", (code) => {
            process.off("exit", abandon);
            resolve(code);
        });
    });
    const streams = [child.stdout, child.stderr];
    let output = "";
    for (const stream of streams)
        stream
            .setEncoding("utf8")
            .on("data", (text: string) => (output += text));

    return {
        exited,
        output: () => output,
        pid: child.pid ?? 0,
        printed: (pattern) =>
            new Promise((resolve, reject) => {
                const look = (): void => {
                    const match = pattern.exec(output);
                    if (match) resolve(match[1] ?? match[0]);
                };
                look();
                for (const stream of streams) stream.on("data", look);
                void exited.then(() => {
                    reject(new Error(`The command ended:\n${output}`));
                });
            }),
        stop(signal = "SIGTERM") {
            child.kill(signal);
            return exited;
        },
    };
}
