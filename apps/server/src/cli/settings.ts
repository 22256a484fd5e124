import path from "node:path";

import { emailSchema } from "@care-chat/protocol";

import * as z from "zod";

import { CommandFailure } from "./failure";

export interface Settings {
    databaseUrl: string | undefined;
    dataDir: string;
    host: string;
    mailFrom: string | undefined;

    port: number;
    publicUrl: string | undefined;
    smtpUrl: string | undefined;
}

function address(
    problem: string,
    isRight: (url: URL) => boolean,
): z.ZodOptional<z.ZodString> {
    return z
        .string()
        .refine((text) => URL.canParse(text) && isRight(new URL(text)), problem)
        .optional();
}

const environmentSchema = z.object({
    DATA_DIR: z.string().default(".data"),
    DATABASE_URL: address(
        "must look like postgres://user:password@host:5432/database, with special characters in the password percent-encoded",
        ({ protocol }) => /^postgres(?:ql)?:$/u.test(protocol),
    ),
    HOST: z
        .union([z.ipv6(), z.hostname()], "must be an IP address or a host name")
        .default("127.0.0.1"),
    MAIL_FROM: z
        .string()
        .refine(
            (from) =>
                emailSchema.safeParse(/<(.+)>$/u.exec(from)?.[1] ?? from)
                    .success,
            "must look like chat@care.example or Care Chat <chat@care.example>",
        )
        .optional(),

    PORT: z
        .string()
        .refine(
            (text) => /^\d+$/u.test(text) && Number(text) < 2 ** 16,
            "must be a whole number from 0 to 65535",
        )
        .transform(Number)
        .default(3000),
    PUBLIC_URL: address(
        "must look like https://chat.care.example, with no path",
        ({ href, origin, protocol }) =>
            /^https?:$/u.test(protocol) && href === `${origin}/`,
    ),
    SMTP_URL: address(
        "must look like smtp://user:password@host:587 or smtps://user:password@host:465",
        ({ hostname, protocol }) =>
            /^smtps?:$/u.test(protocol) && hostname !== "",
    ),
});

/** Names every bad setting, but never repeats its value, which may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
    const given = Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value);
    const { data, error } = environmentSchema.safeParse(
        Object.fromEntries(given),
    );
    if (error)
        throw new CommandFailure(
            error.issues
                .map((issue) => `${String(issue.path[0])} ${issue.message}.`)
                .join("\n"),
        );
    return {
        databaseUrl: data.DATABASE_URL,
        dataDir: path.resolve(data.DATA_DIR),
        host: data.HOST,
        mailFrom: data.MAIL_FROM,

        port: data.PORT,
        publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
        smtpUrl: data.SMTP_URL,
    };
}

export function requireDatabaseUrl({ databaseUrl }: Settings): string {
    if (databaseUrl) return databaseUrl;
    throw new CommandFailure(
        'DATABASE_URL is not set. Point it at a Postgres database, or try "care-chat demo", which needs none.',
    );
}
