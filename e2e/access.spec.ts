import { expect, openChat, signIn, test } from "./support";
import { storedMessages } from "./support/attachments";
import { button, chatRow, enterPassword } from "./support/shell";

/** Presses Tab until the control has the focus, which must never land on anything unseen. */
async function tabTo(page, control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 30; presses++) {
        if (await control.evaluate((element) => element.matches(":focus")))
            return;
        await page.keyboard.press("Tab");
        expect(
            await page.evaluate(
                () =>
                    document.activeElement.closest("[aria-hidden=true]")
                        ?.outerHTML,
            ),
        ).toBeUndefined();
    }
    await expect(control).toBeFocused();
}

/** Names the texts and controls that stick out of the window, or out of the button that holds them. */
function findOverflow(page) {
    return page.evaluate(() =>
        [...document.querySelectorAll("[dir=auto], button")]
            .filter((element) => {
                const { bottom, left, right, width } =
                    element.getBoundingClientRect();
                const holder = element
                    .closest("button")
                    ?.getBoundingClientRect();
                return (
                    width > 0 &&
                    (left < -1 ||
                        right > innerWidth + 1 ||
                        bottom > holder?.bottom + 1)
                );
            })
            .map((element) => element.ariaLabel ?? element.textContent),
    );
}

test("the keyboard alone signs in, opens a chat, sends and signs out", async ({
    createStaff,
    openSignedOut,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await ben.openDirect(anna);
    await ben.send(chat, "How much?");
    const page = await openSignedOut();
    const use = async (control, text = "") => {
        await tabTo(page, control);
        await page.keyboard.type(text);
        await page.keyboard.press("Enter");
    };

    await use(page.getByLabel("E-mail"), anna.email);
    await expect(page.getByLabel("Password", { exact: true })).toBeFocused();
    await page.keyboard.type(`${anna.password}\n`);
    await use(chatRow(page, "Ben"));
    await use(page.getByRole("textbox", { name: "Message" }), "Gave 5 mg");
    expect((await storedMessages(ben, chat, 2))[1].text).toBe("Gave 5 mg");

    await use(button(page, "Back"));
    await use(button(page, "Settings"));
    await use(button(page, /^Sign out(?! and)/));
    await tabTo(page, button(page, /^Anna/));
    await expect(button(page, /^Anna/)).toHaveCSS("outline-style", "solid");
    await page.keyboard.press("ContextMenu");
    await use(button(page, "Remove from this device"));
    await expect(page.getByLabel("E-mail")).toBeVisible();
});

test("with text at twice its size, a small phone signs in, sends and signs out", async ({
    createStaff,
    openSignedOut,
}) => {
    const [anna, ben] = await createStaff(
        ["Annabelle Lindqvist-Oyelaran", "Ben"],
        "Linden House Residential Care",
    );
    const chat = await ben.openDirect(anna);
    await ben.send(chat, "How much paracetamol did Mrs Adler get?");
    const page = await openSignedOut("/", {
        isMobile: true,
        viewport: { height: 640, width: 360 },
    });
    const label = page.getByText("E-mail", { exact: true });
    const { height } = await label.boundingBox();
    // As on a phone, icons and avatars keep their size.
    await page.addStyleTag({
        content:
            "body, input, textarea { text-size-adjust: 200% } [style*=ionicons], [aria-hidden] > * { text-size-adjust: 100% }",
    });
    expect((await label.boundingBox()).height).toBe(2 * height);
    const expectWhole = async (control) => {
        await control.scrollIntoViewIfNeeded();
        await expect(control).toBeInViewport({ ratio: 0.99 });
        expect(await findOverflow(page)).toEqual([]);
    };
    const press = async (name) => {
        await expectWhole(button(page, name));
        await button(page, name).click();
    };

    await expectWhole(button(page, "Sign in"));
    await signIn(page, anna);
    await openChat(page, "Ben");
    await page.getByRole("textbox", { name: "Message" }).fill("Gave 500 mg");
    await press("Send");
    await storedMessages(ben, chat, 2);
    for (const name of ["Back", "Settings", /^Sign out(?! and)/, /^Annabelle/])
        await press(name);
    await expectWhole(button(page, "Sign in"));
    await enterPassword(page, anna.password);
    await expectWhole(chatRow(page, "Ben"));
});
