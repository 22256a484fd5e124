import type { ServerAccess } from "./access";
import type { Command } from "@care-chat/testing/command";

import { runCommand } from "@care-chat/testing/command";

import { openDatabase } from "../database/database";
import { accessTo } from "./access";

export type ServerProcess = Pick<Command, "output" | "pid" | "stop"> &
    ServerAccess;

/** The built `care-chat serve`, as an operator runs it. */
export async function startServerProcess(
    settings: Record<"DATA_DIR" | "DATABASE_URL", string> &
        Record<string, string>,
): Promise<ServerProcess> {
    const { output, pid, printed, stop } = runCommand(["serve"], settings);
    const url = await printed(/listening on (\S+)/u);
    const database = await openDatabase({ url: settings.DATABASE_URL });
    return {
        ...accessTo(url, database),
        output,
        pid,
        async stop(signal) {
            const code = await stop(signal);
            await database.close();
            return code;
        },
    };
}
