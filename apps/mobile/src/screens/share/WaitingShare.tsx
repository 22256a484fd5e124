import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";

import { IconButton, Notice } from "../../components";
import { words } from "../../words";
import { pendingShare } from "./pendingShare";

/** Says that a share waits for a sign-in, but not what it is: anyone may be looking. */
export function WaitingShare(): ReactNode {
    if (!useStore(pendingShare.$share)) return null;
    return (
        <Notice icon="share-outline" text={words.share.signInFirst}>
            <IconButton
                icon="close"
                label={words.share.cancel}
                onPress={() => {
                    pendingShare.cancel();
                }}
            />
        </Notice>
    );
}
