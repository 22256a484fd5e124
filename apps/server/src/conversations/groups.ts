import type { Caller } from "../auth/sessions";
import type { Queries } from "../database/database";
import type { Services } from "../services";
import type { LockedConversation } from "./changes";
import type {
    ConversationChange,
    Member,
    MemberAddition,
} from "@care-chat/protocol";

import { canManageGroup, limits } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { found, Refusal } from "../http/refusal";
import { lockDirectory } from "../members/directory";
import { readMessage } from "../messages/history";
import { amendGroup, appendSystemLine, lockConversations } from "./changes";
import { descriptionOf, requireColleagues } from "./creation";
import { depart } from "./departure";
import { overseeGroups, readMembers } from "./views";

/** A locked group, inside the transaction that changes it. */
export interface GroupChange {
    caller: Caller;
    db: Queries;
    group: LockedConversation;
    members: Member[];
}

/** Runs a change under the group's lock, and tells the members once it is committed. */
export async function changeGroup(
    { announcer, database }: Services,
    caller: Caller,
    id: string,
    work: (change: GroupChange) => Promise<void>,
): Promise<void> {
    const before = await database.asUser(caller.id, async (db) => {
        await lockDirectory(db, caller.orgId, "shared");
        await overseeGroups(db);
        const group = found((await lockConversations(db, [id]))[0]);
        if (group.type !== "group") throw new Refusal("forbidden");
        await work({
            caller,
            db,
            group,
            members: await readMembers(db, group),
        });
        return group;
    });
    await announcer.conversationChanged(before);
}

export async function updateGroup(
    change: GroupChange,
    wanted: ConversationChange,
): Promise<void> {
    requireManager(change);
    const { db, group } = change;
    const {
        name = group.name,
        ownerId = group.ownerId,
        pinnedMessageId = group.pinnedMessageId,
    } = wanted;
    const description =
        wanted.description === undefined
            ? group.description
            : descriptionOf(wanted.description);

    if (name && name !== group.name)
        await amendGroup(db, group.id, { name }, { name, type: "renamed" });
    if (description !== group.description)
        await amendGroup(db, group.id, { description }, { type: "described" });
    if (pinnedMessageId !== group.pinnedMessageId)
        await pin(change, pinnedMessageId);
    if (ownerId && ownerId !== group.ownerId) {
        if (!isMember(change, ownerId)) throw new Refusal("unknown_member");
        await amendGroup(
            db,
            group.id,
            { ownerId },
            { type: "madeOwner", userId: ownerId },
        );
    }
}

export async function addMembers(
    change: GroupChange,
    addition: MemberAddition,
): Promise<void> {
    requireManager(change);
    const { caller, db, group, members } = change;
    const userIds = addition.userIds.filter((id) => !isMember(change, id));
    if (userIds.length === 0) return;
    await requireColleagues(db, userIds);
    if (members.length + userIds.length > limits.groupMembers)
        throw new Refusal("group_full");
    const sharedHistory =
        addition.shareHistory === true && isMember(change, caller.id);
    await callFunction(db, "add_members", group.id, userIds, sharedHistory);
    await appendSystemLine(db, group.id, {
        sharedHistory,
        type: "added",
        userIds,
    });
}

export async function removeMember(
    change: GroupChange,
    userId: string,
): Promise<void> {
    const { caller, db, group, members } = change;
    const isLeaving = userId === caller.id;
    if (!isLeaving) requireManager(change);
    if (!isMember(change, userId)) throw new Refusal("not_found");
    await depart(
        db,
        group,
        members,
        userId,
        isLeaving ? { type: "left" } : { type: "removed", userId },
    );
}

export async function unpin(db: Queries, groupId: string): Promise<void> {
    await amendGroup(
        db,
        groupId,
        { pinnedMessageId: null },
        { type: "unpinned" },
    );
}

async function pin(
    { db, group }: GroupChange,
    messageId: null | string,
): Promise<void> {
    if (messageId === null) return unpin(db, group.id);
    const { conversationId, deleted, kind } = await readMessage(db, messageId);
    if (conversationId !== group.id || deleted || kind === "system")
        throw new Refusal("not_found");
    await amendGroup(
        db,
        group.id,
        { pinnedMessageId: messageId },
        { messageId, type: "pinned" },
    );
}

function requireManager({ caller, group }: GroupChange): void {
    if (!canManageGroup(caller, group)) throw new Refusal("forbidden");
}

function isMember({ members }: GroupChange, userId: string): boolean {
    return members.some((member) => member.userId === userId);
}
