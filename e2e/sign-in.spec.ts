import { routes } from "@care-chat/protocol";

import { expect, expectAccessible, signIn, test } from "./support";
import { button, chooseSignOut, enterPassword } from "./support/shell";

const emptyList = "No conversations yet. Start a chat with a colleague.";

test("Acceptance check 1: an invited account signs in on a fresh install and sees the empty list", async ({
    createStaff,
    openSignedOut,
}) => {
    const [admin] = await createStaff([
        { displayName: "Maria", isAdmin: true },
    ]);
    const email = `nina.okoye@${admin.id}.example`;
    const { link } = await admin.call(routes.inviteMember, {
        body: { email, jobRole: "Nurse" },
    });

    const invited = await openSignedOut(link);
    await expect(invited.getByLabel("Your name")).toHaveValue("Nina Okoye");
    await invited.getByLabel("Your name").fill("Nina A. Okoye");
    await invited.getByLabel("New password").fill("short");
    await button(invited, "Set password").click();
    await expect(invited.getByRole("alert")).toHaveText(
        "The password must have at least 8 characters",
    );
    await expectAccessible(invited);
    await invited.getByLabel("New password").fill("a long night shift");
    await button(invited, "Set password").click();
    await expect(invited.getByText(emptyList)).toBeVisible();
    await expect(invited).toHaveURL("/");

    const page = await openSignedOut(link);
    await expect(page.getByRole("alert")).toContainText(
        "expired or was already used",
    );
    await expectAccessible(page);
    await button(page, "Back").click();
    await signIn(page, {
        email: ` ${email.toUpperCase()}`,
        password: "a long night shift",
    });
    await expect(page.getByText(emptyList)).toBeVisible();
    await expect(
        page.getByRole("heading", { name: "Nina A. Okoye" }),
    ).toBeVisible();
    await expectAccessible(page);
});

test("five wrong passwords lock that address for a minute, and nobody else's", async ({
    createStaff,
    openSignedOut,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const page = await openSignedOut();
    await page.getByLabel("E-mail").fill("anna");
    await enterPassword(page, "short");
    await expect(page.getByRole("alert")).toHaveText([
        "Enter a valid e-mail address",
        "The password must have at least 8 characters",
    ]);
    await expectAccessible(page);

    await page.getByLabel("E-mail").fill(anna.email);
    for (let failure = 1; failure <= 5; failure++) {
        const reply = page.waitForResponse("**/auth/login");
        await enterPassword(page, "not her password");
        await reply;
        await expect(page.getByRole("alert")).toHaveText(
            failure < 5 ? "E-mail or password incorrect" : /locked/,
        );
    }
    const countdown = button(page, /^Try again in \d+ s$/);
    await expect(countdown).toBeDisabled();
    await expect(countdown).not.toHaveText(await countdown.innerText());

    await signIn(page, ben);
});

test("a forgotten password is replaced through the mailed link", async ({
    createStaff,
    mail,
    openSignedOut,
    server,
}) => {
    const [anna] = await createStaff(["Anna"]);
    const page = await openSignedOut();
    await page.getByLabel("E-mail").fill(anna.email);
    await button(page, "Forgot password").click();
    await expectAccessible(page);
    await button(page, "Send link").click();
    await expect(
        page.getByText(`If ${anna.email} has an account`),
    ).toBeVisible();

    const mailed = () =>
        mail.received.find(({ to }) => to.includes(anna.email))?.link;
    await expect.poll(mailed).toBeDefined();
    await page.goto(mailed().replace(server.url, ""));
    await page.getByLabel("New password").fill("something new");
    await page.keyboard.press("Enter");
    await chooseSignOut(page);

    await button(page, /^Anna/).click();
    await enterPassword(page, anna.password);
    await expect(page.getByRole("alert")).toHaveText(
        "E-mail or password incorrect",
    );
    await enterPassword(page, "something new");
    await expect(page.getByText(emptyList)).toBeVisible();
});
