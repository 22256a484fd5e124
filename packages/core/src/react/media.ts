import type { MediaSize } from "../media/media-cache";
import type { ChatAttachment } from "../messages/chat-message";
import type { TemporaryFile } from "../platform";
import type { SharedAttachment } from "@care-chat/protocol";
import type {
    UseInfiniteQueryResult,
    UseQueryResult,
} from "@tanstack/react-query";

import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { useClient } from "./client";
import { useSelected } from "./use-selected";

/** A local copy of a sent or queued attachment. With `enabled: false` it downloads on `refetch()` only. */
export function useAttachmentFile(
    conversationId: string,
    attachment: ChatAttachment,
    { enabled = true, size }: { enabled?: boolean; size: MediaSize },
): UseQueryResult<TemporaryFile> {
    return useQuery({
        ...useClient().media.attachmentQuery(conversationId, attachment, size),
        enabled,
    });
}

/** From 0 to 1 while the attachment is being uploaded, or downloaded at full size. */
export function useTransferProgress(attachmentId: string): number | undefined {
    return useSelected(
        useClient().media.$progress,
        (progress) => progress[attachmentId],
    );
}

export function useAvatarUri(
    avatarKey: null | string | undefined,
): string | undefined {
    return useQuery({
        ...useClient().media.avatarQuery(avatarKey ?? ""),
        enabled: Boolean(avatarKey),
    }).data?.uri;
}

/** Newest first. */
export function useSharedMedia(
    conversationId: string,
    kind: "file" | "image",
): UseInfiniteQueryResult<SharedAttachment[]> {
    return useInfiniteQuery(
        useClient().lookups.sharedMediaQuery(conversationId, kind),
    );
}
