import type { Result } from "@care-chat/core";

import { toast } from "../../components";
import { feel } from "../../lib/haptics";

/** Tells the user if the command failed, and the caller whether it succeeded. */
export async function succeeds(
    command: Promise<Result<unknown>>,
): Promise<boolean> {
    const result = await command;
    if (!result.ok) {
        feel("failure");
        toast(result.failure.message, "warning");
    }
    return result.ok;
}
