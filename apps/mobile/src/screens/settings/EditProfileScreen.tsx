import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";
import { limits, profileChangeSchema } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Button, FormField, Header, Notice, Screen } from "../../components";
import { useCommand } from "../../lib/useCommand";
import { useLeaveQuestion } from "../../lib/useLeaveQuestion";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { ProfilePhoto } from "./ProfilePhoto";

const say = words.settings.profile;
const schema = profileChangeSchema
    .pick({ displayName: true, jobRole: true })
    .required();

export function EditProfileScreen(): ReactNode {
    const { account } = useClient();
    const { displayName, jobRole } = useMe();
    const { busy, failure, run } = useCommand();
    const { control, formState, handleSubmit } = useForm({
        defaultValues: { displayName, jobRole },
        mode: "onChange",
        resolver: zodResolver(schema),
    });
    const markSaved = useLeaveQuestion(formState.isDirty);

    function save(): void {
        void handleSubmit((profile) => {
            run(
                () => account.update(profile),
                () => {
                    markSaved();
                    goBack();
                },
            );
        })();
    }

    return (
        <Screen
            footer={
                <>
                    {failure && (
                        <Notice text={failure.message} tone="warning" />
                    )}
                    <Button
                        busy={busy}
                        label={words.common.save}
                        onPress={save}
                    />
                </>
            }
            header={<Header title={say.edit} />}
        >
            <ProfilePhoto />
            <FormField
                autoCapitalize="words"
                autoComplete="off"
                control={control}
                label={say.name}
                limit={limits.displayNameLength}
                name="displayName"
                onSubmitEditing={save}
            />
            <FormField
                autoComplete="off"
                control={control}
                hint={say.roleHint}
                label={say.role}
                limit={limits.jobRoleLength}
                name="jobRole"
                onSubmitEditing={save}
            />
        </Screen>
    );
}
