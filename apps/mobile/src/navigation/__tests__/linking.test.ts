import { routes as apiRoutes } from "@care-chat/protocol";

import { linkingFor } from "../linking";
import { signedInRoutes, signedOutRoutes } from "../routes";

const { config, getStateFromPath } = linkingFor(signedInRoutes, "ChatList");

test("an address opens its screen above the ones that Back leads to", () => {
    const params = { conversationId: "abc" };
    expect(getStateFromPath("/chats/abc/info", config).routes).toMatchObject([
        { name: "ChatList" },
        { name: "Chat", params },
        { name: "ChatInfo", params },
    ]);
    expect(
        getStateFromPath("/chats/abc?seq=7", config).routes[1].params,
    ).toEqual({ ...params, seq: 7 });
    expect(
        getStateFromPath("set-password#token=t", config).routes[1].name,
    ).toBe("SetPassword");
});

test("the link with which iOS hands over a share opens no screen", () => {
    expect(
        getStateFromPath("dataUrl=carechatShareKey#media", config),
    ).toBeUndefined();
});

test("no screen's address lies where the API answers", () => {
    const apiSections = Object.values(apiRoutes).map(
        ({ path }) => path.split("/")[1],
    );
    for (const { path } of Object.values({
        ...signedInRoutes,
        ...signedOutRoutes,
    }))
        expect(apiSections).not.toContain(path.split("/")[0]);
});
