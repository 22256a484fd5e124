import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { useState } from "react";

import { Button, IconButton, Notice } from "../../components";
import { $alertPermission } from "../../lib/platform/alertState";
import { askForAlerts } from "../../lib/platform/notifier";
import { words } from "../../words";

/** Gives a browser the click that it needs before it asks for permission. */
export function AlertInvitation(): ReactNode {
    const permission = useStore($alertPermission);
    const [declined, setDeclined] = useState(false);
    if (permission !== "unasked" || declined) return null;
    return (
        <Notice
            banner
            icon="notifications-outline"
            text={words.notifications.invitation}
        >
            <Button
                label={words.notifications.allow}
                onPress={() => void askForAlerts()}
                variant="quiet"
            />
            <IconButton
                icon="close"
                label={words.notifications.notNow}
                onPress={() => {
                    setDeclined(true);
                }}
            />
        </Notice>
    );
}
