import { readFile } from "node:fs/promises";

import { routes } from "@care-chat/protocol";

import { expect, expectAccessible, goOffline, goOnline } from "./support";
import {
    attach,
    drag,
    expectPictures,
    pdf,
    photos,
    sendSet,
    storedBytes,
    storedMessages,
    test,
    tilesOf,
} from "./support/attachments";
import { choose, message } from "./support/chat";
import { button } from "./support/shell";

const byName = (files) =>
    Object.fromEntries(files.map(({ buffer, name }) => [name, buffer]));
const viewerOf = (page) => page.getByRole("dialog", { name: "Photo viewer" });

function watchDownloads(page) {
    const keys = [];
    page.on("request", (request) => {
        const [, key] = /\/media\/(\w+)$/u.exec(request.url()) ?? [];
        if (key) keys.push(key);
    });
    return keys;
}

test("a bubble keeps its size and loads only thumbnails; the viewer swipes, zooms and follows keys", async ({
    ward: { ben, chat, page },
}) => {
    const downloads = watchDownloads(page);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route("**/media/*", (route) =>
        released.then(() => route.continue()),
    );
    await ben.sendFiles(chat, byName(await photos(3)), { text: "Left heel" });
    const [{ attachments }] = await ben.messages(chat);
    const bubble = message(page, "Left heel");
    const { height } = await bubble.boundingBox();
    release();
    await expectPictures(tilesOf(page), 3);
    expect((await bubble.boundingBox()).height).toBe(height);
    expect(new Set(downloads)).toEqual(
        new Set(attachments.map(({ thumbKey }) => thumbKey)),
    );

    downloads.length = 0;
    await button(page, "Photo 2 of 3").click();
    const viewer = viewerOf(page);
    const photo = viewer.getByRole("img", { name: /\.jpg$/u });
    await expect(viewer).toContainText(/Ben.*Today.*Left heel.*2 of 3/u);
    await expect(photo.locator("img")).toHaveCount(2);
    expect(downloads).toEqual([attachments[1].storageKey]);
    await expectAccessible(page);

    // A swipe must still be moving when it ends, and a busy machine can stall the mouse.
    await expect(async () => {
        await drag(viewer, [0.9, 0.5], [0.1, 0.5]);
        await expect(photo).toHaveAccessibleName("3.jpg", { timeout: 2000 });
    }).toPass();
    await page.keyboard.press("ArrowLeft");
    await expect(photo).toHaveAccessibleName("2.jpg");
    // The first photo never finishes loading, and its thumbnail must zoom all the same.
    await page.route(`**/media/${attachments[0].storageKey}`, () => {});
    await button(page, "Previous photo").click();
    await expect(viewer).toContainText("1 of 3");
    await expect(photo).toBeInViewport({ ratio: 0.99 });

    const zoom = async () =>
        (await photo.boundingBox()).width / page.viewportSize().width;
    await page.mouse.dblclick(200, 400);
    await expect.poll(zoom).toBe(2.5);
    await page.keyboard.press("-");
    await expect.poll(zoom).toBe(1);
    const screen = await page.context().newCDPSession(page);
    const touch = (type, spread) =>
        screen.send("Input.dispatchTouchEvent", {
            touchPoints: spread
                ? [-spread, spread].map((by, id) => ({
                      id,
                      x: 195 + by,
                      y: 400,
                  }))
                : [],
            type,
        });
    await touch("touchStart", 30);
    for (const spread of [50, 70, 100, 140, 180])
        await touch("touchMove", spread);
    await touch("touchEnd");
    await expect.poll(zoom).toBeGreaterThan(1.5);
    await button(page, "Zoom out").click();
    await expect.poll(zoom).toBe(1);
    await drag(viewer, [0.5, 0.4], [0.5, 0.8]);
    await expect(viewer).toBeHidden();
});

