import type { Lifetime } from "../lifetime";
import type { Platform, Unsubscribe } from "../platform";
import type { Tokens } from "./tokens";

import { routes } from "@care-chat/protocol";

import { attempt } from "../result";
import { StoredList } from "../storage/stored-list";
import { callPublic } from "../transport/http";

const retryMs = 30_000;

interface Revocation {
    refreshTokenHash: string;
    serverUrl: string;
}

/** Sessions that ended here before the server could be told. A token's hash can end its session and nothing else. */
export class Revocations {
    private cancelRetry: undefined | Unsubscribe;
    private readonly lifetime: Lifetime;
    private readonly list: StoredList<Revocation>;
    private readonly platform: Platform;

    constructor(platform: Platform, lifetime: Lifetime) {
        this.lifetime = lifetime;
        this.list = new StoredList(platform.preferences, "revocations");
        this.platform = platform;
        lifetime.own(platform.onNetworkChange(() => void this.send()));
    }

    async add({ refreshToken, serverUrl }: Tokens): Promise<void> {
        const refreshTokenHash =
            await this.platform.crypto.sha256Hex(refreshToken);
        await this.list.change((pending) => [
            ...pending,
            { refreshTokenHash, serverUrl },
        ]);
        void this.send();
    }

    async send(): Promise<void> {
        await Promise.all(
            (await this.list.read()).map(
                async ({ refreshTokenHash, serverUrl }) => {
                    const outcome = await attempt(async () => {
                        await callPublic(serverUrl, routes.logout, {
                            body: { refreshTokenHash },
                        });
                        await this.list.change((pending) =>
                            pending.filter(
                                (other) =>
                                    other.refreshTokenHash !== refreshTokenHash,
                            ),
                        );
                    });
                    if (outcome.ok || this.lifetime.hasEnded()) return;
                    this.cancelRetry?.();
                    this.cancelRetry = this.lifetime.after(
                        retryMs,
                        () => void this.send(),
                    );
                },
            ),
        );
    }
}
