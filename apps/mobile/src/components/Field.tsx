import type { ReactNode, Ref } from "react";
import type { TextInputProps } from "react-native";

import { useId, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, size, space, typography } from "../theme";
import { Brackets } from "./Brackets";
import { Counter } from "./Counter";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FieldProps extends Omit<TextInputProps, "maxLength"> {
    /** A button at the end of the box. */
    accessory?: ReactNode;
    error?: string | undefined;
    hint?: string | undefined;
    label: string;
    /** In code points. Shows a counter; the text is never cut. */
    limit?: number;
    ref?: Ref<TextInput>;
}

export function Field({
    accessory,
    error,
    hint,
    label,
    limit,
    onBlur,
    onFocus,
    style,
    ...input
}: FieldProps): ReactNode {
    const [focused, setFocused] = useState(false);
    const noteId = useId();
    const note = error ?? hint;
    return (
        <View style={styles.field}>
            <View style={styles.heading}>
                <Text aria-hidden variant="label">
                    {label}
                </Text>
                {limit !== undefined && (
                    <Counter limit={limit} text={input.value ?? ""} />
                )}
            </View>
            <View
                style={[
                    styles.box,
                    focused && styles.focused,
                    error !== undefined && styles.invalid,
                ]}
            >
                <TextInput
                    accessibilityHint={note}
                    aria-describedby={note && noteId}
                    aria-invalid={error !== undefined}
                    aria-label={label}
                    keyboardAppearance="dark"
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    placeholderTextColor={colors.textMuted}
                    style={[
                        styles.input,
                        input.multiline && styles.tall,
                        style,
                    ]}
                    {...input}
                />
                {accessory}
                <Brackets color={focused ? "accent" : "control"} />
            </View>
            {note !== undefined && (
                <View style={styles.note}>
                    {error !== undefined && (
                        <Icon color="warningText" name="warning" size={16} />
                    )}
                    <Text
                        color={error ? "warningText" : "textMuted"}
                        id={noteId}
                        role={error ? "alert" : undefined}
                        style={styles.noteText}
                        variant="secondary"
                    >
                        {note}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        backgroundColor: colors.field,
        borderColor: colors.control,
        borderWidth: 1,
        flexDirection: "row",
    },
    field: { gap: 6 },
    focused: { borderColor: colors.textSoft },
    heading: { flexDirection: "row", justifyContent: "space-between" },
    input: {
        color: colors.text,
        flex: 1,
        fontSize: typography.body.fontSize,
        minHeight: size.target,
        minWidth: 0,
        padding: space.md,
    },
    invalid: { borderColor: colors.warningText },
    note: { alignItems: "center", flexDirection: "row", gap: 6 },
    noteText: { flex: 1 },
    tall: { minHeight: 104, textAlignVertical: "top" },
});
