import type { ComponentType, ReactNode } from "react";

import { useMe } from "@care-chat/core/react";

import { EmptyState, Header, Screen } from "../../components";
import { words } from "../../words";

/** In a browser anyone can type a screen's address. The server refuses them as well. */
export function forAdmins(AdminScreen: ComponentType): () => ReactNode {
    return function AdminsOnly() {
        if (useMe().isAdmin) return <AdminScreen />;
        return (
            <Screen header={<Header title={words.settings.title} />}>
                <EmptyState hint={words.settings.onlyAdmins} />
            </Screen>
        );
    };
}
