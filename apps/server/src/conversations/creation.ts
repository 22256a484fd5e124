import type { Caller } from "../auth/sessions";
import type { Queries } from "../database/database";
import type { Services } from "../services";
import type {
    ConversationCreate,
    RouteReply,
    routes,
} from "@care-chat/protocol";

import { isBlank, limits, sharedWords } from "@care-chat/protocol";

import { sql } from "kysely";

import { anyOf, callFunction } from "../database/functions";
import { found, invalidInput, Refusal } from "../http/refusal";
import { lockDirectory } from "../members/directory";
import { appendSystemLine } from "./changes";
import { readConversations, readMembers } from "./views";

export async function createConversation(
    { announcer, database }: Services,
    caller: Caller,
    request: ConversationCreate,
): Promise<RouteReply<typeof routes.createConversation>> {
    const colleagueIds = colleaguesIn(request, caller);
    const earlierId = await database.asUser(caller.id, async (db) => {
        await lockDirectory(db, caller.orgId, "shared");
        const findEarlier = (): Promise<string | undefined> =>
            earlierConversation(db, caller, request, colleagueIds);
        const earlier = await findEarlier();
        if (earlier) return earlier;
        if (await start(db, request, colleagueIds)) return undefined;
        // A repeated tap, or the colleague, got there while this one was under way.
        const rival = await findEarlier();
        if (!rival) throw new Refusal("id_taken");
        return rival;
    });
    if (!earlierId)
        await announcer.conversationChanged({
            id: request.id,
            orgId: caller.orgId,
            rev: 0,
        });
    return database.readAsUser(caller.id, async (db) => {
        const [created] = await readConversations(
            db,
            caller.id,
            earlierId ?? request.id,
        );
        const chat = found(created);
        return { ...chat, members: await readMembers(db, chat) };
    });
}

/** Call it under the directory's lock. */
export async function requireColleagues(
    db: Queries,
    userIds: string[],
): Promise<void> {
    const current = await db
        .selectFrom("users")
        .select("id")
        .where("id", "=", anyOf(userIds))
        .where("status", "<>", "deactivated")
        .execute();
    if (current.length < userIds.length) throw new Refusal("unknown_member");
}

export function descriptionOf(text: null | string | undefined): null | string {
    return text && !isBlank(text) ? text.trim() : null;
}

function colleaguesIn(
    { memberIds, type }: ConversationCreate,
    caller: Caller,
): string[] {
    const colleagueIds = memberIds.filter((id) => id !== caller.id);
    if (type === "direct" && colleagueIds.length !== 1)
        throw invalidInput(["memberIds"], sharedWords.invalid.directMembers);
    if (type === "group" && colleagueIds.length < limits.groupFounders)
        throw invalidInput(["memberIds"], sharedWords.invalid.groupFounders);
    if (colleagueIds.length >= limits.groupMembers)
        throw new Refusal("group_full");
    return colleagueIds;
}

async function earlierConversation(
    db: Queries,
    caller: Caller,
    { id, type }: ConversationCreate,
    colleagueIds: string[],
): Promise<string | undefined> {
    const earlier = await db
        .selectFrom("conversations")
        .select("id")
        .where((eb) =>
            type === "direct"
                ? sql<boolean>`pair = ${[caller.id, ...colleagueIds].sort()}::uuid[]`
                : eb.and({ createdBy: caller.id, id, type }),
        )
        .executeTakeFirst();
    return earlier?.id;
}

async function start(
    db: Queries,
    request: ConversationCreate,
    colleagueIds: string[],
): Promise<boolean> {
    await requireColleagues(db, colleagueIds);
    const group = request.type === "group" ? request : undefined;
    const isStarted = await callFunction<boolean>(
        db,
        "start_conversation",
        request.id,
        request.type,
        group?.name ?? null,
        descriptionOf(group?.description),
        colleagueIds,
    );
    if (isStarted && group)
        await appendSystemLine(db, group.id, {
            name: group.name,
            type: "created",
        });
    return isStarted;
}
