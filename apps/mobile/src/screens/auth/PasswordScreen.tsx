import type { ScreenProps } from "../../navigation/types";
import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";

import { device } from "../../lib/device";
import { AuthScreen } from "./AuthScreen";
import { ProfileAvatar } from "./ProfileAvatar";
import { SignInForm } from "./SignInForm";
import { OtherAccountScreen } from "./SignInScreen";

export function PasswordScreen({ route }: ScreenProps<"Password">): ReactNode {
    const { userId } = route.params;
    const profile = useStore(device.$profiles).find(
        (saved) => saved.userId === userId,
    );
    const session = useStore(device.$session);
    if (!profile) return <OtherAccountScreen />;
    const expired =
        session.status === "signedOut" ? session.expired : undefined;
    return (
        <AuthScreen
            canGoBack
            headline={profile.displayName}
            hint={profile.email}
            label={profile.orgName}
            picture={<ProfileAvatar profile={profile} />}
        >
            <SignInForm
                key={userId}
                reason={
                    expired?.userId === userId
                        ? expired.failure.message
                        : undefined
                }
                savedEmail={profile.email}
            />
        </AuthScreen>
    );
}
