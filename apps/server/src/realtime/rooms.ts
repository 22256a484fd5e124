import type { Caller } from "../auth/sessions";
import type { Notice } from "./announcer";
import type { ClientEvents, ServerEvents } from "@care-chat/protocol";
import type { Server, Socket } from "socket.io";

/** Nothing that a client sends is trusted to have its declared type. */
type Incoming = Record<
    keyof ClientEvents,
    (payload: unknown, reply: unknown) => void
>;
interface BetweenNodes {
    notice: (notice: Notice) => void;
}

export type SocketServer = Server<Incoming, ServerEvents, BetweenNodes, Caller>;
export type UserSocket = Socket<Incoming, ServerEvents, BetweenNodes, Caller>;

export const orgRoom = (orgId: string): string => `org:${orgId}`;
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string =>
    `session:${sessionId}`;

const nobody: ReadonlySet<string> = new Set();

/** The ids of this node's sockets in a room, those still in their handshake included. */
export function socketsIn(io: SocketServer, room: string): ReadonlySet<string> {
    return io.sockets.adapter.rooms.get(room) ?? nobody;
}
