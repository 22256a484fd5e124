import type { Services } from "../services";
import type { RoomState } from "./feeds";
import type { SocketServer, UserSocket } from "./rooms";
import type { Server as HttpServer } from "node:http";

import { finished } from "node:stream/promises";

import { Server } from "socket.io";

import { identify } from "../auth/sessions";
import { callFunction } from "../database/functions";
import { maxPayloadBytes } from "../http/app";
import { explain, Refusal } from "../http/refusal";
import { SendQueue } from "../messages/send-queue";
import { joinCluster } from "./cluster";
import { eventListeners } from "./events";
import { orgRoom, sessionRoom, userRoom } from "./rooms";

const hangUpGraceMs = 1000;

export function createSocketServer(http: HttpServer): SocketServer {
    return new Server(http, {
        maxHttpBufferSize: maxPayloadBytes,
        // Together these notice a dead link within 20 seconds, on both sides.
        pingInterval: 10_000,
        pingTimeout: 10_000,
        serveClient: false,
        transports: ["websocket"],
    });
}

/** Returns how to stop: it stores and acknowledges the sends under way, then closes the sockets. */
export async function serveSockets(
    io: SocketServer,
    services: Services,
): Promise<() => Promise<void>> {
    const { source } = services.database;
    const leaveCluster =
        "url" in source
            ? await joinCluster(io, source.url, services)
            : undefined;
    const sends = new SendQueue(services);

    io.use((socket, next) => {
        admit(socket, services).then(
            () => {
                next();
            },
            (error: unknown) => {
                next(new Error(explain(error, services.log).error));
            },
        );
    });
    io.on("connection", eventListeners(services, sends));

    return async () => {
        await sends.close();
        await Promise.all(Array.from(io.sockets.sockets.values(), hangUp));
        await io.close();
        await leaveCluster?.();
    };
}

async function admit(
    socket: UserSocket,
    { announcer, database, rateLimit }: Services,
): Promise<void> {
    const token: unknown = socket.handshake.auth["token"];
    const caller = await identify(
        database,
        typeof token === "string" ? token : "",
    );
    rateLimit.spend(caller.id);
    socket.data = caller;

    // These come before the list of chats is read, so that any later change finds this socket.
    const ownSession = sessionRoom(caller.sessionId);
    await socket.join([ownSession, userRoom(caller.id), orgRoom(caller.orgId)]);
    const rooms = await callFunction<null | Omit<RoomState, "orgId">[]>(
        database.anonymous,
        "rooms_of_session",
        caller.sessionId,
    );
    if (!rooms || !socket.rooms.has(ownSession))
        throw new Refusal("session_expired");
    for (const room of rooms)
        announcer.feeds.seat(socket, { ...room, orgId: caller.orgId });
}

/** Lets the last acks out, without waiting long for a phone that has gone to sleep. The client reconnects by itself. */
async function hangUp({ conn, request }: UserSocket): Promise<void> {
    conn.close();
    await finished(request.socket, {
        signal: AbortSignal.timeout(hangUpGraceMs),
    }).catch(() => request.socket.destroy());
}
