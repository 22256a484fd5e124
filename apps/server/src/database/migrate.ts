import type { Queries } from "./database";
import type { Migration } from "kysely";

import { Migrator, sql } from "kysely";

import { authFunctions } from "../auth/sql-functions";
import { conversationFunctions } from "../conversations/sql-functions";
import { memberFunctions } from "../members/sql-functions";
import { sendFunction } from "../messages/send-function";
import { messageFunctions } from "../messages/sql-functions";
import { realtimeFunctions } from "../realtime/sql-functions";
import { tables } from "./migrations/001-tables";
import { rowRules } from "./migrations/002-row-rules";
import { connectionSetup, grantToRequestRole } from "./request-role";

const migrations = {
    "001-tables": migrationOf(tables),
    "002-row-rules": migrationOf(rowRules),
};

// Functions hold no data, so they live beside the code that calls them and are replaced at every start.
const functions = [
    authFunctions,
    memberFunctions,
    messageFunctions,
    sendFunction,
    conversationFunctions,
    realtimeFunctions,
];

/** Brings the schema up to date. Nodes that start together take turns. */
export async function migrate(db: Queries): Promise<void> {
    await db.connection().execute(async (connection) => {
        await sql`set role none; set statement_timeout = 0; select pg_advisory_lock(1, 0)`.execute(
            connection,
        );
        const { error } = await new Migrator({
            db: connection.withoutPlugins(),
            provider: { getMigrations: () => Promise.resolve(migrations) },
        }).migrateToLatest();
        if (error) throw error as Error;
        await sql
            .raw([...functions, grantToRequestRole].join(""))
            .execute(connection);
        await sql`select pg_advisory_unlock(1, 0)`.execute(connection);
        await sql.raw(connectionSetup).execute(connection);
    });
}

function migrationOf(statements: string): Migration {
    return {
        up: async (db) => {
            await sql.raw(statements).execute(db);
        },
    };
}
