import type { Queries } from "../database/database";
import type { RouteReply, routes, SharedAttachment } from "@care-chat/protocol";

import { limits } from "@care-chat/protocol";

import { found } from "../http/refusal";

interface SharedMediaQuery {
    before?: number | undefined;
    kind: "file" | "image";
}

/** The row-level rules leave out what was sent before the reader's history begins. */
export async function listSharedMedia(
    db: Queries,
    conversationId: string,
    { before, kind }: SharedMediaQuery,
): Promise<RouteReply<typeof routes.listSharedMedia>> {
    found(
        await db
            .selectFrom("conversations")
            .select("id")
            .where("id", "=", conversationId)
            .executeTakeFirst(),
    );

    const rows = await db
        .selectFrom("attachments as a")
        .innerJoin("messages as m", "m.id", "a.messageId")
        .select([
            "a.durationMs",
            "a.fileName",
            "a.height",
            "a.id",
            "a.kind",
            "a.mimeType",
            "a.sizeBytes",
            "a.storageKey",
            "a.thumbKey",
            "a.waveform",
            "a.width",
            "m.createdAt",
            "m.id as messageId",
            "m.senderId",
            "m.seq",
            "m.text as caption",
        ])
        .where("a.conversationId", "=", conversationId)
        .where("a.kind", "=", kind)
        .$if(before !== undefined, (query) =>
            query.where("a.seq", "<", before ?? 0),
        )
        .orderBy("a.seq", "desc")
        .orderBy("a.position")
        // Enough to finish the message that the page ends in, and to see one row beyond it.
        .limit(limits.pageSize + limits.attachmentsPerMessage)
        .$narrowType<{ kind: SharedAttachment["kind"] }>()
        .execute();

    const oldestSeq = rows[limits.pageSize - 1]?.seq ?? 0;
    const items = rows.filter((row) => row.seq >= oldestSeq);
    return { hasMore: rows.length > items.length, items };
}
