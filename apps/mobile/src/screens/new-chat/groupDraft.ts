import type { GroupCreator } from "@care-chat/core/roster";

import { map } from "nanostores";

interface GroupDraft {
    /** Made at the first attempt, and kept for every later one. */
    create: GroupCreator | null;
    createdId: null | string;
    description: string;
    memberIds: string[];
    name: string;
}

export const emptyDraft: GroupDraft = {
    create: null,
    createdId: null,
    description: "",
    memberIds: [],
    name: "",
};

/** Shared by the two steps, so that Back loses nothing. It lasts as long as the first step's screen. */
export const $groupDraft = map(emptyDraft);

export function setMemberIds(memberIds: string[]): void {
    $groupDraft.setKey("memberIds", memberIds);
}
