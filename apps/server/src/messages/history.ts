import type { Database, Queries } from "../database/database";
import type {
    Message,
    MessagePage,
    RouteReply,
    routes,
} from "@care-chat/protocol";
import type * as z from "zod";

import { limits, searchTerms, wholeNumberPattern } from "@care-chat/protocol";

import { sql } from "kysely";

import { anyOf, callFunction } from "../database/functions";
import { found } from "../http/refusal";

type History = Record<"changed" | "newer" | "older", Message[]> & {
    rev: number;
};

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

export async function readPage(
    database: Database,
    readerId: string,
    conversationId: string,
    {
        after,
        around,
        before,
        since,
    }: z.output<typeof routes.listMessages.query>,
): Promise<MessagePage> {
    const read = async (
        { changed = 0, newer = 0, older = 0 },
        split?: number,
    ): Promise<History> =>
        found(
            await database.callAsUser<History | null>(
                readerId,
                "read_history",
                conversationId,
                split ?? null,
                older,
                newer,
                since ?? null,
                changed,
            ),
        );
    // One message past the page tells whether there are more.
    const count = pageSize + 1;

    if (since !== undefined) {
        const { changed, rev } = await read({ changed: count });
        const { hasMore, items } = pageOf(changed);
        return {
            hasMore,
            hasNewer: false,
            items,
            rev: (hasMore ? items.at(-1)?.rev : undefined) ?? rev,
        };
    }
    if (after !== undefined) {
        const { newer, rev } = await read({ newer: count }, after);
        const page = pageOf(newer);
        return { ...page, hasNewer: page.hasMore, rev };
    }

    const { newer, older, rev } = await read(
        { newer: around === undefined ? 1 : count, older: count },
        around ?? (before === undefined ? undefined : before - 1),
    );
    const newerWanted =
        around === undefined
            ? 0
            : Math.max(pageSize / 2, pageSize - older.length);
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
    found(
        await db
            .selectFrom("memberships")
            .select("id")
            .where("conversationId", "=", conversationId)
            .where("userId", "=", readerId)
            .executeTakeFirst(),
    );
    const terms = searchTerms(q);
    const patterns = terms.map(
        (term) => `%${term.replace(/[\\%_]/gu, "\\$&")}%`,
    );
    if (patterns.length === 0) return pageOf([]);
    const ids = await callFunction<string[]>(
        db,
        "find_messages",
        conversationId,
        patterns,
        terms.flatMap((term) => wholeNumberPattern(term) ?? []),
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
