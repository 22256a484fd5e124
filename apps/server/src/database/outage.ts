import pg from "pg";

export class DatabaseUnavailable extends Error {
    constructor(cause: unknown) {
        super(
            `Cannot use the database: ${cause instanceof Error ? cause.message : String(cause)}`,
            { cause },
        );
    }
}

// Connection faults, deadlocks, exhausted resources, shutdowns and timeouts.
const passingStates = /^(?:08|40|53|57|25P03)/u;
// The driver reports a lost connection with a plain Error.
const lostConnection =
    /Connection terminated|not queryable|ECONNRESET|EPIPE|ETIMEDOUT|driver has already been destroyed/u;

/** The database could not do it just now, and the same request may work later. */
export function isOutage(error: unknown): boolean {
    if (error instanceof DatabaseUnavailable) return true;
    if (error instanceof pg.DatabaseError)
        return passingStates.test(error.code ?? "");
    return error instanceof Error && lostConnection.test(error.message);
}
