import type { Colleague } from "./colleague";
import type { Credentials } from "@care-chat/protocol";
import type {
    NewPerson,
    TestServer,
    TestSocket,
} from "@care-chat/server/testing";
import type { MailServer } from "@care-chat/testing/smtp";
import type {
    BrowserContext,
    BrowserContextOptions,
    Page,
} from "@playwright/test";

import path from "node:path";

import { smtpMailer, startTestServer } from "@care-chat/server/testing";
import { startMailServer } from "@care-chat/testing/smtp";

import { test as base, expect } from "@playwright/test";

import { asColleague } from "./colleague";
import { openDevice } from "./devices";

interface Fixtures {
    /** A new organisation with these people, returned in order. */
    createStaff: (
        people: NewPerson[],
        orgName?: string,
    ) => Promise<Colleague[]>;
    /** A new device with this person signed in, at the chat list. */
    openApp: (
        person: Credentials,
        options?: BrowserContextOptions,
    ) => Promise<Page>;
    /** A new device on which nobody has signed in, at this path or mailed link. */
    openSignedOut: (
        address?: string,
        options?: BrowserContextOptions,
    ) => Promise<Page>;
}

const webDir = path.resolve(import.meta.dirname, "../../dist/web");

export const test = base.extend<
    Fixtures,
    { mail: MailServer; server: TestServer }
>({
    async createStaff({ server }, use) {
        const sockets: TestSocket[] = [];
        await use(async (newPeople, orgName) => {
            const { people } = await server.createOrganisation(
                newPeople,
                orgName,
            );
            return people.map((person) => asColleague(server, person, sockets));
        });
        for (const { socket } of sockets) socket.close();
    },

    mail: [
        async ({}, use) => {
            const mail = await startMailServer();
            await use(mail);
            await mail.close();
        },
        { scope: "worker" },
    ],

    async openApp({ openSignedOut }, use) {
        await use(async (person, options) => {
            const page = await openSignedOut("/", options);
            await signIn(page, person);
            return page;
        });
    },

    async openSignedOut({ browser, server }, use) {
        const contexts: BrowserContext[] = [];
        const faults: string[] = [];
        await use(async (address = "/", options = {}) => {
            const context = await openDevice(browser, server.url, options);
            contexts.push(context);
            context.on("weberror", (fault) =>
                faults.push(fault.error().stack ?? fault.error().message),
            );
            context.on("console", (message) => {
                if (message.text().includes("Content Security Policy"))
                    faults.push(message.text());
            });
            const page = await context.newPage();
            await page.goto(address.replace(server.url, ""));
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(faults, "uncaught errors and blocked content").toEqual([]);
    },

    server: [
        async ({ mail }, use) => {
            const mailer = smtpMailer(mail.url, "care-chat@home.example");
            const server = await startTestServer({ mailer, webDir });
            await use(server);
            await server.close();
        },
        { scope: "worker" },
    ],
});

/** Fills in the sign-in screen and waits for the chat list. */
export async function signIn(
    page: Page,
    { email, password }: Credentials,
): Promise<void> {
    await page.getByLabel("E-mail", { exact: true }).fill(email);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.getByRole("button", { exact: true, name: "Sign in" }).click();
    await expect(
        page.getByRole("button", { name: "New chat" }).first(),
    ).toBeVisible();
}

/** From the chat list. */
export async function openChat(page: Page, title: string): Promise<void> {
    await page
        .getByTestId("chat-row")
        .filter({ has: page.getByText(title, { exact: true }), visible: true })
        .click();
}
