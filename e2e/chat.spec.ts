import { routes } from "@care-chat/protocol";

import { expect, expectAccessible, openChat, test } from "./support";
import { choose, composer, message } from "./support/chat";
import { button, chatRow, chooseSignOut, sendText } from "./support/shell";

test("a member who is removed with the chat open loses it at once, and returns to no history", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const ward = await anna.createGroup("Ward 3", [ben, clara]);
    const params = { id: ward.id, userId: ben.id };
    const earlier = await anna.send(ward, "Mrs Adler has fallen");
    const page = await openApp(ben);
    await openChat(page, "Ward 3");
    await expect(message(page, "Mrs Adler")).toBeVisible();

    await anna.call(routes.removeMember, { params });
    await anna.send(ward, "Mrs Adler is in hospital");
    await expect(page.getByText("Chat not available")).toBeVisible();
    await expect(composer(page)).toBeHidden();
    await expect(page.getByText("Mrs Adler")).toHaveCount(0);
    await expect(ben.send(ward, "Still here?")).rejects.toThrow("Refused");
    await expectAccessible(page);
    await button(page, "Back to chats").click();
    await expect(page.getByText("No conversations yet")).toBeVisible();

    await anna.call(routes.addMembers, { body: { userIds: [ben.id] }, params });
    await anna.send(ward, "She is back", { replyToId: earlier.id });
    await openChat(page, "Ward 3");
    await expect(message(page, "She is back")).toContainText(
        "Not available to you",
    );
    await expect(page.getByText("Mrs Adler")).toHaveCount(0);
});

test("a refused message can be retried or deleted", async ({
    createStaff,
    openApp,
    server,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const page = await openApp(anna);
    await openChat(page, "Ben");
    await sendText(page, "Hello");
    await expect(page.getByRole("img", { name: "Sent" })).toBeVisible();
    // Behind the server's back, so that the app is not told and still offers to send.
    const setStatus = (status) =>
        server.sql("update users set status = $1 where id = $2", [
            status,
            ben.id,
        ]);
    const failures = button(page, /^Not sent/);

    await setStatus("deactivated");
    await sendText(page, "Gave 5 mg");
    await sendText(page, "Wrong chat");
    await expect(failures).toHaveCount(2);
    await button(page, "Back").click();
    await expect(chatRow(page, "Ben")).toContainText("Not sent");
    await openChat(page, "Ben");

    await setStatus("active");
    await message(page, "Wrong chat").getByTestId("message-text").click();
    await expectAccessible(page);
    await choose(page, "Delete");
    await choose(page, "Delete", "alertdialog");
    await expect(message(page, "Wrong chat")).toHaveCount(0);
    await failures.click();
    await choose(page, "Retry");
    await expect(
        message(page, "Gave 5 mg").getByRole("img", { name: "Sent" }),
    ).toBeVisible();
    expect(await ben.messages(chat)).toMatchObject([
        { text: "Hello" },
        { text: "Gave 5 mg" },
    ]);
});

test("a group is made and written to by keyboard alone", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const page = await openApp(anna, {
        viewport: { height: 820, width: 1180 },
    });
    const { keyboard } = page;
    async function activate(target, key = "Tab") {
        await expect(async () => {
            await keyboard.press(key);
            await expect(target).toBeFocused({ timeout: 50 });
        }).toPass({ intervals: [0], timeout: 30_000 });
        await keyboard.press("Enter");
    }

    await activate(button(page, "New chat"));
    await activate(button(page, /^New group/));
    await activate(page.getByRole("checkbox", { name: "Ben" }));
    await activate(page.getByRole("checkbox", { name: "Clara" }));
    await activate(button(page, "Next"));
    await expect(page.getByLabel("Group name")).toBeFocused();
    await keyboard.type("Ward 3\n");

    await expect(composer(page)).toBeFocused();
    await keyboard.type("@");
    await expect(page.getByRole("menuitem")).toHaveCount(2);
    await keyboard.press("ArrowDown");
    await keyboard.type("\nbed 4");
    await keyboard.press("Shift+Enter");
    await keyboard.type("and bed 5\n");
    await expect(page.getByRole("img", { name: "Sent" })).toBeVisible();

    await activate(button(page, /^Message actions/), "Shift+Tab");
    await activate(button(page, "Edit"));
    await keyboard.press("Escape");
    await expect(composer(page)).toBeFocused();
    await activate(button(page, /^Message actions/), "Shift+Tab");
    await activate(button(page, "Reply"));
    await expect(composer(page)).toBeFocused();
    await keyboard.type("Done\n");

    await expect
        .poll(async () => {
            const { items } = await ben.call(routes.listConversations);
            return ben.messages(items[0]);
        })
        .toMatchObject([
            {
                mentions: [{ userId: clara.id }],
                text: "@Clara bed 4\nand bed 5",
            },
            { replyToId: expect.any(String), text: "Done" },
        ]);
});

test("an admin manages a group from outside without reading it", async ({
    createStaff,
    openApp,
}) => {
    const [admin, anna, ben, clara] = await createStaff([
        { displayName: "Margaret", isAdmin: true },
        "Anna",
        "Ben",
        "Clara",
    ]);
    const ward = await anna.createGroup("Ward 3", [ben, clara]);
    await anna.send(ward, "Mrs Adler has fallen");
    const page = await openApp(admin);

    await button(page, "Settings").click();
    await button(page, /^Groups/).click();
    await expect(button(page, /^Ward 3/)).toContainText("3 members");
    await expectAccessible(page);
    await button(page, /^Ward 3/).click();
    await button(page, /^Ben/).click();
    await choose(page, "Remove from group");
    await choose(page, "Remove from group", "alertdialog");
    await button(page, "Add members").click();
    await page.getByRole("checkbox", { name: "Margaret" }).click();
    await button(page, "Next").click();
    await expect(page.getByText("Only a member can share")).toBeVisible();
    await choose(page, "Add 1 person");
    await expect(button(page, "Leave group")).toBeVisible();

    await page.goto(`/chats/${ward.id}`);
    await expect(button(page, "Chat info: Ward 3, 3 members")).toBeVisible();
    await expect(page.getByText("You joined as an admin").last()).toBeVisible();
    await expect(page.getByText("Mrs Adler")).toHaveCount(0);
});

test("a name typed in full is a mention, and closing the tab or signing out asks before a draft is lost", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara Day"]);
    const ward = await anna.createGroup("Ward 3", [ben, clara]);
    const page = await openApp(anna);
    await openChat(page, "Ward 3");

    await composer(page).pressSequentially("@Clara");
    await expect(page.getByRole("menuitem")).toBeVisible();
    await page.keyboard.type(" Day come to room 4\n");
    await expect
        .poll(async () => (await ben.messages(ward)).at(-1)?.mentions)
        .toEqual([{ label: "Clara Day", userId: clara.id }]);

    await composer(page).fill("Half a handover");
    const [question] = await Promise.all([
        page.waitForEvent("dialog"),
        page.close({ runBeforeUnload: true }),
    ]);
    await question.dismiss();
    await page.goBack();
    await chooseSignOut(page);
    await expect(page.getByRole("alertdialog")).toContainText(
        "1 message has not been sent",
    );
});
