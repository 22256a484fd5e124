import * as z from "zod";

import { limits } from "./limits";
import {
    counterSchema,
    idSchema,
    lineSchema,
    nameSchema,
    timeSchema,
} from "./text";
import { sharedWords } from "./words";

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .pipe(
        z
            .email({
                error: sharedWords.invalid.email,
                pattern: z.regexes.html5Email,
            })
            .max(limits.emailLength, sharedWords.invalid.email),
    );
export const displayNameSchema = nameSchema(limits.displayNameLength);
export const jobRoleSchema = lineSchema(limits.jobRoleLength);

export const userSchema = z.object({
    avatarKey: z.string().nullable(),
    createdAt: timeSchema,
    displayName: z.string(),
    email: z.string(),
    id: idSchema,
    isAdmin: z.boolean(),
    jobRole: z.string(),
    orgId: idSchema,
    /** The organisation's number for this person's latest change. */
    rev: counterSchema,
    status: z.enum(["invited", "active", "deactivated"]),
});
export type User = z.infer<typeof userSchema>;

export const meSchema = userSchema.extend({
    alertsForDirect: z.boolean(),
    alertsForGroups: z.boolean(),
    orgName: z.string(),
});
export type Me = z.infer<typeof meSchema>;

export const profileChangeSchema = z
    .object({
        alertsForDirect: z.boolean(),
        alertsForGroups: z.boolean(),
        /** The `storageKey` of one's own upload of kind `avatar`. */
        avatarKey: lineSchema(100).nullable(),
        displayName: displayNameSchema,
        jobRole: jobRoleSchema,
    })
    .partial();
export type ProfileChange = z.input<typeof profileChangeSchema>;

export const invitationRequestSchema = z.object({
    email: emailSchema,
    isAdmin: z.boolean().optional(),
    jobRole: jobRoleSchema,
});
export type InvitationRequest = z.input<typeof invitationRequestSchema>;

export const invitationSchema = z.object({
    link: z.string(),
    /** False when the mail could not be handed over; the link works all the same. */
    mailed: z.boolean(),
    user: userSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const devicePlatformSchema = z.enum(["ios", "android", "web"]);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;
