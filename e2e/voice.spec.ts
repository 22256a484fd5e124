import { BufferSource, Input, MP4 } from "mediabunny";

import {
    expect,
    expectAccessible,
    goOffline,
    goOnline,
    openChat,
    test,
} from "./support";
import { storedBytes, storedMessages } from "./support/attachments";
import {
    button,
    chatRow,
    chooseSignOut,
    setInBackground,
} from "./support/shell";

const microphone = (page) => button(page, "Record a voice message");
const review = (page) =>
    page.getByRole("group", { name: "Review your recording" });
const composer = (page) => page.getByRole("textbox", { name: "Message" });
const secondsShown = async (page) =>
    Number((await page.getByRole("timer").innerText()).slice(2));
const recordUntil = (page, seconds) =>
    expect
        .poll(() => secondsShown(page), { intervals: [50] })
        .toBeGreaterThanOrEqual(seconds);
const openMicrophones = (page) =>
    page.evaluate(() => window.streams.filter(({ active }) => active).length);

/** A touch phone with Anna's chat with Ben open. */
const inChat = test.extend({
    async scene({ createStaff, openApp }, use) {
        const [anna, ben] = await createStaff(["Anna", "Ben"]);
        const chat = await anna.openDirect(ben);
        const page = await openApp(anna, { hasTouch: true, isMobile: true });
        await openChat(page, "Ben");
        await page.evaluate(() => {
            const { mediaDevices } = navigator;
            const open = mediaDevices.getUserMedia.bind(mediaDevices);
            window.streams = [];
            mediaDevices.getUserMedia = async (wish) => {
                window.streams.unshift(await open(wish));
                return window.streams[0];
            };
        });
        await use({ ben, chat, page });
    },
});

async function holdMicrophone(page) {
    const screen = await page.context().newCDPSession(page);
    const { height, width, x, y } = await microphone(page).boundingBox();
    const touch = (type, ...touchPoints) =>
        screen.send("Input.dispatchTouchEvent", { touchPoints, type });
    const start = { x: x + width / 2, y: y + height / 2 };
    await touch("touchStart", start);
    return {
        lift: () => touch("touchEnd"),
        async slide({ left = 0, up = 0 }) {
            for (const share of [0.5, 0.9, 1])
                await touch("touchMove", {
                    x: start.x - left * share,
                    y: start.y - up * share,
                });
        },
    };
}

async function recordByHolding(page, seconds) {
    const finger = await holdMicrophone(page);
    await recordUntil(page, seconds);
    await finger.lift();
    await expect(review(page)).toBeVisible();
}

inChat(
    "Acceptance check 5: holding the microphone and swiping left cancels the recording",
    async ({ scene: { ben, chat, page } }) => {
        const finger = await holdMicrophone(page);
        await finger.slide({ left: 70 });
        await recordUntil(page, 3);
        await expectAccessible(page);
        expect(await openMicrophones(page)).toBe(1);

        await finger.slide({ left: 90 });
        await finger.lift();
        await expect.poll(() => openMicrophones(page)).toBe(0);
        await expect(page.getByRole("timer")).toHaveCount(0);
        await expect(review(page)).toHaveCount(0);

        // Messages leave in order, so a recording would arrive before this one.
        await composer(page).fill("Never mind");
        await button(page, "Send").tap();
        expect(await storedMessages(ben, chat, 1)).toMatchObject([
            { kind: "text" },
        ]);
    },
);

