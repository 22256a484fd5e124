import type { SendQueue } from "../messages/send-queue";
import type { Services } from "../services";
import type { UserSocket } from "./rooms";
import type { ErrorCode, EventReply } from "@care-chat/protocol";
import type * as z from "zod";

import {
    conversationRoom,
    messageReadSchema,
    messageSendSchema,
    typingSchema,
} from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { explain, invalidInput, Refusal } from "../http/refusal";
import { failedAck } from "../messages/send-queue";

type Listener = (this: UserSocket, payload: unknown, reply: unknown) => void;

/** Returns what makes a socket listen. All sockets share the same three listeners, which keeps an idle one small. */
export function eventListeners(
    { announcer, database, log, rateLimit }: Services,
    sends: SendQueue,
): (socket: UserSocket) => void {
    function accept<T>(
        socket: UserSocket,
        schema: z.ZodType<T>,
        payload: unknown,
    ): T {
        rateLimit.spend(socket.data.id);
        const parsed = schema.safeParse(payload);
        if (parsed.success) return parsed.data;
        const [issue] = parsed.error.issues;
        throw invalidInput(
            issue?.path ?? [],
            issue?.message ?? parsed.error.message,
        );
    }

    /** Answers the event's callback, where the client gave one, once the work is done. */
    function replying<T>(
        schema: z.ZodType<T>,
        work: (socket: UserSocket, event: T) => Promise<void> | void,
    ): Listener {
        async function run(
            socket: UserSocket,
            payload: unknown,
        ): Promise<Parameters<EventReply>[0]> {
            try {
                await work(socket, accept(socket, schema, payload));
                return {};
            } catch (error) {
                return { error: explain(error, log).error };
            }
        }
        return function (payload, reply) {
            void run(this, payload).then((outcome) => {
                if (typeof reply === "function") (reply as EventReply)(outcome);
            });
        };
    }

    const onSend: Listener = function (payload) {
        try {
            sends.add({
                acknowledge: (ack) => this.emit("message:ack", ack),
                message: accept(this, messageSendSchema, payload),
                sessionId: this.data.sessionId,
            });
        } catch (error) {
            const id = (payload as null | undefined | { id?: unknown })?.id;
            if (typeof id === "string")
                this.emit("message:ack", failedAck(id, explain(error, log)));
        }
    };

    const onRead = replying(
        messageReadSchema,
        async ({ data, id }, { conversationId, seq }) => {
            const outcome = await callFunction<"kept" | "moved" | ErrorCode>(
                database.anonymous,
                "mark_read",
                data.sessionId,
                conversationId,
                seq,
            );
            if (outcome === "moved")
                announcer.ownViewChanged(data.id, conversationId, [id]);
            else if (outcome !== "kept") throw new Refusal(outcome);
        },
    );

    const onTyping = replying(
        typingSchema,
        ({ data, rooms }, { conversationId }) => {
            if (!rooms.has(conversationRoom(data.orgId, conversationId)))
                throw new Refusal("not_found");
            announcer.typing(data, conversationId);
        },
    );

    return (socket) => {
        socket
            .on("message:send", onSend)
            .on("message:read", onRead)
            .on("typing", onTyping);
    };
}
