import type { IconName } from "./Icon";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { feel } from "../lib/haptics";
import { colors, radius, size, space } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ContentProps {
    description?: null | string | undefined;
    destructive?: boolean;
    icon?: IconName;
    label: string;
    /** In place of the icon tile, such as an avatar. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

interface RowProps extends ContentProps {
    /** Marks a row that leads to another screen. */
    chevron?: boolean;
    disabled?: boolean;
    onLongPress?: (() => void) | undefined;
    onPress?: (() => void) | undefined;
}

interface ToggleProps extends ContentProps {
    disabled?: boolean;
    onChange: (value: boolean) => void;
    value: boolean;
}

/** A line of a menu, a list or the settings. Without an action it only informs. */
export function Row({
    chevron = false,
    disabled = false,
    onLongPress,
    onPress,
    ...content
}: RowProps): ReactNode {
    if (!onPress && !onLongPress)
        return (
            <View style={styles.row}>
                <RowContent {...content} />
            </View>
        );
    return (
        <Touchable
            disabled={disabled}
            onLongPress={onLongPress}
            onPress={onPress}
            style={styles.row}
        >
            <RowContent {...content} />
            {chevron && (
                <Icon color="textMuted" name="chevron-forward" size={18} />
            )}
        </Touchable>
    );
}

export function SwitchRow(props: ToggleProps): ReactNode {
    return (
        <ToggleRow role="switch" {...props}>
            <View style={[styles.track, props.value && styles.trackOn]}>
                <View style={[styles.knob, props.value && styles.knobOn]} />
            </View>
        </ToggleRow>
    );
}

export function SelectableRow(props: ToggleProps): ReactNode {
    return (
        <ToggleRow role="checkbox" {...props}>
            <View style={[styles.check, props.value && styles.checkOn]}>
                {props.value && (
                    <Icon color="onAccentText" name="checkmark" size={18} />
                )}
            </View>
        </ToggleRow>
    );
}

function ToggleRow({
    children,
    disabled = false,
    onChange,
    role,
    value,
    ...content
}: ToggleProps & {
    children: ReactNode;
    role: "checkbox" | "switch";
}): ReactNode {
    return (
        <Touchable
            aria-checked={value}
            disabled={disabled}
            onPress={() => {
                feel("pick");
                onChange(!value);
            }}
            role={role}
            style={[styles.row, value && role === "checkbox" && styles.chosen]}
        >
            <RowContent {...content} />
            {children}
        </Touchable>
    );
}

function RowContent({
    description,
    destructive = false,
    icon,
    label,
    leading,
    trailing,
}: ContentProps): ReactNode {
    const ink = destructive ? "destructive" : "text";
    return (
        <>
            {leading}
            {icon && (
                <View style={styles.tile}>
                    <Icon color={ink} name={icon} size={19} />
                </View>
            )}
            <View style={styles.words}>
                <Text color={ink} variant="strong">
                    {label}
                </Text>
                {description ? (
                    <Text variant="secondary">{description}</Text>
                ) : null}
            </View>
            {trailing}
        </>
    );
}

const styles = StyleSheet.create({
    check: {
        alignItems: "center",
        borderColor: colors.control,
        borderRadius: radius.round,
        borderWidth: 1.5,
        height: 26,
        justifyContent: "center",
        width: 26,
    },
    checkOn: {
        backgroundColor: colors.accentText,
        borderColor: colors.accentText,
    },
    chosen: {
        backgroundColor: colors.selectedFill,
        borderColor: colors.selectedOutline,
    },
    knob: {
        backgroundColor: colors.textMuted,
        borderRadius: radius.round,
        height: 20,
        width: 20,
    },
    knobOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent },
    row: {
        alignItems: "center",
        backgroundColor: colors.fill,
        borderColor: colors.outline,
        borderRadius: radius.row,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        minHeight: size.header,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    tile: {
        alignItems: "center",
        backgroundColor: colors.fillStrong,
        borderColor: colors.outline,
        borderRadius: radius.row,
        borderWidth: 1,
        height: 36,
        justifyContent: "center",
        width: 36,
    },
    track: {
        borderColor: colors.control,
        borderRadius: radius.round,
        borderWidth: 1,
        padding: 3,
        width: 48,
    },
    trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
    words: { flex: 1 },
});
