import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function SharedMediaScreen(): ReactNode {
    return (
        <Screen header={<Header title="SharedMedia" />}>
            <LoadingState />
        </Screen>
    );
}
