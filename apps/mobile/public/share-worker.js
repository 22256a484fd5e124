// Parks what another app shares until the page asks for it. It is held in
// memory, so none of it reaches the disk or the server. The worker's scope is
// the share target's address alone: it sees no other request.

let parked = null;

self.addEventListener("fetch", (event) => {
    event.respondWith(park(event).then(() => Response.redirect("/", 303)));
});

self.addEventListener("message", ({ ports: [page] }) => {
    page.postMessage(parked?.share ?? null);
    parked?.release();
    parked = null;
});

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
