import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function SignInScreen(): ReactNode {
    return (
        <Screen header={<Header title="SignIn" />}>
            <LoadingState />
        </Screen>
    );
}
