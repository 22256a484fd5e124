import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function GroupsScreen(): ReactNode {
    return (
        <Screen header={<Header title="Groups" />}>
            <LoadingState />
        </Screen>
    );
}
