import type { Settings } from "./settings";

import { isIPv6 } from "node:net";

import { openDatabase } from "../database/database";
import { createOrganisation } from "../members/organisation";
import { emailOption, nameOption, readOptions } from "./options";
import { requireDatabaseUrl } from "./settings";

export async function createOrg(
    settings: Settings,
    options: unknown,
): Promise<void> {
    const data = readOptions(
        { "admin-email": emailOption, name: nameOption },
        options,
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
