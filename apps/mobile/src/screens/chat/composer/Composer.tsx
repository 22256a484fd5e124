import type { Composing } from "./useComposing";
import type { ReactNode } from "react";

import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "../../../components";
import { colors, size, space } from "../../../theme";
import { words } from "../../../words";
import { DraftComposer } from "./DraftComposer";
import { EditComposer } from "./EditComposer";

interface Props {
    composing: Composing;
    conversationId: string;
    isGroup: boolean;
    isReadOnly: boolean;
    onSent: () => void;
}

export const Composer = memo(function Composer({
    composing: { edited, focusCount, returnToDraft },
    isReadOnly,
    ...props
}: Props): ReactNode {
    if (isReadOnly)
        return (
            <Notice
                banner
                icon="lock-closed-outline"
                text={words.errors.read_only}
            />
        );
    return (
        <View style={styles.bar}>
            {edited && (
                <View style={styles.column}>
                    <EditComposer
                        isGroup={props.isGroup}
                        key={edited.id}
                        message={edited}
                        onDone={returnToDraft}
                    />
                </View>
            )}
            {/* It stays mounted, with whatever is being recorded or attached. */}
            <View style={[styles.column, edited && styles.hidden]}>
                <DraftComposer focusCount={focusCount} {...props} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.bar,
        borderTopColor: colors.border,
        borderTopWidth: 1,
        paddingHorizontal: 6,
        paddingVertical: space.sm,
    },
    column: { alignSelf: "center", maxWidth: size.content, width: "100%" },
    hidden: { display: "none" },
});
