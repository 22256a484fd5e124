import type { MentionText } from "@care-chat/core/transcript";
import type { Member, Mention } from "@care-chat/protocol";

import { searchPeople } from "@care-chat/core";
import { useClient } from "@care-chat/core/react";
import {
    mentionQueryAt,
    withMention,
    withTypedMentions,
} from "@care-chat/core/transcript";

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { feel } from "../../../lib/haptics";

export interface Mentioning {
    activeIndex: number;
    /** Empty while no "@name" is being typed. */
    candidates: readonly Member[];
    dismiss: () => void;
    move: (step: number) => void;
    onCaretMove: (caret: number) => void;
    onChangeText: (text: string) => void;
    pick: (member: Member) => void;
    /** Set only until the field has put its caret there. */
    selection: undefined | { end: number; start: number };
}

interface Options {
    conversationId: string;
    isGroup: boolean;
    onChange: (written: MentionText) => void;
    startsAtEnd?: boolean;
}

const mostCandidates = 20;

export function useMentioning(
    written: MentionText,
    { conversationId, isGroup, onChange, startsAtEnd = false }: Options,
): Mentioning {
    const { management, userId } = useClient();
    const members = useQuery({
        ...management.detailQuery(conversationId),
        enabled: isGroup,
    }).data?.members;
    const others = members?.filter((member) => member.userId !== userId) ?? [];
    const [caret, setCaret] = useState({
        at: written.text.length,
        isForced: startsAtEnd,
    });
    const [active, setActive] = useState({ index: 0, query: "" });
    const [dismissedStart, setDismissedStart] = useState<number>();

    const typed = isGroup ? mentionQueryAt(written, caret.at) : undefined;
    if (!typed && dismissedStart !== undefined) setDismissedStart(undefined);
    const candidates =
        typed && typed.start !== dismissedStart
            ? searchPeople(others, typed.query).slice(0, mostCandidates)
            : [];
    const activeIndex = active.query === typed?.query ? active.index : 0;

    return {
        activeIndex,
        candidates,
        dismiss() {
            setDismissedStart(typed?.start);
        },
        move(step) {
            const { length } = candidates;
            setActive({
                index: (activeIndex + step + length) % length,
                query: typed?.query ?? "",
            });
        },
        onCaretMove(at) {
            setCaret({ at, isForced: false });
        },
        onChangeText(text) {
            const people = isGroup ? others.map(mentionOf) : [];
            onChange(withTypedMentions({ ...written, text }, people));
        },
        pick(member) {
            if (!typed) return;
            const { caret: at, ...completed } = withMention(
                written,
                typed,
                mentionOf(member),
            );
            feel("pick");
            onChange(completed);
            setCaret({ at, isForced: true });
            setActive({ index: 0, query: "" });
        },
        selection: caret.isForced
            ? { end: caret.at, start: caret.at }
            : undefined,
    };
}

function mentionOf({ displayName, userId }: Member): Mention {
    return { label: displayName, userId };
}
