import type {
    ClientEvents,
    ErrorBody,
    MessageAck,
    MessageSend,
    Route,
    RouteInput,
    RouteReply,
    ServerEvents,
} from "@care-chat/protocol";
import type { Socket } from "socket.io-client";

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { errorBodySchema, pathOf } from "@care-chat/protocol";

import { io } from "socket.io-client";

/** A bare client of the protocol, without the app's cache, retries or outbox. */
export interface TestClient {
    /** Rejects with the error body and its `status`. Either kind of reply must match its schema exactly. */
    call: <R extends Route>(
        route: R,
        input?: RouteInput<R>,
    ) => Promise<RouteReply<R>>;
    /** Rejects with the handshake's error. */
    connect: () => Promise<TestSocket>;
}

export interface TestSocket {
    /** Everything received, in order. */
    events: { name: keyof ServerEvents; payload: unknown }[];
    /** Sends a text, or whatever the fields make it, and waits for its ack. */
    send: (
        conversationId: string,
        content: Partial<MessageSend> | string,
    ) => Promise<MessageAck>;
    socket: Socket<ServerEvents, ClientEvents>;
}

interface Input {
    body?: unknown;
    params?: Record<string, string>;
    query?: Record<string, string>;
}

export function testClient(url: string, accessToken?: string): TestClient {
    return {
        call: <R extends Route>(route: R, input = {}) =>
            call(url, accessToken, route, input) as Promise<RouteReply<R>>,
        connect: () => connect(url, accessToken),
    };
}

async function call(
    url: string,
    accessToken: string | undefined,
    route: Route,
    { body, params, query }: Input,
): Promise<unknown> {
    const response = await fetch(
        `${url}${pathOf(route, params)}?${new URLSearchParams(query).toString()}`,
        {
            body: body === undefined ? null : JSON.stringify(body),
            headers: {
                "content-type": "application/json",
                ...(accessToken && { authorization: `Bearer ${accessToken}` }),
            },
            method: route.method,
        },
    );
    const schema = response.ok ? route.reply : errorBodySchema;
    if (!schema) return response.arrayBuffer();
    const reply: unknown = await response.json();
    assert.deepEqual(schema.parse(reply), reply);
    if (response.ok) return reply;
    throw Object.assign(new Error(), reply as ErrorBody, {
        status: response.status,
    });
}

async function connect(
    url: string,
    token: string | undefined,
): Promise<TestSocket> {
    const socket: TestSocket["socket"] = io(url, {
        auth: { token },
        forceNew: true,
        reconnection: false,
        transports: ["websocket"],
    });
    const events: TestSocket["events"] = [];
    const awaited = new Map<string, (ack: MessageAck) => void>();
    socket.onAny((name: keyof ServerEvents, payload: unknown) =>
        events.push({ name, payload }),
    );
    socket.on("message:ack", (ack) => {
        awaited.get(ack.id)?.(ack);
        awaited.delete(ack.id);
    });
    await new Promise<void>((resolve, reject) => {
        socket.once("connect", resolve).once("connect_error", (error) => {
            socket.close();
            reject(error);
        });
    });
    return {
        events,
        send: (conversationId, content) =>
            new Promise((resolve) => {
                const fields =
                    typeof content === "string" ? { text: content } : content;
                const message: MessageSend = {
                    conversationId,
                    id: randomUUID(),
                    kind: "text",
                    ...fields,
                };
                awaited.set(message.id, resolve);
                socket.emit("message:send", message);
            }),
        socket,
    };
}
