import type { Colleague } from "./colleague";
import type { Conversation, Message } from "@care-chat/protocol";
import type { Locator, Page } from "@playwright/test";

import { randomBytes } from "node:crypto";

import { routes } from "@care-chat/protocol";
import { markedPhoto } from "@care-chat/server/testing/photos";

import { expect } from "@playwright/test";

import { test as base, openChat } from "./fixtures";
import { button } from "./shell";

export interface ChosenFile {
    buffer: Buffer;
    mimeType: string;
    name: string;
}

interface Ward {
    anna: Colleague;
    ben: Colleague;
    chat: Conversation;
    /** Anna's device, with the chat open. */
    page: Page;
}

export const test = base.extend<{ ward: Ward }>({
    async ward({ createStaff, openApp }, use) {
        const staff = await createStaff(["Anna", "Ben", "Chiara"]);
        const [anna, ben] = staff as [Colleague, Colleague];
        const chat = await ben.createGroup("Ward 3 Night", staff);
        const page = await openApp(anna);
        await openChat(page, "Ward 3 Night");
        await use({ anna, ben, chat, page });
    },
});

export async function photos(count: number): Promise<ChosenFile[]> {
    const buffer = await markedPhoto().jpeg().toBuffer();
    return Array.from({ length: count }, (_, index) => ({
        buffer,
        mimeType: "image/jpeg",
        name: `${index + 1}.jpg`,
    }));
}

export function pdf(name: string): ChosenFile {
    const buffer = Buffer.concat([
        Buffer.from("%PDF-1.4\n"),
        randomBytes(3000),
    ]);
    return { buffer, mimeType: "application/pdf", name };
}

export function namesIn({ attachments }: Message): string[] {
    return attachments.map(({ fileName }) => fileName);
}

export function previewOf(page: Page): Locator {
    return page.getByRole("dialog", { exact: true, name: "Preview" });
}

/** The strip under the preview's carousel. */
export function thumbnailsOf(page: Page): Locator {
    return previewOf(page).getByRole("button", { name: /, \d+ of \d+/u });
}

/** The photos in the chat's bubbles. */
export function tilesOf(page: Page): Locator {
    return button(page, /^Photo( \d+ of \d+)?$/u);
}

/** By the paperclip, or by the "+" tile where the preview is open. Files on disk are given by path. */
export async function attach(
    page: Page,
    source: "Camera" | "Document" | "Gallery",
    files: ChosenFile[] | string[],
): Promise<void> {
    await button(page, /^(Attach|Add more)$/u).click();
    const chooser = page.waitForEvent("filechooser");
    await button(page, new RegExp(`^${source}`, "u")).click();
    await (await chooser).setFiles(files);
}

export async function sendSet(page: Page, caption?: string): Promise<void> {
    if (caption !== undefined) await page.getByLabel("Caption").fill(caption);
    await previewOf(page).getByRole("button", { name: "Send" }).click();
    await expect(previewOf(page)).toBeHidden({ timeout: 60_000 });
}

/** Waits until the chat holds this many messages. */
export async function storedMessages(
    reader: Colleague,
    chat: { id: string },
    count: number,
): Promise<Message[]> {
    await expect.poll(() => reader.messages(chat)).toHaveLength(count);
    return reader.messages(chat);
}

export async function storedBytes(
    reader: Colleague,
    key: string,
): Promise<Buffer> {
    const bytes: unknown = await reader.call(routes.downloadMedia, {
        params: { key },
    });
    return Buffer.from(bytes as ArrayBuffer);
}

/** Each of these places shows a picture that has loaded. */
export async function expectPictures(
    places: Locator,
    count: number,
): Promise<void> {
    const loaded = (): Promise<number> =>
        places.evaluateAll(
            (elements) =>
                elements.filter(
                    (place) => place.querySelector("img")?.naturalWidth,
                ).length,
        );
    await expect.poll(loaded).toBe(count);
}

type Shares = [x: number, y: number];

/** Between two points, each given as shares of the element's width and height. */
export async function drag(
    element: Locator,
    from: Shares,
    to: Shares,
): Promise<void> {
    const box = await element.boundingBox();
    if (!box) throw new Error("There is nothing to drag over.");
    const at = ([x, y]: Shares): Shares => [
        box.x + x * box.width,
        box.y + y * box.height,
    ];
    const { mouse } = element.page();
    await mouse.move(...at(from));
    await mouse.down();
    await mouse.move(...at(to), { steps: 8 });
    await mouse.up();
}
