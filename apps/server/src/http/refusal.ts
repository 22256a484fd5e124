import type { ErrorBody, ErrorCode } from "@care-chat/protocol";
import type { FastifyBaseLogger } from "fastify";

import { sharedWords } from "@care-chat/protocol";

import { isOutage } from "../database/outage";

/** A request or event that the server turns down, with the reason that the user gets. */
export class Refusal extends Error {
    readonly body: ErrorBody;

    constructor(
        error: ErrorCode,
        details: Partial<Omit<ErrorBody, "error">> = {},
    ) {
        super(error);
        this.body = { error, message: sharedWords.errors[error], ...details };
    }
}

/** Someone else's resource is as missing as one that does not exist. */
export function found<T>(value: null | T | undefined): T {
    if (value === null || value === undefined) throw new Refusal("not_found");
    return value;
}

export function invalidInput(
    path: readonly PropertyKey[],
    problem: string,
): Refusal {
    return new Refusal("invalid_input", {
        message: path.length > 0 ? `${path.join(".")}: ${problem}` : problem,
    });
}

/** What to tell the user about any error. Those that are the server's fault are logged. */
export function explain(error: unknown, log: FastifyBaseLogger): ErrorBody {
    if (error instanceof Refusal) return error.body;
    const code = isOutage(error) ? "unavailable" : "internal";
    log[code === "internal" ? "error" : "warn"]({ err: error }, code);
    return new Refusal(code).body;
}
