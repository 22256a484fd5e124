import * as z from "zod";

import { limits } from "./limits";
import { displayNameSchema, emailSchema, meSchema } from "./members";
import { codePointCount, textSchema } from "./text";
import { sharedWords } from "./words";

export const tokenSchema = textSchema(200).min(1);

export const passwordSchema = textSchema(limits.passwordMaxLength).refine(
    (password) => codePointCount(password) >= limits.passwordMinLength,
    sharedWords.invalid.password,
);

export const credentialsSchema = z.object({
    email: emailSchema,
    password: passwordSchema,
});
export type Credentials = z.input<typeof credentialsSchema>;

export const newPasswordSchema = z.object({
    displayName: displayNameSchema.optional(),
    password: passwordSchema,
    token: tokenSchema,
});
export type NewPassword = z.input<typeof newPasswordSchema>;

export const passwordLinkSchema = z.object({
    displayName: z.string(),
    email: z.string(),
    orgName: z.string(),
    purpose: z.enum(["invitation", "reset"]),
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

export const sessionSchema = z.object({
    accessToken: z.string(),
    expiresInSeconds: z.int(),
    refreshToken: z.string(),
    user: meSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const logoutSchema = z.union([
    z.object({ refreshToken: tokenSchema }),
    /** SHA-256 of the token's UTF-8 bytes: it can end the session and nothing else. */
    z.object({ refreshTokenHash: z.hash("sha256") }),
]);
