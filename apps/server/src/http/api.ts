import type { Caller } from "../auth/sessions";
import type { Route, RouteReply } from "@care-chat/protocol";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type * as z from "zod";

import { errorBodySchema } from "@care-chat/protocol";

/** A request whose parts have been parsed by its route's schemas. */
export type Call<R extends Route> = (R["isPublic"] extends true
    ? unknown
    : { caller: Caller }) & {
    [Part in Extract<keyof R, "body" | "params" | "query">]: z.output<R[Part]>;
} & { reply: FastifyReply; request: FastifyRequest };

export interface Api {
    /** The scope that holds the API's routes, for plugins that they need. */
    app: FastifyInstance;
    /** Serves an entry of protocol's `routes`. The handler returns the reply, or throws a `Refusal`. */
    handle: <R extends Route>(
        route: R,
        handler: (call: Call<R>) => Promise<RouteReply<R>>,
    ) => void;
}

export const done = { ok: true } as const;

export function createApi(
    app: FastifyInstance,
    identify: (accessToken: string) => Promise<Caller>,
): Api {
    app.decorateRequest("caller", null);

    // This runs before the body is read, so a stranger cannot make the server take one in.
    async function requireCaller(request: FastifyRequest): Promise<void> {
        const [, token = ""] =
            /^Bearer +(\S+)$/iu.exec(request.headers.authorization ?? "") ?? [];
        request.setDecorator("caller", await identify(token));
    }

    return {
        app,
        handle(route, handler) {
            app.route({
                // Files go out as they are, so that ranges and download progress work.
                ...(!route.reply && { compress: false }),
                handler: (request, reply) =>
                    handler({
                        body: request.body,
                        caller: request.getDecorator<Caller>("caller"),
                        params: request.params,
                        query: request.query,
                        reply,
                        request,
                    } as unknown as Call<typeof route>),
                method: route.method,
                onRequest: route.isPublic ? [] : [requireCaller],
                schema: {
                    ...(route.body && { body: route.body }),
                    ...(route.params && { params: route.params }),
                    ...(route.query && { querystring: route.query }),
                    response: {
                        ...(route.reply && { 200: route.reply }),
                        default: errorBodySchema,
                    },
                    security: route.isPublic ? [] : [{ bearer: [] }],
                    summary: route.summary,
                },
                url: route.path,
            });
        },
    };
}
