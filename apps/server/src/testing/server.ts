import type { Database, DatabaseSource } from "../database/database";
import type { LinkMail } from "../mail/letters";
import type { ServerOptions } from "../server";
import type { TestClient } from "./client";
import type { NewPerson, TestOrganisation } from "./people";
import type { Credentials, Session } from "@care-chat/protocol";

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { routes } from "@care-chat/protocol";
import { createDatabase } from "@care-chat/testing/postgres";

import { CompiledQuery } from "kysely";

import { openDatabase } from "../database/database";
import { createLog } from "../http/log";
import { startServer } from "../server";
import { testClient } from "./client";
import { insertOrganisation } from "./people";

export type TestServerOptions = Partial<Omit<ServerOptions, "database">> & {
    /** A database that outlives this server. By default it gets a fresh one, dropped on closing. */
    source?: DatabaseSource;
};

export type SentMail = LinkMail & { purpose: "invitation" | "reset" };

export interface TestServer {
    /** Speaks the protocol with this access token, or with none. */
    client: (accessToken?: string) => TestClient;
    close: () => Promise<void>;
    /** Everyone is active and has `testPassword`. */
    createOrganisation: (
        people: NewPerson[],
        name?: string,
    ) => Promise<TestOrganisation>;
    database: Database;
    dataDir: string;
    /** What the server has mailed, oldest first. */
    mail: SentMail[];
    /** Stops, runs `whileDown`, and starts again on the same port with the same data. */
    restart: (whileDown?: () => Promise<void>) => Promise<void>;
    signIn: (person: Credentials) => Promise<Session & TestClient>;
    /** Runs as the owner, past the row-level rules. Columns come back in camelCase. */
    sql: <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
    url: string;
}

/** The real server on a free loopback port. */
export async function startTestServer({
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
        database,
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
        client: (accessToken) => testClient(url, accessToken),
        async close() {
            await server.close();
            await database.close();
            await fresh?.drop();
            await rm(folder, { force: true, recursive: true });
        },
        createOrganisation: (people, name = "Test Care Home") =>
            insertOrganisation(database, people, name),
        database,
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
        async signIn({ email, password }) {
            const session = await testClient(url).call(routes.login, {
                body: { email, password },
            });
            return { ...session, ...testClient(url, session.accessToken) };
        },
        sql: <Row>(text: string, values: unknown[] = []) =>
            database.asOwner(
                async (db) =>
                    (
                        await db.executeQuery<Row>(
                            CompiledQuery.raw(text, values),
                        )
                    ).rows,
            ),
        url,
    };
}
