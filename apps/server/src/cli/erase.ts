import type { Queries } from "../database/database";
import type { Settings } from "./settings";
import type { Me } from "@care-chat/protocol";

import { existsSync } from "node:fs";
import path from "node:path";

import { openDatabase } from "../database/database";
import { FileStore } from "../media/file-store";
import { eraseMember, eraseOrganisation } from "../members/erasure";
import { readMe } from "../members/profile";
import { CommandFailure } from "./failure";
import { emailOption, readOptions } from "./options";
import { requireDatabaseUrl } from "./settings";

interface Options {
    yes?: boolean | undefined;
}

interface Erasure {
    /** Returns the keys of the files that go with the rows. */
    run: (db: Queries) => Promise<string[]>;
    subject: string;
}

export function eraseMemberCommand(
    settings: Settings,
    options: Options,
): Promise<void> {
    const { email } = readOptions({ email: emailOption }, options);
    return erase(settings, options, email, (person) => {
        if (person.status !== "deactivated")
            throw new CommandFailure(
                `An admin must first deactivate ${email}, under Settings → Members.`,
            );
        return {
            run: (db) => eraseMember(db, person.id),
            subject: `the name, address and photo of ${person.displayName} at ${person.orgName}`,
        };
    });
}

export function eraseOrgCommand(
    settings: Settings,
    options: Options,
): Promise<void> {
    const { "admin-email": email } = readOptions(
        { "admin-email": emailOption },
        options,
    );
    return erase(settings, options, email, ({ isAdmin, orgId, orgName }) => {
        if (!isAdmin) throw new CommandFailure(`${email} is not an admin.`);
        return {
            run: (db) => eraseOrganisation(db, orgId),
            subject: `${orgName}, with all its people, chats and files`,
        };
    });
}

async function erase(
    settings: Settings,
    { yes }: Options,
    email: string,
    plan: (holder: Me) => Erasure,
): Promise<void> {
    const files = new FileStore(path.join(settings.dataDir, "media"));
    const database = await openDatabase({ url: requireDatabaseUrl(settings) });
    const { keys, subject } = await database.asOwner(async (db) => {
        const { run, subject } = plan(await holderOf(db, email));
        if (!yes)
            throw new CommandFailure(
                `This would erase ${subject}. It cannot be undone. Add --yes to do it.`,
            );
        const keys = await run(db);
        // Once the rows are gone, nothing would tell which files were theirs.
        if (keys.length > 0 && !existsSync(files.folder))
            throw new CommandFailure(
                `Nothing was erased, because ${files.folder} does not exist. Set DATA_DIR as the server has it.`,
            );
        return { keys, subject };
    });
    await files.remove(keys);
    await database.close();
    console.log(`Erased ${subject}.`);
}

async function holderOf(db: Queries, email: string): Promise<Me> {
    const holder = await db
        .selectFrom("users")
        .select("id")
        .where("email", "=", email)
        .executeTakeFirst();
    if (!holder)
        throw new CommandFailure(`No account has the address ${email}.`);
    return readMe(db, holder.id);
}
