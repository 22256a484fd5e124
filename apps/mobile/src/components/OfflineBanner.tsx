import type { ReactNode } from "react";

import { useConnection } from "@care-chat/core/react";

import { words } from "../words";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactNode {
    return (
        useConnection() === "offline" && (
            <Notice
                banner
                icon="cloud-offline-outline"
                text={words.chatList.offline}
            />
        )
    );
}
