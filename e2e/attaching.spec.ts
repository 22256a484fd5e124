import { truncate, writeFile } from "node:fs/promises";

import { limits } from "@care-chat/protocol";

import { expect, expectAccessible, openChat } from "./support";
import {
    attach,
    expectPictures,
    namesIn,
    pdf,
    photos,
    previewOf,
    sendSet,
    storedBytes,
    storedMessages,
    test,
    thumbnailsOf,
    tilesOf,
} from "./support/attachments";
import { act, choose, composer, message } from "./support/chat";
import { button, chatRow } from "./support/shell";

test("Acceptance check 8: of 12 photos 10 remain, and arrive as one message with its caption", async ({
    openApp,
    ward: { ben, chat, page },
}) => {
    const bens = await openApp(ben);
    const gallery = await photos(12);
    await attach(page, "Gallery", gallery);

    await expect(page.getByText("Max 10 items")).toBeVisible();
    await expectPictures(thumbnailsOf(page), 10);
    await expect(thumbnailsOf(page)).toHaveCount(10);
    await expect(previewOf(page)).toContainText(/To Ward 3 Night\s*3 members/u);
    await expectAccessible(page);
    await sendSet(page, "Wound check");

    await expect(chatRow(bens, "Ward 3 Night")).toContainText("📷 10 photos");
    await openChat(bens, "Ward 3 Night");
    for (const device of [page, bens]) {
        await expectPictures(tilesOf(device), 10);
        await expect(message(device, "Wound check").locator("img")).toHaveCount(
            10,
        );
    }
    await expectAccessible(bens);
    const [stored] = await storedMessages(ben, chat, 1);
    expect(namesIn(stored)).toEqual(
        gallery.slice(0, 10).map(({ name }) => name),
    );
});

test("the camera takes several shots in a row, and cancelling it changes nothing", async ({
    ward: { ben, chat, page },
}) => {
    await composer(page).fill("Left heel");
    await button(page, "Attach").click();
    await expect(button(page, /^(Camera|Gallery|Document)/u)).toHaveCount(3);
    await expectAccessible(page);
    const chooser = page.waitForEvent("filechooser");
    await choose(page, /^Camera/u);
    const input = (await chooser).element();
    expect(await input.getAttribute("capture")).toBe("environment");
    await input.dispatchEvent("cancel");
    await expect(composer(page)).toHaveValue("Left heel");
    await expect(page.getByRole("dialog")).toHaveCount(0);

    for (const [taken, shot] of (await photos(2)).entries()) {
        await attach(page, "Camera", [shot]);
        await expect(thumbnailsOf(page)).toHaveCount(taken + 1);
    }
    await expect(page.getByLabel("Caption")).toHaveValue("Left heel");
    await sendSet(page);

    const [stored] = await storedMessages(ben, chat, 1);
    expect([stored.text, ...namesIn(stored)]).toEqual([
        "Left heel",
        "1.jpg",
        "2.jpg",
    ]);
    await expect(composer(page)).toHaveValue("");
});

test("a mixed set goes in the order shown, as a reply that asks to confirm, with its documents byte for byte", async ({
    ward: { ben, chat, page },
}) => {
    const question = await ben.send(chat, "How is the heel?");
    await act(page, "How is the heel?", "Reply");
    const plan = pdf("Pflegeplan März.pdf");
    const notes = {
        buffer: Buffer.from("<script>alert(1)</script>"),
        mimeType: "text/html",
        name: '看護記録 "<b>" 100%.html',
    };
    await attach(page, "Document", [plan, notes]);
    await expect(previewOf(page)).toContainText("PDF · 3 KB");
    await expect(previewOf(page)).toContainText("Replying to Ben");
    await attach(page, "Gallery", await photos(3));
    await button(page, "Remove 2.jpg").click();
    await button(page, /^3\.jpg/u).click();
    for (const place of [3, 2, 1]) {
        await button(page, "Move earlier").click();
        await expect(button(page, `3.jpg, ${place} of 4`)).toBeVisible();
    }
    await page.getByRole("checkbox", { name: "Ask to confirm" }).click();
    await page.getByLabel("Caption").pressSequentially("@Be");
    await page.getByRole("menuitem", { name: /Ben/u }).click();
    await expectAccessible(page);
    await sendSet(page);

    const [, stored] = await storedMessages(ben, chat, 2);
    expect(namesIn(stored)).toEqual(["3.jpg", plan.name, notes.name, "1.jpg"]);
    expect(stored).toMatchObject({
        confirmation: expect.anything(),
        mentions: [{ userId: ben.id }],
        replyToId: question.id,
        text: "@Ben",
    });
    for (const [index, { buffer }] of [plan, notes].entries())
        expect(
            await storedBytes(ben, stored.attachments[index + 1].storageKey),
        ).toEqual(buffer);
    await expect(page.getByText("Replying to Ben")).toHaveCount(0);
});

