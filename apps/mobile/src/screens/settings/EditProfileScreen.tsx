import type { ReactNode } from "react";

import { Header, LoadingState, Screen } from "../../components";

export function EditProfileScreen(): ReactNode {
    return (
        <Screen header={<Header title="EditProfile" />}>
            <LoadingState />
        </Screen>
    );
}
