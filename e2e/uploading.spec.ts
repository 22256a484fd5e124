import {
    expect,
    expectAccessible,
    goOffline,
    goOnline,
    openChat,
} from "./support";
import {
    attach,
    expectPictures,
    namesIn,
    pdf,
    photos,
    sendSet,
    storedMessages,
    test,
    tilesOf,
} from "./support/attachments";
import { choose, message } from "./support/chat";
import { button, sendText } from "./support/shell";

/** Counts uploads, and lets `trouble` take over any of them by its number. */
async function interceptUploads(page, trouble) {
    const uploads = { count: 0, trouble };
    await page.route("**/media", async (route) => {
        const handle = uploads.trouble(++uploads.count);
        await (handle ? handle(route) : route.continue());
    });
    return uploads;
}

const reset = (route) => route.abort("connectionreset");
const stall = () => undefined;

async function retry(page) {
    await button(page, /Not sent\. Tap to retry/u).click();
    await choose(page, "Retry");
}

test("when file 2 of 3 fails the message fails, and Retry uploads only 2 and 3", async ({
    ward: { ben, chat, page },
}) => {
    const uploads = await interceptUploads(page, (count) => count > 1 && reset);
    await attach(page, "Gallery", await photos(3));
    await sendSet(page, "Wound check");

    await expect(page.getByText("A file could not be uploaded.")).toBeVisible();
    expect(uploads.count).toBe(1 + 3);
    expect(await ben.messages(chat)).toEqual([]);
    await expectAccessible(page);

    uploads.trouble = () => false;
    await retry(page);
    expect((await storedMessages(ben, chat, 1)).map(namesIn)).toEqual([
        ["1.jpg", "2.jpg", "3.jpg"],
    ]);
    expect(uploads.count).toBe(1 + 3 + 2);
});

test("Cancel stops a stalled set at once, loses nothing unasked, and posts nothing", async ({
    ward: { ben, chat, page },
}) => {
    const uploads = await interceptUploads(page, (count) => count > 1 && stall);
    await attach(page, "Gallery", await photos(3));
    await sendSet(page, "Wrong chat");
    await expectPictures(tilesOf(page), 3);
    await expect(page.getByText("Uploading 2 of 3")).toBeVisible();
    await expect(
        page.getByRole("progressbar", { name: "Uploading 2.jpg" }),
    ).toBeVisible();
    await expectAccessible(page);

    const aborted = page.waitForEvent("requestfailed");
    await button(page, "Cancel sending").click();
    await aborted;
    await choose(page, "Keep for later", "alertdialog");
    await retry(page);
    await expect.poll(() => uploads.count).toBe(3);
    await button(page, "Cancel sending").click();
    await choose(page, "Discard", "alertdialog");
    await expect(message(page, "Wrong chat")).toHaveCount(0);

    await sendText(page, "After");
    expect(await storedMessages(ben, chat, 1)).toMatchObject([
        { text: "After" },
    ]);
    expect(uploads.count).toBe(3);
});

test("a slow photo lands only in the chat where it was sent", async ({
    ward: { anna, ben, chat, page },
}) => {
    const direct = await ben.openDirect(anna);
    await ben.send(direct, "Got a minute?");
    const held = [];
    await interceptUploads(page, () => (route) => held.push(route));
    await attach(page, "Gallery", await photos(1));
    await sendSet(page);
    await expect.poll(() => held).toHaveLength(1);

    await button(page, "Back").click();
    await openChat(page, "Ben");
    await sendText(page, "Yes");
    await storedMessages(ben, direct, 2);
    await held[0].continue();

    expect((await storedMessages(ben, chat, 1)).map(namesIn)).toEqual([
        ["1.jpg"],
    ]);
    expect((await ben.messages(direct)).flatMap(namesIn)).toEqual([]);
    await expect(tilesOf(page)).toHaveCount(0);
});

test("a set prepared offline survives a reload in mid-upload, and arrives once, ahead of later text", async ({
    ward: { ben, chat, page },
}) => {
    const uploads = await interceptUploads(
        page,
        (count) => count === 2 && stall,
    );
    await goOffline(page);
    await attach(page, "Document", [...(await photos(2)), pdf("plan.pdf")]);
    await sendSet(page, "Wound check");
    await expect(page.getByText("3 items waiting")).toBeVisible();
    await sendText(page, "Dressing changed");

    await goOnline(page);
    await expect.poll(() => uploads.count).toBe(2);
    page.on("dialog", (dialog) => void dialog.accept());
    await page.reload();

    const stored = await storedMessages(ben, chat, 2);
    expect(stored.map((sent) => [sent.text, ...namesIn(sent)])).toEqual([
        ["Wound check", "1.jpg", "2.jpg", "plan.pdf"],
        ["Dressing changed"],
    ]);
    await expectPictures(tilesOf(page), 2);
});
