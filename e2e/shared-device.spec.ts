import sharp from "sharp";

import {
    cutConnection,
    expect,
    expectAccessible,
    goOffline,
    goOnline,
    openChat,
    signIn,
    test,
} from "./support";
import {
    button,
    chatRow,
    chooseSignOut,
    enterPassword,
    readStorage,
    sendText,
    watchBanners,
} from "./support/shell";

const sessionEnded = "Your session has ended";

test("Acceptance check 10: after sign-out the profile stays, and only the password is asked", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"], "Linden House");
    await ben.send(await ben.openDirect(anna), "Bed 4 needs turning");
    const page = await openApp(anna);
    await expect(chatRow(page, "Ben")).toContainText("Bed 4 needs turning");

    await chooseSignOut(page);
    await expect(button(page, /^Anna/)).toContainText("Linden House");
    await expectAccessible(page);
    await button(page, /^Anna/).click();
    await expect(page.getByLabel("Password", { exact: true })).toBeFocused();
    await expect(page.getByLabel("E-mail")).toHaveCount(0);
    expect(await page.content()).not.toContain("Bed 4");
    await expectAccessible(page);

    await enterPassword(page, anna.password);
    await expect(chatRow(page, "Ben")).toContainText("Bed 4 needs turning");
});

test("a profile leaves the device by a long press, or by signing out and forgetting", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const page = await openApp(anna);
    await chooseSignOut(page);
    await button(page, "Other account").click();
    await signIn(page, ben);
    await chooseSignOut(page, /^Sign out and forget/);
    await button(page, "Sign out").click();
    await expect(button(page, /^(Anna|Ben)/)).toHaveText([/Anna/]);

    await button(page, /^Anna/).click({ delay: 900 });
    await expectAccessible(page);
    await button(page, "Remove from this device").click();
    await expect(page.getByLabel("E-mail")).toBeVisible();
    expect((await readStorage(page)).settings).not.toMatch(/Anna|Ben/);
});

test("sign-out leaves no text and no photo in the browser", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const photo = await sharp({
        create: { background: "teal", channels: 3, height: 300, width: 400 },
    })
        .jpeg()
        .toBuffer();
    await ben.sendFiles(
        await ben.openDirect(anna),
        { "wound.jpg": photo },
        { text: "MARKER caption" },
    );
    const page = await openApp(anna);
    await openChat(page, "Ben");
    const photoUri = await page
        .locator('img[src^="blob:"]')
        .first()
        .getAttribute("src");
    const photoIsHeld = () =>
        page.evaluate(
            (uri) =>
                fetch(uri).then(
                    () => true,
                    () => false,
                ),
            photoUri,
        );
    expect(await photoIsHeld()).toBe(true);

    cutConnection(page);
    await sendText(page, "MARKER unsent");
    await button(page, "Back").click();
    const before = await readStorage(page);
    expect(before.records).not.toEqual([]);
    expect(JSON.stringify(before)).not.toContain("MARKER");

    await chooseSignOut(page);
    await expect(page.getByRole("alertdialog")).toContainText(
        "1 message has not been sent",
    );
    await button(page, "Discard and sign out").click();
    await expect(button(page, /^Anna/)).toBeVisible();
    await expect
        .poll(() => readStorage(page))
        .toEqual({
            records: [],
            settings: expect.not.stringMatching(/MARKER|accessToken|vault-key/),
        });
    await expect.poll(photoIsHeld).toBe(false);
    expect(await page.content()).not.toContain("MARKER");
});

