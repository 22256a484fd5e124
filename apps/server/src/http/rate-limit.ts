import { Refusal } from "./refusal";

const windowMs = 60_000;

/** Counts by user, for requests and socket events alike. A ward shares one network address, so that counts for nothing. */
export class RateLimit {
    readonly #perMinute: number;
    readonly #used = new Map<string, number>();
    #resetsAt = 0;

    constructor(perMinute: number) {
        this.#perMinute = perMinute;
    }

    spend(userId: string): void {
        const now = Date.now();
        if (now >= this.#resetsAt) {
            this.#used.clear();
            this.#resetsAt = now + windowMs;
        }
        const used = (this.#used.get(userId) ?? 0) + 1;
        this.#used.set(userId, used);
        if (used > this.#perMinute)
            throw new Refusal("rate_limited", {
                retryAfterSeconds: Math.ceil((this.#resetsAt - now) / 1000),
            });
    }
}
