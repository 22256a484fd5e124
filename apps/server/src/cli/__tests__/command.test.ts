import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { routes } from "@care-chat/protocol";
import { runCommand } from "@care-chat/testing/command";
import { freePort } from "@care-chat/testing/ports";
import { createDatabase, runSql } from "@care-chat/testing/postgres";
import { startMailServer } from "@care-chat/testing/smtp";

import { afterAll, expect, onTestFinished, test } from "vitest";

import { testClient } from "../../testing/client";
import { readSettings } from "../settings";

const database = await createDatabase();
const folder = await mkdtemp(path.join(tmpdir(), "care-chat-command-"));
afterAll(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

function careChat(args, settings = {}) {
    const command = runCommand(args, {
        DATA_DIR: folder,
        DATABASE_URL: database.url,
        ...settings,
    });
    onTestFinished(() => command.stop("SIGKILL"));
    return command;
}

async function failure(args, settings?) {
    const command = careChat(args, settings);
    expect(await command.exited).toBe(1);
    expect(command.output()).not.toMatch(/^ +at /mu);
    return command.output();
}

test("an operator creates an organisation, serves it with mail, and stops it cleanly", async () => {
    const mail = await startMailServer();
    onTestFinished(mail.close);
    const settings = {
        PUBLIC_URL: "https://chat.care.example/",
        SMTP_URL: mail.url,
    };
    const create = [
        "org",
        "create",
        "--name",
        "Haus Müller",
        "--admin-email",
        " Admin@Care.example",
    ];
    const created = careChat(create, settings);
    const token = await created.printed(
        /^https:\/\/chat\.care\.example\/set-password.token=(\S+)\n/mu,
    );
    expect(await created.exited).toBe(0);
    expect(await failure(create)).toContain("already has an account");

    const server = careChat(["serve"], settings);
    const url = await server.printed(
        /listening on (http:\/\/127\.0\.0\.1:\d+)/u,
    );
    const session = await testClient(url).call(routes.setPassword, {
        body: { password: "a long password", token },
    });
    expect(session.user).toMatchObject({
        email: "admin@care.example",
        isAdmin: true,
        orgName: "Haus Müller",
    });

    const admin = testClient(url, session.accessToken);
    const invite = (email) =>
        admin.call(routes.inviteMember, { body: { email, jobRole: "Nurse" } });
    const { link, mailed } = await invite("ben@care.example");
    expect(mailed).toBe(true);
    expect(mail.received).toMatchObject([
        {
            from: "no-reply@chat.care.example",
            link,
            subject: "Join Haus Müller on Care Chat",
            to: ["ben@care.example"],
        },
    ]);
    mail.isRefusing = true;
    expect((await invite("chiara@care.example")).mailed).toBe(false);

    await admin.connect();
    expect(await server.stop()).toBe(0);
    expect(server.output()).not.toContain("token=");
    expect(await readdir(folder)).not.toContain("demo");
});

test("a start that cannot work says why", async () => {
    const taken = createServer().listen(0, "127.0.0.1");
    await once(taken, "listening");
    onTestFinished(() => void taken.close());
    const { port } = taken.address();
    const changed = (parts) => ({
        DATABASE_URL: Object.assign(new URL(database.url), parts).href,
    });
    await runSql(
        database.superuserUrl,
        `create role plain_user login password '${new URL(database.url).password}'`,
    );

    expect(await failure(["serve"], { PORT: String(port) })).toContain(
        `Port ${port} is already in use`,
    );
    expect(await failure(["serve"], { DATABASE_URL: "" })).toContain(
        "DATABASE_URL is not set",
    );
    expect(
        await failure(["serve"], changed({ port: await freePort() })),
    ).toMatch(/ECONNREFUSED.*Check DATABASE_URL/u);
    expect(
        await failure(["serve"], changed({ username: "plain_user" })),
    ).toContain("CREATEROLE");
    expect(
        await failure(["serve"], {
            DATA_DIR: path.join(import.meta.filename, "data"),
        }),
    ).toContain("DATA_DIR");
    expect(await failure(["org", "create", "--name", " "])).toMatch(
        /--admin-email: This is required.\n--name: Enter a name/u,
    );
    expect(await failure(["serve", "--port", "1"])).toContain(
        "Unknown option '--port'",
    );
    expect(await failure(["start"])).toContain('Unknown command "start"');
});

test.each([
    ["DATABASE_URL", "mysql://user:hunter2@db.example/chat"],
    ["HOST", "http://localhost"],
    ["MAIL_FROM", "Care Chat"],

    ["PORT", "80a"],
    ["PORT", "70000"],
    ["PUBLIC_URL", "chat.hunter2.example"],
    ["PUBLIC_URL", "https://care.example/chat"],
    ["SMTP_URL", "mail.example:25"],
])("a bad %s is named, and its value is not repeated", (name, value) => {
    const read = () => readSettings({ [name]: value });
    expect(read).toThrow(new RegExp(`^${name} must`, "u"));
    expect(read).not.toThrow("hunter2");
});

test("empty settings fall back to defaults that stay on this machine", () => {
    expect(readSettings({ HOST: "", PORT: " " })).toMatchObject({
        host: "127.0.0.1",

        port: 3000,
    });
    expect(
        readSettings({
            HOST: "::",
            MAIL_FROM: "Ward <a@care.example>",
        }),
    ).toMatchObject({ host: "::", mailFrom: "Ward <a@care.example>" });
});
