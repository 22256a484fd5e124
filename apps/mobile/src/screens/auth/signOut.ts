import type { Client } from "@care-chat/core";

import { confirm, toast } from "../../components";
import { device } from "../../lib/device";
import { words } from "../../words";
import { countUnsent } from "./countUnsent";

/** Signs out, after asking where that would lose something. */
export async function signOut(
    client: Client,
    { forgetProfile }: { forgetProfile: boolean },
): Promise<void> {
    const unsent = countUnsent(client);
    if (unsent > 0 || forgetProfile) {
        const agreed = await confirm({
            cancelLabel: words.auth.stay,
            destructive: true,
            icon: "log-out-outline",
            ...(unsent > 0
                ? {
                      confirmLabel: words.auth.discardAndSignOut,
                      message: words.auth.unsentMessage(unsent),
                      title: words.auth.unsentTitle,
                  }
                : {
                      confirmLabel: words.auth.signOut,
                      message: words.auth.forgetMessage,
                      title: words.auth.forgetTitle,
                  }),
        });
        if (!agreed) return;
    }
    const result = await device.signOut({ forgetProfile });
    if (!result.ok) toast(result.failure.message, "warning");
}
