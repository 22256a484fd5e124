import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
    excerptOf,
    mentionQueryAt,
    mentionsIn,
    segmentsOf,
    withMention,
    withTypedMentions,
} from "..";

const linksIn = (text) => segmentsOf(text, []).flatMap(({ url }) => url ?? []);
const ann = { label: "Ann", userId: "ann" };
const annLee = { label: "Ann Lee", userId: "lee" };

describe("links", () => {
    test.each([
        [
            "See https://care.example/rota?week=2.",
            "https://care.example/rota?week=2",
        ],
        ["(www.example.org)", "https://www.example.org"],
        ["On call: 020 7946 0123", "tel:02079460123"],
        ["Ring +44 (0) 20 7946 0123 today", "tel:+442079460123"],
        ["Praxis 030/23125-123", "tel:03023125123"],
    ])("%s has one", (text, url) => {
        expect(linksIn(text)).toEqual([url]);
    });

    test.each([
        "javascript:alert(1)",
        "ftp://files.example.org/rota",
        "anna@example.org",
        "Gave 5 mg.No pain since",
        "Born 01/02/1934",
        "Turns at 0200 0400 0600",
        "Obs 08:00 120/80 36.8",
        "Metformin 1-0-1",
        "Number 943 476 5919",
    ])("%s has none", (text) => {
        expect(linksIn(text)).toEqual([]);
    });

    test("the segments of any text join to that text", () => {
        const part = fc.oneof(
            fc.string({ unit: "grapheme" }),
            fc.constantFrom(
                "@Ann",
                "@Ann Lee",
                " ",
                "https://a.example/@Ann",
                "020 7946 0123",
            ),
        );
        fc.assert(
            fc.property(fc.array(part), (parts) => {
                const written = parts.join("");
                expect(
                    segmentsOf(written, [ann, annLee])
                        .map(({ text }) => text)
                        .join(""),
                ).toBe(written);
            }),
        );
    });
});

describe("mentions", () => {
    test.each([
        ["@Ann Lee, please", [annLee]],
        ["@Ann and @Ann Lee", [ann, annLee]],
        ["@Annette", []],
        ["jo@Ann.example", []],
    ])("those left in %s", (text, expected) => {
        expect(mentionsIn({ mentions: [ann, annLee], text })).toEqual(expected);
    });

    test("a name typed in full is one, unless two people bear it", () => {
        const people = [ann, { ...ann, userId: "namesake" }, annLee];
        const written = withTypedMentions({ text: "@Ann, @Ann Lee" }, people);

        expect(written.mentions).toEqual([annLee]);
        expect(mentionQueryAt(written, 14).query).toBe("Ann Lee");
    });

    test("picking completes the name at the caret, and ends the search", () => {
        const draft = { text: "Ask @an today" };
        const query = mentionQueryAt(draft, 7);
        expect(query.query).toBe("an");

        const picked = withMention(draft, query, annLee);
        expect(picked).toEqual({
            caret: 13,
            mentions: [annLee],
            text: "Ask @Ann Lee today",
        });
        expect(mentionQueryAt(picked, picked.caret)).toBeUndefined();
    });
});

test("a search result starts near its match, and marks it whatever its case and accents", () => {
    const parts = excerptOf(
        `${"Quiet night. ".repeat(20)}Frau MÜLLER, linker Fuß`,
        "muller fuss",
    );

    expect(
        parts.filter(({ isMatch }) => isMatch).map(({ text }) => text),
    ).toEqual(["MÜLLER", "Fuß"]);
    expect(parts[0].text).toMatch(/^….{24}$/u);
});

test("a search result starts near the whole phrase, and marks no part of another number", () => {
    const parts = excerptOf(
        `${"Room 14 slept. ".repeat(9)}Room 4 fell`,
        "room 4",
    );

    expect(
        parts.filter(({ isMatch }) => isMatch).map(({ text }) => text),
    ).toEqual(["Room", "Room", "4"]);
});
