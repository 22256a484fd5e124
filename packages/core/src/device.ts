import type { SavedProfile } from "./auth/profiles";
import type { Client } from "./client";
import type { Platform, Unsubscribe } from "./platform";
import type { Result } from "./result";
import type {
    Credentials,
    Me,
    NewPassword,
    PasswordLink,
    Session,
} from "@care-chat/protocol";
import type { ReadableAtom } from "nanostores";

import { routes } from "@care-chat/protocol";

import { atom } from "nanostores";
import pLimit from "p-limit";

import { SavedProfiles } from "./auth/profiles";
import { Revocations } from "./auth/revocations";
import { Tokens } from "./auth/tokens";
import { startClient } from "./client";
import { Lifetime } from "./lifetime";
import { Account } from "./members/account";
import { countStoredEntries } from "./outbox/store";
import { attempt, Failure } from "./result";
import { dropOfflineCache } from "./storage/offline-cache";
import { Vault } from "./storage/vault";
import { callPublic } from "./transport/http";

export type SessionState =
    | { client: Client; status: "signedIn" }
    /** `expired` names the profile whose password to ask for, and says why. */
    | { expired?: { failure: Failure; userId: string }; status: "signedOut" }
    | { status: "starting" };

interface ActiveSession {
    client: Client;
    stopFollowingProfile: Unsubscribe;
    tokens: Tokens;
}

/** A phone, tablet or browser tab: who has used it, and who is signed in now. */
export class Device {
    readonly $profiles: ReadableAtom<readonly SavedProfile[]>;
    readonly $serverUrl = atom("");
    readonly $session = atom<SessionState>({ status: "starting" });

    private active: ActiveSession | undefined;
    // One user's wipe always finishes before the next user's sign-in begins.
    private readonly inTurn = pLimit(1);
    private readonly lifetime = new Lifetime();
    private readonly platform: Platform;
    private readonly profiles: SavedProfiles;
    private readonly revocations: Revocations;

    constructor(platform: Platform) {
        this.platform = platform;
        this.profiles = new SavedProfiles(platform);
        this.revocations = new Revocations(platform, this.lifetime);
        this.$profiles = this.profiles.$all;
    }

    /** Call once at launch. Resumes the stored session, with or without a connection. */
    async start(): Promise<void> {
        await this.inTurn(() => attempt(() => this.resume()));
        if (this.$session.get().status === "starting")
            this.$session.set({ status: "signedOut" });
    }

    /** Lets go of everything in memory, and leaves what is stored as a closed app would. */
    async stop(): Promise<void> {
        this.lifetime.end();
        await this.inTurn(() => this.deactivate({ status: "starting" }));
    }

    async setServerUrl(serverUrl: string): Promise<void> {
        this.$serverUrl.set(serverUrl);
        await this.platform.preferences.setItem("server", serverUrl);
    }

    signIn(body: Credentials): Promise<Result> {
        return this.begin((serverUrl) =>
            callPublic(serverUrl, routes.login, { body }),
        );
    }

    /** Uses an invitation or reset link, and signs in. */
    setPassword(body: NewPassword): Promise<Result> {
        return this.begin((serverUrl) =>
            callPublic(serverUrl, routes.setPassword, { body }),
        );
    }

    describePasswordLink(token: string): Promise<Result<PasswordLink>> {
        return attempt(() =>
            callPublic(this.$serverUrl.get(), routes.describePasswordLink, {
                body: { token },
            }),
        );
    }

    forgotPassword(email: string): Promise<Result<unknown>> {
        return attempt(() =>
            callPublic(this.$serverUrl.get(), routes.forgotPassword, {
                body: { email },
            }),
        );
    }

    /** Works offline. Unsent messages are discarded, so ask first. */
    signOut({ forgetProfile = false } = {}): Promise<Result> {
        return this.inTurn(() =>
            attempt(async () => {
                const tokens = this.active?.tokens;
                if (!tokens) return;
                // The tokens go at once, so that an app killed halfway cannot resume the session.
                await Promise.allSettled([
                    this.deactivate({ status: "signedOut" }),
                    tokens.wipe(),
                ]);
                await Promise.all([
                    this.endSession(tokens),
                    forgetProfile
                        ? this.forget(tokens.userId)
                        : Vault.destroy(this.platform, tokens.userId),
                ]);
            }),
        );
    }

