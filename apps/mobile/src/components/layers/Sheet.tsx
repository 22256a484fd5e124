import type { ReactNode } from "react";

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, motion, radius, size, space } from "../../theme";
import { words } from "../../words";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Backdrop } from "./Backdrop";
import { Layer } from "./Layer";

interface Props {
    children: ReactNode;
    /** The user closed the sheet; set `open` to false. */
    onClose: () => void;
    open: boolean;
    /** Takes most of the window and leaves scrolling to a list of your own. */
    tall?: boolean;
    title: string;
}

const animation = {
    duration: motion.openMs,
    easing: Easing.bezier(0.2, 0, 0, 1),
};
const tallHeight = ["88%"];

/** Each opening mounts a new sheet, so none is ever dismissed twice. */
export function Sheet({ open, ...props }: Props): ReactNode {
    return open && <OpenSheet {...props} />;
}

function OpenSheet({
    children,
    onClose,
    tall = false,
    title,
}: Omit<Props, "open">): ReactNode {
    const sheet = useRef<BottomSheet>(null);
    const settled = useRef(false);
    const insets = useSafeAreaInsets();
    const padding = { paddingBottom: insets.bottom + space.gutter };

    // The library ignores `close` until it has measured itself.
    function slideOut(): void {
        if (settled.current) sheet.current?.close({ duration: motion.closeMs });
        else onClose();
    }

    const content = (
        <>
            <View style={styles.heading}>
                <Text
                    numberOfLines={2}
                    role="heading"
                    style={styles.fill}
                    variant="title"
                >
                    {title}
                </Text>
                <IconButton
                    icon="close"
                    label={words.common.close}
                    onPress={slideOut}
                />
            </View>
            {children}
        </>
    );
    return (
        <Layer label={title} onClose={slideOut}>
            <Backdrop onPress={slideOut} />
            <View style={styles.column}>
                <BottomSheet
                    accessibilityLabel={null}
                    accessibilityRole="none"
                    accessible={false}
                    animationConfigs={animation}
                    backgroundComponent={null}
                    enableContentPanningGesture={!tall}
                    enableDynamicSizing={!tall}
                    enablePanDownToClose
                    handleComponent={Handle}
                    onChange={() => {
                        settled.current = true;
                    }}
                    onClose={onClose}
                    ref={sheet}
                    style={styles.panel}
                    topInset={insets.top + space.xl}
                    {...(tall && { snapPoints: tallHeight })}
                >
                    {tall ? (
                        <View style={[styles.fill, styles.content, padding]}>
                            {content}
                        </View>
                    ) : (
                        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                            <View style={[styles.content, padding]}>
                                {content}
                            </View>
                        </BottomSheetScrollView>
                    )}
                </BottomSheet>
            </View>
        </Layer>
    );
}

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactNode {
    return (
        <View style={styles.handle}>
            <View style={styles.grip} />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {
        alignSelf: "center",
        flex: 1,
        maxWidth: size.sheet,
        pointerEvents: "box-none",
        width: "100%",
    },
    content: { gap: space.sm, paddingHorizontal: space.gutter },
    fill: { flex: 1 },
    grip: {
        backgroundColor: colors.control,
        borderRadius: radius.round,
        height: 4,
        width: 36,
    },
    handle: { alignItems: "center", paddingBottom: space.xs, paddingTop: 10 },
    heading: { alignItems: "center", flexDirection: "row", marginRight: -10 },
    panel: {
        backgroundColor: colors.menu,
        borderTopLeftRadius: radius.menu,
        borderTopRightRadius: radius.menu,
    },
});
