import sharp from "sharp";

import { expect, expectAccessible, openChat, test } from "./support";
import {
    previewOf,
    sendSet,
    storedBytes,
    storedMessages,
} from "./support/attachments";
import { shareToApp } from "./support/share";
import {
    button,
    chooseSignOut,
    enterPassword,
    readStorage,
} from "./support/shell";

const form = {
    buffer: Buffer.from("%PDF-1.4\nMARKER consent form\n%%EOF"),
    mimeType: "application/pdf",
    name: "form.pdf",
};
const picker = (page) => page.getByRole("heading", { name: "Share to a chat" });
const waiting = (page) =>
    page.getByText("Sign in to choose a chat").filter({ visible: true });

test("Acceptance check 11: a PDF shared from another app opens in the preview of the picked chat, once", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    const ward = await anna.createGroup("Ward 3 Night", [ben, clara]);
    const page = await openApp(anna);

    await shareToApp(page, { files: [form] });
    await expect(picker(page)).toBeVisible();
    await expectAccessible(page);
    await openChat(page, "Ward 3 Night");
    await expect(page).toHaveURL(`/chats/${ward.id}`);
    await expect(previewOf(page)).toContainText("form.pdf");
    expect(await ben.messages(ward)).toEqual([]);

    await sendSet(page);
    const [{ attachments }] = await storedMessages(ben, ward, 1);
    expect(await storedBytes(ben, attachments[0].storageKey)).toEqual(
        form.buffer,
    );

    const kitchen = await anna.createGroup("Kitchen", [ben, clara]);
    await button(page, "Back").click();
    await openChat(page, "Kitchen");
    await expect(button(page, "Attach")).toBeVisible();
    await page.reload();
    await button(page, "Back").click();
    await expect(button(page, "New chat")).toBeVisible();
    await page.goto("/share");
    await expect(page.getByText("Nothing to share")).toBeVisible();
    expect(await ben.messages(kitchen)).toEqual([]);
});

test("a share waits through the picker and sign-in, and a shared photo loses its position", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const buffer = await sharp({
        create: { background: "teal", channels: 3, height: 300, width: 400 },
    })
        .withExif({
            IFD3: { GPSLatitude: "51/1 30/1 0/1", GPSLatitudeRef: "N" },
        })
        .jpeg()
        .toBuffer();
    expect((await sharp(buffer).metadata()).exif).toBeDefined();
    const page = await openApp(anna);
    await chooseSignOut(page);
    await expect
        .poll(async () => (await readStorage(page)).records)
        .toEqual([]);

    await shareToApp(page, {
        files: [{ buffer, mimeType: "image/jpeg", name: "heel.jpg" }],
        text: "MARKER left heel",
    });
    await expect(waiting(page)).toBeVisible();
    await expectAccessible(page);
    expect(
        JSON.stringify([await page.content(), await readStorage(page)]),
    ).not.toMatch(/MARKER|heel\.jpg/);
    await button(page, /^Anna/).click();
    await enterPassword(page, anna.password);
    await expect(picker(page)).toBeVisible();
    await openChat(page, "Ben");
    await sendSet(page);

    const [
        {
            attachments: [photo],
            text,
        },
    ] = await storedMessages(ben, chat, 1);
    expect(text).toBe("MARKER left heel");
    for (const key of [photo.storageKey, photo.thumbKey])
        expect(
            (await sharp(await storedBytes(ben, key)).metadata()).exif,
        ).toBeUndefined();
});

test("shared text fills the composer, and a share that nobody takes expires", async ({
    createStaff,
    openApp,
}) => {
    const [anna, ben] = await createStaff(["Anna", "Ben"]);
    const chat = await anna.openDirect(ben);
    const page = await openApp(anna);

    await shareToApp(page, { text: "Pharmacy opens at 8\n<b>Ring first</b>" });
    await expect(picker(page)).toBeVisible();
    await openChat(page, "Ben");
    await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
        "Pharmacy opens at 8\n<b>Ring first</b>",
    );
    expect(await ben.messages(chat)).toEqual([]);

    await button(page, "Back").click();
    await chooseSignOut(page);
    await button(page, "Discard and sign out").click();
    await expect
        .poll(async () => (await readStorage(page)).records)
        .toEqual([]);
    await page.clock.install();
    await shareToApp(page, { files: [form] });
    await expect(waiting(page)).toBeVisible();
    await page.clock.fastForward("04:00");
    await expect(waiting(page)).toBeVisible();
    await page.clock.fastForward("01:01");
    await expect(waiting(page)).toHaveCount(0);
    await button(page, /^Anna/).click();
    await enterPassword(page, anna.password);
    await expect(button(page, "New chat")).toBeVisible();
});
