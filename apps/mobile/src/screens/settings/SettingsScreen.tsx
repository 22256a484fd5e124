import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function SettingsScreen(): ReactNode {
    return (
        <Screen header={<Header title="Settings" />}>
            <LoadingState />
        </Screen>
    );
}
