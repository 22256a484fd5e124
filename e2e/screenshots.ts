// Takes the README's pictures from the demo: npm run screenshots
import type { Page } from "@playwright/test";

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { drawPicture } from "@care-chat/server/testing";
import { runCommand } from "@care-chat/testing/command";
import { chromiumOptions } from "@care-chat/testing/programs";

import { chromium } from "@playwright/test";
import sharp from "sharp";

import { openChat, signIn } from "./support";
import { attach, pdf } from "./support/attachments";
import { button } from "./support/shell";

const phone = { height: 780, width: 390 };
const output = path.resolve(import.meta.dirname, "../docs/screens.webp");
const settleMs = 1500;

async function* scenes(page: Page): AsyncGenerator<void> {
    yield;
    await openChat(page, "Ward 3 Night");
    yield;
    await button(page, "Attach").click();
    yield;
    await page.keyboard.press("Escape");
    const photos = await Promise.all(
        (["dressings", "flowers", "garden"] as const).map(async (name) => ({
            buffer: await drawPicture(name),
            mimeType: "image/jpeg",
            name: `${name}.jpg`,
        })),
    );
    await attach(page, "Document", [...photos, pdf("Handover.pdf")]);
    await page.getByLabel("Caption").fill("For the morning handover");
    yield;
}

const dataDir = await mkdtemp(path.join(tmpdir(), "care-chat-screens-"));
const demo = runCommand(["demo"], { DATA_DIR: dataDir });
const browser = await chromium.launch(chromiumOptions());
try {
    const page = await browser.newPage({
        deviceScaleFactor: 2,
        hasTouch: true,
        isMobile: true,
        locale: "en-GB",
        permissions: ["notifications"],
        viewport: phone,
    });
    await page.goto(await demo.printed(/running at (\S+)\n/u));
    await signIn(page, {
        email: "ben@rosewood.example",
        password: await demo.printed(/Password: (\S+) /u),
    });
    const shots: Buffer[] = [];
    for (const tour = scenes(page); !(await tour.next()).done;) {
        await page.waitForTimeout(settleMs);
        shots.push(await page.screenshot());
    }
    await sharp(shots, {
        join: { across: shots.length, background: "#333", shim: 16 },
    })
        .webp({ quality: 85 })
        .toFile(output);
} finally {
    await browser.close();
    await demo.stop();
    await rm(dataDir, { recursive: true });
}
