// Receives what another app shares, and the taps on alerts. The worker's scope
// is the share target's address alone: it sees no other request.

// Held in memory until the page asks, so none of it reaches the disk or the server.
let parked = null;

self.addEventListener("fetch", (event) => {
    event.respondWith(park(event).then(() => Response.redirect("/", 303)));
});

self.addEventListener("message", ({ data, ports: [page], source }) => {
    if (data === "pageId") return page.postMessage(source.id);
    page.postMessage(parked?.share ?? null);
    parked?.release();
    parked = null;
});

self.addEventListener("notificationclick", (event) => {
    event.notification.close();
    event.waitUntil(openChat(event.notification.data));
});

async function openChat({ conversationId, pageId }) {
    const pages = await self.clients.matchAll({ includeUncontrolled: true });
    // A page that was reloaded since has another id.
    const page = pages.find(({ id }) => id === pageId) ?? pages[0];
    if (!page) return self.clients.openWindow("/");
    page.postMessage(conversationId);
    return page.focus();
}

async function park(event) {
    if (event.request.method !== "POST") return;
    const form = await event.request.formData();
    const share = {
        // A form with no file still sends one nameless part.
        files: form.getAll("files").filter((file) => file.name),
        sharedAt: Date.now(),
        text: form.get("text") ?? "",
        title: form.get("title") ?? "",
        url: form.get("url") ?? "",
    };
    parked?.release();
    // Keeps the worker, and so the share, alive while the page loads.
    event.waitUntil(
        new Promise((release) => {
            parked = { release, share };
        }),
    );
}
