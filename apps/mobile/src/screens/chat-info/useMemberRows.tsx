import type { ConversationDetail, Member } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useMe } from "@care-chat/core/react";
import { ownerFirst } from "@care-chat/core/roster";

import { useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";

interface MemberRows {
    members: Member[];
    renderRow: (member: Member) => ReactNode;
    /** Opens for the row that was tapped, and closes if that member leaves. */
    sheet: ReactNode;
}

export function useMemberRows(group: ConversationDetail): MemberRows {
    const me = useMe();
    const [tappedId, setTappedId] = useState<string>();
    const members = useMemo(() => ownerFirst(group.members), [group.members]);
    const tapped = members.find(({ userId }) => userId === tappedId);
    if (tappedId !== undefined && !tapped) setTappedId(undefined);

    // One's own row offers something only to an admin, who can take the group over.
    const hasActions = ({ role, userId }: Member): boolean =>
        userId !== me.id || (me.isAdmin && role !== "owner");

    return {
        members,
        renderRow: (member) => (
            <MemberRow
                key={member.userId}
                member={member}
                onPress={
                    hasActions(member)
                        ? () => {
                              Keyboard.dismiss();
                              setTappedId(member.userId);
                          }
                        : undefined
                }
            />
        ),
        sheet: tapped && (
            <MemberSheet
                group={group}
                member={tapped}
                onClose={() => {
                    setTappedId(undefined);
                }}
            />
        ),
    };
}
