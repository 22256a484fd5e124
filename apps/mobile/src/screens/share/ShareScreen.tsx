import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function ShareScreen(): ReactNode {
    return (
        <Screen header={<Header title="Share" />}>
            <LoadingState />
        </Screen>
    );
}
