import type { IconName } from "../../../components";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "../../../components";
import { feel } from "../../../lib/haptics";
import { size, space } from "../../../theme";
import { words } from "../../../words";

interface Props {
    canEdit: boolean;
    count: number;
    index: number;
    onBlackOut: () => void;
    onMove: (toIndex: number) => void;
    onRotate: () => void;
}

/** What can be done with the shown item. Nothing shifts as the user pages, so a repeated tap is safe. */
export function Tools({
    canEdit,
    count,
    index,
    onBlackOut,
    onMove,
    onRotate,
}: Props): ReactNode {
    const { blackOut, preview } = words.attachments;
    if (count === 1 && !canEdit) return <View style={styles.row} />;
    return (
        <View style={styles.row}>
            <Tool
                enabled={canEdit}
                icon="refresh"
                label={preview.rotate}
                onPress={onRotate}
            />
            <Tool
                enabled={canEdit}
                icon="eye-off-outline"
                label={blackOut.title}
                onPress={onBlackOut}
            />
            {count > 1 && (
                <>
                    <Tool
                        enabled={index > 0}
                        icon="arrow-back"
                        label={preview.earlier}
                        onPress={() => {
                            onMove(index - 1);
                        }}
                    />
                    <Tool
                        enabled={index < count - 1}
                        icon="arrow-forward"
                        label={preview.later}
                        onPress={() => {
                            onMove(index + 1);
                        }}
                    />
                </>
            )}
        </View>
    );
}

function Tool({
    enabled,
    icon,
    label,
    onPress,
}: {
    enabled: boolean;
    icon: IconName;
    label: string;
    onPress: () => void;
}): ReactNode {
    return (
        <Touchable
            disabled={!enabled}
            label={label}
            onPress={() => {
                feel("tap");
                onPress();
            }}
            style={styles.tool}
        >
            <Icon name={icon} size={20} />
            <Text centered color="textSoft" variant="caption">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        justifyContent: "center",
        minHeight: size.header,
        paddingHorizontal: space.xs,
        paddingTop: space.sm,
    },
    tool: {
        alignItems: "center",
        flex: 1,
        gap: 2,
        justifyContent: "center",
        maxWidth: 104,
    },
});
