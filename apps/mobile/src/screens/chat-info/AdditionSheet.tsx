import type { ConversationDetail, User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { useState } from "react";

import {
    Button,
    Notice,
    Sheet,
    SwitchRow,
    Text,
    toast,
} from "../../components";
import { feel } from "../../lib/haptics";
import { isolated } from "../../lib/textDirection";
import { useCommand } from "../../lib/useCommand";
import { words } from "../../words";

interface Props {
    group: ConversationDetail;
    onAdded: () => void;
    onClose: () => void;
    picked: readonly User[];
}

const say = words.groups.add;
const namedAtMost = 5;

/** The last step of adding, where it is decided what the newcomers may read. */
export function AdditionSheet({
    group,
    onAdded,
    onClose,
    picked,
}: Props): ReactNode {
    const { management, userId } = useClient();
    const { busy, failure, run } = useCommand();
    const [shareHistory, setShareHistory] = useState(false);
    // As they were on opening: the group changes under the sheet as soon as they are added.
    const [newcomers] = useState(picked);
    const [isMember] = useState(() =>
        group.members.some((member) => member.userId === userId),
    );

    function add(): void {
        const userIds = newcomers.map(({ id }) => id);
        run(
            () => management.addMembers(group.id, { shareHistory, userIds }),
            () => {
                feel("success");
                toast(say.done(userIds.length));
                onClose();
                onAdded();
            },
        );
    }

    const named = newcomers
        .slice(0, namedAtMost)
        .map((each) => isolated(each.displayName));
    return (
        <Sheet
            onClose={onClose}
            open
            title={say.question(isolated(group.name ?? ""))}
        >
            <Text color="textSoft">
                {say.names(named, newcomers.length - named.length)}
            </Text>
            {isMember ? (
                <SwitchRow
                    description={shareHistory ? say.historyOn : say.historyOff}
                    disabled={busy}
                    icon="time-outline"
                    label={say.history}
                    onChange={setShareHistory}
                    value={shareHistory}
                />
            ) : (
                <Notice text={say.historyUnavailable} />
            )}
            {failure && <Notice text={failure.message} tone="warning" />}
            <Button
                busy={busy}
                label={say.confirm(newcomers.length)}
                onPress={add}
            />
        </Sheet>
    );
}
