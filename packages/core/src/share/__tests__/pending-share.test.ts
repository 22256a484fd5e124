import { atom } from "nanostores";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { PendingShare } from "..";
import { takeOffers } from "../../attachments";

const minute = 60_000;
const signedOut = { status: "signedOut" };
const form = {
    fileName: "form.pdf",
    mimeType: "application/pdf",
    sizeBytes: 10,
    uri: "file:///form",
};

function signedIn(userId, drafts = new Map()) {
    return {
        client: {
            drafts: {
                get: (id) => drafts.get(id),
                save: (id, draft) => drafts.set(id, draft),
            },
            userId,
        },
        status: "signedIn",
    };
}

function setUp(session) {
    const $session = atom(session);
    const disk = new Set(["file:///left-by-a-crash"]);
    const pending = new PendingShare($session, {
        discard: async (uri) => void disk.delete(uri),
        async sweep(keep) {
            for (const uri of disk) if (!keep.includes(uri)) disk.delete(uri);
        },
    });
    function share({ files = [form], sharedAt = Date.now(), text = "" } = {}) {
        for (const { uri } of files) disk.add(uri);
        pending.receive({ files, sharedAt, text });
    }
    return { $session, disk, pending, share };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("files wait through sign-in and go to one chat, once", () => {
    const { $session, disk, pending, share } = setUp({ status: "starting" });
    share({ text: "Signed today" });
    $session.set(signedOut);
    const ana = signedIn("ana");
    $session.set(ana);
    const offers = [];
    for (const id of ["ward", "other"])
        takeOffers(ana.client, id, (offer) => offers.push(offer));

    expect(pending.deliver(ana.client, "ward")).toBe(true);
    expect(pending.deliver(ana.client, "other")).toBe(false);
    expect(offers).toEqual([
        { caption: "Signed today", conversationId: "ward", files: [form] },
    ]);

    vi.advanceTimersByTime(10 * minute);
    expect([...disk]).toEqual([form.uri]);
    $session.set(signedOut);
    expect([...disk]).toEqual([]);
});

test("text is added to the draft, which keeps its quote", () => {
    const drafts = new Map([["ward", { replyToId: "m1", text: "See:" }]]);
    const ana = signedIn("ana", drafts);
    const { pending, share } = setUp(ana);
    for (const id of ["ward", "empty"]) {
        share({ files: [], text: "Rota" });
        pending.deliver(ana.client, id);
    }
    expect(Object.fromEntries(drafts)).toEqual({
        empty: { text: "Rota" },
        ward: { replyToId: "m1", text: "See:\nRota" },
    });
});

test("a share and its files are gone five minutes after it was made", () => {
    const { disk, pending, share } = setUp(signedOut);
    share({ sharedAt: Date.now() - minute });
    vi.advanceTimersByTime(4 * minute - 1);
    expect(pending.$share.get()).not.toBeNull();
    vi.advanceTimersByTime(1);
    expect([pending.$share.get(), disk.size]).toEqual([null, 0]);

    share({ sharedAt: Date.now() - 5 * minute });
    expect([pending.$share.get(), disk.size]).toEqual([null, 0]);
});

test("it also expires while timers stand still", () => {
    const ana = signedIn("ana");
    const { disk, pending, share } = setUp(ana);
    share();
    vi.setSystemTime(Date.now() + 5 * minute);
    expect(pending.deliver(ana.client, "ward")).toBe(false);
    expect(disk.size).toBe(0);
});

test("a new share replaces the one before, and an empty one does not", () => {
    const { disk, pending, share } = setUp(signedOut);
    share();
    vi.advanceTimersByTime(4 * minute);
    share({ files: [{ ...form, uri: "file:///second" }] });
    share({ files: [], text: " " });
    vi.advanceTimersByTime(4 * minute);
    expect([...disk]).toEqual(["file:///second"]);
    pending.cancel();
    expect([pending.$share.get(), disk.size]).toEqual([null, 0]);
});

test.each([
    ["signing out", signedOut, "ana", false],
    ["an expired session", { ...signedOut, expired: {} }, "ana", true],
    ["an expired session", { ...signedOut, expired: {} }, "ben", false],
])("Ana's share after %s (%j), for %s: kept is %s", (_, ended, next, kept) => {
    const { $session, disk, pending, share } = setUp(signedIn("ana"));
    share();
    $session.set(ended);
    $session.set(signedIn(next));
    expect(pending.$share.get() !== null).toBe(kept);
    expect(disk.has(form.uri)).toBe(kept);
});
