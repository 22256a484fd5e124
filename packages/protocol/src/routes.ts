import * as z from "zod";

import {
    credentialsSchema,
    logoutSchema,
    newPasswordSchema,
    passwordLinkSchema,
    sessionSchema,
    tokenSchema,
} from "./auth";
import {
    conversationChangeSchema,
    conversationCreateSchema,
    conversationDetailSchema,
    conversationOutlineSchema,
    conversationSchema,
    joinedConversationSchema,
    memberAdditionSchema,
} from "./conversations";
import { limits } from "./limits";
import { uploadSchema } from "./media";
import {
    devicePlatformSchema,
    emailSchema,
    invitationRequestSchema,
    invitationSchema,
    meSchema,
    profileChangeSchema,
    userSchema,
} from "./members";
import {
    confirmationSchema,
    messageEditSchema,
    messagePageSchema,
    messageSchema,
    sharedAttachmentSchema,
} from "./messages";
import { counterSchema, idSchema, textSchema } from "./text";

export interface Route {
    body?: z.ZodType;
    /** Needs no access token. */
    isPublic?: true;
    method: "DELETE" | "GET" | "PATCH" | "POST" | "PUT";
    params?: z.ZodType;
    path: string;
    query?: z.ZodType;
    /** Absent where the reply is not JSON. */
    reply?: z.ZodType;
    summary: string;
}

const byId = z.object({ id: idSchema });
const cursor = z.coerce.number().pipe(counterSchema).optional();
const done = z.object({ ok: z.literal(true) });
const searchText = textSchema(limits.searchLength);

function listOf<T extends z.ZodType>(
    item: T,
): z.ZodObject<{ items: z.ZodArray<T> }> {
    return z.object({ items: z.array(item) });
}

const accountRoutes = {
    describePasswordLink: {
        body: z.object({ token: tokenSchema }),
        isPublic: true,
        method: "POST",
        path: "/auth/link",
        reply: passwordLinkSchema,
        summary:
            "Tell whose invitation or reset link this is, without using it up",
    },
    forgotPassword: {
        body: z.object({ email: emailSchema }),
        isPublic: true,
        method: "POST",
        path: "/auth/forgot",
        reply: done,
        summary: "Mail a reset link; the reply is the same for any address",
    },
    getMe: {
        method: "GET",
        path: "/me",
        reply: meSchema,
        summary: "Read the signed-in user",
    },
    health: {
        isPublic: true,
        method: "GET",
        path: "/health",
        reply: done,
        summary: "Answer 200 when the database does",
    },
    login: {
        body: credentialsSchema,
        isPublic: true,
        method: "POST",
        path: "/auth/login",
        reply: sessionSchema,
        summary: "Sign in",
    },
    logout: {
        body: logoutSchema,
        isPublic: true,
        method: "POST",
        path: "/auth/logout",
        reply: done,
        summary:
            "End a session and remove its device registration; harmless to repeat",
    },
    refresh: {
        body: z.object({ refreshToken: tokenSchema }),
        isPublic: true,
        method: "POST",
        path: "/auth/refresh",
        reply: sessionSchema,
        summary: "Trade a refresh token for new tokens",
    },
    registerDevice: {
        body: z.object({
            platform: devicePlatformSchema,
            pushEnabled: z.boolean(),
        }),
        method: "PUT",
        params: byId,
        path: "/devices/:id",
        reply: done,
        summary: "Register this device for the session's alerts",
    },
    setPassword: {
        body: newPasswordSchema,
        isPublic: true,
        method: "POST",
        path: "/auth/password",
        reply: sessionSchema,
        summary:
            "Use an invitation or reset link, end earlier sessions, and sign in",
    },
    unregisterDevice: {
        method: "DELETE",
        params: byId,
        path: "/devices/:id",
        reply: done,
        summary: "Remove this device's registration",
    },
    updateMe: {
        body: profileChangeSchema,
        method: "PATCH",
        path: "/me",
        reply: meSchema,
        summary: "Change one's own profile and alert settings",
    },
} as const satisfies Record<string, Route>;

const memberRoutes = {
    deactivateMember: {
        method: "POST",
        params: byId,
        path: "/members/:id/deactivate",
        reply: userSchema,
        summary: "Deactivate a colleague (admins)",
    },
    inviteMember: {
        body: invitationRequestSchema,
        method: "POST",
        path: "/members/invitations",
        reply: invitationSchema,
        summary: "Invite a colleague (admins)",
    },
    listMembers: {
        method: "GET",
        path: "/members",
        query: z.object({ q: searchText.optional(), since: cursor }),
        reply: listOf(userSchema).extend({ rev: counterSchema }),
        summary:
            "Search the directory by name or role; `since` lists everyone changed after that number, deactivated people too",
    },
    renewInvitation: {
        body: z.object({ mail: z.boolean() }),
        method: "POST",
        params: byId,
        path: "/members/:id/invitation",
        reply: invitationSchema,
        summary:
            "Make another link for a pending colleague, and mail it if asked (admins)",
    },
} as const satisfies Record<string, Route>;

