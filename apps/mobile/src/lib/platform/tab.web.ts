// Browsers copy `sessionStorage` into a duplicated tab and restore it into a
// reopened one. A lock exposes the first, and a heartbeat the second.

const idKey = "tab";
const heartbeatPrefix = "heartbeat.";
const heartbeatMs = 5000;
const resumableMs = 30_000;
/** How long a reload may take to let go of its lock. */
const handOverMs = 2000;
/** Until then, reopening a closed tab brings back what it left unsent. */
const abandonedMs = 24 * 3_600_000;

interface Tab {
    id: string;
    /** This page follows a reload, not a closed tab or browser. */
    wasJustOpen: boolean;
}

let claim: Promise<Tab> | undefined;

export function claimTab(): Promise<Tab> {
    return (claim ??= takeOver());
}

/** Forgets the tabs that were closed long ago, and gives the ids of the rest. */
export async function liveTabIds(): Promise<Set<string>> {
    const { held = [] } = await navigator.locks.query();
    const live = new Set(held.map(({ name = "" }) => name));
    for (const key of Object.keys(localStorage)) {
        if (!key.startsWith(heartbeatPrefix)) continue;
        const id = key.slice(heartbeatPrefix.length);
        if (silenceMs(id) < abandonedMs) live.add(id);
        else localStorage.removeItem(key);
    }
    return live;
}

async function takeOver(): Promise<Tab> {
    let id = sessionStorage.getItem(idKey);
    if (id === null || !(await lock(id))) {
        sessionStorage.clear();
        id = crypto.randomUUID();
        sessionStorage.setItem(idKey, id);
        await lock(id);
    }
    const wasJustOpen = silenceMs(id) <= resumableMs;
    keepBeating(id);
    return { id, wasJustOpen };
}

/** Holds the lock until the page goes away. False if another page keeps it. */
function lock(id: string): Promise<boolean> {
    return new Promise((resolve) => {
        navigator.locks
            .request(id, { signal: AbortSignal.timeout(handOverMs) }, () => {
                resolve(true);
                return new Promise(() => undefined);
            })
            .catch(() => {
                resolve(false);
            });
    });
}

function silenceMs(id: string): number {
    const lastBeat = Number(localStorage.getItem(heartbeatPrefix + id));
    return Math.abs(Date.now() - lastBeat);
}

function keepBeating(id: string): void {
    const beat = (): void => {
        localStorage.setItem(heartbeatPrefix + id, String(Date.now()));
    };
    beat();
    const timer = setInterval(beat, heartbeatMs);
    window.addEventListener("pagehide", beat);
    // A page thawed from the back/forward cache has skipped these checks.
    window.addEventListener("pageshow", ({ persisted }) => {
        if (!persisted || silenceMs(id) <= resumableMs) return;
        clearInterval(timer);
        window.removeEventListener("pagehide", beat);
        location.reload();
    });
}
