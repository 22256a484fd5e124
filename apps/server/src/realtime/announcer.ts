import type { Caller } from "../auth/sessions";
import type { Database } from "../database/database";
import type { Commit, Position, RoomState } from "./feeds";
import type { SocketServer } from "./rooms";
import type { User } from "@care-chat/protocol";
import type { FastifyBaseLogger } from "fastify";

import { conversationRoom } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { explain } from "../http/refusal";
import { Feeds } from "./feeds";
import { orgRoom, sessionRoom, socketsIn, userRoom } from "./rooms";

/** All that passes between nodes: ids and numbers, never content. */
export type Notice =
    | { before: Position; type: "conversation" }
    | {
          conversationId: string;
          exceptSocketIds: string[];
          type: "ownView";
          userId: string;
      }
    | { conversationId: string; orgId: string; type: "typing"; userId: string }
    | { ids: string[]; type: "messages" | "sessionsEnded" }
    | { type: "member"; userId: string };

// Keeps a notice within the 8,000 bytes of a Postgres NOTIFY.
const idsPerNotice = 100;

/** Tells sockets, on this node and on others, what has been committed. Its promises never reject. */
export class Announcer {
    readonly feeds: Feeds;
    /** Set where there can be other nodes. */
    tellOtherNodes: ((notice: Notice) => void) | undefined;
    readonly #database: Database;
    readonly #io: SocketServer;
    readonly #log: FastifyBaseLogger;

    constructor(io: SocketServer, database: Database, log: FastifyBaseLogger) {
        this.feeds = new Feeds(io, database, log);
        this.#io = io;
        this.#database = database;
        this.#log = log;
    }

    async messagesSent(commits: Commit[]): Promise<void> {
        this.#relayIds(
            "messages",
            commits.map(({ conversationId }) => conversationId),
        );
        await Promise.all(commits.map((commit) => this.feeds.publish(commit)));
    }

    /** Takes the conversation as it was before the change. */
    conversationChanged({ id, orgId, rev }: Position): Promise<void> {
        return this.#announce({
            before: { id, orgId, rev },
            type: "conversation",
        });
    }

    /** The user's own mute, read position or confirmations. */
    ownViewChanged(
        userId: string,
        conversationId: string,
        exceptSocketIds: string[] = [],
    ): void {
        void this.#announce({
            conversationId,
            exceptSocketIds,
            type: "ownView",
            userId,
        });
    }

    memberChanged(userId: string): Promise<void> {
        return this.#announce({ type: "member", userId });
    }

    typing({ id: userId, orgId }: Caller, conversationId: string): void {
        void this.#announce({ conversationId, orgId, type: "typing", userId });
    }

    sessionsEnded(sessionIds: string[]): void {
        this.#relayIds("sessionsEnded", sessionIds);
        this.#disconnect(sessionIds);
    }

    /** Acts on a notice for this node's sockets. */
    async apply(notice: Notice): Promise<void> {
        const { local } = this.#io;
        switch (notice.type) {
            case "conversation":
                return this.feeds.follow(notice.before);
            case "member":
                return this.#emitMember(notice.userId);
            case "messages":
                await Promise.all(
                    notice.ids.map((conversationId) =>
                        this.feeds.publish({ conversationId, messages: [] }),
                    ),
                );
                return;
            case "ownView":
                local
                    .to(userRoom(notice.userId))
                    .except(notice.exceptSocketIds)
                    .emit("conversation:updated", {
                        conversationId: notice.conversationId,
                    });
                return;
            case "sessionsEnded":
                this.#disconnect(notice.ids);
                return;
            case "typing": {
                const { conversationId, orgId, userId } = notice;
                local
                    .to(conversationRoom(orgId, conversationId))
                    .except(userRoom(userId))
                    .emit("typing", { conversationId, userId });
            }
        }
    }

    /** Makes up for notices that were lost, as they are while the database is away. */
    async review(): Promise<void> {
        const sessionIds = Array.from(
            this.#io.sockets.sockets.values(),
            ({ data }) => data.sessionId,
        );
        const { conversations, endedSessionIds } = await callFunction<{
            conversations: (RoomState & { sockets: number })[];
            endedSessionIds: string[];
        }>(this.#database.anonymous, "review_sessions", sessionIds);
        this.#disconnect(endedSessionIds);
        await this.feeds.reconcile(conversations);
    }

    #announce(notice: Notice): Promise<void> {
        this.tellOtherNodes?.(notice);
        return this.apply(notice);
    }

    #relayIds(type: "messages" | "sessionsEnded", ids: string[]): void {
        for (let start = 0; start < ids.length; start += idsPerNotice)
            this.tellOtherNodes?.({
                ids: ids.slice(start, start + idsPerNotice),
                type,
            });
    }

    async #emitMember(userId: string): Promise<void> {
        try {
            const user = await callFunction<User>(
                this.#database.anonymous,
                "directory_entry",
                userId,
            );
            this.#io.local
                .to(orgRoom(user.orgId))
                .emit("member:updated", { user });
        } catch (error) {
            explain(error, this.#log);
        }
    }

    #disconnect(sessionIds: string[]): void {
        const { adapter, sockets } = this.#io.sockets;
        for (const id of sessionIds.flatMap((sessionId) => [
            ...socketsIn(this.#io, sessionRoom(sessionId)),
        ])) {
            sockets.get(id)?.disconnect(true);
            // A socket still in its handshake finds its rooms gone, and is refused.
            adapter.delAll(id);
        }
    }
}
