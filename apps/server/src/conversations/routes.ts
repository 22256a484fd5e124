import type { Api } from "../http/api";
import type { Services } from "../services";

import { routes } from "@care-chat/protocol";

import { asAdmin } from "../auth/sessions";
import { done } from "../http/api";
import { found } from "../http/refusal";
import { createConversation } from "./creation";
import { addMembers, changeGroup, removeMember, updateGroup } from "./groups";
import { readConversations, readDetail, readOverseenGroups } from "./views";

export function registerConversationRoutes(api: Api, services: Services): void {
    const { announcer, database } = services;

    api.handle(routes.listConversations, async ({ caller }) => ({
        items: await database.readAsUser(caller.id, (db) =>
            readConversations(db, caller.id),
        ),
    }));

    api.handle(routes.listGroups, async ({ caller }) => ({
        items: await database.readAsUser(
            asAdmin(caller).id,
            readOverseenGroups,
        ),
    }));

    api.handle(routes.createConversation, ({ body, caller }) =>
        createConversation(services, caller, body),
    );

    api.handle(routes.getConversation, ({ caller, params }) =>
        readDetail(database, caller, params.id),
    );

    api.handle(routes.updateConversation, async ({ body, caller, params }) => {
        await changeGroup(services, caller, params.id, (change) =>
            updateGroup(change, body),
        );
        return readDetail(database, caller, params.id);
    });

    api.handle(routes.addMembers, async ({ body, caller, params }) => {
        await changeGroup(services, caller, params.id, (change) =>
            addMembers(change, body),
        );
        return readDetail(database, caller, params.id);
    });

    api.handle(routes.removeMember, async ({ caller, params }) => {
        await changeGroup(services, caller, params.id, (change) =>
            removeMember(change, params.userId),
        );
        return done;
    });

    api.handle(routes.updateMembership, async ({ body, caller, params }) => {
        const chat = await database.asUser(caller.id, async (db) => {
            await db
                .updateTable("memberships")
                .set({ muted: body.muted })
                .where("conversationId", "=", params.id)
                .where("userId", "=", caller.id)
                .execute();
            return found(
                (await readConversations(db, caller.id, params.id))[0],
            );
        });
        announcer.ownViewChanged(caller.id, chat.id);
        return chat;
    });
}
