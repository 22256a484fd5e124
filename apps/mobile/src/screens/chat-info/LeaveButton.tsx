import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { useState } from "react";

import { Button, confirm, toast } from "../../components";
import { isolated } from "../../lib/textDirection";
import { showChatList } from "../../navigation/actions";
import { words } from "../../words";
import { withSuccession } from "./succession";

const say = words.groups.leave;

export function LeaveButton({
    group,
}: {
    group: ConversationDetail;
}): ReactNode {
    const { management, userId } = useClient();
    const [busy, setBusy] = useState(false);
    const name = isolated(group.name ?? "");

    async function leave(): Promise<void> {
        const agreed = await confirm({
            confirmLabel: say.action,
            destructive: true,
            icon: "exit-outline",
            message: withSuccession(say.loses, group, userId),
            title: say.title(name),
        });
        if (!agreed) return;
        setBusy(true);
        const result = await management.leave(group.id);
        setBusy(false);
        if (result.ok) {
            showChatList();
            toast(say.done(name));
        } else toast(result.failure.message, "warning");
    }

    return (
        <Button
            busy={busy}
            icon="exit-outline"
            label={say.action}
            onPress={() => void leave()}
            variant="destructive"
        />
    );
}
