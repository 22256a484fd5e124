let registered: Promise<ServiceWorkerRegistration> | undefined;

/** Rejects in a private window that has no service workers. */
export async function serviceWorker(): Promise<ServiceWorkerRegistration> {
    return (registered ??= navigator.serviceWorker.register(
        "/service-worker.js",
        { scope: "/share-target/" },
    ));
}

/** Null on the very first visit, while the worker is still being installed. */
export async function askWorker<Answer>(
    question: "pageId" | "share",
): Promise<Answer | null> {
    const { active } = await serviceWorker();
    if (!active) return null;
    const { port1: answer, port2 } = new MessageChannel();
    active.postMessage(question, [port2]);
    return new Promise((resolve) => {
        answer.onmessage = ({ data }: MessageEvent<Answer | null>) => {
            resolve(data);
        };
    });
}
