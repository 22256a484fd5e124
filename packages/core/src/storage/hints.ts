import type { Vault } from "./vault";

import { attempt } from "../result";

/** One-time explanations. They go with sign-out, so each person on a shared device gets them. */
export class Hints {
    private readonly vault: Vault;

    constructor(vault: Vault) {
        this.vault = vault;
    }

    async wasShown(name: string): Promise<boolean> {
        return (await this.vault.read(`hint.${name}`)) !== null;
    }

    async markShown(name: string): Promise<void> {
        await attempt(() => this.vault.writeJson(`hint.${name}`, true));
    }
}
