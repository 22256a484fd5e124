import type { ReactNode } from "react";

import { words } from "../../words";
import { AuthScreen } from "./AuthScreen";
import { Mark } from "./Mark";
import { SignInForm } from "./SignInForm";

export function SignInScreen({
    canGoBack = false,
}: {
    canGoBack?: boolean;
}): ReactNode {
    return (
        <AuthScreen
            canGoBack={canGoBack}
            headline={words.auth.signInHeadline}
            hint={words.auth.signInHint}
            picture={<Mark />}
        >
            <SignInForm />
        </AuthScreen>
    );
}

export function OtherAccountScreen(): ReactNode {
    return <SignInScreen canGoBack />;
}
