import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useMe } from "@care-chat/core/react";
import { placesLeft } from "@care-chat/core/roster";
import { canManageGroup } from "@care-chat/protocol";

import { Row, Section } from "../../components";
import { goTo } from "../../navigation/actions";
import { words } from "../../words";
import { useMemberRows } from "./useMemberRows";

const say = words.groups.info;
// Enough for a small team, while what follows stays a short scroll away in a big one.
const shownAtMost = 8;

export function MembersSection({
    group,
}: {
    group: ConversationDetail;
}): ReactNode {
    const manages = canManageGroup(useMe(), group);
    const { members, renderRow, sheet } = useMemberRows(group);
    const isFull = placesLeft(members.length) === 0;
    const params = { conversationId: group.id };
    return (
        <Section detail={String(members.length)} title={say.members}>
            {manages && (
                <Row
                    chevron={!isFull}
                    description={isFull ? words.groups.picker.full : null}
                    icon="person-add-outline"
                    label={words.groups.add.title}
                    onPress={
                        isFull
                            ? undefined
                            : () => {
                                  goTo("AddMembers", params);
                              }
                    }
                />
            )}
            {members.slice(0, shownAtMost).map(renderRow)}
            <Row
                chevron
                description={
                    members.length > shownAtMost
                        ? say.allMembers(members.length)
                        : null
                }
                icon="people-outline"
                label={say.searchMembers}
                onPress={() => {
                    goTo("ChatMembers", params);
                }}
            />
            {sheet}
        </Section>
    );
}
