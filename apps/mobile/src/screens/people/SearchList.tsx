import type { LegendListRef } from "@legendapp/list/react-native";
import type { ComponentProps, ReactElement, ReactNode } from "react";

import { LegendList } from "@legendapp/list/react-native";
import { useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { SearchField } from "../../components";
import { space } from "../../theme";
import { Unloaded } from "./Unloaded";

interface Props<Item> {
    /** Shown when `source` has loaded and there are no items. */
    empty: ReactElement;
    /** Whatever `renderItem` reads besides its item. */
    extraData?: unknown;
    /** Scrolls away with the rows. */
    header?: ReactElement;
    items: readonly Item[];
    keyOf: (item: Item) => string;
    renderItem: (item: Item) => ReactNode;
    search: ComponentProps<typeof SearchField>;
    source: ComponentProps<typeof Unloaded>["source"];
}

const rowHeight = 68;

/** A search field over a list that draws only the rows in view. */
export function SearchList<Item>({
    empty,
    extraData,
    header,
    items,
    keyOf,
    renderItem,
    search,
    source,
}: Props<Item>): ReactNode {
    const list = useRef<LegendListRef>(null);
    useEffect(() => {
        void list.current?.scrollToOffset({ animated: false, offset: 0 });
    }, [search.value]);

    if (source.data === undefined)
        return (
            <View style={styles.search}>
                <Unloaded source={source} />
            </View>
        );
    return (
        <>
            <View style={styles.search}>
                <SearchField {...search} />
            </View>
            <LegendList
                contentContainerStyle={styles.content}
                data={items}
                estimatedItemSize={rowHeight}
                extraData={extraData}
                keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
                keyboardShouldPersistTaps="handled"
                keyExtractor={keyOf}
                ListEmptyComponent={empty}
                ListHeaderComponent={header}
                maintainVisibleContentPosition={false}
                recycleItems={false}
                ref={list}
                renderItem={({ item }) => (
                    <View style={styles.row}>{renderItem(item)}</View>
                )}
                style={styles.list}
            />
        </>
    );
}

const styles = StyleSheet.create({
    // In a browser the list takes this as plain CSS, which has no paddingHorizontal.
    content: {
        paddingBottom: space.sm,
        paddingLeft: space.gutter,
        paddingRight: space.gutter,
    },
    list: { flex: 1 },
    row: { paddingBottom: space.sm },
    search: {
        paddingBottom: space.sm,
        paddingHorizontal: space.gutter,
        paddingTop: space.gutter,
    },
});
