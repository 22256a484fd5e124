import type { InvitationReport } from "@care-chat/core/roster";
import type { ReactNode } from "react";

import { Button, Notice, Row, Sheet } from "../../components";
import { words } from "../../words";
import { InvitationRow } from "./InvitationRow";

interface Props {
    onClose: () => void;
    report: InvitationReport;
}

const say = words.settings.invite;

/** What needs the admin's attention comes first. */
export function InvitationResults({
    onClose,
    report: { invited, notTaken },
}: Props): ReactNode {
    const unmailed = invited.filter(({ mailed }) => !mailed);
    return (
        <Sheet onClose={onClose} open title={say.invited(invited.length)}>
            {notTaken.length > 0 && (
                <Notice text={say.notTaken(notTaken.length)} tone="warning" />
            )}
            {notTaken.map(({ reason, text }) => (
                <Row
                    description={reason}
                    icon="close"
                    key={text}
                    label={text}
                />
            ))}
            {unmailed.length > 0 && (
                <Notice text={say.mailOutage(unmailed.length)} tone="warning" />
            )}
            {[...unmailed, ...invited.filter(({ mailed }) => mailed)].map(
                (invitation) => (
                    <InvitationRow
                        invitation={invitation}
                        key={invitation.user.id}
                    />
                ),
            )}
            <Button
                label={notTaken.length > 0 ? say.correct : say.done}
                onPress={onClose}
            />
        </Sheet>
    );
}
