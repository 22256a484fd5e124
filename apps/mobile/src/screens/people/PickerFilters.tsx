import type { RoleFilter } from "@care-chat/core/roster";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Chip, Text, Touchable } from "../../components";
import { feel } from "../../lib/haptics";
import { space } from "../../theme";
import { words } from "../../words";
import { ChipStrip } from "./ChipStrip";

interface Props {
    allPicked: boolean;
    matchCount: number;
    onToggleAll: () => void;
    onToggleRole: (key: string) => void;
    roleKeys: readonly string[];
    roles: readonly RoleFilter[];
}

const say = words.groups.picker;

export function PickerFilters({
    allPicked,
    matchCount,
    onToggleAll,
    onToggleRole,
    roleKeys,
    roles,
}: Props): ReactNode {
    return (
        <View>
            <ChipStrip
                items={roles}
                keyOf={({ key }) => key}
                renderChip={({ count, key, label }) => (
                    <Chip
                        label={say.role(label, count)}
                        onPress={() => {
                            feel("pick");
                            onToggleRole(key);
                        }}
                        selected={roleKeys.includes(key)}
                    />
                )}
            />
            {matchCount > 0 && (
                <View style={styles.line}>
                    <Text aria-live="polite" variant="label">
                        {words.groups.people.count(matchCount)}
                    </Text>
                    <Touchable
                        onPress={() => {
                            feel("pick");
                            onToggleAll();
                        }}
                        style={styles.all}
                    >
                        <Text color="accentText" variant="secondaryStrong">
                            {allPicked ? say.deselectAll : say.selectAll}
                        </Text>
                    </Touchable>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    all: { justifyContent: "center", paddingHorizontal: space.sm },
    line: {
        alignItems: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
    },
});
