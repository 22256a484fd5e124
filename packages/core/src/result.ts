import type { ErrorCode } from "@care-chat/protocol";

import { isPassingError, sharedWords } from "@care-chat/protocol";

export type FailureCode = ErrorCode | keyof typeof sharedWords.deviceErrors;

const messages: Record<FailureCode, string> = {
    ...sharedWords.errors,
    ...sharedWords.deviceErrors,
};

interface FailureDetails {
    cause?: unknown;
    message?: string | undefined;
    retryAfterSeconds?: number | undefined;
}

/** Its `message` is fit to show. */
export class Failure extends Error {
    readonly code: FailureCode;
    readonly retryAfterSeconds: number | undefined;

    constructor(
        code: FailureCode,
        { cause, message, retryAfterSeconds }: FailureDetails = {},
    ) {
        super(message ?? messages[code], { cause });
        this.code = code;
        this.retryAfterSeconds = retryAfterSeconds;
    }

    /** The same request may well succeed later. */
    get isPassing(): boolean {
        return this.code === "offline" || isPassingError(this.code);
    }
}

export type Result<T = void> =
    { failure: Failure; ok: false } | { ok: true; value: T };

export function asFailure(error: unknown): Failure {
    return error instanceof Failure
        ? error
        : new Failure("unexpected", { cause: error });
}

/** Core's commands report failure as a value, so a screen cannot forget to catch it. */
export async function attempt<T>(work: () => Promise<T>): Promise<Result<T>> {
    try {
        return { ok: true, value: await work() };
    } catch (error) {
        return { failure: asFailure(error), ok: false };
    }
}
