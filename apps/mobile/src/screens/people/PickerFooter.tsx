import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Button, Chip, Notice, Text } from "../../components";
import { space } from "../../theme";
import { words } from "../../words";
import { ChipStrip } from "./ChipStrip";

interface Props {
    /** Stands where the chips will be. */
    hint: string;
    onNext: () => void;
    onUnpick: (id: string) => void;
    picked: readonly User[];
    refusal: string | undefined;
}

/** The chips sit below the list, so that the first pick moves no row. The latest comes first, and so is in view. */
export function PickerFooter({
    hint,
    onNext,
    onUnpick,
    picked,
    refusal,
}: Props): ReactNode {
    return (
        <>
            {refusal !== undefined && <Notice text={refusal} tone="warning" />}
            <View style={styles.line}>
                <View style={styles.chips}>
                    {picked.length === 0 ? (
                        <Text variant="secondary">{hint}</Text>
                    ) : (
                        <ChipStrip
                            items={[...picked].reverse()}
                            keyOf={({ id }) => id}
                            renderChip={({ displayName, id }) => (
                                <Chip
                                    label={displayName}
                                    onPress={() => {
                                        onUnpick(id);
                                    }}
                                    removable
                                />
                            )}
                        />
                    )}
                </View>
                <Button
                    disabled={picked.length === 0}
                    label={words.groups.picker.next}
                    onPress={onNext}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chips: { flex: 1 },
    line: { alignItems: "center", flexDirection: "row", gap: space.md },
});
