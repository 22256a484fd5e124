import type { Client } from "../client";
import type { NewGroup } from "../conversations/management";
import type { Result } from "../result";

import { attempt } from "../result";

type GroupForm = Omit<NewGroup, "id">;

/** Gives the group's id. */
export type GroupCreator = (form: GroupForm) => Promise<Result<string>>;

/**
 * Makes one group for one form, however often it is submitted. A failed attempt
 * may have reached the server, which then ignores the next one's content, so a
 * form that was edited in between is carried over to the group that exists.
 */
export function groupCreator(client: Client): GroupCreator {
    const id = client.newId();
    const everPicked = new Set<string>();
    let running: Promise<Result<string>> | undefined;

    async function submit(form: GroupForm): Promise<string> {
        const isRepeat = everPicked.size > 0;
        for (const memberId of form.memberIds) everPicked.add(memberId);
        await orThrow(client.management.createGroup({ ...form, id }));
        if (isRepeat) await bringInLine(form);
        return id;
    }

    async function bringInLine(form: GroupForm): Promise<void> {
        const { management, queryClient } = client;
        const { memberIds, ...naming } = form;
        const group = await queryClient.query(management.detailQuery(id));
        const heldIds = group.members.map(({ userId }) => userId);

        // Those who were unpicked go first: they must not see the new name, and they free places.
        for (const userId of heldIds)
            if (everPicked.has(userId) && !memberIds.includes(userId))
                await orThrow(management.removeMember(id, userId));
        if (
            group.name !== naming.name ||
            (group.description ?? "") !== (naming.description ?? "")
        )
            await orThrow(management.update(id, naming));
        const userIds = memberIds.filter((userId) => !heldIds.includes(userId));
        // They were picked as founders, who see a group from its start.
        if (userIds.length > 0)
            await orThrow(
                management.addMembers(id, { shareHistory: true, userIds }),
            );
    }

    return (form) =>
        (running ??= attempt(() => submit(form)).finally(() => {
            running = undefined;
        }));
}

async function orThrow(command: Promise<Result<unknown>>): Promise<void> {
    const result = await command;
    if (!result.ok) throw result.failure;
}
