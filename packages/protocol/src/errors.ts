import * as z from "zod";

import { sharedWords } from "./words";

export type ErrorCode = keyof typeof sharedWords.errors;

export const errorStatus = {
    already_active: 409,
    already_confirmed: 409,
    attachment_missing: 400,
    deactivated: 403,
    edit_refused: 403,
    email_taken: 409,
    file_empty: 400,
    file_too_large: 413,
    forbidden: 403,
    group_full: 400,
    id_taken: 409,
    image_too_large: 413,
    internal: 500,
    invalid_input: 400,
    last_admin: 409,
    link_invalid: 400,
    locked: 429,
    not_found: 404,
    rate_limited: 429,
    read_only: 403,
    reply_target_missing: 400,
    session_expired: 401,
    storage_full: 507,
    unavailable: 503,
    unknown_member: 400,
    unreadable_media: 400,
    wrong_credentials: 401,
} as const satisfies Record<ErrorCode, number>;

export const errorCodeSchema = z.enum(
    Object.keys(sharedWords.errors) as ErrorCode[],
);

export const errorBodySchema = z.object({
    error: errorCodeSchema,
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
