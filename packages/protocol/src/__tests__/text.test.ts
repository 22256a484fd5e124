import { expect, test } from "vitest";

import {
    credentialsSchema,
    foldForSearch,
    groupNamingSchema,
    limits,
    messageSendSchema,
} from "..";

const send = (fields) =>
    messageSendSchema.safeParse({
        conversationId: crypto.randomUUID(),
        id: crypto.randomUUID(),
        kind: "text",
        ...fields,
    });
const ids = (count) => Array.from({ length: count }, () => crypto.randomUUID());

test.each([
    ["Frédéric", "frederic"],
    ["MÜLLER", "muller"],
    ["Łukasz", "lukasz"],
    ["Søren Weiß", "soren weiss"],
    ["İpek Yıldız", "ipek yildiz"],
    ["O’Brien", "o'brien"],
    ["ΝΊΚΟΣ", "νικοσ"],
])("search folds %s to %s", (text, folded) => {
    expect(foldForSearch(text)).toBe(folded);
});

test("lengths count code points, not UTF-16 units", () => {
    expect(send({ text: "🩹".repeat(limits.textLength) }).success).toBe(true);
    expect(
        send({ text: "a".repeat(limits.textLength + 1) }).error.issues[0]
            .message,
    ).toBe("Use at most 4000 characters");
});

test.each([
    ["a NUL", { text: "a\0b" }],
    ["half a surrogate pair", { text: "a\ud83d" }],
    ["only invisible characters", { text: " \u200b\n" }],
    ["a text with attachments", { attachmentIds: ids(1), text: "a" }],
    ["an empty set", { kind: "media" }],
    ["eleven attachments", { attachmentIds: ids(11), kind: "media" }],
    [
        "a caption at the length of a text",
        { attachmentIds: ids(1), kind: "media", text: "a".repeat(1001) },
    ],
    ["two voice notes in one", { attachmentIds: ids(2), kind: "voice" }],
    ["a forged system line", { kind: "system", text: "a" }],
])("a message with %s is refused", (_, fields) => {
    expect(send(fields).success).toBe(false);
});

test("a pasted group name becomes one trimmed line, and may not be blank", () => {
    expect(groupNamingSchema.parse({ name: " Ward 3\r\nNight " }).name).toBe(
        "Ward 3 Night",
    );
    expect(groupNamingSchema.safeParse({ name: "\u00a0\u200b" }).success).toBe(
        false,
    );
});

test("an e-mail address ignores case and surrounding spaces, a password does not", () => {
    expect(
        credentialsSchema.parse({
            email: " Ana.O'Neil@Home.Example ",
            password: " Eight 88 ",
        }),
    ).toEqual({
        email: "ana.o'neil@home.example",
        password: " Eight 88 ",
    });
});
