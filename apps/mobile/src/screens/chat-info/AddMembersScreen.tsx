import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function AddMembersScreen(): ReactNode {
    return (
        <Screen header={<Header title="AddMembers" />}>
            <LoadingState />
        </Screen>
    );
}
