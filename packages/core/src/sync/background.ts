import type { Lifetime } from "../lifetime";
import type { Connection } from "../transport/connection";

import { backoffMs } from "../lifetime";
import { attempt } from "../result";

type Job = () => Promise<unknown>;

/**
 * Runs the jobs that keep the cache true. Of one name, one runs and at most one waits.
 * A job is retried while online; reconnecting asks for everything again anyway.
 */
export class Background {
    private readonly connection: Connection;
    private readonly lifetime: Lifetime;
    private readonly running = new Set<string>();
    private readonly waiting = new Map<string, Job>();

    constructor(connection: Connection, lifetime: Lifetime) {
        this.connection = connection;
        this.lifetime = lifetime;
    }

    run(name: string, job: Job): void {
        this.waiting.set(name, job);
        if (!this.running.has(name)) void this.drain(name);
    }

    private async drain(name: string): Promise<void> {
        this.running.add(name);
        let failures = 0;
        for (
            let job;
            (job = this.waiting.get(name)) && !this.lifetime.hasEnded();
        ) {
            this.waiting.delete(name);
            const outcome = await attempt(job);
            if (outcome.ok || !this.connection.isOnline()) continue;
            if (
                !outcome.failure.isPassing &&
                outcome.failure.code !== "internal"
            )
                continue;
            if (!this.waiting.has(name)) this.waiting.set(name, job);
            await this.lifetime.sleep(backoffMs(failures++));
        }
        this.running.delete(name);
    }
}
