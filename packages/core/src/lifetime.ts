import type { Unsubscribe } from "./platform";

/** Owns the timers and subscriptions of one signed-in client, so that signing out ends them all. */
export class Lifetime {
    private readonly cleanups = new Set<Unsubscribe>();
    private over = false;

    hasEnded(): boolean {
        return this.over;
    }

    own(cleanup: Unsubscribe): void {
        this.cleanups.add(cleanup);
    }

    after(delayMs: number, work: () => void): Unsubscribe {
        const cancel = (): void => {
            clearTimeout(timer);
            this.cleanups.delete(cancel);
        };
        const timer = setTimeout(() => {
            cancel();
            if (!this.over) work();
        }, delayMs);
        this.own(cancel);
        return cancel;
    }

    /** Never resolves once the lifetime has ended. */
    sleep(delayMs: number): Promise<void> {
        return new Promise((resolve) => this.after(delayMs, resolve));
    }

    end(): void {
        this.over = true;
        for (const cleanup of this.cleanups) cleanup();
        this.cleanups.clear();
    }
}

/** Jitter keeps a whole ward from returning at the same instant. */
export function backoffMs(failures: number): number {
    return Math.min(250 * 2 ** failures, 8000) * (0.75 + Math.random() / 2);
}
