import type { Tokens } from "../auth/tokens";
import type { Lifetime } from "../lifetime";
import type { Unsubscribe } from "../platform";
import type {
    ClientEvents,
    MessageAck,
    MessageRead,
    MessageSend,
    ServerEvents,
} from "@care-chat/protocol";
import type { Socket } from "socket.io-client";

import { atom } from "nanostores";
import { io } from "socket.io-client";

import { backoffMs } from "../lifetime";
import { attempt, Failure } from "../result";

const replyTimeoutMs = 10_000;

/** "connecting" lasts only until the first attempt has succeeded or failed. */
export type ConnectionStatus = "connecting" | "offline" | "online";

/** One socket for one session. It emits only while connected, as Socket.IO would replay a backlog blindly. */
export class Connection {
    readonly $status = atom<ConnectionStatus>("connecting");
    readonly on: <E extends keyof ServerEvents>(
        event: E,
        listener: ServerEvents[E],
    ) => void;

    private cancelReopen: undefined | Unsubscribe;
    private readonly lifetime: Lifetime;
    private refusals = 0;
    private readonly socket: Socket<ServerEvents, ClientEvents>;
    private readonly tokens: Tokens;

    constructor(tokens: Tokens, lifetime: Lifetime) {
        this.lifetime = lifetime;
        this.tokens = tokens;
        let offeredToken = "";
        this.socket = io(tokens.serverUrl, {
            auth: (offer) => {
                offeredToken = tokens.accessToken;
                offer({ token: offeredToken });
            },
            autoConnect: false,
            forceNew: true,
            reconnectionDelay: 500,
            reconnectionDelayMax: 8000,
            timeout: replyTimeoutMs,
            transports: ["websocket"],
        });
        this.on = (event, listener) => this.socket.on(event, listener as never);
        this.socket.on("connect", () => {
            this.refusals = 0;
            this.$status.set("online");
        });
        this.socket.on("connect_error", (error) => {
            if (error.message === "session_expired")
                void this.reopenWithNewToken(offeredToken);
            else this.markOffline();
        });
        this.socket.on("disconnect", () => {
            this.markOffline();
        });
        lifetime.own(() => this.socket.disconnect());
    }

    isOnline(): boolean {
        return this.socket.connected;
    }

    /** Starts afresh, without waiting out a backoff or a dead link's ping. */
    reopen(): void {
        if (this.lifetime.hasEnded()) return;
        this.socket.disconnect().connect();
        this.cancelReopen?.();
    }

    /** Without an ack the outcome is unknown: the caller sends the same id again. */
    sendMessage(
        message: MessageSend,
        signal: AbortSignal,
    ): Promise<MessageAck> {
        return new Promise((resolve, reject) => {
            if (!this.isOnline()) throw new Failure("offline");
            const stopWaiting = (): void => {
                cancelTimeout();
                signal.removeEventListener("abort", giveUp);
                this.socket.off("message:ack", onAck).off("disconnect", giveUp);
            };
            const giveUp = (): void => {
                stopWaiting();
                reject(new Failure("offline"));
            };
            const onAck = (ack: MessageAck): void => {
                if (ack.id !== message.id) return;
                stopWaiting();
                resolve(ack);
            };
            const cancelTimeout = this.lifetime.after(replyTimeoutMs, giveUp);
            signal.addEventListener("abort", giveUp);
            this.socket
                .on("message:ack", onAck)
                .on("disconnect", giveUp)
                .emit("message:send", message);
        });
    }

    sendReadPosition(read: MessageRead): Promise<void> {
        return new Promise((resolve, reject) => {
            if (!this.isOnline()) throw new Failure("offline");
            // Socket.IO's types lose the callback's arguments where it is optional.
            const onReply = (
                timedOut: Error | null,
                reply?: { error?: Failure["code"] },
            ): void => {
                const code = timedOut ? "offline" : reply?.error;
                if (code) reject(new Failure(code));
                else resolve();
            };
            this.socket
                .timeout(replyTimeoutMs)
                .emit("message:read", read, onReply as never);
        });
    }

    sendTyping(conversationId: string): void {
        if (this.isOnline()) this.socket.emit("typing", { conversationId });
    }

    private async reopenWithNewToken(refusedToken: string): Promise<void> {
        const renewed = await attempt(() => this.tokens.replace(refusedToken));
        if (renewed.ok && this.refusals++ === 0) this.reopen();
        else this.markOffline();
    }

    private markOffline(): void {
        if (this.lifetime.hasEnded() || this.isOnline()) return;
        this.$status.set("offline");
        // Socket.IO retries a lost link by itself, but not a refusal or a close by the server.
        if (this.socket.active) return;
        this.cancelReopen?.();
        this.cancelReopen = this.lifetime.after(
            backoffMs(this.refusals++),
            () => {
                this.reopen();
            },
        );
    }
}
