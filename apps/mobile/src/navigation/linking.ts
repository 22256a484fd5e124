import type { RouteName, RouteParams, RouteTable } from "./types";
import type { LinkingOptions } from "@react-navigation/native";

import { getStateFromPath } from "@react-navigation/native";

import { conversationIdOf } from "./actions";

/** Maps addresses to screens, and rebuilds the way back from a screen that is opened directly. */
export function linkingFor(
    routes: RouteTable,
    home: RouteName,
): LinkingOptions<RouteParams> {
    const screens = Object.fromEntries(
        Object.entries(routes).map(([name, { parse = {}, path }]) => [
            name,
            { parse, path },
        ]),
    );
    return {
        config: { screens },
        // Without an action, the navigator takes on the whole rebuilt stack.
        getActionFromState: () => undefined,
        getStateFromPath(address, config) {
            const [path = ""] = address.split("#");
            const target = getStateFromPath(path, config)?.routes[0];
            if (!target) return undefined;
            const conversationId = conversationIdOf(target);
            const stack = [target];
            for (let name = target.name as RouteName; name !== home;) {
                name = routes[name]?.parent ?? home;
                const inChat = routes[name]?.path.includes(":conversationId");
                stack.unshift({
                    name,
                    ...(inChat && { params: { conversationId } }),
                });
            }
            return { routes: stack };
        },
        prefixes: ["carechat://"],
    };
}
