import type { ReactNode } from "react";

import { useStore } from "@nanostores/react";
import { useState } from "react";

import { device } from "../../lib/device";
import { ProfilePicker } from "./ProfilePicker";
import { SignInScreen } from "./SignInScreen";

export function WelcomeScreen(): ReactNode {
    const profiles = useStore(device.$profiles);
    // A first sign-in saves its profile a moment before it ends, which must not swap the form away.
    const [hadProfiles] = useState(profiles.length > 0);
    return hadProfiles && profiles.length > 0 ? (
        <ProfilePicker profiles={profiles} />
    ) : (
        <SignInScreen />
    );
}
