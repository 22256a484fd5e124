import type { Mentioning } from "./useMentioning";
import type { ReactNode } from "react";

import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PersonAvatar, Text, Touchable } from "../../../components";
import { colors, radius, size, space } from "../../../theme";
import { words } from "../../../words";

/** Half a row shows that there are more. */
const visibleRows = 3.5;

export function MentionPicker({
    activeIndex,
    candidates,
    pick,
}: Mentioning): ReactNode {
    const scroller = useRef<ScrollView>(null);
    useEffect(() => {
        scroller.current?.scrollTo({
            animated: false,
            y: Math.max(0, activeIndex - 1) * size.target,
        });
    }, [activeIndex]);

    if (candidates.length === 0) return null;
    return (
        <ScrollView
            aria-label={words.chat.composer.mentionPicker}
            keyboardShouldPersistTaps="always"
            ref={scroller}
            role="menu"
            style={styles.picker}
        >
            {candidates.map((member, index) => (
                <Touchable
                    key={member.userId}
                    onPress={() => {
                        pick(member);
                    }}
                    role="menuitem"
                    style={[styles.row, index === activeIndex && styles.active]}
                >
                    <PersonAvatar size={32} userId={member.userId} />
                    <View style={styles.words}>
                        <Text numberOfLines={1} variant="secondaryStrong">
                            {member.displayName}
                        </Text>
                        <Text numberOfLines={1} variant="caption">
                            {member.jobRole}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    active: { backgroundColor: colors.fillStrong },
    picker: {
        backgroundColor: colors.menu,
        borderColor: colors.borderStrong,
        borderRadius: radius.menu,
        borderWidth: 1,
        marginBottom: space.sm,
        marginHorizontal: 2,
        maxHeight: visibleRows * size.target,
    },
    row: {
        alignItems: "center",
        flexDirection: "row",
        gap: 10,
        paddingHorizontal: space.sm,
    },
    words: { flex: 1 },
});
