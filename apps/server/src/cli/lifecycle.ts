import { access, constants, mkdir } from "node:fs/promises";
import path from "node:path";

import { CommandFailure } from "./failure";

/** The build puts the browser app beside the bundled command. */
export const webDir = path.join(import.meta.dirname, "web");

export async function prepareDataDir(folder: string): Promise<void> {
    try {
        await mkdir(folder, { mode: 0o700, recursive: true });
        await access(folder, constants.W_OK);
    } catch (error) {
        throw new CommandFailure(
            `DATA_DIR cannot be written to (${(error as Error).message}).`,
        );
    }
}

/** Keeps listening after the first signal: under npm, Ctrl-C arrives twice. */
export function untilStopped(): Promise<void> {
    return new Promise((resolve) => {
        process.on("SIGINT", resolve).on("SIGTERM", resolve);
    });
}
