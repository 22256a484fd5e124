import type { ReactNode } from "react";

import { useClient, useMe } from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Button, Notice, PersonAvatar } from "../../components";
import { pickAvatarPhoto } from "../../lib/attachments";
import { files } from "../../lib/platform/files";
import { useCommand } from "../../lib/useCommand";
import { space } from "../../theme";
import { words } from "../../words";
import { portraitSize } from "../people/Portrait";

const say = words.settings.profile;

export function ProfilePhoto(): ReactNode {
    const { account } = useClient();
    const { avatarKey, id } = useMe();
    const { busy, failure, run } = useCommand();

    async function change(): Promise<void> {
        const uri = await pickAvatarPhoto();
        if (uri !== null)
            run(() =>
                account.setAvatar(uri).finally(() => void files.discard(uri)),
            );
    }

    return (
        <>
            <View style={styles.photo}>
                <PersonAvatar size={portraitSize} userId={id} />
                <View style={styles.buttons}>
                    <Button
                        busy={busy}
                        icon="image-outline"
                        label={avatarKey ? say.changePhoto : say.addPhoto}
                        onPress={() => void change()}
                        variant="secondary"
                    />
                    {avatarKey !== null && (
                        <Button
                            disabled={busy}
                            label={say.removePhoto}
                            onPress={() => {
                                run(() => account.update({ avatarKey: null }));
                            }}
                            variant="quiet"
                        />
                    )}
                </View>
            </View>
            {failure && <Notice text={failure.message} tone="warning" />}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flex: 1 },
    photo: { alignItems: "center", flexDirection: "row", gap: space.lg },
});
