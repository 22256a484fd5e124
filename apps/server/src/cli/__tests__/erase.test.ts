import path from "node:path";

import { routes } from "@care-chat/protocol";
import { runCommand } from "@care-chat/testing/command";

import { expect, test } from "vitest";

import {
    at,
    createGroup,
    page,
    refusal,
    say,
    serverForFile,
    staff,
    texts,
} from "../../__tests__/ward";
import {
    markedPhoto,
    storedKeys,
    upload,
} from "../../media/__tests__/fixtures";

const server = serverForFile();

async function careChat(args, dataDir = server.dataDir) {
    const command = runCommand(args, {
        DATA_DIR: dataDir,
        DATABASE_URL: server.database.source.url,
    });
    return `${await command.exited}: ${command.output()}`;
}

async function tablesHolding(text) {
    const tables = await server.sql(
        "select tablename from pg_tables where schemaname = 'public'",
    );
    const holding = [];
    for (const { tablename } of tables) {
        const rows = await server.sql(
            `select from ${tablename} t where t::text ilike $1`,
            [`%${text}%`],
        );
        if (rows.length > 0) holding.push(tablename);
    }
    return holding;
}

async function sendFile(person, chat, text) {
    const file = await upload(server, person, "a care plan");
    await say(person, chat, {
        attachmentIds: [file.id],
        kind: "media",
        needsConfirmation: true,
        text,
    });
    return file;
}

test("erasing a deactivated person keeps their messages and frees their address", async () => {
    const [admin, leaver, ben] = await staff(server, "Admin", "Quirina", "Ben");
    const group = await createGroup(admin, [leaver, ben]);
    const file = await sendFile(leaver, group, "Handover");
    const avatar = await upload(
        server,
        leaver,
        await markedPhoto().jpeg().toBuffer(),
        { kind: "avatar" },
    );
    await leaver.call(routes.updateMe, {
        body: { avatarKey: avatar.storageKey },
    });
    const erase = ["member", "erase", "--email", leaver.email, "--yes"];

    expect(await careChat(erase)).toMatch(/^1: .*first deactivate/u);
    await admin.call(routes.deactivateMember, at(leaver));
    expect(await tablesHolding("Quirina")).toEqual(["users"]);
    expect(await careChat(erase)).toMatch(/^0: Erased/u);

    expect(await tablesHolding("Quirina")).toEqual([]);
    expect(await tablesHolding(leaver.email)).toEqual([]);
    expect(await storedKeys(server)).toEqual([file.storageKey]);
    expect(texts((await page(ben, group)).items)).toEqual(["Handover"]);
    expect(await refusal(server.signIn(leaver))).toBe("wrong_credentials");
    const { user } = await admin.call(routes.inviteMember, {
        body: { email: leaver.email, jobRole: "Nurse" },
    });
    expect(user.id).not.toBe(leaver.id);
});

test("erasing an organisation asks first, leaves none of its rows or files, and spares the others", async () => {
    const [gone, kept] = await Promise.all(
        [1, 2].map(async () => {
            const [admin, ...others] = await staff(server, "Admin", "B", "C");
            const group = await createGroup(admin, others);
            const file = await sendFile(admin, group, "Handover");
            return { admin, file, group, others };
        }),
    );
    const erase = ({ email }) => ["org", "erase", "--admin-email", email];
    const agreed = [...erase(gone.admin), "--yes"];

    expect(await careChat(erase(gone.admin))).toMatch(/^1: .*Add --yes/u);
    expect(await careChat([...erase(gone.others[0]), "--yes"])).toMatch(
        /^1: .*not an admin/u,
    );
    expect(await careChat(agreed, path.join(server.dataDir, "wrong"))).toMatch(
        /^1: Nothing was erased.*DATA_DIR/u,
    );
    expect(await tablesHolding(gone.admin.orgId)).toContain("messages");
    expect(await careChat(agreed)).toMatch(/^0: Erased/u);

    expect(await tablesHolding(gone.admin.orgId)).toEqual([]);
    expect(await storedKeys(server)).not.toContain(gone.file.storageKey);
    expect(await storedKeys(server)).toContain(kept.file.storageKey);
    expect(texts((await page(kept.admin, kept.group)).items)).toEqual([
        "Handover",
    ]);
});