const conversationRoutes = {
    addMembers: {
        body: memberAdditionSchema,
        method: "POST",
        params: byId,
        path: "/conversations/:id/members",
        reply: conversationDetailSchema,
        summary: "Add members (owner or admin)",
    },
    createConversation: {
        body: conversationCreateSchema,
        method: "POST",
        path: "/conversations",
        reply: joinedConversationSchema,
        summary:
            "Create a chat; idempotent by id, and by pair for direct chats",
    },
    getConversation: {
        method: "GET",
        params: byId,
        path: "/conversations/:id",
        reply: conversationDetailSchema,
        summary: "Read a conversation with its members",
    },
    listConversations: {
        method: "GET",
        path: "/conversations",
        reply: listOf(conversationSchema),
        summary: "List one's own chats, newest first",
    },
    listGroups: {
        method: "GET",
        path: "/groups",
        reply: listOf(conversationOutlineSchema),
        summary: "List the organisation's live groups by name (admins)",
    },
    removeMember: {
        method: "DELETE",
        params: byId.extend({ userId: idSchema }),
        path: "/conversations/:id/members/:userId",
        reply: done,
        summary: "Remove a member (owner or admin), or leave",
    },
    updateConversation: {
        body: conversationChangeSchema,
        method: "PATCH",
        params: byId,
        path: "/conversations/:id",
        reply: conversationDetailSchema,
        summary: "Change the name, description, owner or pin (owner or admin)",
    },
    updateMembership: {
        body: z.object({ muted: z.boolean() }),
        method: "PATCH",
        params: byId,
        path: "/conversations/:id/membership",
        reply: conversationSchema,
        summary: "Mute or unmute",
    },
} as const satisfies Record<string, Route>;

const messageRoutes = {
    confirmMessage: {
        method: "POST",
        params: byId,
        path: "/messages/:id/confirm",
        reply: messageSchema,
        summary: "Confirm a message; harmless to repeat",
    },
    deleteMessage: {
        method: "DELETE",
        params: byId,
        path: "/messages/:id",
        reply: messageSchema,
        summary: "Delete for everyone; harmless to repeat",
    },
    editMessage: {
        body: messageEditSchema,
        method: "PATCH",
        params: byId,
        path: "/messages/:id",
        reply: messageSchema,
        summary: "Edit one's own text",
    },
    getMessage: {
        method: "GET",
        params: byId,
        path: "/messages/:id",
        reply: messageSchema,
        summary: "Read one message",
    },
    listConfirmations: {
        method: "GET",
        params: byId,
        path: "/messages/:id/confirmations",
        reply: listOf(confirmationSchema),
        summary: "List who was asked to confirm, and when they did",
    },
    listMessages: {
        method: "GET",
        params: byId,
        path: "/conversations/:id/messages",
        query: z
            .object({
                after: cursor,
                around: cursor,
                before: cursor,
                since: cursor,
            })
            .refine(
                (query) => Object.keys(query).length <= 1,
                "Give at most one of after, around, before and since",
            ),
        reply: messagePageSchema,
        summary:
            "Read 50 messages, oldest first: the latest, or those before, after or around a `seq`. `since` pages through changes in `rev` order",
    },
    remindOutstanding: {
        method: "POST",
        params: byId,
        path: "/messages/:id/remind",
        reply: done,
        summary: "Remind those who have not confirmed (sender)",
    },
    searchMessages: {
        method: "GET",
        params: byId,
        path: "/conversations/:id/search",
        query: z.object({ before: cursor, q: searchText.min(1) }),
        reply: listOf(messageSchema).extend({ hasMore: z.boolean() }),
        summary: "Search a chat's texts, captions and file names, newest first",
    },
    withdrawMessage: {
        method: "POST",
        params: byId,
        path: "/messages/:id/withdraw",
        reply: messageSchema,
        summary:
            "Withdraw a request for confirmation (sender); harmless to repeat",
    },
} as const satisfies Record<string, Route>;

const mediaRoutes = {
    downloadMedia: {
        method: "GET",
        params: z.object({ key: textSchema(100) }),
        path: "/media/:key",
        summary: "Download a file or thumbnail; supports ranges",
    },
    listSharedMedia: {
        method: "GET",
        params: byId,
        path: "/conversations/:id/media",
        query: z.object({ before: cursor, kind: z.enum(["image", "file"]) }),
        reply: listOf(sharedAttachmentSchema).extend({ hasMore: z.boolean() }),
        summary:
            "List a chat's photos or files, newest message first; a page never splits a message",
    },
    uploadMedia: {
        method: "POST",
        path: "/media",
        reply: uploadSchema,
        summary:
            "Upload multipart `file` and `kind`, with optional `id`, `fileName`, `durationMs` and `waveform`; idempotent by id",
    },
} as const satisfies Record<string, Route>;

/** The HTTP interface. The server registers it, the client calls it, and tests walk it. */
export const routes = {
    ...accountRoutes,
    ...memberRoutes,
    ...conversationRoutes,
    ...messageRoutes,
    ...mediaRoutes,
};

export type RouteReply<R extends Route> = R["reply"] extends z.ZodType
    ? z.output<R["reply"]>
    : unknown;

/** The `params`, `query` and `body` that a caller gives. */
export type RouteInput<R extends Route> = {
    [Part in Extract<keyof R, "body" | "params" | "query">]: z.input<R[Part]>;
};

export function pathOf(
    route: Route,
    params: Record<string, string> = {},
): string {
    return route.path.replace(/:(\w+)/gu, (_, name: string) =>
        encodeURIComponent(params[name] ?? ""),
    );
}
