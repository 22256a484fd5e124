import type { KeyValueStore } from "../platform";
import type { Session } from "@care-chat/protocol";

import { routes } from "@care-chat/protocol";

import { asFailure, Failure } from "../result";
import { callPublic } from "../transport/http";

const secretName = "session";
const renewEarlyBy = 0.1;

interface StoredSession {
    accessToken: string;
    refreshToken: string;
    renewAt: number;
    serverUrl: string;
    userId: string;
}

/** A session's tokens, kept in the secure store and refreshed silently. */
export class Tokens {
    /** Called when the server has definitely ended the session. */
    onRefused: ((failure: Failure) => void) | undefined;

    private isWiped = false;
    private renewal: Promise<string> | undefined;
    private saving: Promise<unknown> = Promise.resolve();
    private readonly secrets: KeyValueStore;
    private session: StoredSession;

    private constructor(secrets: KeyValueStore, session: StoredSession) {
        this.secrets = secrets;
        this.session = session;
    }

    static async restore(secrets: KeyValueStore): Promise<null | Tokens> {
        const stored = await secrets.getItem(secretName);
        return stored === null
            ? null
            : new Tokens(secrets, JSON.parse(stored) as StoredSession);
    }

    static async store(
        secrets: KeyValueStore,
        serverUrl: string,
        session: Session,
    ): Promise<Tokens> {
        const tokens = new Tokens(secrets, storable(serverUrl, session));
        await tokens.save();
        return tokens;
    }

    get accessToken(): string {
        return this.session.accessToken;
    }

    get refreshToken(): string {
        return this.session.refreshToken;
    }

    get serverUrl(): string {
        return this.session.serverUrl;
    }

    get userId(): string {
        return this.session.userId;
    }

    async fresh(): Promise<string> {
        if (this.isWiped) throw new Failure("cancelled");
        return Date.now() < this.session.renewAt
            ? this.accessToken
            : this.replace(this.accessToken);
    }

    /** Callers that were refused the same token share one refresh. */
    async replace(refusedToken: string): Promise<string> {
        if (this.isWiped) throw new Failure("cancelled");
        if (!this.renewal && refusedToken !== this.accessToken)
            return this.accessToken;
        this.renewal ??= this.renew().finally(() => {
            this.renewal = undefined;
        });
        return this.renewal;
    }

    async wipe(): Promise<void> {
        this.isWiped = true;
        await Promise.allSettled([this.saving]);
        await this.secrets.removeItem(secretName);
    }

    private async renew(): Promise<string> {
        const { refreshToken, serverUrl } = this.session;
        const reply = await callPublic(serverUrl, routes.refresh, {
            body: { refreshToken },
        }).catch((error: unknown) => {
            const failure = asFailure(error);
            if (
                failure.code === "session_expired" ||
                failure.code === "deactivated"
            )
                this.onRefused?.(failure);
            throw failure;
        });
        if (this.isWiped) throw new Failure("cancelled");
        this.session = storable(serverUrl, reply);
        await this.save();
        return this.accessToken;
    }

    private async save(): Promise<void> {
        this.saving = this.secrets.setItem(
            secretName,
            JSON.stringify(this.session),
        );
        await this.saving;
    }
}

function storable(
    serverUrl: string,
    { accessToken, expiresInSeconds, refreshToken, user }: Session,
): StoredSession {
    const renewAt = Date.now() + expiresInSeconds * 1000 * (1 - renewEarlyBy);
    return { accessToken, refreshToken, renewAt, serverUrl, userId: user.id };
}
