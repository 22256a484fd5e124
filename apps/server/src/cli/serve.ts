import type { Mailer } from "../mail/mailer";
import type { Settings } from "./settings";

import { openDatabase } from "../database/database";
import { absentMailer, smtpMailer } from "../mail/mailer";
import { startServer } from "../server";
import { prepareDataDir, untilStopped, webDir } from "./lifecycle";
import { requireDatabaseUrl } from "./settings";

export async function serve(settings: Settings): Promise<void> {
    const url = requireDatabaseUrl(settings);
    await prepareDataDir(settings.dataDir);
    const database = await openDatabase({ url });
    const mailer = mailerFor(settings);
    const server = await startServer({ ...settings, database, mailer, webDir });
    const stopped = untilStopped();

    console.log(`Care Chat is listening on ${server.url}`);
    if (!settings.publicUrl)
        console.warn(
            `PUBLIC_URL is not set, so invitation links start with ${server.url}`,
        );
    if (!settings.smtpUrl)
        console.warn(
            "SMTP_URL is not set: admins must pass invitation links on themselves, and nobody can reset a password.",
        );

    await stopped;
    await server.close();
    await database.close();
}

function mailerFor({ mailFrom, publicUrl, smtpUrl }: Settings): Mailer {
    if (!smtpUrl) return absentMailer();
    const domain = publicUrl ? new URL(publicUrl).hostname : "localhost";
    return smtpMailer(smtpUrl, mailFrom ?? `Care Chat <no-reply@${domain}>`);
}
