import type { InvitationReport } from "@care-chat/core/roster";
import type { ReactNode } from "react";

import { attempt } from "@care-chat/core";
import { useClient } from "@care-chat/core/react";
import { inviteAll, parseAddresses } from "@care-chat/core/roster";
import { isBlank, jobRoleSchema, limits } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";
import * as z from "zod";

import {
    Button,
    FormField,
    Header,
    Screen,
    Section,
    SwitchRow,
    Text,
} from "../../components";
import { useCommand } from "../../lib/useCommand";
import { useLeaveQuestion } from "../../lib/useLeaveQuestion";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { InvitationResults } from "./InvitationResults";

const say = words.settings.invite;
const schema = z.object({
    jobRole: jobRoleSchema,
    list: z.string().refine((list) => !isBlank(list), say.noAddress),
});

export function InviteScreen(): ReactNode {
    const { directory } = useClient();
    const { busy, run } = useCommand();
    const [isAdmin, setIsAdmin] = useState(false);
    const [report, setReport] = useState<InvitationReport>();
    const { control, handleSubmit, setValue } = useForm({
        defaultValues: { jobRole: "", list: "" },
        resolver: zodResolver(schema),
    });
    const list = useWatch({ control, name: "list" });
    const { addresses, unreadable } = useMemo(
        () => parseAddresses(list),
        [list],
    );
    useLeaveQuestion(!isBlank(list));

    function send(): void {
        void handleSubmit(({ jobRole }) => {
            Keyboard.dismiss();
            run(
                () =>
                    attempt(() =>
                        inviteAll(directory, list, { isAdmin, jobRole }),
                    ),
                (outcome) => {
                    setValue(
                        "list",
                        outcome.notTaken.map(({ text }) => text).join("\n"),
                    );
                    setReport(outcome);
                },
            );
        })();
    }

    return (
        <Screen
            footer={
                <Button
                    busy={busy}
                    label={say.send(addresses.length)}
                    onPress={send}
                />
            }
            header={<Header title={say.title} />}
        >
            <FormField
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                control={control}
                hint={say.addressesHint}
                inputMode="email"
                label={say.addresses}
                multiline
                name="list"
                readOnly={busy}
                style={styles.list}
            />
            <FormField
                control={control}
                label={say.role}
                limit={limits.jobRoleLength}
                name="jobRole"
                placeholder={say.roleExample}
            />
            <SwitchRow
                description={say.adminHint}
                icon="shield-outline"
                label={say.admin}
                onChange={setIsAdmin}
                value={isAdmin}
            />
            {addresses.length > 0 && (
                <Section title={say.found(addresses.length)}>
                    <Text variant="secondary">{addresses.join("\n")}</Text>
                </Section>
            )}
            {addresses.length > 0 && unreadable.length > 0 && (
                <Section title={say.unreadable(unreadable.length)}>
                    <Text color="warningText" variant="secondary">
                        {unreadable.join("\n")}
                    </Text>
                </Section>
            )}
            {report && (
                <InvitationResults
                    onClose={() => {
                        setReport(undefined);
                        if (report.notTaken.length === 0) goBack();
                    }}
                    report={report}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ list: { maxHeight: 200 } });
