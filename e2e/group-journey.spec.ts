import { expect, expectAccessible, openChat, test } from "./support";
import {
    act,
    choose,
    composer,
    message,
    openMenu,
    transcript,
} from "./support/chat";
import { button, chatRow, sendText } from "./support/shell";

const line = (page, text) => transcript(page).getByText(text);
const pinBar = (page) => button(page, /^Pinned/);
const openInfo = (page) => button(page, /^Chat info/).click();

test("three colleagues take a group from its creation to a new owner", async ({
    createStaff,
    openApp,
}) => {
    test.slow();
    const [anna, ben, chiara] = await createStaff([
        { displayName: "Anna Weber", jobRole: "Ward manager" },
        { displayName: "Ben Carter", jobRole: "Night nurse" },
        { displayName: "Chiara Rossi", jobRole: "Carer" },
        { displayName: "Dawid Nowak", jobRole: "Night nurse" },
    ]);
    const [annas, bens, tablet] = await Promise.all([
        openApp(anna),
        openApp(ben, {
            permissions: ["clipboard-read", "clipboard-write"],
            viewport: { height: 740, width: 360 },
        }),
        openApp(chiara, { viewport: { height: 820, width: 1180 } }),
    ]);

    await test.step("Anna creates it for the night nurses", async () => {
        await button(annas, "New chat").click();
        await button(annas, /^New group/).click();
        await annas.getByRole("checkbox", { name: "Night nurse · 2" }).click();
        await button(annas, "Select all").click();
        await button(annas, "Next").click();
        await annas.getByRole("textbox", { name: "Group name" }).fill("Nights");
        await annas
            .getByRole("textbox", { name: "Description" })
            .fill("Handovers");
        await button(annas, "Create group").click();
        await sendText(annas, "Welcome, Zoë starts tonight");
        await sendText(annas, "Rota: www.example.org/rota or 020 7946 0123");

        await expect(chatRow(bens, "Nights")).toContainText("Anna: Rota");
        await openChat(bens, "Nights");
        await expect(line(bens, "New messages")).toBeVisible();
        await expect(line(bens, "Ward manager")).toHaveCount(1);
        const links = message(bens, "Rota").getByRole("link");
        await expect(links.first()).toHaveAttribute(
            "href",
            "https://www.example.org/rota",
        );
        await expect(links.last()).toHaveAttribute("href", "tel:02079460123");
    });

    await test.step("she renames it, and adds Chiara with the earlier messages", async () => {
        await openInfo(annas);
        await expect(annas.getByText("Handovers")).toBeVisible();
        await expectAccessible(annas);
        await button(annas, "Edit name and description").click();
        await annas.getByRole("textbox", { name: "Group name" }).fill("Ward 3");
        await expectAccessible(annas);
        await button(annas, "Save").click();

        await button(annas, "Add members").click();
        await annas.getByRole("checkbox", { name: "Chiara" }).click();
        await button(annas, "Next").click();
        const history = annas.getByRole("switch", { name: "Share earlier" });
        await expect(history).not.toBeChecked();
        await history.click();
        await expectAccessible(annas);
        await choose(annas, "Add 1 person");
        await expect(button(annas, /^Chiara Rossi/)).toBeVisible();
        await button(annas, "Back").click();

        await expect(
            button(bens, "Chat info: Ward 3, 4 members"),
        ).toBeVisible();
        await expect(line(bens, "Anna Weber added Chiara Rossi")).toBeVisible();
    });

    await test.step("Ben copies, replies and mentions", async () => {
        await message(bens, "Welcome").getByText("Zoë").hover();
        await bens.mouse.down();
        await expect(bens.getByRole("dialog").getByRole("button")).toHaveText([
            /./,
            /Reply/,
            /Copy/,
        ]);
        await bens.mouse.up();
        await expectAccessible(bens);
        await choose(bens, "Copy");
        await expect
            .poll(() => bens.evaluate(() => navigator.clipboard.readText()))
            .toBe("Welcome, Zoë starts tonight");

        await act(bens, "Welcome", "Reply");
        await expect(composer(bens)).toBeFocused();
        await bens.keyboard.type("@chi");
        await expect(annas.getByText("Ben Carter is typing…")).toBeVisible();
        await expectAccessible(bens);
        await bens.getByRole("menuitem", { name: "Chiara" }).click();
        await expect(composer(bens)).toBeFocused();
        await bens.keyboard.type("show her room 5\n");

        const row = chatRow(tablet, "Ward 3");
        await expect(row).toHaveAccessibleName(/1 unread, You were mentioned/);
        await row.click();
        await expect(
            message(tablet, "@Chiara Rossi show her room 5"),
        ).toContainText("Welcome, Zoë");
        await expect(message(tablet, "Welcome")).toBeVisible();
        await expect(row).not.toHaveAccessibleName(/mentioned/);
        const list = await row.boundingBox();
        expect((await transcript(tablet).boundingBox()).x).toBeGreaterThan(
            list.x + list.width,
        );
    });

    await test.step("an edit and a deletion reach the pin and the quote", async () => {
        await act(annas, "room 5", "Pin");
        await expect(pinBar(tablet)).toContainText("room 5");
        await act(tablet, "room 5", "Reply");
        await sendText(tablet, "Will do");

        await act(bens, "room 5", "Edit");
        await expect(bens.getByLabel("Edit message")).toBeFocused();
        await bens.keyboard.press("Backspace");
        await bens.keyboard.type("6\n");
        await expect(message(annas, "room 6")).toContainText("edited");
        await expect(message(annas, "Will do")).toContainText("room 6");
        await expect(pinBar(tablet)).toContainText("room 6");
        await expectAccessible(tablet);

        await act(annas, "room 6", "Delete");
        await choose(annas, "Delete for everyone", "alertdialog");
        for (const page of [bens, tablet]) {
            await expect(line(page, "Deleted by Anna Weber")).toBeVisible();
            await expect(page.getByText("room 6")).toHaveCount(0);
            await expect(pinBar(page)).toBeHidden();
        }
    });

    await test.step("a medication change is confirmed, chased and withdrawn", async () => {
        await openInfo(bens);
        await expect(button(bens, "Leave group")).toBeVisible();
        await expect(button(bens, "Add members")).toBeHidden();
        await bens.getByRole("switch", { name: "Mute" }).click();
        await button(bens, "Back").click();
        await button(bens, "Back").click();

        await annas.getByRole("checkbox", { name: "Ask to confirm" }).click();
        await sendText(annas, "Ramipril is now 5 mg");
        await expect(button(annas, "0 of 3 confirmed")).toBeVisible();
        await button(tablet, "Confirm").click();
        await expect(line(tablet, "You confirmed")).toBeVisible();
        await button(annas, "1 of 3 confirmed").click();
        await expect(annas.getByRole("dialog")).toContainText(
            /Outstanding.*Ben Carter.*Dawid Nowak.*Confirmed.*Chiara Rossi.*\d:\d\d/,
        );
        await expectAccessible(annas);
        await choose(annas, "Remind outstanding");

        await expect(chatRow(bens, "Ward 3")).toHaveAccessibleName(
            /1 unread, To confirm, Muted, Anna sent a reminder/,
        );
        await openChat(bens, "Ward 3");
        await button(bens, "Confirm").click();
        await expect(button(annas, "2 of 3 confirmed")).toBeVisible();

        await openMenu(annas, "Ramipril");
        await expect(button(annas, /^(Edit|Delete|Withdraw)$/)).toHaveText([
            /Withdraw/,
        ]);
        await choose(annas, "Withdraw");
        await choose(annas, "Withdraw", "alertdialog");
        await expect(line(bens, "Anna Weber withdrew a message")).toBeVisible();
        await expect(
            message(bens, "Ramipril").getByTestId("message-text"),
        ).toHaveCSS("text-decoration-line", "line-through");
    });

    await test.step("Ben searches", async () => {
        await button(bens, "Search in this chat").click();
        await bens.getByRole("searchbox").fill("ZOE");
        await expect(button(bens, /Welcome, Zoë/)).toBeVisible();
        await expectAccessible(bens);
        await button(bens, /Welcome, Zoë/).click();
        await expect(message(bens, "Welcome")).toBeInViewport();
    });

    await test.step("Anna hands over to Chiara, who removes her and leaves", async () => {
        await openInfo(annas);
        await button(annas, /^Chiara Rossi/).click();
        await expectAccessible(annas);
        await choose(annas, "Make owner");
        await choose(annas, "Make owner", "alertdialog");
        await expect(line(tablet, "made you the owner")).toBeVisible();

        await openInfo(tablet);
        await button(tablet, /^Anna Weber/).click();
        await choose(tablet, "Remove from group");
        await choose(tablet, "Remove from group", "alertdialog");
        await expect(button(annas, "Back to chats")).toBeVisible();

        await button(tablet, "Leave group").click();
        await expect(tablet.getByRole("alertdialog")).toContainText(
            "Ben Carter will become the owner.",
        );
        await choose(tablet, "Leave group", "alertdialog");
        await expect(tablet.getByText("No conversations yet")).toBeVisible();

        await button(bens, "Chat info: Ward 3, 2 members").click();
        await expect(button(bens, "Add members")).toBeVisible();
        await button(bens, /^Dawid Nowak/).click();
        await choose(bens, "Send a message");
        await button(bens, "Chat info: Dawid Nowak, Night nurse").click();
        await expect(bens.getByRole("switch", { name: "Mute" })).toBeVisible();
        await expect(button(bens, "Leave group")).toBeHidden();
    });
});
