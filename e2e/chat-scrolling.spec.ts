import { routes } from "@care-chat/protocol";

import { expect, goOffline, goOnline, openChat, test } from "./support";
import { drift, message, scrollTo, transcript } from "./support/chat";
import { button, chatRow, sendText } from "./support/shell";

const note = (page, number) => message(page, `Note ${number}.`);
const jumpButton = (page) => button(page, /^Jump to latest/);

/** Of uneven heights, so that no estimate of the list's can be right. */
async function sendNotes(sender, chat, from, to) {
    const sent = [];
    for (let number = from; number <= to; number++) {
        const filler = " Fluids given and charted.".repeat((number * 7) % 5);
        sent.push(await sender.send(chat, `Note ${number}.${filler}`));
    }
    return sent;
}

async function createWard(createStaff) {
    const [anna, ben, clara] = await createStaff(["Anna", "Ben", "Clara"]);
    return { anna, ben, ward: await ben.createGroup("Ward", [anna, clara]) };
}

test("a chat opens at its first unread message, and reads on to the end", async ({
    createStaff,
    openApp,
}) => {
    const { anna, ben, ward } = await createWard(createStaff);
    await sendNotes(ben, ward, 1, 60);
    const page = await openApp(anna);
    await openChat(page, "Ward");
    await expect(note(page, 1)).toBeInViewport();
    await button(page, "Back").click();

    await sendNotes(ben, ward, 61, 140);
    await expect(chatRow(page, "Ward").getByTestId("badge")).toHaveText("80");
    await openChat(page, "Ward");
    const divider = page.getByRole("heading", { name: "New messages" });
    await expect(divider).toBeInViewport();
    await expect(note(page, 61)).toBeInViewport({ ratio: 1 });

    await scrollTo(page, note(page, 140), 700);
    await page.mouse.wheel(0, 700);
    await expect(jumpButton(page)).toBeHidden();
    await sendNotes(ben, ward, 141, 143);
    await expect(note(page, 143)).toBeInViewport({ ratio: 1 });

    await test.step("what was missed in an outage is read from its top", async () => {
        await goOffline(page);
        await expect(page.getByText(/^Offline/).last()).toBeVisible();
        await sendNotes(ben, ward, 144, 170);
        await goOnline(page);
        await expect(divider).toBeInViewport();
        await expect(note(page, 144)).toBeInViewport({ ratio: 1 });
        await jumpButton(page).click();
        await expect(note(page, 170)).toBeInViewport({ ratio: 1 });
    });
});

test("nothing moves under the reader: not an older page, an arrival, a deletion or a pin", async ({
    createStaff,
    openApp,
}) => {
    const { anna, ben, ward } = await createWard(createStaff);
    const sent = await sendNotes(anna, ward, 1, 160);
    const page = await openApp(anna);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route("**/messages?before=*", async (route) => {
        await released;
        await route.continue();
    });
    await openChat(page, "Ward");
    await expect(note(page, 160)).toBeInViewport({ ratio: 1 });

    const spinner = transcript(page).getByRole("progressbar");
    await scrollTo(page, spinner, -700);
    const reading = note(page, 114);
    const pageArrives = async () => {
        release();
        await expect(note(page, 111)).toBeAttached();
    };
    expect(await drift(reading, pageArrives)).toBeLessThanOrEqual(1);

    const colleagueActs = async () => {
        await ben.call(routes.deleteMessage, { params: { id: sent[109].id } });
        await ben.call(routes.updateConversation, {
            body: { pinnedMessageId: sent[0].id },
            params: { id: ward.id },
        });
        await sendNotes(ben, ward, 161, 163);
        await expect(button(page, /^Pinned/)).toBeVisible();
        await expect(button(page, "Jump to latest, 3 new")).toBeVisible();
    };
    expect(await drift(reading, colleagueActs)).toBeLessThanOrEqual(1);

    const place = await reading.boundingBox();
    await button(page, /^Chat info/).click();
    await button(page, "Back").click();
    await expect.poll(() => reading.boundingBox()).toEqual(place);

    await jumpButton(page).click();
    await expect(note(page, 163)).toBeInViewport({ ratio: 1 });
    await expect(jumpButton(page)).toBeHidden();
});

test("a quote and a search result lead far back, and the button or a send leads home", async ({
    createStaff,
    openApp,
}) => {
    const { anna, ben, ward } = await createWard(createStaff);
    const sent = await sendNotes(anna, ward, 1, 250);
    await anna.send(ward, "As I said", { replyToId: sent[79].id });
    const page = await openApp(anna);
    await openChat(page, "Ward");

    await button(page, /^You Note 80\./).click();
    await expect(note(page, 80)).toBeInViewport({ ratio: 1 });
    await ben.send(ward, "Meanwhile");
    await button(page, "Jump to latest, 1 new").click();
    await expect(message(page, "Meanwhile")).toBeInViewport({ ratio: 1 });

    // One that is loaded already, and one that is not.
    for (const number of [215, 130]) {
        await button(page, "Search in this chat").click();
        await page.getByRole("searchbox").fill(`note ${number}`);
        await button(page, new RegExp(`Note ${number}`)).click();
        await expect(note(page, number)).toBeInViewport({ ratio: 1 });
    }
    await sendText(page, "Back again");
    await expect(message(page, "Back again")).toBeInViewport({ ratio: 1 });
});
