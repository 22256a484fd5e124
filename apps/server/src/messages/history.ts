import type { Queries } from "../database/database";
import type {
    Message,
    MessagePage,
    RouteReply,
    routes,
} from "@care-chat/protocol";
import type * as z from "zod";

import { limits, searchTerms } from "@care-chat/protocol";

import { sql } from "kysely";

import { anyOf, callFunction } from "../database/functions";
import { found } from "../http/refusal";

const { pageSize } = limits;
const asMessage = sql<Message>`message_json(messages)`.as("message");

export async function readMessage(db: Queries, id: string): Promise<Message> {
    const row = await db
        .selectFrom("messages")
        .select(asMessage)
        .where("id", "=", id)
        .executeTakeFirst();
    return found(row).message;
}

/** The conversation's number, and where the reader's history starts. Refuses anyone but a member. */
export async function readPosition(
    db: Queries,
    readerId: string,
    conversationId: string,
): Promise<{ rev: number; visibleAfterSeq: number }> {
    return found(
        await db
            .selectFrom("memberships")
            .innerJoin("conversations", "conversations.id", "conversationId")
            .select(["rev", "visibleAfterSeq"])
            .where("conversationId", "=", conversationId)
            .where("userId", "=", readerId)
            .executeTakeFirst(),
    );
}

export async function readPage(
    db: Queries,
    readerId: string,
    conversationId: string,
    {
        after,
        around,
        before,
        since,
    }: z.output<typeof routes.listMessages.query>,
): Promise<MessagePage> {
    const { rev, visibleAfterSeq } = await readPosition(
        db,
        readerId,
        conversationId,
    );

    // The rules hide earlier history anyway; the lower bound spares the index a walk through it.
    // One message past the page tells whether there are more.
    async function range(
        column: "rev" | "seq",
        direction: "asc" | "desc",
        { above = 0, count = pageSize + 1, upTo = rev },
    ): Promise<Message[]> {
        const rows = await db
            .selectFrom("messages")
            .select(asMessage)
            .where("conversationId", "=", conversationId)
            .where(column, ">", Math.max(above, visibleAfterSeq))
            .where(column, "<=", upTo)
            .orderBy(column, direction)
            .limit(count)
            .execute();
        return rows.map(({ message }) => message);
    }

    if (since !== undefined) {
        const { hasMore, items } = pageOf(
            await range("rev", "asc", { above: since }),
        );
        return {
            hasMore,
            hasNewer: false,
            items,
            rev: (hasMore ? items.at(-1)?.rev : undefined) ?? rev,
        };
    }
    if (after !== undefined) {
        const page = pageOf(await range("seq", "asc", { above: after }));
        return { ...page, hasNewer: page.hasMore, rev };
    }

    const upTo = around ?? (before === undefined ? rev : before - 1);
    const older = await range("seq", "desc", { upTo });
    const newerWanted =
        around === undefined
            ? 0
            : Math.max(pageSize / 2, pageSize - older.length);
    const newer =
        upTo < rev
            ? await range("seq", "asc", { above: upTo, count: newerWanted + 1 })
            : [];
    const shownNewer = newer.slice(0, newerWanted);
    const shownOlder = older.slice(0, pageSize - shownNewer.length);
    return {
        hasMore: older.length > shownOlder.length,
        hasNewer: newer.length > shownNewer.length,
        items: [...shownOlder.reverse(), ...shownNewer],
        rev,
    };
}

/** Finds the messages that hold every word of the query. */
export async function searchMessages(
    db: Queries,
    readerId: string,
    conversationId: string,
    { before, q }: z.output<typeof routes.searchMessages.query>,
): Promise<RouteReply<typeof routes.searchMessages>> {
    await readPosition(db, readerId, conversationId);
    const patterns = searchTerms(q).map(
        (term) => `%${term.replace(/[\\%_]/gu, "\\$&")}%`,
    );
    if (patterns.length === 0) return pageOf([]);
    const ids = await callFunction<string[]>(
        db,
        "find_messages",
        conversationId,
        patterns,
        before ?? null,
        pageSize + 1,
    );
    const rows = await db
        .selectFrom("messages")
        .select(asMessage)
        .where("id", "=", anyOf(ids))
        .orderBy("seq", "desc")
        .execute();
    return pageOf(rows.map(({ message }) => message));
}

function pageOf(messages: Message[]): { hasMore: boolean; items: Message[] } {
    return {
        hasMore: messages.length > pageSize,
        items: messages.slice(0, pageSize),
    };
}
