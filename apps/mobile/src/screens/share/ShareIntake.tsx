import type { Share } from "@care-chat/core/share";

import { useStore } from "@nanostores/react";
import { useEffect } from "react";

import { toast } from "../../components";
import { $foreground } from "../../lib/platform/system";
import { useIncomingShares } from "../../lib/share/incoming";
import { $canOpenChats, goTo } from "../../navigation/actions";
import { words } from "../../words";
import { pendingShare } from "./pendingShare";

function receive(share: Share): void {
    if (!pendingShare.receive(share)) toast(words.share.unreadable, "warning");
}

/** Receives what other apps share. Mounted once, whether or not anyone is signed in. */
export function ShareIntake(): null {
    useIncomingShares(receive);
    const share = useStore(pendingShare.$share);
    const canOpenChats = useStore($canOpenChats);

    useEffect(() => {
        if (share && canOpenChats) goTo("Share");
    }, [canOpenChats, share]);

    useEffect(
        () =>
            $foreground.listen(() => {
                pendingShare.cancelIfExpired();
            }),
        [],
    );
    return null;
}
