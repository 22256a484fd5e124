import type { Locator, Page } from "@playwright/test";

import { expect } from "@playwright/test";

const workerScope = "/share-target/";

export function button(page: Locator | Page, name: RegExp | string): Locator {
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

/** Allows alerts, and gives a function that reads the browser's banners. */
export async function watchBanners(
    page: Page,
): Promise<() => Promise<string[]>> {
    await page.context().grantPermissions(["notifications"]);
    await waitForWorker(page);
    return () =>
        page.evaluate(async (scope) => {
            const worker = await navigator.serviceWorker.getRegistration(scope);
            const banners = (await worker?.getNotifications()) ?? [];
            return banners.map(({ body, title }) => title + body).sort();
        }, workerScope);
}

/** Taps the only banner. */
export async function tapBanner(page: Page): Promise<void> {
    await page.context().serviceWorkers()[0]?.evaluate(`
        registration.getNotifications().then(([notification]) => {
            const tap = new NotificationEvent("notificationclick", { notification });
            // Only the system's own event may keep a worker alive, or bring a window forward.
            tap.waitUntil = (work) => work.catch(() => {});
            dispatchEvent(tap);
        })`);
}

export async function waitForWorker(page: Page): Promise<void> {
    const state = (): Promise<string | undefined> =>
        page.evaluate(async (scope) => {
            const worker = await navigator.serviceWorker.getRegistration(scope);
            return worker?.active?.state;
        }, workerScope);
    await expect.poll(state).toBe("activated");
}

/** A driven browser reports every tab as visible, so the page is told by hand. */
export async function setInBackground(
    page: Page,
    isHidden: boolean,
): Promise<void> {
    await page.evaluate((value) => {
        Object.defineProperties(document, {
            hidden: { configurable: true, value },
            visibilityState: {
                configurable: true,
                value: value ? "hidden" : "visible",
            },
        });
        document.dispatchEvent(new Event("visibilitychange"));
    }, isHidden);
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
