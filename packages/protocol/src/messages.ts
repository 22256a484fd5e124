import * as z from "zod";

import { limits } from "./limits";
import { attachmentSchema } from "./media";
import {
    codePointCount,
    counterSchema,
    idSchema,
    isBlank,
    textSchema,
    timeSchema,
} from "./text";
import { sharedWords } from "./words";

export function idListSchema(
    maxLength: number,
    tooMany?: string,
): z.ZodArray<typeof idSchema> {
    return z
        .array(idSchema)
        .max(maxLength, tooMany)
        .refine(
            (ids) => new Set(ids).size === ids.length,
            sharedWords.invalid.duplicates,
        );
}

/** What a system line says. The message's `senderId` is the person who caused it. */
export const systemEventSchema = z.discriminatedUnion("type", [
    z.object({ name: z.string(), type: z.enum(["created", "renamed"]) }),
    z.object({
        sharedHistory: z.boolean(),
        type: z.literal("added"),
        userIds: z.array(idSchema),
    }),
    // "madeOwner" is somebody's choice; "succeeded" follows the owner's departure.
    z.object({
        type: z.enum(["removed", "deactivated", "madeOwner", "succeeded"]),
        userId: idSchema,
    }),
    z.object({
        messageId: idSchema,
        type: z.enum(["pinned", "reminded", "withdrew"]),
    }),
    z.object({ type: z.enum(["left", "described", "unpinned"]) }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

/** The text holds "@" and the label, which stays as written when the person is renamed. */
const mentionSchema = z.object({
    label: textSchema(limits.displayNameLength),
    userId: idSchema,
});
export type Mention = z.infer<typeof mentionSchema>;
const mentionsSchema = z.array(mentionSchema).max(limits.groupMembers);

/** The same for every reader; what differs by reader is in the conversation. */
export const messageSchema = z.object({
    attachments: z.array(attachmentSchema),
    confirmation: z
        .object({
            asked: z.int(),
            confirmed: z.int(),
            withdrawnAt: timeSchema.nullable(),
        })
        .nullable(),
    conversationId: idSchema,
    createdAt: timeSchema,
    /** A deleted message has no text, attachments, mentions, quote or confirmation. */
    deleted: z.boolean(),
    deletedAt: timeSchema.nullable(),
    deletedBy: idSchema.nullable(),
    editedAt: timeSchema.nullable(),
    id: idSchema,
    kind: z.enum(["text", "voice", "media", "system"]),
    mentions: mentionsSchema,
    replyToId: idSchema.nullable(),
    /** The conversation's number for this message's latest change. */
    rev: counterSchema,
    senderId: idSchema,
    /** The conversation's number that created this message. */
    seq: counterSchema,
    system: systemEventSchema.nullable(),
    text: z.string().nullable(),
    writtenAt: timeSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagePageSchema = z.object({
    /** More lies in the direction asked for; for the latest page and `around`, that is older. */
    hasMore: z.boolean(),
    /** Messages follow this page's last one. Always false for `since`. */
    hasNewer: z.boolean(),
    items: z.array(messageSchema),
    /** The conversation's number in this snapshot; for `since`, the next cursor. */
    rev: counterSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageSendSchema = z
    .object({
        attachmentIds: idListSchema(limits.attachmentsPerMessage).optional(),
        conversationId: idSchema,
        id: idSchema,
        kind: z.enum(["text", "voice", "media"]),
        mentions: mentionsSchema.optional(),
        needsConfirmation: z.boolean().optional(),
        replyToId: idSchema.optional(),
        text: textSchema(limits.textLength).optional(),
        writtenAt: timeSchema.optional(),
    })
    .check(({ issues, value }) => {
        const message = problemWithContent(
            value.kind,
            value.text ?? "",
            value.attachmentIds?.length ?? 0,
        );
        if (message) issues.push({ code: "custom", input: value, message });
    });
export type MessageSend = z.infer<typeof messageSendSchema>;

function problemWithContent(
    kind: Message["kind"],
    text: string,
    attachments: number,
): string | undefined {
    const { invalid } = sharedWords;
    if (kind === "text") {
        if (attachments > 0) return invalid.attachments;
        return isBlank(text) ? invalid.blankText : undefined;
    }
    if (kind === "voice" ? attachments !== 1 : attachments === 0)
        return invalid.attachments;
    return codePointCount(text) > limits.captionLength
        ? invalid.tooLong(limits.captionLength)
        : undefined;
}

export const messageEditSchema = z.object({
    mentions: mentionsSchema.optional(),
    text: textSchema(limits.textLength).refine(
        (text) => !isBlank(text),
        sharedWords.invalid.blankText,
    ),
});
export type MessageEdit = z.infer<typeof messageEditSchema>;

export const confirmationSchema = z.object({
    confirmedAt: timeSchema.nullable(),
    userId: idSchema,
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const sharedAttachmentSchema = attachmentSchema.extend({
    caption: z.string().nullable(),
    createdAt: timeSchema,
    senderId: idSchema,
    seq: counterSchema,
});
export type SharedAttachment = z.infer<typeof sharedAttachmentSchema>;
