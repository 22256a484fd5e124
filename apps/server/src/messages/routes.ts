import type { Api } from "../http/api";
import type { Services } from "../services";

import { routes } from "@care-chat/protocol";

import { done } from "../http/api";
import { changeMessage, deleteMessage, editMessage } from "./changes";
import { confirm, listConfirmations, remind, withdraw } from "./confirmations";
import { readMessage, readPage, searchMessages } from "./history";

export function registerMessageRoutes(api: Api, services: Services): void {
    const { announcer, database } = services;

    api.handle(routes.listMessages, ({ caller, params, query }) =>
        readPage(database, caller.id, params.id, query),
    );

    api.handle(routes.searchMessages, ({ caller, params, query }) =>
        database.readAsUser(caller.id, (db) =>
            searchMessages(db, caller.id, params.id, query),
        ),
    );

    api.handle(routes.getMessage, ({ caller, params }) =>
        database.readAsUser(caller.id, (db) => readMessage(db, params.id)),
    );

    api.handle(routes.editMessage, ({ body, caller, params }) =>
        changeMessage(services, caller, params.id, (change) =>
            editMessage(change, body),
        ),
    );

    api.handle(routes.deleteMessage, ({ caller, params }) =>
        deleteMessage(services, caller, params.id),
    );

    api.handle(routes.confirmMessage, async ({ caller, params }) => {
        const message = await changeMessage(
            services,
            caller,
            params.id,
            confirm,
        );
        announcer.ownViewChanged(caller.id, message.conversationId);
        return message;
    });

    api.handle(routes.listConfirmations, async ({ caller, params }) => ({
        items: await database.readAsUser(caller.id, (db) =>
            listConfirmations(db, params.id),
        ),
    }));

    api.handle(routes.remindOutstanding, async ({ caller, params }) => {
        await changeMessage(services, caller, params.id, remind);
        return done;
    });

    api.handle(routes.withdrawMessage, ({ caller, params }) =>
        changeMessage(services, caller, params.id, withdraw),
    );
}
