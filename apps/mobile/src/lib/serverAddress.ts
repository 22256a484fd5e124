import * as z from "zod";

import { words } from "../words";

/** Takes an address as people type or paste it, and gives its origin. */
export function serverAddressSchema(
    allowHttp: boolean,
): z.ZodType<string, string> {
    return z
        .string()
        .trim()
        .overwrite((typed) =>
            typed.includes("://") ? typed : `https://${typed}`,
        )
        .pipe(z.url({ error: words.auth.serverInvalid, protocol: /^https?$/ }))
        .transform((address) => new URL(address).origin)
        .refine(
            (origin) => allowHttp || origin.startsWith("https:"),
            words.auth.serverInsecure,
        );
}
