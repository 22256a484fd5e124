import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";

import { useStore } from "@nanostores/react";

import { Button, Notice, Row, Section } from "../../components";
import { SavingSwitchRow } from "../../components/SavingSwitchRow";
import {
    $alertPermission,
    $isSavingBattery,
} from "../../lib/platform/alertState";
import { askForAlerts, openBatterySettings } from "../../lib/platform/notifier";
import { openSystemSettings } from "../../lib/systemSettings";
import { words } from "../../words";

const say = words.settings.alerts;

export function AlertSettings(): ReactNode {
    const { account } = useClient();
    const me = useMe();
    const permission = useStore($alertPermission);
    const isSavingBattery = useStore($isSavingBattery);
    return (
        <Section footnote={say.footnote} title={say.title}>
            {permission === "unasked" && (
                <Row
                    chevron
                    icon="notifications-outline"
                    label={say.allow}
                    onPress={() => void askForAlerts()}
                />
            )}
            {permission === "denied" && (
                <>
                    <Notice
                        icon="notifications-off-outline"
                        text={say.blocked}
                    />
                    {openSystemSettings && (
                        <Button
                            label={words.common.openSettings}
                            onPress={() => void openSystemSettings?.()}
                            variant="secondary"
                        />
                    )}
                </>
            )}
            {isSavingBattery && (
                <Row
                    chevron
                    description={say.batteryHint}
                    icon="battery-half-outline"
                    label={say.battery}
                    onPress={() => void openBatterySettings?.()}
                />
            )}
            <SavingSwitchRow
                icon="person-outline"
                label={say.direct}
                save={(alertsForDirect) => account.update({ alertsForDirect })}
                value={me.alertsForDirect}
            />
            <SavingSwitchRow
                icon="people-outline"
                label={say.groups}
                save={(alertsForGroups) => account.update({ alertsForGroups })}
                value={me.alertsForGroups}
            />
        </Section>
    );
}
