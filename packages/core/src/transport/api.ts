import type { Tokens } from "../auth/tokens";
import type { Lifetime } from "../lifetime";
import type { FileLabel, Files, TemporaryFile } from "../platform";
import type { CallArguments } from "./http";
import type { Route, RouteReply, Upload } from "@care-chat/protocol";
import type { AxiosRequestConfig } from "axios";

import { pathOf, routes } from "@care-chat/protocol";

import { asFailure, Failure } from "../result";
import { perform, requestFor } from "./http";
import { watchForStall } from "./stall";

export interface Transfer {
    onProgress: (bytes: number) => void;
    signal: AbortSignal;
}

type Headers = Record<string, string>;

/** The server's routes, as the signed-in user. */
export class Api {
    private readonly files: Files;
    private readonly lifetime: Lifetime;
    private readonly tokens: Tokens;

    constructor(tokens: Tokens, files: Files, lifetime: Lifetime) {
        this.files = files;
        this.lifetime = lifetime;
        this.tokens = tokens;
    }

    call<R extends Route>(
        route: R,
        ...[input]: CallArguments<R>
    ): Promise<RouteReply<R>> {
        return this.authorised((headers) =>
            this.perform(requestFor(route, input as object), headers),
        );
    }

    upload(form: FormData, transfer: Transfer): Promise<Upload> {
        return this.authorised((headers) =>
            watchForStall(transfer, ({ onProgress, signal }) =>
                this.perform<Upload>(
                    {
                        ...requestFor(routes.uploadMedia, { body: form }),
                        onUploadProgress: ({ loaded, total }) => {
                            onProgress(loaded, loaded === total);
                        },
                        signal,
                        timeout: 0,
                    },
                    headers,
                ),
            ),
        );
    }

    download(
        key: string,
        label: FileLabel,
        transfer: Transfer,
    ): Promise<TemporaryFile> {
        const url =
            this.tokens.serverUrl + pathOf(routes.downloadMedia, { key });
        return this.authorised((headers) =>
            watchForStall(transfer, async (watched) => {
                const outcome = await this.files
                    .download({ ...label, ...watched, headers, url })
                    .catch(() => {
                        throw new Failure("offline");
                    });
                if ("refusedWith" in outcome)
                    throw refusalOf(outcome.refusedWith);
                if (this.lifetime.hasEnded())
                    await this.files.discard(outcome.uri);
                return outcome;
            }),
        );
    }

    private perform<T>(
        request: AxiosRequestConfig,
        headers: Headers,
    ): Promise<T> {
        return perform(this.tokens.serverUrl, {
            ...request,
            headers: { ...(request.headers as Headers), ...headers },
        });
    }

    private async authorised<T>(
        send: (headers: Headers) => Promise<T>,
    ): Promise<T> {
        const sendWith = (token: string): Promise<T> =>
            send({ Authorization: `Bearer ${token}` });
        const token = await this.tokens.fresh();
        const reply = await sendWith(token).catch(async (error: unknown) => {
            if (asFailure(error).code !== "session_expired") throw error;
            return sendWith(await this.tokens.replace(token));
        });
        // A reply that outlives its session has nowhere to land.
        if (this.lifetime.hasEnded()) throw new Failure("cancelled");
        return reply;
    }
}

function refusalOf(status: number): Failure {
    if (status === 401) return new Failure("session_expired");
    return new Failure(status === 404 ? "not_found" : "unavailable");
}
