import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useAvatarUri, usePerson } from "@care-chat/core/react";

import { Avatar, GroupAvatar } from "./Avatar";

interface Size {
    size?: number;
}

/** A colleague's current photo or initial. */
export function PersonAvatar({
    userId,
    ...size
}: Size & { userId: string }): ReactNode {
    const person = usePerson(userId);
    const photoUri = useAvatarUri(person?.avatarKey);
    return (
        <Avatar
            id={userId}
            name={person?.displayName ?? ""}
            photoUri={photoUri}
            {...size}
        />
    );
}

export function ChatAvatar({
    chat: { peerId },
    ...size
}: Size & { chat: Pick<Conversation, "peerId"> }): ReactNode {
    return peerId ? (
        <PersonAvatar userId={peerId} {...size} />
    ) : (
        <GroupAvatar {...size} />
    );
}
