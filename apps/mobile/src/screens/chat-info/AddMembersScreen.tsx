import type { ScreenProps } from "../../navigation/types";
import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { usePersonLookup } from "@care-chat/core/react";
import { placesLeft } from "@care-chat/core/roster";

import { useMemo, useState } from "react";
import { Keyboard } from "react-native";

import { EmptyState } from "../../components";
import { useLeaveQuestion } from "../../lib/useLeaveQuestion";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { PeoplePicker } from "../people/PeoplePicker";
import { useColleagues } from "../people/useColleagues";
import { usePicked } from "../people/usePicked";
import { AdditionSheet } from "./AdditionSheet";
import { WithGroup } from "./WithGroup";

const say = words.groups.add;

export function AddMembersScreen({
    route,
}: ScreenProps<"AddMembers">): ReactNode {
    return (
        <WithGroup
            conversationId={route.params.conversationId}
            title={say.title}
        >
            {(group) => <NewcomerPicker group={group} />}
        </WithGroup>
    );
}

function NewcomerPicker({ group }: { group: ConversationDetail }): ReactNode {
    const [pickedIds, setPickedIds] = useState<string[]>([]);
    const [isAsking, setIsAsking] = useState(false);
    const personOf = usePersonLookup();
    const memberIds = useMemo(
        () => group.members.map(({ userId }) => userId),
        [group.members],
    );
    const candidates = useColleagues(memberIds);
    const picked = usePicked(candidates, pickedIds);
    const markSaved = useLeaveQuestion(picked.length > 0, {
        message: say.discard,
        title: say.discardTitle,
    });

    return (
        <>
            <PeoplePicker
                candidates={candidates}
                hint={say.hint}
                least={1}
                members={memberIds.flatMap((id) => personOf(id) ?? [])}
                nobody={<EmptyState hint={say.everyoneIn} />}
                onChange={setPickedIds}
                onNext={() => {
                    Keyboard.dismiss();
                    setIsAsking(true);
                }}
                picked={picked}
                places={placesLeft(memberIds.length)}
                title={say.title}
            />
            {isAsking && (
                <AdditionSheet
                    group={group}
                    onAdded={() => {
                        markSaved();
                        goBack();
                    }}
                    onClose={() => {
                        setIsAsking(false);
                    }}
                    picked={picked}
                />
            )}
        </>
    );
}
