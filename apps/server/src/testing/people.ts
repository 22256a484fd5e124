import type { Database } from "../database/database";
import type { User } from "@care-chat/protocol";

import { randomUUID } from "node:crypto";

import { foldForSearch } from "@care-chat/protocol";

import { sql } from "kysely";

import { hashPassword } from "../auth/secrets";
import { userColumns } from "../members/directory";

/** A name alone makes an active member of staff with an address of their own. */
export type NewPerson =
    | (Partial<Pick<User, "email" | "isAdmin" | "jobRole">> &
          Pick<User, "displayName">)
    | string;
export type TestPerson = User & { password: string };

export interface TestOrganisation {
    id: string;
    name: string;
    /** In the order given. */
    people: TestPerson[];
}

export const testPassword = "correct horse battery";
let testPasswordHash: Promise<string> | undefined;

/** Takes a fixed number of statements and one password hash, however many people there are. */
export async function insertOrganisation(
    database: Database,
    newPeople: NewPerson[],
    name: string,
): Promise<TestOrganisation> {
    const id = randomUUID();
    const hash = await (testPasswordHash ??= hashPassword(testPassword));
    const rows = newPeople.map((person, index) => {
        const {
            displayName,
            email = `person${index + 1}@${id.slice(0, 8)}.example`,
            isAdmin = false,
            jobRole = "Nurse",
        }: Exclude<NewPerson, string> = typeof person === "string"
            ? { displayName: person }
            : person;
        return [
            email,
            displayName,
            jobRole,
            foldForSearch(displayName),
            foldForSearch(jobRole),
            isAdmin,
        ];
    });
    const users = await database.asOwner(async (db) => {
        await db
            .insertInto("organisations")
            .values({ directoryRev: rows.length, id, name })
            .execute();
        await sql`
            with people as (
                insert into users (org_id, status, rev, email, display_name, job_role, search_name, search_role, is_admin)
                select ${id}, 'active', place, p ->> 0, p ->> 1, p ->> 2, p ->> 3, p ->> 4, (p ->> 5)::boolean
                from jsonb_array_elements(${JSON.stringify(rows)}) with ordinality as listed (p, place)
                returning id, org_id)
            insert into passwords (user_id, org_id, hash) select id, org_id, ${hash} from people`.execute(
            db,
        );
        return db
            .selectFrom("users")
            .select(userColumns)
            .where("orgId", "=", id)
            .orderBy("rev")
            .execute();
    });
    return {
        id,
        name,
        people: users.map((user) => ({ ...user, password: testPassword })),
    };
}
