import type { Database } from "../database/database";
import type { User } from "@care-chat/protocol";

import { emailSchema } from "@care-chat/protocol";

import { issueInvitationLink } from "../auth/password-links";
import { insertInvitedUser } from "./invitations";

/** Creates an organisation with its first admin, and returns that admin's invitation link. */
export function createOrganisation(
    database: Database,
    {
        adminEmail,
        name,
        publicUrl,
    }: { adminEmail: string; name: string; publicUrl: string },
): Promise<{ link: string; user: User }> {
    return database.asOwner(async (db) => {
        const { id } = await db
            .insertInto("organisations")
            .values({ name })
            .returning("id")
            .executeTakeFirstOrThrow();
        const user = await insertInvitedUser(db, id, {
            email: emailSchema.parse(adminEmail),
            isAdmin: true,
            jobRole: "",
        });
        return { link: await issueInvitationLink(db, user, publicUrl), user };
    });
}
