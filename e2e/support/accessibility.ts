import type { Page } from "@playwright/test";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Tries again for a moment, because text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page): Promise<void> {
    await expect
        .poll(async () => {
            const { violations } = await new AxeBuilder({ page })
                .setLegacyMode()
                .analyze();
            return violations
                .filter(
                    ({ impact }) =>
                        impact === "serious" || impact === "critical",
                )
                .map(({ help, id, nodes }) => ({
                    elements: nodes.map(({ html }) => html),
                    rule: `${id}: ${help}`,
                }));
        })
        .toEqual([]);
}
