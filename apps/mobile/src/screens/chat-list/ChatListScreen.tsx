import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function ChatListScreen(): ReactNode {
    return (
        <Screen header={<Header title="ChatList" />}>
            <LoadingState />
        </Screen>
    );
}
