import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

export const screenOptions: NativeStackNavigationOptions = {
    // Otherwise iOS 26 goes back on any drag to the right, such as one along a voice message.
    fullScreenGestureEnabled: false,
    headerShown: false,
};

export function screenLayout({
    children,
}: {
    children: ReactElement;
}): ReactElement {
    return children;
}
