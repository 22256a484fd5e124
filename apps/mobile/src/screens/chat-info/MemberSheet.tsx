import type { ConversationDetail, Member } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, useMe, usePerson } from "@care-chat/core/react";
import { canManageGroup } from "@care-chat/protocol";

import { confirm, Notice, Row, Sheet, Text } from "../../components";
import { isolated } from "../../lib/textDirection";
import { useCommand } from "../../lib/useCommand";
import { openChat } from "../../navigation/actions";
import { words } from "../../words";
import { withSuccession } from "./succession";

interface Props {
    group: ConversationDetail;
    member: Member;
    onClose: () => void;
}

const say = words.groups.member;

export function MemberSheet({ group, member, onClose }: Props): ReactNode {
    const { management } = useClient();
    const me = useMe();
    const { busy, failure, run } = useCommand();
    const { userId } = member;
    const person = usePerson(userId);
    const { displayName, jobRole, status } = person ?? member;
    const name = isolated(displayName);
    const isMe = userId === me.id;
    const manages = canManageGroup(me, group);

    function message(): void {
        run(
            () => management.openDirect(userId),
            (conversationId) => {
                onClose();
                openChat(conversationId);
            },
        );
    }

    async function makeOwner(): Promise<void> {
        const rights = say.makeOwnerMessage(name);
        const agreed = await confirm({
            confirmLabel: say.makeOwner,
            message:
                group.ownerId === me.id ? `${rights} ${say.stepsDown}` : rights,
            title: say.makeOwnerTitle(name),
        });
        if (agreed)
            run(
                () => management.update(group.id, { ownerId: userId }),
                onClose,
            );
    }

    async function remove(): Promise<void> {
        const agreed = await confirm({
            confirmLabel: say.remove,
            destructive: true,
            icon: "person-remove-outline",
            message: withSuccession(say.removeMessage, group, userId),
            title: say.removeTitle(name),
        });
        if (agreed)
            run(() => management.removeMember(group.id, userId), onClose);
    }

    return (
        <Sheet onClose={onClose} open title={displayName}>
            <Text selectable variant="secondary">
                {[jobRole, person?.email].filter(Boolean).join("\n")}
            </Text>
            {status === "invited" && (
                <Notice text={words.groups.info.invited} />
            )}
            {!isMe && (
                <Row
                    disabled={busy}
                    icon="chatbubble-outline"
                    label={say.message}
                    onPress={message}
                />
            )}
            {manages && member.role !== "owner" && status === "active" && (
                <Row
                    disabled={busy}
                    icon="key-outline"
                    label={say.makeOwner}
                    onPress={() => void makeOwner()}
                />
            )}
            {manages && !isMe && (
                <Row
                    destructive
                    disabled={busy}
                    icon="person-remove-outline"
                    label={say.remove}
                    onPress={() => void remove()}
                />
            )}
            {failure && <Notice text={failure.message} tone="warning" />}
        </Sheet>
    );
}
