import type { Destination, Source } from "../../lib/attachments";
import type { PickedFile } from "@care-chat/core/attachments";

import { attempt } from "@care-chat/core";

import { confirm, toast } from "../../components";
import { pickers, withRecovery } from "../../lib/attachments";
import { openSystemSettings } from "../../lib/systemSettings";
import { words } from "../../words";

/** Empty if the user cancelled, or has been told what went wrong. */
export async function pickFrom(
    source: Source,
    destination: Destination,
): Promise<PickedFile[]> {
    const result = await attempt(() =>
        withRecovery<null | PickedFile[]>(destination, pickers[source]),
    );
    if (!result.ok) toast(words.attachments.pickFailed, "warning");
    else if (result.value) return result.value;
    else await explainCameraPermission();
    return [];
}

async function explainCameraPermission(): Promise<void> {
    const wantsSettings = await confirm({
        ...words.attachments.cameraDenied,
        confirmLabel: words.common.openSettings,
        icon: "settings-outline",
    });
    if (wantsSettings) await openSystemSettings?.();
}
