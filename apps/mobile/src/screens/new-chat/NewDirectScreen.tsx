import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function NewDirectScreen(): ReactNode {
    return (
        <Screen header={<Header title="NewDirect" />}>
            <LoadingState />
        </Screen>
    );
}
