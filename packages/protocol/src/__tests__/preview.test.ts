import { expect, test } from "vitest";

import { previewOf } from "..";

const photo = { durationMs: null, fileName: "a.jpg", kind: "image" };
const file = { durationMs: null, fileName: "Care plan.pdf", kind: "file" };

test.each([
    [{ kind: "text", text: "Bed 4\nneeds turning" }, "Bed 4 needs turning"],
    [
        { attachments: [{ durationMs: 12_300, kind: "audio" }], kind: "voice" },
        "🎤 Voice message 0:12",
    ],
    [{ attachments: [photo] }, "📷 Photo"],
    [
        { attachments: [photo, photo], text: "Wound check" },
        "📷 2 photos · Wound check",
    ],
    [{ attachments: [file] }, "📎 Care plan.pdf"],
    [{ attachments: [photo, file, file] }, "📎 3 files"],
    [{ deleted: true }, "Message deleted"],
    [
        {
            confirmation: { withdrawnAt: "2027-01-01T00:00:00Z" },
            text: "Give 50 mg",
        },
        "Message withdrawn",
    ],
])("%j previews as %s", (message, preview) => {
    expect(
        previewOf({ attachments: [], kind: "media", text: null, ...message }),
    ).toBe(preview);
});

test("a long text is shortened between characters", () => {
    expect(
        previewOf({ attachments: [], kind: "text", text: "🩹".repeat(500) }),
    ).toBe(`${"🩹".repeat(139)}…`);
});
