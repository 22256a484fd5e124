import type { Api } from "../http/api";
import type { Services } from "../services";

import { routes } from "@care-chat/protocol";

import { asAdmin } from "../auth/sessions";
import { deactivate } from "./deactivation";
import { listMembers } from "./directory";
import { invite, renewInvitation } from "./invitations";
import { changeProfile, readMe } from "./profile";

export function registerMemberRoutes(api: Api, services: Services): void {
    const { database } = services;

    api.handle(routes.getMe, ({ caller }) =>
        database.readAsUser(caller.id, (db) => readMe(db, caller.id)),
    );

    api.handle(routes.updateMe, ({ body, caller }) =>
        changeProfile(services, caller, body),
    );

    api.handle(routes.listMembers, ({ caller, query }) =>
        database.readAsUser(caller.id, (db) => listMembers(db, query)),
    );

    api.handle(routes.inviteMember, ({ body, caller }) =>
        invite(services, asAdmin(caller), body),
    );

    api.handle(routes.renewInvitation, ({ body, caller, params }) =>
        renewInvitation(services, asAdmin(caller), params.id, body.mail),
    );

    api.handle(routes.deactivateMember, ({ caller, params }) =>
        deactivate(services, asAdmin(caller), params.id),
    );
}
