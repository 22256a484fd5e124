import type { ChosenFile } from "./attachments";
import type { Page } from "@playwright/test";

import { waitForWorker } from "./shell";

interface Share {
    files?: ChosenFile[];
    text?: string;
}

interface ShareTarget {
    action: string;
    enctype: string;
    method: string;
    params: { files: [{ name: string }]; text: string };
}

/** Does what the system's share sheet does to an installed web app: posts the form that its manifest describes. */
export async function shareToApp(
    page: Page,
    { files = [], text = "" }: Share,
): Promise<void> {
    const manifest = await page.request.get("/manifest.webmanifest");
    const { share_target: target } = (await manifest.json()) as {
        share_target: ShareTarget;
    };
    await waitForWorker(page);

    await page.evaluate(({ action, enctype, method, params }) => {
        document.body.insertAdjacentHTML(
            "beforeend",
            `<form action="${action}" enctype="${enctype}" method="${method}">
                <textarea name="${params.text}"></textarea>
                <input multiple name="${params.files[0].name}" type="file">
            </form>`,
        );
    }, target);
    const form = page.locator("body > form");
    await form.locator("textarea").fill(text);
    await form.locator("input").setInputFiles(files);
    await Promise.all([
        page.waitForEvent("load"),
        form.evaluate((element: HTMLFormElement) => {
            element.submit();
        }),
    ]);
}
