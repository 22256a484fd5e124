import type { Route, RouteInput, RouteReply } from "@care-chat/protocol";
import type { AxiosRequestConfig } from "axios";

import { errorBodySchema, pathOf } from "@care-chat/protocol";

import axios from "axios";

import { Failure } from "../result";

const requestTimeoutMs = 30_000;

export type CallArguments<R extends Route> = keyof RouteInput<R> extends never
    ? []
    : [input: RouteInput<R>];

interface LooseInput {
    body?: unknown;
    params?: Record<string, string>;
    query?: unknown;
}

export function requestFor(
    route: Route,
    { body, params, query }: LooseInput = {},
): AxiosRequestConfig {
    return {
        data: body,
        // Without this, axios labels an empty POST as a form.
        headers: body === undefined ? { "Content-Type": false } : {},
        method: route.method,
        params: query,
        timeout: requestTimeoutMs,
        url: pathOf(route, params),
    };
}

/** Calls a route that needs no session. */
export function callPublic<R extends Route & { isPublic: true }>(
    serverUrl: string,
    route: R,
    ...[input]: CallArguments<R>
): Promise<RouteReply<R>> {
    return perform(serverUrl, requestFor(route, input as LooseInput));
}

export async function perform<T>(
    serverUrl: string,
    request: AxiosRequestConfig,
): Promise<T> {
    const response = await axios
        .request<unknown>({
            ...request,
            baseURL: serverUrl,
            validateStatus: null,
        })
        .catch((cause: unknown) => {
            throw new Failure(axios.isCancel(cause) ? "cancelled" : "offline");
        });
    const { data, status } = response;
    if (status < 300 && typeof data === "object" && data !== null)
        return data as T;
    throw failureOf(status, data);
}

function failureOf(status: number, data: unknown): Failure {
    const refusal = errorBodySchema.safeParse(data);
    // A proxy or a Wi-Fi login page answered, and neither may end a session.
    if (!refusal.success)
        return new Failure(status === 413 ? "file_too_large" : "unavailable");
    const { error, message, retryAfterSeconds } = refusal.data;
    return new Failure(error, { message, retryAfterSeconds });
}
