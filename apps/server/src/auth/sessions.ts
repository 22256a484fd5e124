import type { Database } from "../database/database";
import type { Services } from "../services";
import type { Credentials, ErrorCode, Session } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { Refusal } from "../http/refusal";
import { readMe } from "../members/profile";
import { isCorrectPassword, newToken, sha256 } from "./secrets";

export interface Caller {
    id: string;
    isAdmin: boolean;
    orgId: string;
    sessionId: string;
}

export interface StoredPassword {
    hash: string;
    userId: string;
}

type Tokens = Omit<Session, "user">;

export async function identify(
    database: Database,
    accessToken: string,
): Promise<Caller> {
    const caller = await callFunction<Caller | null>(
        database.anonymous,
        "identify",
        sha256(accessToken),
    );
    if (!caller) throw new Refusal("session_expired");
    return caller;
}

export function asAdmin(caller: Caller): Caller {
    if (!caller.isAdmin) throw new Refusal("forbidden");
    return caller;
}

export async function signIn(
    services: Services,
    { email, password }: Credentials,
): Promise<Session> {
    const db = services.database.anonymous;
    const stored = await callFunction<null | StoredPassword>(
        db,
        "password_of",
        email,
    );
    const isCorrect = await isCorrectPassword(password, stored?.hash);
    const retryAfterSeconds = await callFunction<number>(
        db,
        "count_sign_in",
        sha256(email),
        isCorrect,
    );
    if (retryAfterSeconds > 0)
        throw new Refusal("locked", { retryAfterSeconds });
    if (!stored || !isCorrect) throw new Refusal("wrong_credentials");
    return openSession(services, stored);
}

/** Call it only for someone who has just shown or set this password. */
export async function openSession(
    services: Services,
    { hash, userId }: StoredPassword,
): Promise<Session> {
    const tokens = newTokens(services);
    const refusal = await callFunction<ErrorCode | null>(
        services.database.anonymous,
        "open_session",
        userId,
        hash,
        ...storedForm(tokens),
    );
    if (refusal) throw new Refusal(refusal);
    return withUser(services, tokens, userId);
}

export async function renewSession(
    services: Services,
    refreshToken: string,
): Promise<Session> {
    const tokens = newTokens(services);
    const outcome = await callFunction<null | {
        endedSessionId?: string;
        userId?: string;
    }>(
        services.database.anonymous,
        "renew_session",
        sha256(refreshToken),
        ...storedForm(tokens),
    );
    if (outcome?.endedSessionId)
        services.announcer.sessionsEnded([outcome.endedSessionId]);
    if (!outcome?.userId) throw new Refusal("session_expired");
    return withUser(services, tokens, outcome.userId);
}

export async function endSession(
    { announcer, database }: Services,
    refreshTokenHash: string,
): Promise<void> {
    const sessionId = await callFunction<null | string>(
        database.anonymous,
        "end_session",
        refreshTokenHash,
    );
    if (sessionId) announcer.sessionsEnded([sessionId]);
}

export async function forgetExpiredCredentials(
    database: Database,
): Promise<void> {
    await callFunction(database.anonymous, "forget_expired_credentials");
}

function newTokens({ accessTokenSeconds }: Services): Tokens {
    return {
        accessToken: newToken(),
        expiresInSeconds: accessTokenSeconds,
        refreshToken: newToken(),
    };
}

function storedForm(tokens: Tokens): [string, string, number] {
    return [
        sha256(tokens.accessToken),
        sha256(tokens.refreshToken),
        tokens.expiresInSeconds,
    ];
}

async function withUser(
    { database }: Services,
    tokens: Tokens,
    userId: string,
): Promise<Session> {
    return {
        ...tokens,
        user: await database.readAsUser(userId, (db) => readMe(db, userId)),
    };
}
