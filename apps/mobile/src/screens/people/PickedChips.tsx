import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Chip } from "../../components";
import { space } from "../../theme";

interface Props {
    onChange: (pickedIds: string[]) => void;
    picked: readonly User[];
}

/** Everyone who was picked, for a last look. */
export function PickedChips({ onChange, picked }: Props): ReactNode {
    return (
        <View style={styles.chips}>
            {picked.map((person) => (
                <Chip
                    key={person.id}
                    label={person.displayName}
                    onPress={() => {
                        onChange(
                            picked
                                .filter((other) => other !== person)
                                .map(({ id }) => id),
                        );
                    }}
                    removable
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { columnGap: space.sm, flexDirection: "row", flexWrap: "wrap" },
});
