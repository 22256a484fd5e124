import type { Database } from "../database/database";
import type { TestClient } from "./client";
import type { NewPerson, TestOrganisation } from "./people";
import type { Credentials, Session } from "@care-chat/protocol";

import { routes } from "@care-chat/protocol";

import { CompiledQuery } from "kysely";

import { testClient } from "./client";
import { insertOrganisation } from "./people";

/** The ways into a running server: through its protocol, and through its database. */
export interface ServerAccess {
    /** Speaks the protocol with this access token, or with none. */
    client: (accessToken?: string) => TestClient;
    /** Everyone is active and has `testPassword`. */
    createOrganisation: (
        people: NewPerson[],
        name?: string,
    ) => Promise<TestOrganisation>;
    database: Database;
    signIn: (person: Credentials) => Promise<Session & TestClient>;
    /** Runs as the owner, past the row-level rules. Columns come back in camelCase. */
    sql: <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
    url: string;
}

export function accessTo(url: string, database: Database): ServerAccess {
    return {
        client: (accessToken) => testClient(url, accessToken),
        createOrganisation: (people, name = "Test Care Home") =>
            insertOrganisation(database, people, name),
        database,
        async signIn({ email, password }) {
            const session = await testClient(url).call(routes.login, {
                body: { email, password },
            });
            return { ...session, ...testClient(url, session.accessToken) };
        },
        sql: <Row>(text: string, values: unknown[] = []) =>
            database.asOwner(async (db) => {
                const query = CompiledQuery.raw(text, values);
                return (await db.executeQuery<Row>(query)).rows;
            }),
        url,
    };
}