test("oversized, empty and damaged files are flagged with their reason, and hold Send until they are removed", async ({
    ward: { ben, chat, page },
}, testInfo) => {
    const tooLarge = "Files can be at most 25 MB.";
    const files = [
        ["handover.mp4", 2 ** 31, tooLarge],
        ["scan.pdf", limits.fileBytes + 1, tooLarge],
        ["notes.txt", 0, "This file is empty."],
        ["heel.jpg", 500, "This file is damaged"],
    ];
    const paths = [];
    for (const [name, size] of [["rota.csv", 20], ...files]) {
        paths.push(testInfo.outputPath(name));
        await writeFile(paths.at(-1), "");
        await truncate(paths.at(-1), size);
    }
    await attach(page, "Document", paths);
    await expect(
        page.getByText("Remove the 4 marked files to send."),
    ).toBeVisible();
    await expectAccessible(page);

    for (const [name, , reason] of files) {
        await expect(button(page, "Send")).toBeDisabled();
        await button(page, "Show").click();
        await expect(page.getByRole("heading", { name })).toBeVisible();
        await expect(
            page.getByRole("alert").filter({ hasText: reason }),
        ).toBeInViewport();
        await button(page, `Remove ${name}`).click();
    }
    await sendSet(page);
    expect((await storedMessages(ben, chat, 1)).map(namesIn)).toEqual([
        ["rota.csv"],
    ]);
});

test("a caption is back in the composer however the set is left, and a longer draft stays there", async ({
    ward: { ben, chat, page },
}) => {
    const caption = page.getByLabel("Caption");
    const ways = {
        async "Asked first"() {
            await page.keyboard.press("Escape");
            await choose(page, "Keep editing", "alertdialog");
            await button(page, "Close").click();
            await choose(page, "Discard", "alertdialog");
        },
        async Reloaded() {
            const asked = page
                .waitForEvent("dialog")
                .then((dialog) => dialog.accept());
            await Promise.all([page.reload(), asked]);
        },
        Removed: () => button(page, "Remove 1.jpg").click(),
    };
    for (const [text, leave] of Object.entries(ways)) {
        await attach(page, "Gallery", await photos(1));
        await caption.fill(text);
        await expectPictures(thumbnailsOf(page), 1);
        await leave();
        await expect(composer(page)).toHaveValue(text);
    }

    const tooLong = "a".repeat(limits.captionLength + 1);
    await composer(page).fill(tooLong);
    await attach(page, "Gallery", await photos(1));
    await expect(caption).toHaveValue("");
    await caption.fill(tooLong);
    await expect(previewOf(page)).toContainText("1001 / 1000");
    await expect(button(page, "Send")).toBeDisabled();
    await sendSet(page, "Short");
    expect(await storedMessages(ben, chat, 1)).toMatchObject([
        { text: "Short" },
    ]);
    await expect(composer(page)).toHaveValue(tooLong);
});

test("dropped and pasted files open the same preview", async ({
    ward: { ben, chat, page },
}, testInfo) => {
    const plan = testInfo.outputPath("plan.pdf");
    await writeFile(plan, pdf("").buffer);
    const browser = await page.context().newCDPSession(page);
    const drag = (type) =>
        browser.send("Input.dispatchDragEvent", {
            data: { dragOperationsMask: 1, files: [plan], items: [] },
            type,
            x: 200,
            y: 300,
        });
    await drag("dragEnter");
    const hint = page.getByText("Drop to attach for Ward 3 Night");
    // A browser repeats this event for as long as the file hovers.
    await expect(async () => {
        await drag("dragOver");
        await expect(hint).toBeVisible({ timeout: 500 });
    }).toPass();
    await drag("dragOver");
    await drag("drop");
    await expect(thumbnailsOf(page)).toHaveCount(1);
    await expect(hint).toBeHidden();

    await page.context().grantPermissions(["clipboard-write"]);
    await page.evaluate(async () => {
        const screenshot = new OffscreenCanvas(40, 30);
        screenshot.getContext("2d");
        await navigator.clipboard.write([
            new ClipboardItem({ "image/png": screenshot.convertToBlob() }),
        ]);
    });
    await page.getByLabel("Caption").press("ControlOrMeta+V");
    await expect(thumbnailsOf(page)).toHaveCount(2);
    await sendSet(page);
    expect((await storedMessages(ben, chat, 1)).map(namesIn)).toEqual([
        ["plan.pdf", "image.jpg"],
    ]);
});
