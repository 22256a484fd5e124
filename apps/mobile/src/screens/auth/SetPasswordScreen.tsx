import type { Result } from "@care-chat/core";
import type { PasswordLink } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { limits, newPasswordSchema } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { Button, FormField, LoadingState, Notice } from "../../components";
import { device } from "../../lib/device";
import { useOpeningLink } from "../../lib/useOpeningLink";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { AuthScreen } from "./AuthScreen";
import { Mark } from "./Mark";
import { PasswordField } from "./PasswordField";
import { suggestName } from "./suggestName";

export function SetPasswordScreen(): ReactNode {
    // The token follows the "#", which a browser sends to no server and so to no log.
    const token = /#token=([\w-]+)/.exec(useOpeningLink() ?? "")?.[1];
    const [link, setLink] = useState<Result<PasswordLink>>();

    useEffect(() => {
        if (token && !link)
            void device.describePasswordLink(token).then(setLink);
    }, [link, token]);

    if (token && link?.ok)
        return <NewPasswordForm link={link.value} token={token} />;
    const failure = link?.ok === false ? link.failure : undefined;
    return (
        <AuthScreen headline={words.auth.linkHeadline} picture={<Mark />}>
            {token && !failure ? (
                <LoadingState />
            ) : (
                <>
                    <Notice
                        text={failure?.message ?? words.errors.link_invalid}
                        tone="warning"
                    />
                    {failure?.isPassing && (
                        <Button
                            label={words.common.tryAgain}
                            onPress={() => {
                                setLink(undefined);
                            }}
                        />
                    )}
                    <Button
                        label={words.common.back}
                        onPress={goBack}
                        variant="secondary"
                    />
                </>
            )}
        </AuthScreen>
    );
}

function NewPasswordForm({
    link,
    token,
}: {
    link: PasswordLink;
    token: string;
}): ReactNode {
    const isInvitation = link.purpose === "invitation";
    const { control, formState, handleSubmit, setError, setFocus } = useForm({
        defaultValues: {
            password: "",
            token,
            ...(isInvitation && { displayName: suggestName(link) }),
        },
        resolver: zodResolver(newPasswordSchema),
    });
    const save = handleSubmit(async (values) => {
        const result = await device.setPassword(values);
        if (!result.ok) setError("root", { message: result.failure.message });
    });
    function submit(): void {
        if (!formState.isSubmitting) void save();
    }
    const refusal = formState.errors.root?.message;

    return (
        <AuthScreen
            headline={
                isInvitation
                    ? words.auth.invitationHeadline
                    : words.auth.resetHeadline
            }
            hint={
                isInvitation
                    ? words.auth.invitationHint(link.email)
                    : words.auth.resetHint(link.email)
            }
            label={link.orgName}
            picture={<Mark />}
        >
            {isInvitation && (
                <FormField
                    autoCapitalize="words"
                    autoComplete="name"
                    control={control}
                    enterKeyHint="next"
                    label={words.auth.name}
                    limit={limits.displayNameLength}
                    name="displayName"
                    onSubmitEditing={() => {
                        setFocus("password");
                    }}
                />
            )}
            <PasswordField
                autoComplete="new-password"
                control={control}
                hint={words.auth.newPasswordHint(limits.passwordMinLength)}
                label={words.auth.newPassword}
                name="password"
                onSubmitEditing={submit}
            />
            {refusal ? <Notice text={refusal} tone="warning" /> : null}
            <Button
                busy={formState.isSubmitting}
                label={words.auth.setPassword}
                onPress={submit}
            />
        </AuthScreen>
    );
}
