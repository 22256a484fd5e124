import type { Lifetime } from "./lifetime";
import type { Platform } from "./platform";
import type { Vault } from "./storage/vault";
import type { Background } from "./sync/background";
import type { ChangeFeed } from "./sync/feed";
import type { Api } from "./transport/api";
import type { Connection } from "./transport/connection";
import type { QueryClient } from "@tanstack/react-query";

/** What every part of one signed-in client shares. */
export interface Context {
    api: Api;
    background: Background;
    connection: Connection;
    feed: ChangeFeed;
    lifetime: Lifetime;
    platform: Platform;
    queryClient: QueryClient;
    userId: string;
    vault: Vault;
}
