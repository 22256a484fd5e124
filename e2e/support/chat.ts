import type { Locator, Page } from "@playwright/test";

import { expect } from "@playwright/test";

export function composer(page: Page): Locator {
    return page.getByRole("textbox", { exact: true, name: "Message" });
}

export function transcript(page: Page): Locator {
    return page.getByRole("region", { name: "Messages" });
}

/** The message with this text of its own, and not one that quotes it. */
export function message(page: Page, text: RegExp | string): Locator {
    return page
        .getByTestId("message")
        .filter({ has: page.getByTestId("message-text").getByText(text) });
}

/** Picks from a sheet, or answers a question. */
export async function choose(
    page: Page,
    name: RegExp | string,
    role: "alertdialog" | "dialog" = "dialog",
): Promise<void> {
    await page
        .getByRole(role)
        .getByRole("button", { exact: true, name })
        .click();
}

export async function openMenu(page: Page, text: string): Promise<void> {
    await message(page, text)
        .getByTestId("message-text")
        .click({ button: "right", position: { x: 2, y: 2 } });
}

export async function act(
    page: Page,
    text: string,
    action: string,
): Promise<void> {
    await openMenu(page, text);
    await choose(page, action);
}

/** Turns the wheel over the messages until `target` is in view. */
export async function scrollTo(
    page: Page,
    target: Locator,
    step: number,
): Promise<void> {
    await transcript(page).hover();
    await expect(async () => {
        await page.mouse.wheel(0, step);
        await expect(target).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 60_000 });
}

/** How far `target` strays, in points, in any frame that is painted during `change`. */
export async function drift(
    target: Locator,
    change: () => Promise<unknown>,
): Promise<number> {
    const watch = await target.evaluateHandle(async (element) => {
        const top = (): number => element.getBoundingClientRect().top;
        const painted = (): Promise<void> =>
            new Promise((resolve) => {
                // A new observer is called last in its frame, after the list has corrected itself.
                const observer = new ResizeObserver(() => {
                    observer.disconnect();
                    resolve();
                });
                requestAnimationFrame(() => {
                    observer.observe(document.body);
                });
            });
        const rest = async (): Promise<void> => {
            for (let still = 0; still < 15;) {
                const before = top();
                await painted();
                still = top() === before ? still + 1 : 0;
            }
        };

        await rest();
        const start = top();
        const state = { farthest: 0, isWatching: true, rest };
        void (async () => {
            while (state.isWatching) {
                await painted();
                const distance = Math.abs(top() - start);
                state.farthest = Math.max(state.farthest, distance);
            }
        })();
        return state;
    });
    await change();
    return watch.evaluate(async (state) => {
        await state.rest();
        state.isWatching = false;
        return state.farthest;
    });
}
