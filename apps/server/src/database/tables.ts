import type {
    AttachmentKind,
    ConversationOutline,
    DevicePlatform,
    Message,
    User,
} from "@care-chat/protocol";
import type { ColumnType, Generated } from "kysely";

/** Times travel as ISO strings. */
type Time = string;

/** The tables and columns that queries name. The rest are reached through SQL functions only. */
export interface Tables {
    attachments: {
        conversationId: null | string;
        createdAt: Generated<Time>;
        durationMs: null | number;
        fileName: string;
        height: null | number;
        id: string;
        kind: "avatar" | AttachmentKind;
        messageId: null | string;
        mimeType: string;
        orgId: string;
        position: null | number;
        searchName: string;
        seq: null | number;
        sizeBytes: number;
        storageKey: string;
        thumbKey: null | string;
        uploaderId: string;
        waveform: null | number[];
        width: null | number;
    };
    confirmations: {
        confirmedAt: null | Time;
        conversationId: string;
        messageId: string;
        userId: string;
    };
    conversations: {
        createdAt: Time;
        createdBy: string;
        description: null | string;
        id: string;
        memberCount: number;
        name: null | string;
        orgId: string;
        ownerId: null | string;
        pair: null | string[];
        pinnedMessageId: null | string;
        rev: number;
        type: ConversationOutline["type"];
    };
    deviceRegistrations: {
        deviceId: string;
        platform: DevicePlatform;
        pushEnabled: boolean;
        userId: string;
    };
    memberships: {
        conversationId: string;
        id: string;
        joinedAt: Time;
        joinedSeq: number;
        joiningOrder: string;
        lastReadSeq: number;
        muted: boolean;
        userId: string;
        visibleAfterSeq: number;
    };
    messages: {
        asked: null | number;
        confirmed: null | number;
        conversationId: string;
        createdAt: Time;
        deletedAt: null | Time;
        deletedBy: null | string;
        editedAt: null | Time;
        id: string;
        kind: Message["kind"];
        mentions: ColumnType<Message["mentions"] | null, never, null | string>;
        replyToId: null | string;
        rev: number;
        searchText: null | string;
        senderId: string;
        seq: number;
        text: null | string;
        withdrawnAt: null | Time;
    };
    organisations: {
        directoryRev: Generated<number>;
        id: Generated<string>;
        name: string;
    };
    passwordLinks: {
        expiresAt: Time;
        hash: string;
        orgId: string;
        userId: string;
    };
    users: {
        alertsForDirect: Generated<boolean>;
        alertsForGroups: Generated<boolean>;
        avatarKey: null | string;
        createdAt: Generated<Time>;
        displayName: string;
        email: string;
        id: Generated<string>;
        isAdmin: boolean;
        jobRole: string;
        orgId: string;
        rev: Generated<number>;
        searchName: string;
        searchRole: string;
        status: Generated<User["status"]>;
    };
}
