import type { ReactNode } from "react";

import { credentialsSchema } from "@care-chat/protocol";

import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Button, FormField, Notice } from "../../components";
import { device } from "../../lib/device";
import { space } from "../../theme";
import { words } from "../../words";
import { emailInput } from "./emailInput";

const schema = credentialsSchema.pick({ email: true });

export function ForgotPasswordForm({
    email,
    onDone,
}: {
    email: string;
    onDone: () => void;
}): ReactNode {
    const [sentTo, setSentTo] = useState<string>();
    const { control, formState, handleSubmit, setError } = useForm({
        defaultValues: { email },
        resolver: zodResolver(schema),
    });
    const send = handleSubmit(async (values) => {
        const result = await device.forgotPassword(values.email);
        if (result.ok) setSentTo(values.email);
        else setError("email", { message: result.failure.message });
    });

    return (
        <View style={{ gap: space.lg }}>
            {sentTo ? (
                <>
                    <Notice
                        icon="mail-outline"
                        text={words.auth.forgotSent(sentTo)}
                    />
                    <Button
                        label={words.auth.backToSignIn}
                        onPress={onDone}
                        variant="secondary"
                    />
                </>
            ) : (
                <>
                    <FormField
                        control={control}
                        enterKeyHint="send"
                        hint={words.auth.forgotHint}
                        label={words.auth.email}
                        name="email"
                        onSubmitEditing={() => void send()}
                        {...emailInput}
                    />
                    <Button
                        busy={formState.isSubmitting}
                        label={words.auth.sendLink}
                        onPress={() => void send()}
                    />
                </>
            )}
        </View>
    );
}