test("an expired session returns to the same profile's password, and keeps the outbox", async ({
    createStaff,
    openApp,
    server,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await ben.openDirect(anna);
    await ben.send(chat, "How much?");
    const page = await openApp(anna);
    await openChat(page, "Ben");
    await goOffline(page);
    await sendText(page, "Gave 5 mg");
    await server.sql("delete from sessions where user_id = $1", [anna.id]);
    await goOnline(page);

    await expect(page.getByText(sessionEnded)).toBeVisible();
    await expect(page.getByRole("heading", { name: "Anna" })).toBeVisible();
    expect(await ben.messages(chat)).toHaveLength(1);
    await enterPassword(page, anna.password);
    await expect(chatRow(page, "Ben")).toContainText("You: Gave 5 mg");
    expect(await ben.messages(chat)).toHaveLength(2);
});

test("someone who signed out offline gets no alert on the tablet, before or after the next sign-in", async ({
    createStaff,
    openApp,
    server,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const [toAnna, toBen] = [
        await clara.openDirect(anna),
        await clara.openDirect(ben),
    ];
    const page = await openApp(anna);
    const banners = await watchBanners(page);
    await expect(button(page, "New chat")).toBeVisible();
    await goOffline(page);
    await chooseSignOut(page);
    await button(page, "Other account").click();

    await goOnline(page);
    await expect
        .poll(() =>
            server.sql("select from sessions where user_id = $1", [anna.id]),
        )
        .toEqual([]);
    await clara.send(toAnna, "Before");
    await ben.send(toBen, "I am on the tablet");
    await signIn(page, ben);
    await expect(chatRow(page, "Clara")).toBeVisible();
    await clara.send(toAnna, "After");
    await clara.send(toBen, "For Ben");

    await expect(chatRow(page, "Clara")).toContainText("For Ben");
    await expect.poll(banners).toEqual(["Clara – New message"]);
});

test("a chat list that arrives after the next person has signed in goes nowhere", async ({
    createStaff,
    openSignedOut,
}) => {
    const [anna, ben, clara, dora] = await createStaff([
        "Anna",
        "Ben",
        "Clara",
        "Dora",
    ]);
    await anna.createGroup("Private to Anna", [clara, dora]);
    const page = await openSignedOut();
    const held = [];
    let isHolding = true;
    await page.route("**/conversations", async (route) => {
        if (isHolding) held.push({ response: await route.fetch(), route });
        else await route.continue();
    });
    await signIn(page, anna);
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await chooseSignOut(page);
    await button(page, "Other account").click();
    isHolding = false;
    await signIn(page, ben);

    for (const { response, route } of held) await route.fulfill({ response });
    await clara.send(await clara.openDirect(ben), "Hello Ben");
    await expect(page.getByTestId("chat-row")).toHaveText([/Hello Ben/]);
    await page.reload();
    await expect(page.getByTestId("chat-row")).toHaveText([/Hello Ben/]);
    expect((await readStorage(page)).settings).not.toContain(
        `vault-key.${anna.id}`,
    );
});

test("a session survives a reload, but passes to no copied or reopened tab", async ({
    createStaff,
    openApp,
}) => {
    const [anna] = await createStaff(["Anna"]);
    const page = await openApp(anna);
    await page.reload();
    await expect(button(page, "New chat")).toBeVisible();

    // A window opened by the page gets a copy of its session storage, as a duplicated tab does.
    const [copy] = await Promise.all([
        page.waitForEvent("popup"),
        page.evaluate(() => void window.open("/")),
    ]);
    await expect(copy.getByText("Who is on shift?")).toBeVisible();
    await copy.close();
    await page.reload();
    await expect(button(page, "New chat")).toBeVisible();

    await page.goto("/health");
    await page.clock.setSystemTime(Date.now() + 31_000);
    await page.goto("/");
    await expect(page.getByText(sessionEnded)).toBeVisible();
});

test("closing a tab with an unsent message asks first, and what it leaves is swept a day later", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    await anna.openDirect(ben);
    const page = await openApp(anna);
    await openChat(page, "Ben");
    cutConnection(page);
    await sendText(page, "Gave 5 mg");
    const [question] = await Promise.all([
        page.waitForEvent("dialog"),
        page.close({ runBeforeUnload: true }),
    ]);
    expect(question.type()).toBe("beforeunload");
    await Promise.all([page.waitForEvent("close"), question.accept()]);

    const next = await page.context().newPage();
    await goOnline(next);
    await next.goto("/");
    await expect(button(next, /^Anna/)).toBeVisible();
    expect((await readStorage(next)).records).not.toEqual([]);
    await next.clock.setSystemTime(Date.now() + 25 * 3_600_000);
    await next.reload();
    await expect
        .poll(async () => (await readStorage(next)).records)
        .toEqual([]);
});
