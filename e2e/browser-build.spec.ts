import { expect, expectAccessible, goOffline, goOnline, test } from "./support";

test("the served build loads its fonts and keeps its live connection under the content security policy", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await ben.openDirect(anna);
    await ben.send(chat, "Before the outage");
    const page = await openApp(anna);
    await expect(page.getByText("Before the outage")).toBeVisible();
    await expectAccessible(page);
    await expect
        .poll(() =>
            page.evaluate(() => [...document.fonts].map((font) => font.status)),
        )
        .toContain("loaded");

    await goOffline(page);
    await ben.send(chat, "During the outage");
    await expect(
        page.getByText("Offline – messages will send when connected"),
    ).toBeVisible();
    await expect(page.getByText("During the outage")).toBeHidden();
    await goOnline(page);
    await expect(page.getByText("During the outage")).toBeVisible();
});
