import type { ReactNode } from "react";

import { useAvatarUri, usePerson } from "@care-chat/core/react";

import { Avatar } from "../../components";

export function PersonAvatar({
    userId,
    ...props
}: {
    size?: number;
    userId: string;
}): ReactNode {
    const person = usePerson(userId);
    return (
        <Avatar
            id={userId}
            name={person?.displayName ?? ""}
            photoUri={useAvatarUri(person?.avatarKey)}
            {...props}
        />
    );
}
