import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function MembersScreen(): ReactNode {
    return (
        <Screen header={<Header title="Members" />}>
            <LoadingState />
        </Screen>
    );
}
