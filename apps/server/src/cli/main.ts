#!/usr/bin/env node
import { parseArgs } from "node:util";

import { demo } from "./demo";
import { eraseMemberCommand, eraseOrgCommand } from "./erase";
import { CommandFailure, describeFailure } from "./failure";
import { createOrg } from "./org";
import { serve } from "./serve";
import { readSettings } from "./settings";

const usage = `Usage: care-chat COMMAND

  demo    Run a sample care home on an embedded database. Not for real data.
  serve   Run the server on Postgres.
  org create --name NAME --admin-email ADDRESS
          Create an organisation and print its admin's invitation link.
  org erase --admin-email ADDRESS [--yes]
          Erase that admin's organisation, with all its people, chats and files.
  member erase --email ADDRESS [--yes]
          Erase a deactivated person's name, address and photo. Their messages stay.
          Without --yes, both only say what they would erase.

Settings, as environment variables:

  DATABASE_URL  postgres://user:password@host/database (all but demo)
  PORT          Port to listen on (3000)
  HOST          Address to listen on (127.0.0.1)
  DATA_DIR      Folder for uploaded files and the demo's data (.data)
  PUBLIC_URL    The address that users open; links in mails start with it
  SMTP_URL      smtp://user:password@host:587; without it no mail is sent
  MAIL_FROM     Sender of the mails (no-reply at PUBLIC_URL's host)`;

async function main(): Promise<void> {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: {
            "admin-email": { type: "string" },
            email: { type: "string" },
            help: { short: "h", type: "boolean" },
            name: { type: "string" },
            yes: { type: "boolean" },
        },
    });
    const command = values.help ? "help" : positionals.join(" ");
    switch (command) {
        case "demo":
            return demo(readSettings(process.env));
        case "help":
            console.log(usage);
            return;
        case "member erase":
            return eraseMemberCommand(readSettings(process.env), values);
        case "org create":
            return createOrg(readSettings(process.env), values);
        case "org erase":
            return eraseOrgCommand(readSettings(process.env), values);
        case "serve":
            return serve(readSettings(process.env));
        default:
            throw new CommandFailure(
                command ? `Unknown command "${command}".\n\n${usage}` : usage,
            );
    }
}

await main().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exit(1);
});
