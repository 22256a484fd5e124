import type { ErrorBody } from "@care-chat/protocol";
import type {
    FastifyBaseLogger,
    FastifyError,
    FastifyInstance,
    FastifyReply,
    FastifyRequest,
} from "fastify";

import { errorStatus } from "@care-chat/protocol";

import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { LogController } from "fastify";
import {
    jsonSchemaTransform,
    validatorCompiler,
} from "fastify-type-provider-zod";

import { explain, invalidInput, Refusal } from "./refusal";

/** The largest JSON body or socket frame: twice the longest message with every member mentioned. */
export const maxPayloadBytes = 256 * 1024;

/** A Fastify instance that answers every failure in the protocol's error shape. */
export async function createApp(
    log: FastifyBaseLogger,
): Promise<FastifyInstance> {
    const app = Fastify({
        bodyLimit: maxPayloadBytes,
        frameworkErrors: answerError,
        logController: new LogController({ disableRequestLogging: true }),
        loggerInstance: log,
        return503OnClosing: false,
    });
    app.setErrorHandler(answerError);
    app.setNotFoundHandler((_request, reply) => {
        refuse(reply, new Refusal("not_found").body);
    });
    await app.register(helmet, {
        contentSecurityPolicy: {
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
            useDefaults: false,
        },
    });
    return app;
}

/** Gives the API's scope its schemas, cache rule, compression and OpenAPI description. */
export async function prepareApiScope(scope: FastifyInstance): Promise<void> {
    scope.setValidatorCompiler(validatorCompiler);
    // Replies are typed, and the tests check each against its schema; checking again here would only cost time.
    scope.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
    scope.addHook("onRequest", (request, reply, next) => {
        reply.header("cache-control", "no-store");
        // Some clients name a content type although they send no body.
        const { headers } = request.raw;
        if (!Number(headers["content-length"]) && !headers["transfer-encoding"])
            delete headers["content-type"];
        next();
    });
    await scope.register(compress, {
        encodings: ["gzip"],
        globalDecompression: false,
    });
    await scope.register(swagger, {
        openapi: {
            components: {
                securitySchemes: { bearer: { scheme: "bearer", type: "http" } },
            },
            info: { title: "Care Chat", version: "1" },
            openapi: "3.1.0",
        },
        transform: jsonSchemaTransform,
    });
    scope.get("/openapi.json", { schema: { hide: true } }, () =>
        scope.swagger(),
    );
}

function answerError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const [issue] = error.validation ?? [];
    if (issue) {
        const path = issue.instancePath.split("/").filter(Boolean);
        refuse(reply, invalidInput(path, issue.message ?? error.message).body);
    } else if (error.statusCode === 404) {
        refuse(reply, new Refusal("not_found").body);
    } else if (error.statusCode && error.statusCode < 500) {
        // Fastify's own complaints: malformed JSON, a wrong content type, too large a body.
        refuse(reply, invalidInput([], error.message).body, error.statusCode);
    } else {
        const route = request.routeOptions.url;
        refuse(reply, explain(error, request.log.child({ route })));
    }
}

function refuse(
    reply: FastifyReply,
    body: ErrorBody,
    status: number = errorStatus[body.error],
): void {
    if (body.retryAfterSeconds)
        reply.header("retry-after", body.retryAfterSeconds);
    void reply
        .code(status)
        .type("application/json")
        .header("cache-control", "no-store")
        .send(body);
}
