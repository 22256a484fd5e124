import { expect, openChat, test } from "./support";
import { attach, sendSet } from "./support/attachments";
import {
    button,
    chatRow,
    chooseSignOut,
    setInBackground,
    tapBanner,
    watchBanners,
} from "./support/shell";

test("an open chat raises no alert, until the app is in the background: then three messages give badge 3 and one alert", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const page = await openApp(anna, {
        viewport: { height: 820, width: 1180 },
    });
    const banners = await watchBanners(page);
    const badge = chatRow(page, "Ben").getByTestId("badge");
    await openChat(page, "Ben");

    await ben.send(chat, "Are you there?");
    await expect(page.getByText("Are you there?").last()).toBeVisible();
    await expect(chatRow(page, "Ben")).toContainText("Are you there?");
    await expect(badge).toHaveCount(0);
    await setInBackground(page, true);
    await anna.send(chat, "From my phone");
    await expect(chatRow(page, "Ben")).toContainText("From my phone");
    expect(await page.title()).toBe("Care Chat");

    for (const text of ["Mrs Adler", "has fallen", "in room 4"])
        await ben.send(chat, text);
    await expect(badge).toHaveText("3");
    await expect.poll(banners).toEqual(["Ben – New message"]);
    await expect(page).toHaveTitle("(1) Care Chat");

    await setInBackground(page, false);
    await expect(badge).toHaveCount(0);
    await expect.poll(banners).toEqual([]);
});

test("a message that fails while you are elsewhere raises an alert, which opens its chat", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const page = await openApp(anna);
    const banners = await watchBanners(page);
    let refuse;
    const refused = new Promise((resolve) => (refuse = resolve));
    await page.route("**/media", async (route) => {
        await refused;
        await route.fulfill({ status: 413 });
    });

    await openChat(page, "Ben");
    await attach(page, "Document", [
        {
            buffer: Buffer.from("Rota"),
            mimeType: "text/plain",
            name: "rota.txt",
        },
    ]);
    await sendSet(page);
    await button(page, "Back").click();
    await expect(chatRow(page, "Ben")).toBeVisible();
    refuse();

    await expect
        .poll(banners)
        .toEqual(["Not sent – a message needs your attention"]);
    await tapBanner(page);
    await expect(page).toHaveURL(`/chats/${chat.id}`);
    await expect(page).toHaveTitle("Care Chat");
});

test("the toggles in Settings silence their kind of chat, and signing out ends the registration and the alerts", async ({
    createStaff,
    openApp,
    server,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const direct = await ben.openDirect(anna);
    const ward = await clara.createGroup("Ward 3", [anna, ben]);
    const page = await openApp(anna);
    const banners = await watchBanners(page);
    const registrations = () =>
        server.sql(
            "select push_enabled from device_registrations where user_id = $1",
            [anna.id],
        );
    const toggle = (name) => page.getByRole("switch", { name });

    await button(page, "Settings").click();
    await toggle("Direct messages").click();
    await toggle("Group messages").click();
    await expect.poll(registrations).toEqual([{ pushEnabled: false }]);
    await page.reload();
    await expect(toggle("Group messages")).not.toBeChecked();
    await toggle("Direct messages").press("Space");
    await expect.poll(registrations).toEqual([{ pushEnabled: true }]);

    await clara.send(ward, "Handover at nine");
    await ben.send(direct, "Bed 4 needs turning");
    await expect.poll(banners).toEqual(["Ben – New message"]);
    await button(page, "Back").click();
    await expect(chatRow(page, "Ward 3").getByTestId("badge")).toHaveText("1");

    await chooseSignOut(page);
    await expect.poll(banners).toEqual([]);
    await expect(page).toHaveTitle("Care Chat");
    await expect.poll(registrations).toEqual([]);
});
