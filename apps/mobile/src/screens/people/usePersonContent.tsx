import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, usePeople, usePerson } from "@care-chat/core/react";
import { namesakeIds } from "@care-chat/core/roster";

import { PersonAvatar, Tag } from "../../components";
import { isolated } from "../../lib/textDirection";
import { words } from "../../words";

interface PersonContent {
    description: string;
    label: string;
    leading: ReactNode;
    trailing: ReactNode;
}

/** What a row says about a person. The address appears where another colleague has the same name. */
export function usePersonContent(
    userId: string,
    known: Pick<User, "displayName" | "jobRole" | "status">,
): PersonContent {
    const isMe = useClient().userId === userId;
    const people = usePeople().data;
    const listed = usePerson(userId);
    const { displayName, jobRole, status } = listed ?? known;
    const hasNamesake = people && namesakeIds(people).has(userId);
    return {
        description: [jobRole, hasNamesake && listed?.email]
            .filter(Boolean)
            .join("\n"),
        label: isMe
            ? words.groups.people.you(isolated(displayName))
            : displayName,
        leading: <PersonAvatar userId={userId} />,
        trailing: status === "invited" && (
            <Tag label={words.groups.people.pending} />
        ),
    };
}
