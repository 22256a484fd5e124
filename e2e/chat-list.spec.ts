import { routes } from "@care-chat/protocol";

import {
    expect,
    expectAccessible,
    goOffline,
    goOnline,
    openChat,
    test,
} from "./support";
import { message } from "./support/chat";
import {
    button,
    chatRow,
    sendText,
    tapBanner,
    watchBanners,
} from "./support/shell";

test("Acceptance check 2: a direct message appears live, with a badge of 1", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const [annas, bens] = [await openApp(anna), await openApp(ben)];

    await button(annas, "New chat").click();
    await button(annas, /^Direct message/).click();
    await button(annas, /^Ben/).click();
    await sendText(annas, "Bed 4 needs turning");

    const row = chatRow(bens, "Anna");
    await expect(row).toContainText("Bed 4 needs turning");
    await expect(row.getByTestId("badge")).toHaveText("1");
    await expectAccessible(bens);

    await row.click();
    await expect(
        bens.getByText("Bed 4 needs turning").filter({ visible: true }),
    ).toBeVisible();
    await bens.goBack();
    await expect(row).toBeVisible();
    await expect(row.getByTestId("badge")).toHaveCount(0);
});

test("Acceptance check 3: the directory finds nobody of another organisation", async ({
    createStaff,
    openApp,
}) => {
    const [anna] = await createStaff(["Anna", "Clara Inside"]);
    await createStaff(["Clara Outside"], "Another Home");
    const page = await openApp(anna);

    await button(page, "New chat").click();
    await button(page, /^Direct message/).click();
    await page.getByRole("searchbox").fill("Clara");
    await expect(button(page, /^Clara/)).toHaveText([/Clara Inside/]);
    await page.getByRole("searchbox").fill("Clara Outside");
    await expect(button(page, /^Clara/)).toHaveCount(0);
});

test("Acceptance check 9: a text written offline is queued, and sent on reconnecting", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const page = await openApp(anna);
    await openChat(page, "Ben");

    await goOffline(page);
    await sendText(page, "Gave 5 mg");
    await expect(page.getByRole("img", { name: "Queued" })).toBeVisible();
    await button(page, "Back").click();
    await expect(
        page.getByText("Offline – messages will send when connected"),
    ).toBeVisible();
    await expect(chatRow(page, "Ben")).toHaveAccessibleName(/Waiting to send/);
    await openChat(page, "Ben");
    expect(await ben.messages(chat)).toEqual([]);

    await goOnline(page);
    await expect(
        page.getByRole("img", { exact: true, name: "Sent" }),
    ).toBeVisible();
    expect(await ben.messages(chat)).toMatchObject([{ text: "Gave 5 mg" }]);
});

test("Acceptance check 12: a muted chat raises the badge but no alert", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const group = await anna.createGroup("Ward 3 Night", [ben, clara]);
    const direct = await clara.openDirect(ben);
    const page = await openApp(ben);
    const banners = await watchBanners(page);

    await openChat(page, "Ward 3 Night");
    await button(page, /^Chat info/).click();
    const saved = page.waitForResponse("**/membership");
    await page.getByRole("switch", { name: "Mute" }).click();
    await saved;
    await page.goto("/");
    const row = chatRow(page, "Ward 3 Night");
    await expect(row.getByRole("img", { name: "Muted" })).toBeVisible();

    await anna.send(group, "Handover at nine");
    await expect(row.getByTestId("badge")).toHaveText("1");
    // An alert from a chat that is not muted shows that one could have come.
    await clara.send(direct, "Mrs Adler has fallen");
    await expect.poll(banners).toEqual(["Clara – New message"]);
    await expect(page).toHaveTitle("(1) Care Chat");

    await tapBanner(page);
    await expect(page).toHaveURL(`/chats/${direct.id}`);
    await expect(page).toHaveTitle("Care Chat");
});

test("the list follows the latest message, and Back and reload keep your place", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff([
        "Anna",
        "Ben Carter",
        "Clara",
    ]);
    const kitchen = await ben.createGroup("Küche", [anna, clara]);
    const ward = await ben.createGroup("Ward 3", [anna, clara]);
    const page = await openApp(anna);
    await expect(chatRow(page, "Ward 3")).toContainText(
        "Ben created the group",
    );

    await ben.send(kitchen, "Soup is ready");
    await expect(chatRow(page, "Küche")).toContainText("Ben: Soup is ready");
    const top = async (title) => (await chatRow(page, title).boundingBox()).y;
    await expect
        .poll(async () => (await top("Küche")) < (await top("Ward 3")))
        .toBe(true);
    await page.getByRole("searchbox").fill("kuche");
    await expect(page.getByTestId("chat-row")).toHaveText([/Küche/]);

    await page.goto(`/chats/${ward.id}/info`);
    await button(page, "Back").click();
    await expect(page).toHaveURL(`/chats/${ward.id}`);
    await page.getByRole("textbox", { name: "Message" }).fill("Half a thought");
    await button(page, "Back").click();
    await expect(chatRow(page, "Ward 3")).toContainText(
        "Draft: Half a thought",
    );

    await page.setViewportSize({ height: 820, width: 1180 });
    await openChat(page, "Ward 3");
    await openChat(page, "Küche");
    await page.reload();
    await expect(chatRow(page, "Küche")).toHaveAttribute(
        "aria-current",
        "true",
    );
    await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
        "",
    );
    await expectAccessible(page);
});

test("a sheet takes the keyboard's focus, keeps it, and gives it back on Escape", async ({
    createStaff,
    openApp,
}) => {
    const [anna] = await createStaff(["Anna"]);
    const page = await openApp(anna);
    await button(page, "New chat").press("Enter");
    await expect(page.getByRole("dialog")).toBeFocused();
    for (const name of ["Close", /^Direct message/, /^New group/, "Close"]) {
        await page.keyboard.press("Tab");
        await expect(button(page, name)).toBeFocused();
    }
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(button(page, "New chat")).toBeFocused();
});

test("a message for a group that one has been removed from is handed back", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const { id } = await anna.createGroup("Ward 3", [ben, clara]);
    const page = await openApp(ben);
    await openChat(page, "Ward 3");
    await goOffline(page);
    await sendText(page, "Gave 5 mg");
    await button(page, "Back").click();
    await anna.call(routes.removeMember, { params: { id, userId: ben.id } });
    await goOnline(page);

    await expect(page.getByRole("alert")).toContainText("Gave 5 mg");
    await button(page, "Discard").click();
    await page
        .getByRole("alertdialog")
        .getByRole("button", { name: "Discard" })
        .click();
    await expect(page.getByText("Gave 5 mg")).toHaveCount(0);
});

test("a long list that changes behind an open chat stays short in the page, and keeps its place", async ({
    createStaff,
    openApp,
}) => {
    const staff = await createStaff(["Anna", "Ben", "Chiara"]);
    const [anna, ben] = staff;
    const groups = [];
    for (let number = 1; number <= 120; number++)
        groups.push(await ben.createGroup(`Ward ${number}`, staff));
    const page = await openApp(anna);
    await chatRow(page, "Ward 120").hover();
    await page.mouse.wheel(0, 1200);
    await expect(chatRow(page, "Ward 100")).toBeInViewport();

    await openChat(page, "Ward 100");
    await ben.send(groups[0], "Now the newest");
    await ben.send(groups[99], "Still here");
    await expect(message(page, "Still here")).toBeVisible();
    expect(await page.getByTestId("chat-row").count()).toBeLessThan(40);

    await button(page, "Back").click();
    await expect(chatRow(page, "Ward 101")).toBeInViewport();
});
