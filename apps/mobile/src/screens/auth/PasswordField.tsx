import type { FormFieldProps } from "../../components/FormField";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { useState } from "react";

import { FormField, IconButton } from "../../components";
import { words } from "../../words";

export function PasswordField<Values extends FieldValues, Parsed>(
    props: FormFieldProps<Values, Parsed>,
): ReactNode {
    const [visible, setVisible] = useState(false);
    return (
        <FormField
            accessory={
                <IconButton
                    color="textMuted"
                    icon={visible ? "eye-off-outline" : "eye-outline"}
                    label={
                        visible
                            ? words.auth.hidePassword
                            : words.auth.showPassword
                    }
                    onPress={() => {
                        setVisible(!visible);
                    }}
                />
            }
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            secureTextEntry={!visible}
            {...props}
        />
    );
}