test("offline, a photo of one's own opens in full, and a colleague's follows when the connection is back", async ({
    ward: { ben, chat, page },
}) => {
    await ben.sendFiles(chat, byName(await photos(1)));
    await attach(page, "Gallery", await photos(1));
    await sendSet(page);
    await storedMessages(ben, chat, 2);
    await expect(button(page, "Cancel sending")).toBeHidden();
    await expectPictures(tilesOf(page), 2);
    await goOffline(page);

    const thumbnailAndFull = viewerOf(page).locator("img");
    await tilesOf(page).last().click();
    await expect(thumbnailAndFull).toHaveCount(2);
    await page.keyboard.press("Escape");
    await tilesOf(page).first().click();
    await expect(viewerOf(page)).toContainText("No connection");
    await goOnline(page);
    await expect(thumbnailAndFull).toHaveCount(2);
});

test("a document downloads under its own name, with a warning the first time only", async ({
    ward: { ben, chat, page },
}) => {
    const documents = [pdf("Pflegeplan März.pdf"), pdf("تقرير.pdf")];
    await ben.sendFiles(chat, byName(documents));
    for (const [index, { buffer, name }] of documents.entries()) {
        const saving = page.waitForEvent("download");
        await button(page, `Open ${name}, PDF · 3 KB`).click();
        if (index === 0) {
            await expect(page.getByRole("alertdialog")).toContainText(
                "hands a copy to another app",
            );
            await choose(page, "Open", "alertdialog");
        }
        const download = await saving;
        expect(download.suggestedFilename()).toBe(name);
        expect(await readFile(await download.path())).toEqual(buffer);
    }
});

test("an open photo goes when its message is deleted or its reader is removed, and cannot be had again", async ({
    ward: { anna, ben, chat, page },
}) => {
    const endings = [
        ({ id }) => ben.call(routes.deleteMessage, { params: { id } }),
        () =>
            ben.call(routes.removeMember, {
                params: { id: chat.id, userId: anna.id },
            }),
    ];
    for (const end of endings) {
        const sent = await ben.sendFiles(chat, byName(await photos(1)));
        const [{ storageKey, thumbKey }] = (await ben.messages(chat)).at(
            -1,
        ).attachments;
        await tilesOf(page).click();
        const pictures = viewerOf(page).locator("img");
        await expect(pictures).toHaveCount(2);
        const copies = await pictures.evaluateAll((all) =>
            all.map(({ src }) => src),
        );
        const readable = () =>
            page.evaluate(async (uris) => {
                const reads = await Promise.allSettled(
                    uris.map((uri) => fetch(uri)),
                );
                return reads.filter(({ status }) => status === "fulfilled")
                    .length;
            }, copies);
        expect(await readable()).toBe(2);

        await end(sent);
        await expect(viewerOf(page)).toBeHidden();
        await expect.poll(readable).toBe(0);
        for (const key of [storageKey, thumbKey])
            await expect(storedBytes(anna, key)).rejects.toMatchObject({
                status: 404,
            });
    }
});

test("shared media pages through a chat's photos, and lists its files apart", async ({
    ward: { ben, chat, page },
}) => {
    await button(page, /^Chat info/u).click();
    await button(page, "All photos and files").click();
    await expect(
        page.getByText("Photos sent in this chat appear here."),
    ).toBeVisible();

    const set = await photos(10);
    await ben.sendFiles(chat, byName([set[0], pdf("plan.pdf")]), {
        text: "The oldest",
    });
    for (let sets = 0; sets < 5; sets++) await ben.sendFiles(chat, byName(set));
    const tiles = button(page, /^Photo from Ben/u);
    await expect(async () => {
        await tiles.last().scrollIntoViewIfNeeded({ timeout: 1000 });
        await expect(tiles).toHaveCount(51, { timeout: 500 });
    }).toPass();
    await expectAccessible(page);
    await tiles.last().click();
    await expect(viewerOf(page)).toContainText(/The oldest.*51 of 51/u);
    await page.keyboard.press("Escape");

    await page.getByRole("tab", { name: "Files" }).click();
    await expect(button(page, /^Open /u)).toHaveText([/plan\.pdf.*Ben/u]);
    await expectAccessible(page);
});
