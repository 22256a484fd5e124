import * as z from "zod";

import { limits } from "./limits";
import { userSchema } from "./members";
import { idListSchema, messageSchema } from "./messages";
import {
    counterSchema,
    idSchema,
    nameSchema,
    textSchema,
    timeSchema,
} from "./text";
import { sharedWords } from "./words";

/** What a conversation is, whoever looks at it. */
export const conversationOutlineSchema = z.object({
    archived: z.boolean(),
    createdAt: timeSchema,
    description: z.string().nullable(),
    id: idSchema,
    memberCount: z.int(),
    name: z.string().nullable(),
    orgId: idSchema,
    ownerId: idSchema.nullable(),
    type: z.enum(["direct", "group"]),
});
export type ConversationOutline = z.infer<typeof conversationOutlineSchema>;

/** A conversation as one of its members sees it, read in one snapshot. */
export const conversationSchema = conversationOutlineSchema.extend({
    /** Open requests that the reader has yet to confirm, oldest first. */
    awaitingConfirmationIds: z.array(idSchema),
    /** The conversation's number just before the reader joined: they are asked to confirm only later messages. */
    joinedSeq: counterSchema,
    /** The newest message that the reader may see, system lines and deleted ones included. */
    lastMessage: messageSchema.nullable(),
    /** That message's time, or without one the time the reader joined. */
    lastMessageAt: timeSchema,
    lastMessagePreview: z.string(),
    lastReadSeq: counterSchema,
    /** New on every joining. */
    membershipId: idSchema,
    /** An unread message mentions the reader. */
    mentioned: z.boolean(),
    muted: z.boolean(),
    /** The colleague in a direct chat. */
    peerId: idSchema.nullable(),
    /** Null also when the reader may not see the pinned message. */
    pinnedMessageId: idSchema.nullable(),
    /** Every number belongs to the creation or change of exactly one message. */
    rev: counterSchema,
    unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const memberSchema = userSchema
    .pick({ displayName: true, jobRole: true, status: true })
    .extend({
        joinedAt: timeSchema,
        role: z.enum(["owner", "member"]),
        userId: idSchema,
    });
export type Member = z.infer<typeof memberSchema>;

// Members come in the order of joining, which is also the order of succession.
const members = { members: z.array(memberSchema) };

export const joinedConversationSchema = conversationSchema.extend(members);

/** An admin who is not in a group gets its outline and members only. */
export const conversationDetailSchema = z.union([
    joinedConversationSchema,
    conversationOutlineSchema.extend(members),
]);
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const groupNamingSchema = z.object({
    description: textSchema(limits.descriptionLength).nullish(),
    name: nameSchema(limits.groupNameLength),
});
export type GroupNaming = z.input<typeof groupNamingSchema>;

const colleagueIdsSchema = idListSchema(
    limits.groupMembers,
    sharedWords.errors.group_full,
);

/** `memberIds` may list the creator, who is a member either way and does not count as a colleague. */
export const conversationCreateSchema = z.discriminatedUnion("type", [
    z.object({
        id: idSchema,
        memberIds: idListSchema(2, sharedWords.invalid.directMembers).min(
            1,
            sharedWords.invalid.directMembers,
        ),
        type: z.literal("direct"),
    }),
    groupNamingSchema.extend({
        id: idSchema,
        memberIds: colleagueIdsSchema.min(
            limits.groupFounders,
            sharedWords.invalid.groupFounders,
        ),
        type: z.literal("group"),
    }),
]);
export type ConversationCreate = z.input<typeof conversationCreateSchema>;

export const conversationChangeSchema = groupNamingSchema
    .extend({ ownerId: idSchema, pinnedMessageId: idSchema.nullable() })
    .partial();
export type ConversationChange = z.input<typeof conversationChangeSchema>;

/** People who are members already are passed over, so a repeat is harmless. */
export const memberAdditionSchema = z.object({
    shareHistory: z.boolean().optional(),
    userIds: colleagueIdsSchema.min(1),
});
export type MemberAddition = z.input<typeof memberAdditionSchema>;
