import type { Invitation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useState } from "react";

import { IconButton, Row, Text } from "../../components";
import { words } from "../../words";
import { copyLink } from "./copyLink";

const say = words.settings.invite;

export function InvitationRow({
    invitation: { link, mailed, user },
}: {
    invitation: Invitation;
}): ReactNode {
    const [showsLink, setShowsLink] = useState(false);

    async function copy(): Promise<void> {
        setShowsLink(!(await copyLink(link)));
    }

    return (
        <>
            <Row
                description={mailed ? say.mailed : say.notMailed}
                icon={mailed ? "checkmark" : "warning-outline"}
                label={user.email}
                trailing={
                    <IconButton
                        icon="copy-outline"
                        label={say.copyFor(user.email)}
                        onPress={() => void copy()}
                    />
                }
            />
            {showsLink && (
                <Text selectable variant="secondary">
                    {link}
                </Text>
            )}
        </>
    );
}