inChat(
    "Acceptance check 6: a hands-free recording with a pause is played back and delivered as about 10 s of AAC",
    async ({ openApp, scene: { ben, chat, page } }) => {
        await microphone(page).tap();
        await recordUntil(page, 5);
        await button(page, "Pause recording").tap();
        await expect(page.getByText("Paused", { exact: true })).toBeVisible();
        const pausedAt = await secondsShown(page);
        const bens = await openApp(ben);
        await expectAccessible(page);
        expect(await secondsShown(page)).toBe(pausedAt);

        await button(page, "Resume recording").tap();
        await recordUntil(page, 10);
        await button(page, "Stop recording").tap();
        await button(page, "Play").tap();
        await expect(page.getByRole("slider")).not.toHaveAttribute(
            "aria-valuenow",
            "0",
        );
        const seconds = Number(
            await page.getByRole("slider").getAttribute("aria-valuemax"),
        );
        await button(page, "Send voice message").tap();

        const [
            {
                attachments: [note],
                kind,
            },
        ] = await storedMessages(ben, chat, 1);
        const stored = new Input({
            formats: [MP4],
            source: new BufferSource(await storedBytes(ben, note.storageKey)),
        });
        expect(kind).toBe("voice");
        expect(await (await stored.getPrimaryAudioTrack()).getCodec()).toBe(
            "aac",
        );
        expect(seconds).toBeGreaterThanOrEqual(10);
        expect(
            Math.abs((await stored.computeDuration()) - seconds),
        ).toBeLessThan(1.5);
        expect(note.waveform).toHaveLength(64);
        expect(Math.max(...note.waveform)).toBe(100);

        await expect(chatRow(bens, "Anna")).toContainText(
            /🎤 Voice message 0:(09|1\d)/,
        );
        await openChat(bens, "Anna");
        const scrubber = bens.getByRole("slider");
        await scrubber.click();
        await expect(scrubber).toHaveAttribute("aria-valuenow", /^[5-8]$/);
        await button(bens, "Play").click();
        await expect(scrubber).not.toHaveAttribute(
            "aria-valuenow",
            await scrubber.getAttribute("aria-valuenow"),
        );
        await expectAccessible(bens);
    },
);

inChat(
    "Acceptance check 7: discarding a recording in review leaves the composer empty",
    async ({ scene: { ben, chat, page } }) => {
        await recordByHolding(page, 1);
        await expectAccessible(page);

        await button(page, "Discard").tap();
        await expect(review(page)).toHaveCount(0);
        await expect(composer(page)).toHaveValue("");
        await expect(microphone(page)).toBeVisible();
        expect(await openMicrophones(page)).toBe(0);
        expect(await ben.messages(chat)).toEqual([]);
    },
);

inChat(
    "the background cancels a held recording and pauses a locked one, which then waits in its chat",
    async ({ scene: { page } }) => {
        let finger = await holdMicrophone(page);
        await expect.poll(() => openMicrophones(page)).toBe(1);
        await setInBackground(page, true);
        await expect.poll(() => openMicrophones(page)).toBe(0);
        await finger.lift();
        await setInBackground(page, false);

        finger = await holdMicrophone(page);
        await recordUntil(page, 1);
        await finger.slide({ up: 70 });
        await finger.lift();
        await expect(button(page, "Pause recording")).toBeVisible();
        await setInBackground(page, true);
        await setInBackground(page, false);
        await expect(button(page, "Resume recording")).toBeVisible();

        // After a swipe, Chromium spends the next tap on stopping the fling.
        await button(page, "Back").click();
        await expect.poll(() => openMicrophones(page)).toBe(0);
        await chooseSignOut(page);
        await expect(page.getByRole("alertdialog")).toContainText(
            "1 message has not been sent",
        );
        await button(page, "Stay signed in").tap();
        await button(page, "Back").tap();
        await openChat(page, "Ben");
        await button(page, "Discard").tap();

        await page.evaluate(() => {
            navigator.mediaDevices.getUserMedia = () =>
                Promise.reject(new DOMException("", "NotAllowedError"));
        });
        await microphone(page).tap();
        await expect(page.getByRole("alertdialog")).toContainText(
            "needs the microphone to record",
        );
        await expect(page.getByRole("timer")).toHaveCount(0);
    },
);

inChat(
    "voice messages recorded offline are queued, and play one at a time",
    async ({ scene: { ben, chat, page } }) => {
        await page.waitForFunction(() =>
            performance
                .getEntriesByType("resource")
                .some(({ name }) => name.includes("toAac")),
        );
        await goOffline(page);
        for (const seconds of [3, 1]) {
            await microphone(page).press("Enter");
            await recordUntil(page, seconds);
            await button(page, "Stop recording").press("Enter");
            await button(page, "Send voice message").press("Enter");
        }
        await expect(page.getByRole("img", { name: "Queued" })).toHaveCount(2);

        await button(page, "Play").first().tap();
        await button(page, "Play").last().tap();
        const controls = button(page, /^(Play|Pause)$/);
        expect(await controls.first().getAttribute("aria-label")).toBe("Play");

        await goOnline(page);
        expect(await storedMessages(ben, chat, 2)).toMatchObject([
            { kind: "voice" },
            { kind: "voice" },
        ]);
    },
);
