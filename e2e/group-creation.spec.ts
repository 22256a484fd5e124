import { routes } from "@care-chat/protocol";

import { expect, expectAccessible, goOffline, goOnline, test } from "./support";
import { composer } from "./support/chat";
import { button, chatRow } from "./support/shell";

const tick = (page, name) => page.getByRole("checkbox", { name });
const groupName = (page) => page.getByRole("textbox", { name: "Group name" });

async function startGroup(page) {
    await button(page, "New chat").click();
    await button(page, /^New group/).click();
}

test("Acceptance check 4: a new group appears in every member's chat list", async ({
    createStaff,
    openApp,
}) => {
    const staff = await createStaff([
        "Anna",
        "Frédéric Roy",
        "Greta Müller",
        "Łukasz Nowak",
        "Olivia",
    ]);
    const [annas, ...members] = await Promise.all(
        staff.slice(0, 4).map((person) => openApp(person)),
    );

    await startGroup(annas);
    for (const [query, name] of [
        ["fre", /Frédéric/],
        ["muller", /Müller/],
        ["lukasz", /Łukasz/],
    ]) {
        await annas.getByRole("searchbox").fill(query);
        await expect(annas.getByRole("checkbox")).toHaveText([name]);
        await tick(annas, name).click();
    }
    await annas.getByRole("searchbox").clear();
    await expect(annas.getByRole("checkbox", { checked: true })).toHaveCount(3);
    await expectAccessible(annas);

    await button(annas, "Next").click();
    await groupName(annas).fill("   ");
    await button(annas, "Create group").click();
    await expect(groupName(annas)).toHaveAttribute("aria-invalid", "true");
    await expectAccessible(annas);
    await groupName(annas).fill("Ward 3 Night");
    await button(annas, "Back").click();
    await expect(annas.getByText("3 selected")).toBeVisible();
    await button(annas, "Next").click();
    await button(annas, "Create group").click();

    await expect(
        button(annas, "Chat info: Ward 3 Night, 4 members"),
    ).toBeVisible();
    for (const page of members)
        await expect(chatRow(page, "Ward 3 Night")).toBeVisible();
    expect((await staff[4].call(routes.listConversations)).items).toEqual([]);
});

test("a role is picked in two taps, and the limits are explained where they bite", async ({
    createStaff,
    openApp,
}) => {
    const crew = (length, jobRole) =>
        Array.from({ length }, (_, index) => ({
            displayName: `Colleague ${length}-${index}`,
            jobRole,
        }));
    const [anna, sam, namesake] = await createStaff([
        "Anna",
        "Sam Hill",
        "Sam Hill",
        ...crew(254, "Night nurse"),
        ...crew(10, "Cook"),
    ]);
    const page = await openApp(anna);
    await startGroup(page);

    await page.getByRole("searchbox").fill("sam");
    await tick(page, sam.email).click();
    await button(page, "Next").click();
    await expect(page.getByRole("alert")).toContainText("at least 2");

    await page.getByRole("searchbox").clear();
    await button(page, "Select all").click();
    await expect(page.getByRole("alert")).toContainText(
        "room for 254 more, and this would add 265",
    );
    await tick(page, "Night nurse · 254").click();
    await button(page, "Select all").click();
    await expect(page.getByText("255 selected")).toBeVisible();

    await tick(page, "Night nurse · 254").click();
    await page.getByRole("searchbox").fill("sam");
    await tick(page, namesake.email).click();
    await expect(page.getByRole("alert")).toContainText("at most 256 people");
    await expect(tick(page, namesake.email)).not.toBeChecked();

    await button(page, "Next").click();
    await groupName(page).fill("Nights");
    await button(page, "Create group").click();
    await button(page, "Chat info: Nights, 256 members").click();
    await button(page, /^Search members/).click();
    await page.getByRole("searchbox").fill("HILL");
    await expect(button(page, /Nurse/)).toHaveText([/Sam Hill/]);
    await expectAccessible(page);
});

test("an outage keeps the form, and three taps with a lost reply make one group", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben", "Clara"]);
    const page = await openApp(anna);
    await startGroup(page);
    await button(page, "Select all").click();
    await button(page, "Next").click();
    await groupName(page).fill("Ward 3");

    await goOffline(page);
    await button(page, "Create group").click();
    await expect(page.getByText("You are offline")).toBeVisible();
    await goOnline(page);
    await expect(page.getByText("You are offline")).toBeHidden();

    let loseReply;
    const tapped = new Promise((resolve) => (loseReply = resolve));
    await page.route("**/conversations", async (route) => {
        if (route.request().method() !== "POST") return route.fallback();
        await route.fetch();
        await tapped;
        await route.abort();
    });
    await button(page, "Create group").click({ clickCount: 3 });
    const lost = page.waitForEvent("requestfailed");
    loseReply();
    await lost;
    await page.unrouteAll();
    await expect(page.getByRole("alert")).toBeVisible();

    await button(page, "Create group").click();
    await expect(composer(page)).toBeVisible();
    expect((await ben.call(routes.listConversations)).items).toMatchObject([
        { memberCount: 3, name: "Ward 3" },
    ]);
});
