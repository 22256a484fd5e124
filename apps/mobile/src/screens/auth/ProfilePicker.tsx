import type { SavedProfile } from "@care-chat/core";
import type { ReactNode } from "react";

import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, confirm, Text, toast, Touchable } from "../../components";
import { device } from "../../lib/device";
import { feel } from "../../lib/haptics";
import { goTo } from "../../navigation/actions";
import { colors, radius, size, space } from "../../theme";
import { words } from "../../words";
import { AuthScreen } from "./AuthScreen";
import { ProfileAvatar } from "./ProfileAvatar";

const fewProfiles = 4;
const leastCardWidth = 160;
const halfGap = space.md / 2;

export function ProfilePicker({
    profiles,
}: {
    profiles: readonly SavedProfile[];
}): ReactNode {
    const { fontScale, width } = useWindowDimensions();
    const isWide = profiles.length > fewProfiles;
    const room = Math.min(width, isWide ? size.content : size.dialog);
    const columns = Math.min(
        profiles.length,
        Math.floor(room / (leastCardWidth * fontScale)) || 1,
    );
    return (
        <AuthScreen
            headline={words.auth.pickerHeadline}
            hint={words.auth.pickerHint}
            wide={isWide}
        >
            <View style={styles.grid}>
                {profiles.map((profile) => (
                    <View
                        key={profile.userId}
                        style={{ padding: halfGap, width: `${100 / columns}%` }}
                    >
                        <Touchable
                            onLongPress={() => void offerRemoval(profile)}
                            onPress={() => {
                                goTo("Password", { userId: profile.userId });
                            }}
                            style={styles.card}
                        >
                            <ProfileAvatar profile={profile} />
                            <View style={styles.names}>
                                <Text centered variant="strong">
                                    {profile.displayName}
                                </Text>
                                <Text
                                    centered
                                    numberOfLines={2}
                                    variant="secondary"
                                >
                                    {profile.orgName}
                                </Text>
                            </View>
                        </Touchable>
                    </View>
                ))}
            </View>
            <Button
                icon="person-add-outline"
                label={words.auth.otherAccount}
                onPress={() => {
                    goTo("OtherAccount");
                }}
                variant="secondary"
            />
        </AuthScreen>
    );
}

async function offerRemoval({
    displayName,
    userId,
}: SavedProfile): Promise<void> {
    feel("pick");
    const unsent = await device.countUnsent(userId);
    const agreed = await confirm({
        confirmLabel: words.auth.removeProfile,
        destructive: true,
        message:
            unsent > 0
                ? words.auth.removeProfileUnsent(unsent)
                : words.auth.removeProfileMessage,
        title: displayName,
    });
    if (!agreed) return;
    const result = await device.removeProfile(userId);
    if (!result.ok) toast(result.failure.message, "warning");
}

const styles = StyleSheet.create({
    card: {
        alignItems: "center",
        backgroundColor: colors.fillStrong,
        borderColor: colors.outline,
        borderRadius: radius.card,
        borderWidth: 1,
        flexGrow: 1,
        gap: space.md,
        paddingHorizontal: space.sm,
        paddingVertical: space.lg,
    },
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -halfGap },
    names: { alignSelf: "stretch", gap: 2 },
});
