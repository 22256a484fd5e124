import type { PendingItem } from "@care-chat/core/attachments";
import type { ReactNode } from "react";

import { limits } from "@care-chat/protocol";

import { useEffect, useRef } from "react";
import {
    ActivityIndicator,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from "react-native";

import { Icon, Text, toast, Touchable } from "../../../components";
import { colors, opacity, radius, size, space } from "../../../theme";
import { words } from "../../../words";
import { fileIcon, fileType } from "../describe";
import { Picture } from "../Picture";

interface Props {
    index: number;
    items: readonly PendingItem[];
    onAdd: () => void;
    onRemove: (id: number) => void;
    onShow: (item: PendingItem) => void;
}

const tileSide = 72;
/** How far the cross's target reaches past the tile, which keeps it off the tile's middle. */
const overhang = 16;
const pitch = tileSide + overhang;

export function Strip({
    index,
    items,
    onAdd,
    onRemove,
    onShow,
}: Props): ReactNode {
    const scroller = useRef<ScrollView>(null);
    const { width } = useWindowDimensions();
    useEffect(() => {
        scroller.current?.scrollTo({ x: (index + 1) * pitch - width / 2 });
    }, [index, width]);
    const isFull = items.length === limits.attachmentsPerMessage;
    return (
        <View style={styles.strip}>
            <ScrollView
                contentContainerStyle={styles.tiles}
                horizontal
                keyboardShouldPersistTaps="handled"
                ref={scroller}
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
            >
                {items.map((item, place) => (
                    <Thumbnail
                        isShown={place === index}
                        item={item}
                        key={item.id}
                        onRemove={onRemove}
                        onShow={onShow}
                        position={words.attachments.position(
                            place + 1,
                            items.length,
                        )}
                    />
                ))}
            </ScrollView>
            <Touchable
                label={words.attachments.preview.add}
                onPress={() => {
                    if (isFull) toast(words.attachments.tooMany);
                    else onAdd();
                }}
                style={[styles.tile, styles.add, isFull && styles.dim]}
            >
                <Icon name="add" size={28} />
            </Touchable>
        </View>
    );
}

function Thumbnail({
    isShown,
    item,
    onRemove,
    onShow,
    position,
}: Pick<Props, "onRemove" | "onShow"> & {
    isShown: boolean;
    item: PendingItem;
    position: string;
}): ReactNode {
    const { preview } = words.attachments;
    const { failure, file, isPreparing } = item;
    const { fileName } = file ?? item.picked;
    const note = isPreparing ? preview.preparing : failure?.message;
    return (
        <View style={styles.slot}>
            <Touchable
                aria-current={isShown}
                label={preview.show(fileName, position, note)}
                onPress={() => {
                    onShow(item);
                }}
                style={[
                    styles.tile,
                    failure && styles.flagged,
                    isShown && styles.shown,
                ]}
            >
                {file?.kind === "image" && (
                    <Picture fit="cover" uri={file.uri} />
                )}
                {isPreparing && (
                    <ActivityIndicator aria-hidden color={colors.textSoft} />
                )}
                {!isPreparing && file?.kind !== "image" && (
                    <>
                        <Icon
                            color={failure ? "warningText" : "textSoft"}
                            name={failure ? "warning" : fileIcon(fileName)}
                        />
                        <Text
                            color={failure ? "warningText" : "textSoft"}
                            numberOfLines={1}
                            variant="caption"
                        >
                            {fileType(fileName)}
                        </Text>
                    </>
                )}
            </Touchable>
            <Touchable
                label={words.common.remove(fileName)}
                onPress={() => {
                    onRemove(item.id);
                }}
                style={styles.remove}
            >
                <View style={styles.cross}>
                    <Icon color="text" name="close" size={16} />
                </View>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    add: {
        backgroundColor: colors.transparent,
        borderColor: colors.control,
        borderStyle: "dashed",
        borderWidth: 1,
        marginTop: overhang,
        width: size.header,
    },
    cross: {
        alignItems: "center",
        backgroundColor: colors.info,
        borderColor: colors.black,
        borderRadius: radius.round,
        borderWidth: 2,
        height: 28,
        justifyContent: "center",
        width: 28,
    },
    dim: { opacity: opacity.disabled },
    flagged: { backgroundColor: colors.warning },
    remove: {
        alignItems: "flex-end",
        padding: 6,
        position: "absolute",
        right: 0,
        top: 0,
    },
    scroller: { flexGrow: 0 },
    shown: { borderColor: colors.accentText },
    slot: { paddingRight: overhang, paddingTop: overhang },
    strip: {
        flexDirection: "row",
        gap: space.xs,
        justifyContent: "center",
        paddingBottom: space.md,
        paddingRight: space.gutter,
    },
    tile: {
        alignItems: "center",
        backgroundColor: colors.field,
        borderColor: colors.border,
        borderRadius: radius.bubble,
        borderWidth: 2,
        gap: 2,
        height: tileSide,
        justifyContent: "center",
        overflow: "hidden",
        width: tileSide,
    },
    tiles: { paddingLeft: space.gutter },
});
