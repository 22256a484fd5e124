import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient } from "@care-chat/core/react";

import { useState } from "react";

import { confirm, Notice, Row, Sheet, Text, toast } from "../../components";
import { useCommand } from "../../lib/useCommand";
import { words } from "../../words";
import { copyLink } from "./copyLink";

interface Props {
    onClose: () => void;
    person: User;
}

const say = words.settings.members;
const { invite } = words.settings;

export function AccountSheet({ onClose, person }: Props): ReactNode {
    const { directory, userId } = useClient();
    const { busy, failure, run } = useCommand();
    const [mailFailed, setMailFailed] = useState(false);
    const [link, setLink] = useState<string>();
    const [showsLink, setShowsLink] = useState(false);
    const { displayName, email, id, jobRole, status } = person;

    function resend(): void {
        run(
            () => directory.renewInvitation(id, { mail: true }),
            (invitation) => {
                setMailFailed(!invitation.mailed);
                setLink(invitation.link);
                if (invitation.mailed) toast(invite.mailed);
            },
        );
    }

    async function copyOrShow(text: string): Promise<void> {
        setShowsLink(!(await copyLink(text)));
    }

    // Safari copies only within a tap, so a link that has just arrived may need a second one.
    function copy(): void {
        if (link !== undefined) void copyOrShow(link);
        else
            run(
                () => directory.renewInvitation(id, { mail: false }),
                (invitation) => {
                    setLink(invitation.link);
                    void copyOrShow(invitation.link);
                },
            );
    }

    async function deactivate(): Promise<void> {
        const agreed = await confirm({
            confirmLabel: say.deactivate,
            destructive: true,
            icon: "ban-outline",
            message: id === userId ? say.deactivateSelf : say.deactivateMessage,
            title: say.deactivateTitle(displayName),
        });
        if (!agreed) return;
        run(
            () => directory.deactivate(id),
            () => {
                onClose();
                toast(say.done(displayName));
            },
        );
    }

    return (
        <Sheet onClose={onClose} open title={displayName}>
            <Text selectable variant="secondary">
                {[jobRole, email].filter(Boolean).join("\n")}
            </Text>
            {status === "invited" && (
                <>
                    {mailFailed && (
                        <Notice text={invite.mailOutage(1)} tone="warning" />
                    )}
                    <Row
                        disabled={busy}
                        icon="mail-outline"
                        label={say.resend}
                        onPress={resend}
                    />
                    <Row
                        description={invite.linkOnly}
                        disabled={busy}
                        icon="copy-outline"
                        label={say.copyLink}
                        onPress={copy}
                    />
                    {showsLink && (
                        <Text selectable variant="secondary">
                            {link}
                        </Text>
                    )}
                </>
            )}
            {status === "deactivated" ? (
                <Notice text={words.groups.info.deactivated} />
            ) : (
                <Row
                    destructive
                    disabled={busy}
                    icon="ban-outline"
                    label={say.deactivate}
                    onPress={() => void deactivate()}
                />
            )}
            {failure && <Notice text={failure.message} tone="warning" />}
        </Sheet>
    );
}
