import type { Database } from "./database/database";
import type { Mailer } from "./mail/mailer";
import type { Services } from "./services";
import type { FastifyBaseLogger } from "fastify";

import path from "node:path";

import { routes } from "@care-chat/protocol";

import { sql } from "kysely";

import { registerAuthRoutes } from "./auth/routes";
import { forgetExpiredCredentials, identify } from "./auth/sessions";
import { registerConversationRoutes } from "./conversations/routes";
import { createApi, done } from "./http/api";
import { createApp, prepareApiScope } from "./http/app";
import { createLog } from "./http/log";
import { RateLimit } from "./http/rate-limit";
import { explain } from "./http/refusal";
import { FileStore } from "./media/file-store";
import { registerMediaRoutes } from "./media/routes";
import { sweepMedia } from "./media/sweep";
import { registerMemberRoutes } from "./members/routes";
import { registerMessageRoutes } from "./messages/routes";
import { Announcer } from "./realtime/announcer";
import { createSocketServer, serveSockets } from "./realtime/sockets";
import { webApp } from "./web/web-app";

export interface ServerOptions {
    accessTokenSeconds?: number;
    /** Stays open when the server closes. */
    database: Database;
    dataDir: string;
    host: string;
    log?: FastifyBaseLogger;
    mailer: Mailer;

    port: number;
    /** Starts the links in mails; by default the address that the server listens on. */
    publicUrl?: string | undefined;
    /** Requests and socket events that one user may make in a minute. */
    ratePerMinute?: number;
    /** How often open sockets are compared with the database, in case news of a change was lost. */
    reviewIntervalMs?: number;
    /** The browser build. */
    webDir?: string | undefined;
}

export interface RunningServer {
    /** Finishes the requests and sends under way, then stops. */
    close: () => Promise<void>;
    url: string;
}

const hourMs = 3_600_000;
const shutdownGraceMs = 5000;

export async function startServer({
    accessTokenSeconds = 600,
    database,
    dataDir,
    host,
    log = createLog("warn"),
    mailer,

    port,
    publicUrl,
    ratePerMinute = 10_000,
    reviewIntervalMs = 30_000,
    webDir,
}: ServerOptions): Promise<RunningServer> {
    const app = await createApp(log);
    const io = createSocketServer(app.server);
    const services: Services = {
        accessTokenSeconds,
        announcer: new Announcer(io, database, log),
        database,
        files: new FileStore(path.join(dataDir, "media")),
        log,
        mailer,
        publicUrl: () => publicUrl ?? app.listeningOrigin,
        rateLimit: new RateLimit(ratePerMinute),
    };

    await app.register(async (scope) => {
        await prepareApiScope(scope);
        const api = createApi(scope, async (accessToken) => {
            const caller = await identify(database, accessToken);
            services.rateLimit.spend(caller.id);
            return caller;
        });
        api.handle(routes.health, async () => {
            await sql`select`.execute(database.anonymous);
            return done;
        });
        registerAuthRoutes(api, services);
        registerMemberRoutes(api, services);
        registerConversationRoutes(api, services);
        registerMessageRoutes(api, services);
        await registerMediaRoutes(api, services);
    });
    if (webDir) await app.register(webApp, { folder: webDir });

    const closeSockets = await serveSockets(io, services);
    const repeat = (ms: number, chore: () => Promise<void>): NodeJS.Timeout =>
        setInterval(() => {
            chore().catch((error: unknown) => explain(error, log));
        }, ms);
    const chores = [
        repeat(reviewIntervalMs, () => services.announcer.review()),
        repeat(hourMs, () => forgetExpiredCredentials(database)),
        repeat(hourMs, () => sweepMedia(services)),
    ];
    const close = async (): Promise<void> => {
        chores.forEach(clearInterval);
        // An upload or download that is still running by then is cut off, and its client tries again.
        const deadline = setTimeout(() => {
            app.server.closeAllConnections();
        }, shutdownGraceMs);
        await Promise.all([closeSockets(), app.close()]);
        clearTimeout(deadline);
    };

    try {
        await app.listen({ backlog: 4096, host, port });
    } catch (error) {
        await close();
        throw error;
    }
    return { close, url: app.listeningOrigin };
}
