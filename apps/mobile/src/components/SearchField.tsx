import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";

import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, size, space, typography } from "../theme";
import { words } from "../words";
import { Brackets } from "./Brackets";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
    /** Also the placeholder. */
    label: string;
    onChangeText: (text: string) => void;
    value: string;
}

export function SearchField({ label, ...input }: Props): ReactNode {
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.box, focused && styles.focused]}>
            <Icon color="textMuted" name="search" size={18} />
            <TextInput
                aria-label={label}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web does not know its successor.
                blurOnSubmit={!input.onSubmitEditing}
                enterKeyHint="search"
                keyboardAppearance="dark"
                onBlur={() => {
                    setFocused(false);
                }}
                onFocus={() => {
                    setFocused(true);
                }}
                placeholder={label}
                placeholderTextColor={colors.textMuted}
                role="searchbox"
                style={styles.input}
                {...input}
            />
            {input.value !== "" && (
                <IconButton
                    icon="close"
                    label={words.common.clearSearch}
                    onPress={() => {
                        input.onChangeText("");
                    }}
                />
            )}
            <Brackets color={focused ? "accent" : "control"} />
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: "center",
        backgroundColor: colors.field,
        borderColor: colors.borderStrong,
        borderWidth: 1,
        flexDirection: "row",
        paddingLeft: space.md,
    },
    focused: { borderColor: colors.textSoft },
    input: {
        color: colors.text,
        flex: 1,
        fontSize: typography.body.fontSize,
        minHeight: size.target,
        minWidth: 0,
        paddingHorizontal: space.sm,
    },
});
