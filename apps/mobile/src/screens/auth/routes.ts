import type { Routes } from "../../navigation/types";

import { SignInScreen } from "./SignInScreen";

export interface AuthParams {
    SignIn: undefined;
}

export const authRoutes: Routes<AuthParams> = {
    SignIn: { path: "sign-in", screen: SignInScreen },
};