    /** Also discards what an expired session left unsent, so ask `countUnsent` first. */
    removeProfile(userId: string): Promise<Result> {
        return this.inTurn(() => attempt(() => this.forget(userId)));
    }

    countUnsent(userId: string): Promise<number> {
        return countStoredEntries(this.platform, userId);
    }

    private async resume(): Promise<void> {
        const {
            defaultServerUrl,
            files,
            mayResumeSession,
            preferences,
            secrets,
        } = this.platform;
        // First, so that signing in still works where the secure store cannot be read.
        this.$serverUrl.set(
            (await preferences.getItem("server")) ?? defaultServerUrl,
        );
        const [mayResume, tokens] = await Promise.all([
            mayResumeSession(),
            Tokens.restore(secrets),
            this.profiles.load(),
        ]);
        void this.revocations.send();
        // The pickers' folders may hold a photo taken just before Android ended the app.
        await files.sweep(tokens ? "ours" : "all");
        if (!tokens) return;
        const vault = await Vault.open(this.platform, tokens.userId);
        const me = mayResume && (await Account.read(vault));
        if (me) await this.activate(tokens, vault, me);
        else await this.expire(tokens, new Failure("session_expired"));
    }

    private begin(
        authenticate: (serverUrl: string) => Promise<Session>,
    ): Promise<Result> {
        return attempt(async () => {
            const serverUrl = this.$serverUrl.get();
            const session = await authenticate(serverUrl);
            const { user } = session;
            await this.inTurn(async () => {
                const replaced =
                    this.active &&
                    (await this.deactivate({ status: "signedOut" }));
                if (replaced) await this.suspend(replaced);
                const vault = await Vault.open(this.platform, user.id);
                // The server may have been restored from a backup since this cache was filled.
                await Promise.all([
                    dropOfflineCache(vault),
                    Account.write(vault, user),
                ]);
                for (const userId of await this.profiles.remember(user))
                    await this.makeRoom(userId);
                await this.activate(
                    await Tokens.store(
                        this.platform.secrets,
                        serverUrl,
                        session,
                    ),
                    vault,
                    user,
                );
            });
        });
    }

    private async activate(
        tokens: Tokens,
        vault: Vault,
        me: Me,
    ): Promise<void> {
        tokens.onRefused = (failure) => {
            void this.inTurn(() =>
                attempt(
                    async () =>
                        this.active?.tokens === tokens &&
                        this.expire(tokens, failure),
                ),
            );
        };
        const client = await startClient({
            deviceId: await this.deviceId(),
            me,
            platform: this.platform,
            tokens,
            vault,
        });
        this.active = {
            client,
            stopFollowingProfile: this.profiles.follow(client),
            tokens,
        };
        this.$session.set({ client, status: "signedIn" });
    }

    private async deactivate(state: SessionState): Promise<Tokens | undefined> {
        const { active } = this;
        this.active = undefined;
        this.$session.set(state);
        active?.stopFollowingProfile();
        await active?.client.dispose();
        return active?.tokens;
    }

    private async expire(tokens: Tokens, failure: Failure): Promise<void> {
        await this.deactivate({
            expired: { failure, userId: tokens.userId },
            status: "signedOut",
        });
        await this.suspend(tokens);
    }

    /** Ends a session that its user did not end: their outbox and drafts wait for their return. */
    private async suspend(tokens: Tokens): Promise<void> {
        await this.endSession(tokens);
        await dropOfflineCache(await Vault.open(this.platform, tokens.userId));
    }

    private async endSession(tokens: Tokens): Promise<void> {
        await Promise.all([
            tokens.wipe(),
            this.revocations.add(tokens),
            this.platform.files.sweep("all"),
        ]);
    }

    /** Unsent messages outlast the profile, and go out when their writer signs in again. */
    private async makeRoom(userId: string): Promise<void> {
        if ((await this.countUnsent(userId)) > 0)
            await this.profiles.remove(userId);
        else await this.forget(userId);
    }

    private async forget(userId: string): Promise<void> {
        await Promise.all([
            Vault.destroy(this.platform, userId),
            this.profiles.remove(userId),
        ]);
    }

    private async deviceId(): Promise<string> {
        const { crypto, preferences } = this.platform;
        const id = (await preferences.getItem("device")) ?? crypto.randomUuid();
        await preferences.setItem("device", id);
        return id;
    }
}
