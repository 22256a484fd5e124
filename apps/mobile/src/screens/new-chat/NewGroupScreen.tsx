import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function NewGroupScreen(): ReactNode {
    return (
        <Screen header={<Header title="NewGroup" />}>
            <LoadingState />
        </Screen>
    );
}
