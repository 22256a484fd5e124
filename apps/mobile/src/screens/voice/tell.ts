import type { RecordingNotice } from "@care-chat/core/voice";

import { confirm, toast } from "../../components";
import { announce } from "../../lib/announce";
import { feel } from "../../lib/haptics";
import { openSystemSettings } from "../../lib/systemSettings";
import { words } from "../../words";

export function tell(notice: RecordingNotice): void {
    switch (notice) {
        case "denied":
            void explainPermission();
            return;
        case "discarded":
            feel("discard");
            announce(words.voice.notices.discarded);
            return;
        case "lost":
        case "unavailable":
            feel("failure");
            toast(words.voice.notices[notice], "warning");
            return;
        default:
            toast(words.voice.notices[notice]);
    }
}

async function explainPermission(): Promise<void> {
    const { inBrowser, onPhone, title } = words.voice.denied;
    const isAccepted = await confirm(
        openSystemSettings
            ? {
                  confirmLabel: words.common.openSettings,
                  message: onPhone,
                  title,
              }
            : {
                  cancelLabel: null,
                  confirmLabel: words.common.close,
                  message: inBrowser,
                  title,
              },
    );
    if (isAccepted) await openSystemSettings?.();
}
