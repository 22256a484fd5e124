import type { Caller } from "../auth/sessions";
import type { Queries } from "../database/database";
import type { Services } from "../services";
import type { Invitation, InvitationRequest, User } from "@care-chat/protocol";

import { foldForSearch, limits } from "@care-chat/protocol";

import { issueInvitationLink } from "../auth/password-links";
import { Refusal } from "../http/refusal";
import { readOrganisation, readUser, userColumns } from "./directory";

export async function insertInvitedUser(
    db: Queries,
    orgId: string,
    { email, isAdmin = false, jobRole }: InvitationRequest,
): Promise<User> {
    // Stands in until the person enters their name with their password.
    const displayName = email.slice(
        0,
        Math.min(email.indexOf("@"), limits.displayNameLength),
    );
    const user = await db
        .insertInto("users")
        .values({
            displayName,
            email,
            isAdmin,
            jobRole,
            orgId,
            searchName: foldForSearch(displayName),
            searchRole: foldForSearch(jobRole),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(userColumns)
        .executeTakeFirst();
    if (!user) throw new Refusal("email_taken");
    return user;
}

export async function invite(
    services: Services,
    admin: Caller,
    request: InvitationRequest,
): Promise<Invitation> {
    const { announcer, database } = services;
    const user = await database.asUser(admin.id, (db) =>
        insertInvitedUser(db, admin.orgId, request),
    );
    await announcer.memberChanged(user.id);
    return renewInvitation(services, admin, user.id, true);
}

export async function renewInvitation(
    { database, log, mailer, publicUrl }: Services,
    admin: Caller,
    userId: string,
    byMail: boolean,
): Promise<Invitation> {
    const { link, orgName, user } = await database.asUser(
        admin.id,
        async (db) => {
            const user = await readUser(db, userId);
            if (user.status !== "invited")
                throw new Refusal(
                    user.status === "active"
                        ? "already_active"
                        : "unknown_member",
                );
            const { name } = await readOrganisation(db);
            return {
                link: await issueInvitationLink(db, user, publicUrl()),
                orgName: name,
                user,
            };
        },
    );
    const mailed =
        byMail &&
        (await mailer.sendInvitation({ link, orgName, to: user.email }).then(
            () => true,
            (error: unknown) => {
                log.warn({ err: error }, "An invitation mail was not sent");
                return false;
            },
        ));
    return { link, mailed, user };
}
