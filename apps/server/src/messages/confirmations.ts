import type { Queries } from "../database/database";
import type { MessageChange } from "./changes";
import type { Confirmation } from "@care-chat/protocol";

import { ownsOpenRequest } from "@care-chat/protocol";

import { appendSystemLine } from "../conversations/changes";
import { Refusal } from "../http/refusal";
import { now, revise } from "./changes";
import { readMessage } from "./history";

export async function confirm(change: MessageChange): Promise<void> {
    const { caller, db, message } = change;
    const own = { messageId: message.id, userId: caller.id };
    const asked = await db
        .selectFrom("confirmations")
        .select("confirmedAt")
        .where((eb) => eb.and(own))
        .executeTakeFirst();
    if (asked?.confirmedAt) return;
    if (!asked || message.confirmation?.withdrawnAt !== null)
        throw new Refusal("forbidden");
    await db
        .updateTable("confirmations")
        .set({ confirmedAt: now })
        .where((eb) => eb.and(own))
        .execute();
    await revise(change, { confirmed: message.confirmation.confirmed + 1 });
}

export async function remind({
    caller,
    db,
    message,
}: MessageChange): Promise<void> {
    if (!ownsOpenRequest(caller, message)) throw new Refusal("forbidden");
    if (message.confirmation?.asked === message.confirmation?.confirmed) return;
    await appendSystemLine(db, message.conversationId, {
        messageId: message.id,
        type: "reminded",
    });
}

export async function withdraw(change: MessageChange): Promise<void> {
    const { caller, db, message } = change;
    if (message.senderId === caller.id && message.confirmation?.withdrawnAt)
        return;
    if (!ownsOpenRequest(caller, message)) throw new Refusal("forbidden");
    await revise(change, { withdrawnAt: now });
    await appendSystemLine(db, message.conversationId, {
        messageId: message.id,
        type: "withdrew",
    });
}

/** Those who confirmed come first, earliest first, and then the rest by name. */
export async function listConfirmations(
    db: Queries,
    messageId: string,
): Promise<Confirmation[]> {
    await readMessage(db, messageId);
    return db
        .selectFrom("confirmations")
        .innerJoin("users", "users.id", "userId")
        .select(["confirmedAt", "userId"])
        .where("messageId", "=", messageId)
        .orderBy("confirmedAt")
        .orderBy("searchName")
        .orderBy("userId")
        .execute();
}
