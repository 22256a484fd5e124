import type { Routes } from "../../navigation/types";

import { PasswordScreen } from "./PasswordScreen";
import { SetPasswordScreen } from "./SetPasswordScreen";
import { OtherAccountScreen } from "./SignInScreen";
import { WelcomeScreen } from "./WelcomeScreen";

interface SignInParams {
    OtherAccount: undefined;
    Password: { userId: string };
    Welcome: undefined;
}

interface PasswordLinkParams {
    SetPassword: undefined;
}

export type AuthParams = PasswordLinkParams & SignInParams;

export const signInRoutes: Routes<SignInParams> = {
    OtherAccount: { path: "sign-in", screen: OtherAccountScreen },
    Password: { path: "sign-in/:userId", screen: PasswordScreen },
    Welcome: { path: "", screen: WelcomeScreen },
};

/** A link from an e-mail works whoever is signed in. */
export const passwordLinkRoutes: Routes<PasswordLinkParams> = {
    SetPassword: { path: "set-password", screen: SetPasswordScreen },
};
