import type { IconName } from "./Icon";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "../theme";
import { words } from "../words";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
    icon?: IconName;
    label: string;
    onPress: () => void;
    /** Shows a cross, and is announced as "Remove …". */
    removable?: boolean;
    /** Makes the chip a checkbox, as for a filter. */
    selected?: boolean;
}

export function Chip({
    icon,
    label,
    onPress,
    removable = false,
    selected,
}: Props): ReactNode {
    return (
        <Touchable
            aria-checked={selected}
            label={removable ? words.common.remove(label) : label}
            onPress={onPress}
            role={selected === undefined ? "button" : "checkbox"}
            style={styles.target}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {icon && <Icon name={icon} size={16} />}
                <Text
                    numberOfLines={1}
                    style={styles.label}
                    variant="secondaryStrong"
                >
                    {label}
                </Text>
                {removable && <Icon name="close" size={16} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        alignItems: "center",
        backgroundColor: colors.fill,
        borderColor: colors.borderStrong,
        borderRadius: radius.round,
        borderWidth: 1,
        flexDirection: "row",
        gap: 6,
        minHeight: 36,
        paddingHorizontal: space.md,
    },
    label: { flexShrink: 1 },
    selected: {
        backgroundColor: colors.selectedFill,
        borderColor: colors.accentText,
    },
    target: { justifyContent: "center", maxWidth: 260 },
});
