import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function InviteScreen(): ReactNode {
    return (
        <Screen header={<Header title="Invite" />}>
            <LoadingState />
        </Screen>
    );
}
