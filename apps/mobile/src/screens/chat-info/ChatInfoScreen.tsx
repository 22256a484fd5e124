import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function ChatInfoScreen(): ReactNode {
    return (
        <Screen header={<Header title="ChatInfo" />}>
            <LoadingState />
        </Screen>
    );
}
