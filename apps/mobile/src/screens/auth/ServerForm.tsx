import type { ReactNode } from "react";

import { attempt } from "@care-chat/core";

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod";

import { Button, FormField } from "../../components";
import { device } from "../../lib/device";
import { serverAddressSchema } from "../../lib/serverAddress";
import { space } from "../../theme";
import { words } from "../../words";

const schema = z.object({ address: serverAddressSchema(__DEV__) });

export function ServerForm({ onDone }: { onDone: () => void }): ReactNode {
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { address: device.$serverUrl.get() },
        resolver: zodResolver(schema),
    });
    const save = handleSubmit(async ({ address }) => {
        const result = await attempt(() => device.setServerUrl(address));
        if (result.ok) onDone();
        else setError("address", { message: result.failure.message });
    });

    return (
        <View style={{ gap: space.lg }}>
            <FormField
                autoCapitalize="none"
                autoCorrect={false}
                control={control}
                hint={words.auth.serverHint}
                inputMode="url"
                label={words.auth.server}
                name="address"
                onSubmitEditing={() => void save()}
            />
            <Button label={words.common.save} onPress={() => void save()} />
        </View>
    );
}
