import sharp from "sharp";

import {
    expect,
    expectAccessible,
    goOffline,
    goOnline,
    openChat,
    test,
} from "./support";
import { expectPictures } from "./support/attachments";
import { button, chatRow } from "./support/shell";

const admin = { displayName: "Maria", isAdmin: true };
const withClipboard = { permissions: ["clipboard-read", "clipboard-write"] };

async function openMembers(page) {
    await button(page, "Settings").click();
    await button(page, /^Members/).click();
}

test("a colleague sees a new name, role and photo at once, and the saved profile keeps them", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    await anna.send(await anna.openDirect(ben), "Hello");
    const [page, bens] = [await openApp(anna), await openApp(ben)];
    const buffer = await sharp({
        create: { background: "teal", channels: 3, height: 300, width: 400 },
    })
        .png()
        .toBuffer();

    await button(page, "Settings").click();
    await expectAccessible(page);
    await expect(button(page, /^Members/)).toHaveCount(0);
    await button(page, /^Edit profile/).click();
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Add photo").click();
    await (
        await chooser
    ).setFiles({ buffer, mimeType: "image/png", name: "me.png" });
    await expectPictures(chatRow(bens, "Anna"), 1);

    await page.getByRole("textbox", { name: "Name" }).fill(" ");
    await expect(page.getByRole("alert")).toHaveText("Enter a name");
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "Name" }).fill("Anna Müller");
    await page.getByRole("textbox", { name: "Role" }).fill("Ward sister");
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await goOffline(page);
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("No connection");
    await goOnline(page);
    await button(page, "Save").click();

    await openChat(bens, "Anna Müller");
    await expect(button(bens, /^Chat info/)).toContainText("Ward sister");

    await button(page, /^Sign out(?! and)/).click();
    await expectPictures(button(page, /^Anna Müller/), 1);
});

test("an admin invites a pasted list, and is told which entries were not taken", async ({
    createStaff,
    mail,
    openApp,
}) => {
    const [maria, ben] = await createStaff([admin, "Ben"]);
    const [anna, tom] = ["anna.berg", "tom"].map(
        (name) => `${name}@${maria.id}.example`,
    );
    const page = await openApp(maria);
    await openMembers(page);
    await button(page, "Invite colleagues").click();

    const list = page.getByRole("textbox", { name: "E-mail addresses" });
    await list.fill(
        `Berg, Anna <${anna}>; carla@; ${ben.email}\n${tom.toUpperCase()}, ${anna}`,
    );
    await page.getByRole("textbox", { name: "Role" }).fill("Carer");
    await expect(
        page.getByText("1 entry without a valid address"),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, "Send 3 invitations").click();

    const report = page.getByRole("dialog", { name: "2 colleagues invited" });
    await expect(report).toContainText("carla@Enter a valid e-mail address");
    await expect(report).toContainText(
        `${ben.email}This e-mail address already has an account.`,
    );
    await expectAccessible(page);
    expect(
        mail.received
            .flatMap(({ to }) => to)
            .filter((to) => to.includes(maria.id))
            .sort(),
    ).toEqual([anna, tom]);

    await button(page, "Back to the list").click();
    await expect(list).toHaveValue(`carla@\n${ben.email}`);
    await list.clear();
    await button(page, "Back").click();
    await expect(button(page, /Carer.*Pending/)).toHaveCount(2);
    await expectAccessible(page);
});

test("a mail outage is reported and loses no invitation: its link can be copied, or resent later", async ({
    createStaff,
    mail,
    openApp,
    server,
}) => {
    const [maria] = await createStaff([admin]);
    const email = `nina@${maria.id}.example`;
    const mailedLink = () =>
        mail.received.find(({ to }) => to.includes(email))?.link;
    const page = await openApp(maria, withClipboard);
    const copied = () => page.evaluate(() => navigator.clipboard.readText());
    await openMembers(page);

    mail.isRefusing = true;
    await button(page, "Invite colleagues").click();
    await page.getByRole("textbox", { name: "E-mail addresses" }).fill(email);
    await button(page, "Send invitation").click();
    await expect(page.getByRole("alert")).toContainText(
        "1 e-mail could not be sent",
    );
    await button(page, `Copy link for ${email}`).click();
    await expect.poll(copied).toContain("#token=");
    const firstLink = await copied();
    await button(page, "Done").click();

    await button(page, /^nina/).click();
    await button(page, "Resend invitation").click();
    await expect(page.getByRole("alert")).toContainText("could not be sent");
    await expectAccessible(page);
    mail.isRefusing = false;
    await button(page, "Resend invitation").click();
    await expect(page.getByText("Invitation sent")).toBeVisible();
    await button(page, /^Copy invitation link/).click();
    await expect.poll(copied).toBe(mailedLink());

    // The new colleague takes over the admin's tablet, with the link from before.
    await page.goto(firstLink.replace(server.url, ""));
    await page.getByLabel("New password").fill("a long night shift");
    await button(page, "Set password").click();
    await expect(page.getByRole("heading", { name: "Nina" })).toBeVisible();
    await page.goto("/settings/members");
    await expect(page.getByText("Only an admin")).toBeVisible();
});

test("deactivating signs a colleague out at once, tells them why, and keeps their messages", async ({
    createStaff,
    openApp,
}) => {
    const [maria, ben] = await createStaff([admin, "Ben"]);
    await ben.send(await ben.openDirect(maria), "Keys are in the office");
    const [page, bens] = [await openApp(maria), await openApp(ben)];
    await expect(chatRow(bens, "Maria")).toBeVisible();
    const deactivate = async (name) => {
        await button(page, name).click();
        await button(page, "Deactivate").click();
        await button(page.getByRole("alertdialog"), "Deactivate").click();
    };

    await openMembers(page);
    await deactivate(/^Ben/);
    await expect(button(page, /^Ben/)).toContainText("Deactivated");
    await bens.getByLabel("Password", { exact: true }).fill(ben.password);
    await button(bens, "Sign in").click();
    await expect(bens.getByRole("alert")).toHaveText(
        "Your account has been deactivated",
    );
    expect(await bens.content()).not.toContain("Keys are");

    await deactivate(/^Maria/);
    await expect(page.getByRole("alert")).toHaveText(
        "The last admin cannot be deactivated.",
    );
    await page.goto("/");
    await expect(chatRow(page, "Ben")).toContainText("Keys are in the office");
});
