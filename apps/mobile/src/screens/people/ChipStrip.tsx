import type { ReactElement, ReactNode } from "react";

import { FlatList, StyleSheet } from "react-native";

import { space } from "../../theme";

interface Props<Item> {
    items: readonly Item[];
    keyOf: (item: Item) => string;
    renderChip: (item: Item) => ReactElement;
}

/** One sideways line of chips, however many there are. */
export function ChipStrip<Item>({
    items,
    keyOf,
    renderChip,
}: Props<Item>): ReactNode {
    return (
        <FlatList
            contentContainerStyle={styles.chips}
            data={items}
            horizontal
            keyboardShouldPersistTaps="handled"
            keyExtractor={keyOf}
            renderItem={({ item }) => renderChip(item)}
            windowSize={5}
        />
    );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
