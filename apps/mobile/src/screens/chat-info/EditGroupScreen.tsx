import type { ScreenProps } from "../../navigation/types";
import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";
import { canManageGroup } from "@care-chat/protocol";

import { Button, Header, Notice, Screen } from "../../components";
import { useCommand } from "../../lib/useCommand";
import { useLeaveQuestion } from "../../lib/useLeaveQuestion";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { NamingFields, useNamingForm } from "../new-chat/NamingFields";
import { WithGroup } from "./WithGroup";

const say = words.groups.info;

export function EditGroupScreen({
    route,
}: ScreenProps<"EditGroup">): ReactNode {
    return (
        <WithGroup
            conversationId={route.params.conversationId}
            title={say.editTitle}
        >
            {(group) => <GroupForm group={group} />}
        </WithGroup>
    );
}

function GroupForm({ group }: { group: ConversationDetail }): ReactNode {
    const { management } = useClient();
    const manages = canManageGroup(useMe(), group);
    const { busy, failure, run } = useCommand();
    const form = useNamingForm({
        description: group.description ?? "",
        name: group.name ?? "",
    });
    const { dirtyFields, isDirty } = form.formState;
    const markSaved = useLeaveQuestion(isDirty);

    function save(): void {
        void form.handleSubmit(({ description, name }) => {
            // An untouched field must not undo what another manager has changed meanwhile.
            const change = {
                ...(dirtyFields.description && { description }),
                ...(dirtyFields.name && { name }),
            };
            if (!isDirty) goBack();
            else
                run(
                    () => management.update(group.id, change),
                    () => {
                        markSaved();
                        goBack();
                    },
                );
        })();
    }

    const problem = manages ? failure?.message : say.notManager;
    return (
        <Screen
            footer={
                <>
                    {problem !== undefined && (
                        <Notice text={problem} tone="warning" />
                    )}
                    <Button
                        busy={busy}
                        disabled={!manages}
                        label={words.common.save}
                        onPress={save}
                    />
                </>
            }
            header={<Header title={say.editTitle} />}
        >
            <NamingFields form={form} onSubmit={save} />
        </Screen>
    );
}
