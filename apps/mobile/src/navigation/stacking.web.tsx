// The navigator takes a covered screen out of the layout. A list there then measures each row as
// empty and draws ever more, until React gives up. So screens stay laid out, and are hidden here.
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

export const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    presentation: "transparentModal",
};

export function screenLayout({
    children,
}: {
    children: ReactElement;
}): ReactElement {
    return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}

function HiddenWhenCovered({
    children,
}: {
    children: ReactElement;
}): ReactElement {
    return (
        <View style={[styles.screen, !useIsFocused() && styles.covered]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    covered: { visibility: "hidden" } as ViewStyle,
    screen: { flex: 1 },
});
