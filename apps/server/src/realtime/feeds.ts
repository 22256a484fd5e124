import type { Database } from "../database/database";
import type { Snapshot } from "./catch-up";
import type { SocketServer, UserSocket } from "./rooms";
import type { Message } from "@care-chat/protocol";
import type { FastifyBaseLogger } from "fastify";

import { conversationRoom } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { explain } from "../http/refusal";
import { emitSnapshot } from "./catch-up";
import { FanOut } from "./fan-out";
import { socketsIn } from "./rooms";

/** A conversation at one of its numbers. */
export interface Position {
    id: string;
    orgId: string;
    rev: number;
}

/** `rosterRev` counts the changes to who is a member. */
export type RoomState = Position & { rosterRev: number };

/** The messages that one commit added to a conversation. */
export interface Commit {
    conversationId: string;
    messages: Message[];
    rosterRev?: number;
}

interface Feed {
    id: string;
    /** The latest load; the next one starts after it. */
    lastLoad?: Promise<void> | undefined;
    /** A load that has not started, and so will see everything committed until now. */
    nextLoad?: Promise<void> | undefined;
    /** How far the room has been told. */
    rev: number;
    room: string;
    /** The membership that the room is known to match. */
    rosterRev: number | undefined;
}

/** Emits each conversation's changes to this node's sockets: once, in order, and to its current members only. */
export class Feeds {
    readonly #database: Database;
    readonly #fanOut: FanOut;
    readonly #feeds = new Map<string, Feed>();
    readonly #io: SocketServer;
    readonly #log: FastifyBaseLogger;
    /** Of feeds dropped since the last review, for a handshake that read its chats before the change. */
    readonly #rosterRevs = new Map<string, number | undefined>();

    constructor(io: SocketServer, database: Database, log: FastifyBaseLogger) {
        this.#io = io;
        this.#fanOut = new FanOut(io);
        this.#database = database;
        this.#log = log;
    }

    seat(socket: UserSocket, state: RoomState): void {
        const feed = this.#open(
            state,
            this.#rosterRevs.get(state.id) ?? state.rosterRev,
        );
        this.#fanOut.flush(feed.room);
        void socket.join(feed.room);
        // The members changed while the socket's list was on its way, so it may not belong here.
        if (feed.rosterRev === state.rosterRev) return;
        feed.rosterRev = undefined;
        void this.#load(feed);
    }

    /** Emits a commit as it is when it is the next in line and the members are unchanged; otherwise asks the database. */
    async publish({
        conversationId,
        messages,
        rosterRev,
    }: Commit): Promise<void> {
        const feed = this.#feeds.get(conversationId);
        const toRev = messages.at(-1)?.seq ?? Infinity;
        if (!feed || feed.rev >= toRev) return;
        const fromRev = toRev - messages.length;
        if (
            feed.lastLoad ||
            feed.rev !== fromRev ||
            feed.rosterRev !== rosterRev
        )
            return this.#load(feed);
        feed.rev = toRev;
        this.#fanOut.add(feed.room, {
            conversationId,
            fromRev,
            messages,
            toRev,
        });
    }

    /** Emits what happened after `before`, which may have brought in members whose sockets are here. */
    follow(before: Position): Promise<void> {
        return this.#load(this.#open(before));
    }

    /** Catches up every room that differs from what the database says, and forgets the empty ones. */
    async reconcile(
        actual: (RoomState & { sockets: number })[],
    ): Promise<void> {
        this.#rosterRevs.clear();
        const strays = new Map(this.#feeds);
        for (const state of actual) {
            strays.delete(state.id);
            const feed = this.#open(state);
            const matches =
                feed.rev >= state.rev &&
                feed.rosterRev === state.rosterRev &&
                socketsIn(this.#io, feed.room).size === state.sockets;
            if (!matches) await this.#load(feed);
        }
        for (const id of strays.keys()) {
            const feed = this.#feeds.get(id);
            if (feed && !this.#dropIfIdle(feed)) await this.#load(feed);
        }
    }

    #open({ id, orgId, rev }: Position, rosterRev?: number): Feed {
        const known = this.#feeds.get(id);
        if (known && !this.#dropIfIdle(known)) return known;
        const feed = { id, rev, room: conversationRoom(orgId, id), rosterRev };
        this.#feeds.set(id, feed);
        return feed;
    }

    #dropIfIdle(feed: Feed): boolean {
        const isIdle =
            !feed.lastLoad && socketsIn(this.#io, feed.room).size === 0;
        if (isIdle) this.#feeds.delete(feed.id);
        return isIdle;
    }

    /** Never rejects: after a failure the room stays behind until the next change or review. */
    #load(feed: Feed): Promise<void> {
        if (feed.nextLoad) return feed.nextLoad;
        const load = Promise.resolve(feed.lastLoad).then(async () => {
            feed.nextLoad = undefined;
            try {
                const snapshot = await callFunction<Snapshot>(
                    this.#database.anonymous,
                    "changes_since",
                    feed.id,
                    feed.rev,
                );
                this.#fanOut.flush(feed.room);
                emitSnapshot(this.#io, feed, snapshot);
                feed.rev = snapshot.rev;
                feed.rosterRev = snapshot.rosterRev;
            } catch (error) {
                explain(error, this.#log);
            }
            if (feed.lastLoad === load) feed.lastLoad = undefined;
            if (this.#dropIfIdle(feed))
                this.#rosterRevs.set(feed.id, feed.rosterRev);
        });
        feed.lastLoad = feed.nextLoad = load;
        return load;
    }
}
