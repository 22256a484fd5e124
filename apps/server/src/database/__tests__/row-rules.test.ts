import { randomUUID } from "node:crypto";

import { routes } from "@care-chat/protocol";

import { PGlite } from "@electric-sql/pglite";
import { sql } from "kysely";
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    onTestFinished,
    test,
} from "vitest";

import {
    add,
    createGroup,
    openDirect,
    refusal,
    say,
    staff,
    uploaded,
} from "../../__tests__/ward";
import { startTestServer } from "../../testing";
import { openDatabase } from "../database";

const denied = "42501";

describe.each(["Postgres", "PGlite"])("row-level rules on %s", (engine) => {
    let elsewhere, home, pglite, server, tables;

    /** Leaves a row in every table. The outsider and the admin are in none of its chats. */
    async function busyOrganisation() {
        const [admin, anna, ben, chiara, latecomer, outsider] = await staff(
            server,
            "Admin",
            "Anna",
            "Ben",
            "Chiara",
            "Late",
            "Outsider",
        );
        const group = await createGroup(anna, [ben, chiara]);
        const direct = await openDirect(anna, ben);
        const [photo, unsent] = [
            await uploaded(server, anna),
            await uploaded(server, anna),
        ];
        const message = await say(anna, group, {
            attachmentIds: [photo.id],
            kind: "media",
            needsConfirmation: true,
        });
        await say(anna, direct, "Private");
        await add(anna, group, [latecomer]);
        await anna.call(routes.registerDevice, {
            body: { platform: "ios", pushEnabled: true },
            params: { id: randomUUID() },
        });
        await server
            .client()
            .call(routes.forgotPassword, { body: { email: anna.email } });
        await refusal(
            server.signIn({ email: anna.email, password: "not the password" }),
        );
        return {
            admin,
            anna,
            direct,
            group,
            latecomer,
            message,
            outsider,
            photo,
            unsent,
        };
    }

    const run = async (person, text) => {
        const query = (db) => sql.raw(text).execute(db);
        return (
            await (person
                ? server.database.asUser(person.id, query)
                : query(server.database.anonymous))
        ).rows;
    };
    const rowsOrNone = (person, text) =>
        run(person, text).catch((error) => {
            expect(error.code).toBe(denied);
            return [];
        });
    async function everythingSeenBy(person) {
        const rows = [];
        for (const { name } of tables)
            rows.push(...(await rowsOrNone(person, `select * from ${name}`)));
        return rows;
    }

    beforeAll(async () => {
        pglite = engine === "PGlite" ? await PGlite.create() : undefined;
        server = await startTestServer(pglite && { source: { pglite } });
        [home, elsewhere] = [
            await busyOrganisation(),
            await busyOrganisation(),
        ];
        tables = await server.sql(
            `select relname as name, relrowsecurity as guarded from pg_class
            where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')`,
        );
    });
    afterAll(async () => {
        await server.close();
        await pglite?.close();
    });

    test("every table has rules and rows, and the request role owns and bypasses nothing", async () => {
        for (const { guarded, name } of tables.filter(
            ({ name }) => !name.startsWith("kysely_"),
        )) {
            expect(guarded, name).toBe(true);
            expect(
                await server.sql(`select from ${name} limit 1`),
                name,
            ).toHaveLength(1);
        }
        expect(
            await run(
                home.anna,
                `select rolsuper or rolbypassrls or rolcreaterole or rolcanlogin
                    or exists (select from pg_class where relowner = pg_roles.oid) as privileged
                from pg_roles where rolname = current_user`,
            ),
        ).toEqual([{ privileged: false }]);
    });

    test("with no user set there is no row", async () => {
        expect(await everythingSeenBy(undefined)).toEqual([]);
    });

    test("no row of another organisation, and no credential", async () => {
        for (const person of [home.anna, home.admin]) {
            const rows = await everythingSeenBy(person);
            expect(new Set(rows.map((row) => row.orgId ?? row.id))).toEqual(
                new Set([person.orgId]),
            );
            expect(rows.flatMap(Object.keys).join()).not.toMatch(/hash/iu);
        }
    });

    test("no row of a chat that one is not in, nor from before joining, nor of another's upload", async () => {
        const {
            admin,
            anna,
            direct,
            group,
            latecomer,
            message,
            outsider,
            photo,
            unsent,
        } = home;
        const traces = async (person) => {
            const seen = JSON.stringify(await everythingSeenBy(person));
            return [group, direct, message, photo, unsent].filter(({ id }) =>
                seen.includes(id),
            );
        };
        expect(await traces(anna)).toHaveLength(5);
        expect(await traces(latecomer)).toEqual([group]);
        expect(await traces(outsider)).toEqual([]);
        expect(await traces(admin)).toEqual([]);
    });

    test("overseeing opens an admin's own organisation's groups, and no message", async () => {
        const overseen = (person) =>
            server.database.asUser(person.id, async (db) => {
                await sql`select oversee_groups()`.execute(db);
                return (
                    await sql`select id from conversations union all select id from messages`.execute(
                        db,
                    )
                ).rows;
            });
        expect(await overseen(home.admin)).toEqual([{ id: home.group.id }]);
        expect(await overseen(home.outsider)).toEqual([]);
    });

    test("writes reach no further than reads", async () => {
        const { group, outsider } = home;
        for (const { name } of tables)
            expect(
                await rowsOrNone(outsider, `delete from ${name} returning 1`),
                name,
            ).toEqual([]);
        for (const write of [
            "messages set text = ''",
            "conversations set name = ''",
            "memberships set muted = true",
            "users set is_admin = true",
        ])
            expect(
                await rowsOrNone(outsider, `update ${write} returning 1`),
                write,
            ).toEqual([]);
        for (const [person, call] of [
            [outsider, `add_members('${group.id}', '{${outsider.id}}', true)`],
            [outsider, `drop_member('${group.id}', '${home.anna.id}')`],
            [outsider, `append_system_line('${group.id}', '{}')`],
            [outsider, `deactivate_user('${home.anna.id}')`],
            [elsewhere.admin, `deactivate_user('${home.anna.id}')`],
        ])
            await expect(
                run(person, `select ${call}`),
                call,
            ).rejects.toMatchObject({ code: denied });
    });
});

test("a user's rules hold on a connection whose role was reset", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const [[anna]] = [
        await staff(server, "Anna"),
        await staff(server, "Stranger"),
    ];
    const database = await openDatabase(server.database.source);
    onTestFinished(database.close);
    const usersSeen = (db) => db.selectFrom("users").select("id").execute();

    await sql`reset role`.execute(database.anonymous);
    expect(await usersSeen(database.anonymous)).toHaveLength(2);
    expect(await database.asUser(anna.id, usersSeen)).toEqual([
        { id: anna.id },
    ]);
    expect(await database.readAsUser(anna.id, usersSeen)).toEqual([
        { id: anna.id },
    ]);
});
