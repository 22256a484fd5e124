import type { Letter, LinkMail } from "./letters";

import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createTransport } from "nodemailer";

import { invitationLetter, resetLetter } from "./letters";

/** Both reject when the mail could not be handed over. The error never holds the link. */
export interface Mailer {
    sendInvitation: (mail: LinkMail) => Promise<void>;
    sendReset: (mail: LinkMail) => Promise<void>;
}

// An admin waits for the outcome of an invitation, and nodemailer's own limits run to minutes.
const timeouts = {
    connectionTimeout: 5000,
    dnsTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
};

const thisMachine = new Set(["127.0.0.1", "[::1]", "localhost"]);

/** A mailed link opens an account, and nodemailer would send it unencrypted to a server that offers no TLS. */
export function requiringTls(smtpUrl: string): string {
    const url = new URL(smtpUrl);
    if (!thisMachine.has(url.hostname) && !url.searchParams.has("requireTLS"))
        url.searchParams.set("requireTLS", "true");
    return url.href;
}

export function smtpMailer(url: string, from: string): Mailer {
    const transport = createTransport(
        { ...timeouts, url: requiringTls(url) },
        { from },
    );
    return mailerOf(async ({ subject, text, to }) => {
        await transport.sendMail({ subject, text, to });
    });
}

/** The demo's mailer: one .eml file for each mail, and its link on the terminal. */
export function folderMailer(
    folder: string,
    print: (line: string) => void,
): Mailer {
    const composer = createTransport(
        { streamTransport: true },
        { from: "Care Chat demo <demo@care-chat.example>" },
    );
    return mailerOf(async ({ link, subject, text, to }) => {
        const { message } = await composer.sendMail({ subject, text, to });
        await mkdir(folder, { mode: 0o700, recursive: true });
        await writeFile(
            path.join(folder, `${Date.now()}-${randomUUID()}.eml`),
            message,
        );
        print(`Mail to ${to}, "${subject}": ${link}`);
    });
}

/** Without a mail server, admins pass invitation links on themselves and no reset goes out. */
export function absentMailer(): Mailer {
    return mailerOf(() =>
        Promise.reject(new Error("SMTP_URL is not set, so no mail is sent.")),
    );
}

function mailerOf(deliver: (letter: Letter) => Promise<void>): Mailer {
    return {
        sendInvitation: (mail) => deliver(invitationLetter(mail)),
        sendReset: (mail) => deliver(resetLetter(mail)),
    };
}
