import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function ChatSearchScreen(): ReactNode {
    return (
        <Screen header={<Header title="ChatSearch" />}>
            <LoadingState />
        </Screen>
    );
}
