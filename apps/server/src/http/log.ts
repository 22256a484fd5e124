import type { DestinationStream, LevelWithSilent, Logger } from "pino";

import pg from "pg";
import { pino } from "pino";

/** Logs name routes and faults, never what people wrote: no address with its query, no header, no row. */
export function createLog(
    level: LevelWithSilent,
    destination?: DestinationStream,
): Logger {
    return pino(
        {
            level,
            serializers: {
                err: describeError,
                req: (request: {
                    method: string;
                    routeOptions?: { url?: string };
                }) => ({
                    method: request.method,
                    route: request.routeOptions?.url,
                }),
            },
        },
        destination,
    );
}

function describeError(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error };
    // Postgres quotes the offending value in its "data exception" messages.
    const quotesData =
        error instanceof pg.DatabaseError && error.code?.startsWith("22");
    return {
        code: "code" in error ? error.code : undefined,
        message: quotesData ? "data exception" : error.message,
        stack: error.stack?.match(/^ {4}at .*$/gmu),
        type: error.constructor.name,
    };
}
