import type { Api } from "../http/api";
import type { Services } from "../services";

import { routes } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { done } from "../http/api";
import { describeLink, mailResetLink, setPassword } from "./password-links";
import { sha256 } from "./secrets";
import { endSession, renewSession, signIn } from "./sessions";

export function registerAuthRoutes(api: Api, services: Services): void {
    const { database } = services;

    api.handle(routes.login, ({ body }) => signIn(services, body));

    api.handle(routes.refresh, ({ body }) =>
        renewSession(services, body.refreshToken),
    );

    api.handle(routes.logout, async ({ body }) => {
        await endSession(
            services,
            "refreshToken" in body
                ? sha256(body.refreshToken)
                : body.refreshTokenHash.toLowerCase(),
        );
        return done;
    });

    api.handle(routes.forgotPassword, async ({ body }) => {
        await mailResetLink(services, body.email);
        return done;
    });

    api.handle(routes.describePasswordLink, ({ body }) =>
        describeLink(services, body.token),
    );

    api.handle(routes.setPassword, ({ body }) => setPassword(services, body));

    api.handle(routes.registerDevice, async ({ body, caller, params }) => {
        await callFunction(
            database.anonymous,
            "register_device",
            caller.sessionId,
            params.id,
            body.platform,
            body.pushEnabled,
        );
        return done;
    });

    api.handle(routes.unregisterDevice, async ({ caller, params }) => {
        await database.asUser(caller.id, (db) =>
            db
                .deleteFrom("deviceRegistrations")
                .where("deviceId", "=", params.id)
                .execute(),
        );
        return done;
    });
}
