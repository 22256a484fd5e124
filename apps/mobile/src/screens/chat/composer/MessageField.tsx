import type { Mentioning } from "./useMentioning";
import type { ReactNode, Ref } from "react";
import type { TextInputProps } from "react-native";

import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Brackets } from "../../../components";
import { colors, size, space, typography } from "../../../theme";
import { growing, keyHandlers } from "./fieldBehaviour";

interface Props extends Pick<
    TextInputProps,
    "autoFocus" | "readOnly" | "value"
> {
    /** A button at the end of the box. */
    accessory?: ReactNode;
    label: string;
    mentioning: Mentioning;
    onEscape: () => void;
    onSubmit: () => void;
    ref?: Ref<Pick<TextInput, "focus">>;
}

const mostLines = 5;
const padding = (size.target - 2 - typography.body.lineHeight) / 2;

export function MessageField({
    accessory,
    label,
    mentioning,
    onEscape,
    onSubmit,
    ref,
    ...input
}: Props): ReactNode {
    const field = useRef<TextInput>(null);
    const [isFocused, setIsFocused] = useState(false);
    const { activeIndex, candidates, dismiss, move, pick, selection } =
        mentioning;
    useImperativeHandle(
        ref,
        () => ({ focus: () => field.current?.focus() }),
        [],
    );

    // A click on a name takes the focus away from the field.
    const forcedCaret = selection?.start;
    useEffect(() => {
        if (forcedCaret !== undefined) field.current?.focus();
    }, [forcedCaret]);

    const candidate = candidates[activeIndex];
    const keys = candidate
        ? {
              ArrowDown: () => {
                  move(1);
              },
              ArrowUp: () => {
                  move(-1);
              },
              Enter: () => {
                  pick(candidate);
              },
              Escape: dismiss,
          }
        : { Enter: onSubmit, Escape: onEscape };

    return (
        <View style={[styles.box, isFocused && styles.focused]}>
            <TextInput
                aria-label={label}
                autoComplete="off"
                keyboardAppearance="dark"
                multiline
                onBlur={() => {
                    setIsFocused(false);
                }}
                onChangeText={mentioning.onChangeText}
                onFocus={() => {
                    setIsFocused(true);
                }}
                onSelectionChange={({ nativeEvent }) => {
                    mentioning.onCaretMove(nativeEvent.selection.end);
                }}
                placeholder={label}
                placeholderTextColor={colors.textMuted}
                ref={field}
                selection={selection}
                style={[
                    styles.input,
                    growing,
                    Boolean(accessory) && styles.beside,
                ]}
                {...keyHandlers(keys)}
                {...input}
            />
            {accessory}
            <Brackets color={isFocused ? "accent" : "control"} />
        </View>
    );
}

const styles = StyleSheet.create({
    beside: { paddingRight: 0 },
    box: {
        alignItems: "flex-end",
        backgroundColor: colors.field,
        borderColor: colors.borderStrong,
        borderWidth: 1,
        flex: 1,
        flexDirection: "row",
    },
    focused: { borderColor: colors.control },
    input: {
        ...typography.body,
        color: colors.text,
        flex: 1,
        maxHeight: mostLines * typography.body.lineHeight + 2 * padding,
        minWidth: 0,
        paddingBottom: padding,
        paddingLeft: space.md,
        paddingRight: space.md,
        paddingTop: padding,
    },
});
