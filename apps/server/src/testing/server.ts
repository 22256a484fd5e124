import type { Database, DatabaseSource } from "../database/database";
import type { LinkMail } from "../mail/letters";
import type { ServerOptions } from "../server";
import type { ServerAccess } from "./access";

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createDatabase } from "@care-chat/testing/postgres";

import { openDatabase } from "../database/database";
import { createLog } from "../http/log";
import { startServer } from "../server";
import { accessTo } from "./access";

export type TestServerOptions = Partial<Omit<ServerOptions, "database">> & {
    /** Hears nothing from other nodes, and tells them nothing. */
    isDeaf?: boolean;
    /** A database that outlives this server. By default it gets a fresh one, dropped on closing. */
    source?: DatabaseSource;
};

export type SentMail = LinkMail & { purpose: "invitation" | "reset" };

export interface TestServer extends ServerAccess {
    close: () => Promise<void>;
    dataDir: string;
    /** What the server has mailed, oldest first. */
    mail: SentMail[];
    /** Stops, runs `whileDown`, and starts again on the same port with the same data. */
    restart: (whileDown?: () => Promise<void>) => Promise<void>;
}

/** The real server on a free loopback port. */
export async function startTestServer({
    isDeaf = false,
    source,
    ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
    const fresh = source ? undefined : await createDatabase();
    const database = await openDatabase(source ?? { url: fresh?.url ?? "" });
    const folder = await mkdtemp(path.join(tmpdir(), "care-chat-server-"));
    const mail: SentMail[] = [];
    const keep = (purpose: SentMail["purpose"]) => (letter: LinkMail) => {
        mail.push({ ...letter, purpose });
        return Promise.resolve();
    };
    const options: ServerOptions = {
        database: isDeaf ? withNoticesElsewhere(database) : database,
        dataDir: folder,
        host: "127.0.0.1",
        log: createLog("error"),
        mailer: {
            sendInvitation: keep("invitation"),
            sendReset: keep("reset"),
        },
        port: 0,
        ...overrides,
    };
    let server = await startServer(options);
    const { url } = server;

    return {
        ...accessTo(url, database),
        async close() {
            await server.close();
            await database.close();
            await fresh?.drop();
            await rm(folder, { force: true, recursive: true });
        },
        dataDir: options.dataDir,
        mail,
        async restart(whileDown) {
            await server.close();
            await whileDown?.();
            server = await startServer({
                ...options,
                port: Number(new URL(url).port),
            });
        },
    };
}

/** Notices pass only within one database, and queries use the connections that are open already. */
function withNoticesElsewhere(database: Database): Database {
    const { source } = database;
    return "url" in source
        ? { ...database, source: { url: new URL("postgres", source.url).href } }
        : database;
}
