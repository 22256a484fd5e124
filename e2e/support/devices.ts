import type { Relay } from "@care-chat/testing/relay";
import type {
    Browser,
    BrowserContext,
    BrowserContextOptions,
    Page,
} from "@playwright/test";

import { startRelay } from "@care-chat/testing/relay";

const relays = new WeakMap<BrowserContext, Relay>();

/** A browser context with its own storage, and its own line to the server. */
export async function openDevice(
    browser: Browser,
    serverUrl: string,
    options: BrowserContextOptions,
): Promise<BrowserContext> {
    const relay = await startRelay(serverUrl);
    const context = await browser.newContext({
        baseURL: relay.url,
        ...options,
    });
    relays.set(context, relay);
    context.on("close", () => void relay.close());
    return context;
}

/** The server is out of reach and the WebSocket drops, but the device still believes that it is online. */
export function cutConnection(page: Page): void {
    relays.get(page.context())?.cut();
}

/** Airplane mode. */
export async function goOffline(page: Page): Promise<void> {
    await page.context().setOffline(true);
    cutConnection(page);
}

/** Undoes either of the above. */
export async function goOnline(page: Page): Promise<void> {
    relays.get(page.context())?.restore();
    await page.context().setOffline(false);
}
