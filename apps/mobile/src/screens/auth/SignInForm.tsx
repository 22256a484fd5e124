import type { Failure } from "@care-chat/core";
import type { ReactNode } from "react";

import { credentialsSchema, limits } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useStore } from "@nanostores/react";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button, FormField, Notice, Sheet } from "../../components";
import { device } from "../../lib/device";
import { feel } from "../../lib/haptics";
import { platform } from "../../lib/platform";
import { words } from "../../words";
import { emailInput } from "./emailInput";
import { ForgotPasswordForm } from "./ForgotPasswordForm";
import { PasswordField } from "./PasswordField";
import { ServerForm } from "./ServerForm";
import { useCountdown } from "./useCountdown";

interface Props {
    /** Why the user is asked again. */
    reason?: string | undefined;
    /** A saved profile's address, which leaves only the password to ask for. */
    savedEmail?: string;
}

export function SignInForm({ reason, savedEmail }: Props): ReactNode {
    const serverUrl = useStore(device.$serverUrl);
    const [failure, setFailure] = useState<Failure>();
    const [lockedSeconds, lockFor] = useCountdown();
    const [sheet, setSheet] = useState<"forgot" | "server">();
    const { control, formState, getValues, handleSubmit, setFocus } = useForm({
        defaultValues: { email: savedEmail ?? "", password: "" },
        resolver: zodResolver(credentialsSchema),
    });
    const isLocked = lockedSeconds > 0;

    const signIn = handleSubmit(async (credentials) => {
        setFailure(undefined);
        const result = await device.signIn(credentials);
        if (result.ok) return;
        feel("failure");
        setFailure(result.failure);
        if (result.failure.code === "locked")
            lockFor(result.failure.retryAfterSeconds ?? limits.lockoutSeconds);
    });
    function submit(): void {
        if (!serverUrl) setSheet("server");
        else if (!isLocked && !formState.isSubmitting) void signIn();
    }
    function closeSheet(): void {
        setSheet(undefined);
    }

    return (
        <>
            {reason && !failure ? <Notice text={reason} /> : null}
            {savedEmail === undefined && (
                <FormField
                    control={control}
                    enterKeyHint="next"
                    label={words.auth.email}
                    name="email"
                    // The lock is on the address, so a colleague can still sign in.
                    onChange={() => {
                        lockFor(0);
                    }}
                    onSubmitEditing={() => {
                        setFocus("password");
                    }}
                    {...emailInput}
                />
            )}
            <PasswordField
                autoComplete="current-password"
                autoFocus={savedEmail !== undefined}
                control={control}
                label={words.auth.password}
                name="password"
                onSubmitEditing={submit}
            />
            {failure && (isLocked || failure.code !== "locked") && (
                <Notice text={failure.message} tone="warning" />
            )}
            <Button
                busy={formState.isSubmitting}
                disabled={isLocked}
                label={
                    isLocked
                        ? words.auth.lockedFor(lockedSeconds)
                        : words.auth.signIn
                }
                onPress={submit}
                // Not dimmed, since the countdown has to be read.
                style={isLocked && { opacity: 1 }}
                variant={isLocked ? "secondary" : "main"}
            />
            <View>
                <Button
                    label={words.auth.forgot}
                    onPress={() => {
                        setSheet(serverUrl ? "forgot" : "server");
                    }}
                    variant="quiet"
                />
                {platform.kind !== "web" && (
                    <Button
                        icon="server-outline"
                        label={words.auth.changeServer(serverUrl)}
                        onPress={() => {
                            setSheet("server");
                        }}
                        variant="quiet"
                    />
                )}
            </View>
            <Sheet
                onClose={closeSheet}
                open={sheet === "forgot"}
                title={words.auth.forgot}
            >
                <ForgotPasswordForm
                    email={getValues("email")}
                    onDone={closeSheet}
                />
            </Sheet>
            <Sheet
                onClose={closeSheet}
                open={sheet === "server"}
                title={words.auth.serverTitle}
            >
                <ServerForm onDone={closeSheet} />
            </Sheet>
        </>
    );
}
