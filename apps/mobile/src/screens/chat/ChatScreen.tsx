import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function ChatScreen(): ReactNode {
    return (
        <Screen header={<Header title="Chat" />}>
            <LoadingState />
        </Screen>
    );
}
