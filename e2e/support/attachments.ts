import type { Colleague } from "./colleague";
import type { Message } from "@care-chat/protocol";
import type { Locator, Page } from "@playwright/test";

import { routes } from "@care-chat/protocol";

import { expect } from "@playwright/test";

import { button } from "./shell";

export interface ChosenFile {
    buffer: Buffer;
    mimeType: string;
    name: string;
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
