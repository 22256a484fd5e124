import type { RouteName, RouteParams, RouteTable } from "./types";
import type { InitialState, NavigationState } from "@react-navigation/native";
import type { ComponentType, ReactElement, ReactNode } from "react";

import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { Layers } from "../components";
import { colors } from "../theme";
import { navigationRef } from "./actions";
import { linkingFor } from "./linking";
import { screenLayout, screenOptions } from "./stacking";

const Stack = createNativeStackNavigator<RouteParams>();

const theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.page },
};

interface Props {
    home: RouteName;
    /** Takes the place of the address that the app was opened at. */
    initialState: InitialState | undefined;
    layout?: (props: {
        children: ReactNode;
        state: NavigationState;
    }) => ReactElement;
    onReady?: () => void;
    routes: RouteTable;
}

export function Navigator({
    home,
    initialState,
    layout,
    onReady,
    routes,
}: Props): ReactNode {
    const [linking] = useState(() => linkingFor(routes, home));
    return (
        <NavigationContainer
            // A chat's name in the tab's title would stay in the browser's history.
            documentTitle={{ enabled: false }}
            linking={linking}
            ref={navigationRef}
            theme={theme}
            {...(initialState && { initialState })}
            {...(onReady && { onReady })}
        >
            <Layers>
                <Stack.Navigator
                    initialRouteName={home}
                    screenLayout={screenLayout}
                    screenOptions={screenOptions}
                    {...(layout && { layout })}
                >
                    {Object.entries(routes).map(([name, { screen }]) => (
                        <Stack.Screen
                            component={screen as ComponentType}
                            key={name}
                            name={name as RouteName}
                        />
                    ))}
                </Stack.Navigator>
            </Layers>
        </NavigationContainer>
    );
}
