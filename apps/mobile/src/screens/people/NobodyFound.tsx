import type { ReactNode } from "react";

import { EmptyState } from "../../components";
import { words } from "../../words";

const say = words.groups.people;

export function NobodyFound({
    hint = say.noMatch,
}: {
    hint?: string | undefined;
}): ReactNode {
    return <EmptyState hint={hint} title={say.noMatchTitle} />;
}

export function NoColleagues(): ReactNode {
    return <EmptyState hint={say.none} title={say.noneTitle} />;
}
