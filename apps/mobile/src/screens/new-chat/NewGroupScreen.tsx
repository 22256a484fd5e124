import type { ReactNode } from "react";

import { placesLeft } from "@care-chat/core/roster";
import { limits } from "@care-chat/protocol";

import { useStore } from "@nanostores/react";
import { useEffect } from "react";

import { useLeaveQuestion } from "../../lib/useLeaveQuestion";
import { goTo, openChat } from "../../navigation/actions";
import { words } from "../../words";
import { NoColleagues } from "../people/NobodyFound";
import { PeoplePicker } from "../people/PeoplePicker";
import { useOtherColleagues } from "../people/useColleagues";
import { usePicked } from "../people/usePicked";
import { $groupDraft, emptyDraft, setMemberIds } from "./groupDraft";

const say = words.groups.create;

export function NewGroupScreen(): ReactNode {
    const { createdId, description, memberIds, name } = useStore($groupDraft);
    const candidates = useOtherColleagues();
    const picked = usePicked(candidates, memberIds);

    const hasInput = picked.length > 0 || name + description !== "";
    useLeaveQuestion(hasInput && createdId === null, {
        message: say.discard,
        title: say.discardTitle,
    });
    useEffect(() => {
        if (createdId !== null) openChat(createdId);
    }, [createdId]);
    useEffect(
        () => () => {
            $groupDraft.set(emptyDraft);
        },
        [],
    );

    return (
        <PeoplePicker
            candidates={candidates}
            hint={words.invalid.groupFounders}
            least={limits.groupFounders}
            nobody={<NoColleagues />}
            onChange={setMemberIds}
            onNext={() => {
                goTo("NameGroup");
            }}
            picked={picked}
            places={placesLeft(1)}
            title={words.groups.newChat.group}
        />
    );
}
