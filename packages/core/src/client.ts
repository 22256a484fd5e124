import type { Tokens } from "./auth/tokens";
import type { Context } from "./context";
import type { Platform } from "./platform";
import type { Failure } from "./result";
import type { Vault } from "./storage/vault";
import type { ConnectionStatus } from "./transport/connection";
import type { Me } from "@care-chat/protocol";
import type { ReadableAtom } from "nanostores";

import { QueryClient } from "@tanstack/react-query";

import { Alerts } from "./alerts/alerts";
import { ChatList } from "./conversations/chat-list";
import { Drafts } from "./conversations/drafts";
import { ChatManagement } from "./conversations/management";
import { Reading } from "./conversations/reading";
import { Typing } from "./conversations/typing";
import { Lifetime } from "./lifetime";
import { MediaCache } from "./media/media-cache";
import { Account } from "./members/account";
import { Directory } from "./members/directory";
import { MessageActions } from "./messages/actions";
import { MessageLookups } from "./messages/lookups";
import { Timelines } from "./messages/timelines";
import { Outbox } from "./outbox/outbox";
import { OutboxStore } from "./outbox/store";
import { Hints } from "./storage/hints";
import { keepCacheOffline } from "./storage/offline-cache";
import { Background } from "./sync/background";
import { ChangeFeed } from "./sync/feed";
import { Api } from "./transport/api";
import { Connection } from "./transport/connection";

declare module "@tanstack/react-query" {
    interface Register {
        defaultError: Failure;
    }
}

/** Everything that one signed-in user can see and do. Signing out disposes of it. */
export interface Client {
    $connection: ReadableAtom<ConnectionStatus>;
    account: Account;
    chats: ChatList;
    directory: Directory;
    dispose: () => Promise<void>;
    drafts: Drafts;
    hints: Hints;
    lookups: MessageLookups;
    management: ChatManagement;
    media: MediaCache;
    messages: MessageActions;
    newId: () => string;
    outbox: Outbox;
    queryClient: QueryClient;
    reading: Reading;
    timelines: Timelines;
    typing: Typing;
    userId: string;
}

interface ClientOptions {
    deviceId: string;
    me: Me;
    platform: Platform;
    tokens: Tokens;
    vault: Vault;
}

export async function startClient(options: ClientOptions): Promise<Client> {
    const context = createContext(options);
    const { connection, lifetime, platform, queryClient, userId, vault } =
        context;
    const [drafts, outboxStore] = await Promise.all([
        Drafts.load(context),
        OutboxStore.load(context),
        keepCacheOffline(queryClient, vault, lifetime),
    ]);

    const account = new Account(context, options.me);
    const directory = new Directory(context);
    const chats = new ChatList(context);
    const timelines = new Timelines(context, chats);
    const reading = new Reading(context, chats, timelines);
    const media = new MediaCache(context, outboxStore);
    const outbox = new Outbox(context, outboxStore, timelines, media);
    const alerts = new Alerts(
        context,
        { account, chats, directory, outbox, reading },
        options.deviceId,
    );
    chats.events.on("dropped", (conversationId) => {
        drafts.clear(conversationId);
    });

    stayConnected(context, () => {
        outbox.flush();
        alerts.register();
        chats.refreshAll();
        timelines.catchUpAll();
        directory.refresh();
        account.refresh();
        void queryClient.refetchQueries(
            { stale: true, type: "active" },
            { cancelRefetch: false },
        );
    });

    return {
        $connection: connection.$status,
        account,
        chats,
        directory,
        async dispose() {
            const alertsStopped = alerts.stop();
            lifetime.end();
            queryClient.clear();
            await Promise.all([alertsStopped, vault.close()]);
        },
        drafts,
        hints: new Hints(vault),
        lookups: new MessageLookups(context, timelines),
        management: new ChatManagement(context, chats),
        media,
        messages: new MessageActions(context, chats, timelines),
        newId: platform.crypto.randomUuid,
        outbox,
        queryClient,
        reading,
        timelines,
        typing: new Typing(context),
        userId,
    };
}

function createContext({
    me,
    platform,
    tokens,
    vault,
}: ClientOptions): Context {
    const lifetime = new Lifetime();
    const connection = new Connection(tokens, lifetime);
    const queryClient = new QueryClient({
        defaultOptions: {
            // Events keep the data true, and core's own updates keep unchanged objects as they are.
            queries: {
                gcTime: Infinity,
                networkMode: "always",
                refetchOnWindowFocus: false,
                retry: (failures, failure) =>
                    failures < 2 && failure.isPassing && connection.isOnline(),
                staleTime: Infinity,
                structuralSharing: false,
            },
        },
    });
    return {
        api: new Api(tokens, platform.files, lifetime),
        background: new Background(connection, lifetime),
        connection,
        feed: new ChangeFeed(),
        lifetime,
        platform,
        queryClient,
        userId: me.id,
        vault,
    };
}

/** Socket.IO loses what is sent while a client is away, so every return asks what changed. */
function stayConnected(
    { connection, feed, lifetime, platform }: Context,
    resynchronise: () => void,
): void {
    for (const event of ["message:new", "message:updated"] as const) {
        connection.on(event, (changes) => {
            feed.publish({ ...changes, isLive: true });
        });
    }
    connection.$status.listen((status) => {
        if (status === "online") resynchronise();
    });
    lifetime.own(
        platform.$foreground.listen((isForeground) => {
            if (!isForeground) return;
            if (connection.isOnline()) resynchronise();
            else connection.reopen();
        }),
    );
    lifetime.own(
        // Also from Wi-Fi to mobile data, which leaves the socket dead but open.
        platform.onNetworkChange(() => {
            connection.reopen();
        }),
    );
    connection.reopen();
}
