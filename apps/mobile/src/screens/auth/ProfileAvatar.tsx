import type { SavedProfile } from "@care-chat/core";
import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Avatar } from "../../components";
import { keptAvatarUri } from "../../lib/platform/files";
import { colors, radius } from "../../theme";

export function ProfileAvatar({
    profile: { avatarLocalPath, displayName, userId },
}: {
    profile: SavedProfile;
}): ReactNode {
    return (
        <View style={styles.ring}>
            <Avatar
                id={userId}
                name={displayName}
                photoUri={avatarLocalPath && keptAvatarUri(avatarLocalPath)}
                size={56}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        borderColor: colors.accentDeep,
        borderRadius: radius.round,
        borderWidth: 2,
        padding: 2,
        width: 64,
    },
});
