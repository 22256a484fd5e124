import type { Member } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Row, Tag } from "../../components";
import { space } from "../../theme";
import { words } from "../../words";
import { usePersonContent } from "../people/usePersonContent";

interface Props {
    member: Member;
    onPress: (() => void) | undefined;
}

export function MemberRow({ member, onPress }: Props): ReactNode {
    const content = usePersonContent(member.userId, member);
    return (
        <Row
            {...content}
            onPress={onPress}
            trailing={
                <View style={styles.tags}>
                    {member.role === "owner" && (
                        <Tag color="owner" label={words.groups.people.owner} />
                    )}
                    {content.trailing}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    tags: { alignItems: "flex-end", gap: space.xs },
});
