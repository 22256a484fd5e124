import type { Locator, Page } from "@playwright/test";

import { expect } from "@playwright/test";

declare global {
    interface Window {
        banners: { isOpen: boolean; onclick: () => void; text: string }[];
    }
}

export function button(page: Page, name: RegExp | string): Locator {
    return page.getByRole("button", { exact: true, name });
}

export function chatRow(page: Page, title: string): Locator {
    return page
        .getByTestId("chat-row")
        .filter({ has: page.getByText(title, { exact: true }) });
}

export async function sendText(page: Page, text: string): Promise<void> {
    const composer = page.getByRole("textbox", {
        exact: true,
        name: "Message",
    });
    await composer.fill(text);
    await composer.press("Enter");
    await expect(composer).toHaveValue("");
}

/** From the chat list. */
export async function chooseSignOut(
    page: Page,
    kind = /^Sign out(?! and)/,
): Promise<void> {
    await button(page, "Settings").click();
    await button(page, kind).click();
}

export async function enterPassword(
    page: Page,
    password: string,
): Promise<void> {
    await page.getByLabel("Password", { exact: true }).fill(password);
    await button(page, "Sign in").click();
}

/** Stands in for the system's banners, which a headless browser lacks. Reloads the page. */
export async function watchBanners(
    page: Page,
): Promise<() => Promise<string[]>> {
    await page.addInitScript(() => {
        window.banners = [];
        class Banner {
            static permission = "granted";
            isOpen = true;
            text: string;
            constructor(...content: unknown[]) {
                this.text = content
                    .map((part) =>
                        typeof part === "string" ? part : JSON.stringify(part),
                    )
                    .join();
                window.banners.push(this);
            }
            close(): void {
                this.isOpen = false;
            }
            onclick = (): void => undefined;
        }
        Object.assign(window, { Notification: Banner });
    });
    await page.reload();
    return () =>
        page.evaluate(() =>
            window.banners
                .filter(({ isOpen }) => isOpen)
                .map(({ text }) => text),
        );
}

/** Taps the oldest banner. */
export async function tapBanner(page: Page): Promise<void> {
    await page.evaluate(() => {
        window.banners[0]?.onclick();
    });
}

/** Everything that the page has stored, as text. */
export function readStorage(
    page: Page,
): Promise<{ records: string[]; settings: string }> {
    return page.evaluate(async () => {
        const done = <T>(request: IDBRequest<T>): Promise<T> =>
            new Promise((resolve) => {
                request.onsuccess = () => {
                    resolve(request.result);
                };
            });
        const records: string[] = [];
        for (const { name = "" } of await indexedDB.databases()) {
            const database = await done(indexedDB.open(name));
            for (const store of Array.from(database.objectStoreNames))
                for (const value of await done<unknown[]>(
                    database.transaction(store).objectStore(store).getAll(),
                ))
                    records.push(
                        value instanceof Uint8Array
                            ? new TextDecoder().decode(value)
                            : JSON.stringify(value),
                    );
            database.close();
        }
        for (const name of await caches.keys())
            for (const response of await (await caches.open(name)).matchAll())
                records.push(await response.text());
        return {
            records,
            settings: JSON.stringify([
                localStorage,
                sessionStorage,
                document.cookie,
            ]),
        };
    });
}
