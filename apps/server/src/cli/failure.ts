import pg from "pg";

import { DatabaseUnavailable } from "../database/outage";
import { Refusal } from "../http/refusal";

/** A problem that the operator can put right. It is shown as its message alone, without a stack. */
export class CommandFailure extends Error {}

const rightsNeeded =
    "The user in DATABASE_URL must own the database and have CREATEROLE.";

/** Says what to do about the failures that an operator can expect. Any other error is shown whole. */
export function describeFailure(error: unknown): unknown {
    if (error instanceof CommandFailure) return error.message;
    if (error instanceof Refusal) return error.body.message;
    if (lacksRights(error)) return `${error.message}. ${rightsNeeded}`;
    if (error instanceof DatabaseUnavailable)
        return `${error.message}. Check DATABASE_URL, and that Postgres is running.`;

    const { code, message, port, syscall } = error as NodeJS.ErrnoException & {
        port?: number;
    };
    if (code?.startsWith("ERR_PARSE_ARGS"))
        return `${message}\nSee "care-chat --help".`;
    if (code === "EADDRINUSE")
        return `Port ${port ?? 0} is already in use. Stop the other program, or set PORT to a free one.`;
    if (syscall === "listen" || syscall === "getaddrinfo")
        return `Cannot listen there (${message}). Check HOST and PORT.`;
    return error;
}

function lacksRights(error: unknown): error is Error {
    const cause = error instanceof DatabaseUnavailable ? error.cause : error;
    return cause instanceof pg.DatabaseError && cause.code === "42501";
}
