import type { Client } from "../client";
import type { ConnectionStatus } from "../transport/connection";
import type { Me } from "@care-chat/protocol";
import type { ReactElement, ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, createElement, use } from "react";

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({
    children,
    client,
}: {
    children: ReactNode;
    client: Client;
}): ReactElement {
    return createElement(
        ClientContext,
        { value: client },
        createElement(
            QueryClientProvider,
            { client: client.queryClient },
            children,
        ),
    );
}

export function useClient(): Client {
    const client = use(ClientContext);
    if (!client) throw new Error("This screen needs a signed-in user.");
    return client;
}

export function useMe(): Me {
    return useStore(useClient().account.$me);
}

export function useConnection(): ConnectionStatus {
    return useStore(useClient().$connection);
}
