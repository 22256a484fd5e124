import type { Settings } from "./settings";

import { isIPv6 } from "node:net";

import { emailSchema, nameSchema } from "@care-chat/protocol";

import * as z from "zod";

import { openDatabase } from "../database/database";
import { createOrganisation } from "../members/organisation";
import { CommandFailure } from "./failure";
import { requireDatabaseUrl } from "./settings";

const given = z.string("This is required");
const optionsSchema = z.object({
    "admin-email": given.pipe(emailSchema),
    name: given.pipe(nameSchema(120)),
});

export async function createOrg(
    settings: Settings,
    options: unknown,
): Promise<void> {
    const { data, error } = optionsSchema.safeParse(options);
    if (error)
        throw new CommandFailure(
            error.issues
                .map((issue) => `--${String(issue.path[0])}: ${issue.message}.`)
                .join("\n"),
        );

    const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
    const database = await openDatabase({ url: requireDatabaseUrl(settings) });
    const { link, user } = await createOrganisation(database, {
        adminEmail: data["admin-email"],
        name: data.name,
        publicUrl: settings.publicUrl ?? `http://${host}:${settings.port}`,
    });
    await database.close();
    console.error(
        `Created ${data.name}. Give this link to ${user.email}; it works once:`,
    );
    console.log(link);
}
