import { describe, expect, it, vi } from "vitest";

import { inviteAll, parseAddresses } from "..";
import { Failure } from "../../result";

const a = "anna@home.example";
const b = "ben@home.example";

describe("a pasted list", () => {
    it.each([
        ["commas", `${a}, ${b},`],
        ["semicolons", `${a};${b}; `],
        ["spaces", ` ${a}   ${b}`],
        ["a spreadsheet's column", `${a}\r\n${b}\r\n`],
        ["tabs", `${a}\t${b}`],
        ["a spreadsheet's rows", `Anna Berg\t${a}\tnight nurse\nBen\t${b}\t3`],
        ["a column's heading", `Work e-mail\n${a}\n${b}`],
        [
            "a title and headings",
            `Rota\n\nName\tEmail\tRole\nAnna\t${a}\tRN\nBen\t${b}\t`,
        ],
        [
            "comma-separated rows",
            `Anna Berg,${a},night nurse\n"Okafor, Ben",${b},Carer`,
        ],
        [
            "semicolon-separated rows",
            `sep=;\nName;E-Mail-Adresse\nAnna;${a}\nBen;${b}`,
        ],
        [
            "a line break in a cell",
            `"Anna\nBerg"\t${a}\nBen\t${b}\t"Ward 3\nNights"`,
        ],
        [
            "a table of bars",
            `| Name | Mail |\n|---|---|\n| Anna | \`${a}\` |\n| Ben | **${b}** |`,
        ],
        ["labels", `To:${a}; SMTP:${b}`],
        ["names", `Anna Berg <${a}>, ben okafor <${b}>`],
        ["names with no space", `Anna<${a}>;Ben<${b}>`],
        ["Outlook's surnames", `Berg, Anna <${a}>; Okafor, Ben (RN) <${b}>`],
        ["surnames and commas", `Berg, Anna <${a}>, Okafor, Ben <${b}>`],
        ["quoted names", `"Berg, Anna" <${a}>, “Okafor; Ben” <${b}>`],
        ["other scripts", `王芳 <${a}>，محمد علي ${b}`],
        ["brackets", `Anna van Berg (${a}); Ben [mailto:${b}]`],
        ["quotes", `"${a}","${b}"`],
        ["Word's quotes", `‘${a}’; “${b}”`],
        ["an address as its own name", `'${a}' <${a}>; ${b}<mailto:${b}>`],
        ["links", `mailto:${a}?subject=Hello MAILTO:${b}`],
        ["bullets", `•\t${a}\v- ${b}`],
        ["numbers", `1. ${a}\n2) ${b}`],
        ["a sentence", `Please invite ${a} and ${b}.`],
        ["unseen characters", `\ufeff${a}\u200b\u00a0${b}\u200e`],
        ["repeats and capitals", `Anna@Home.Example, ${b}, ${a}`],
    ])("may have %s", (_, text) => {
        expect(parseAddresses(text)).toEqual({
            addresses: [a, b],
            unreadable: [],
        });
    });

    it("keeps an apostrophe and a plus inside an address", () => {
        expect(
            parseAddresses("o’neil@home.example 'a+b@home.example'").addresses,
        ).toEqual(["o'neil@home.example", "a+b@home.example"]);
    });

    it.each([
        "carla@",
        "carla@home",
        "carla.home.example",
        "carla@@home.example",
        "carla rossi@home.example",
        "carla @home.example",
        "Carla <carla rossi@home.example>",
        "Carla Rossi",
        "zoë@home.example",
    ])("names %s as unreadable, and takes the rest", (entry) => {
        for (const separator of [", ", ";", "\n"])
            expect(parseAddresses([a, entry, b].join(separator))).toEqual({
                addresses: [a, b],
                unreadable: [entry],
            });
    });

    it.each([
        [`Carla Rossi\tno e-mail\nAnna\t${a}`, "Carla Rossi no e-mail"],
        [
            `Name,Email,Role\nCarla Rossi,,Carer\nAnna,${a},RN`,
            "Carla Rossi Carer",
        ],
        [`carla.mail.example\n${a}`, "carla.mail.example"],
        [`Ismail\n${a}`, "Ismail"],
    ])("names the row without an address in %j", (text, entry) => {
        expect(parseAddresses(text)).toEqual({
            addresses: [a],
            unreadable: [entry],
        });
    });

    it("names a stray word between addresses", () => {
        expect(parseAddresses(`${a} carla dora@ ${b}`)).toEqual({
            addresses: [a, b],
            unreadable: ["carla", "dora@"],
        });
    });

    it("finds nothing in separators alone", () => {
        expect(parseAddresses(" ,;\n\t")).toEqual({
            addresses: [],
            unreadable: [],
        });
    });
});

describe("inviting a list", () => {
    it("reports each entry, and goes on after a refusal", async () => {
        const invite = async ({ email, jobRole }) =>
            email === a
                ? { failure: new Failure("email_taken"), ok: false }
                : { ok: true, value: { link: "l", user: { email, jobRole } } };
        expect(
            await inviteAll({ invite }, `${a}, carla@, ${b}`, {
                jobRole: "Carer",
            }),
        ).toEqual({
            invited: [{ link: "l", user: { email: b, jobRole: "Carer" } }],
            notTaken: [
                { reason: "Enter a valid e-mail address", text: "carla@" },
                { reason: new Failure("email_taken").message, text: a },
            ],
        });
    });

    it("stops asking once the server is out of reach, and loses no address", async () => {
        const invite = vi.fn(async () => ({
            failure: new Failure("offline"),
            ok: false,
        }));
        const list = Array.from({ length: 30 }, (_, n) => `n${n}@home.example`);
        const { notTaken } = await inviteAll({ invite }, list.join(" "), {
            jobRole: "",
        });
        expect(notTaken.map(({ text }) => text)).toEqual(list);
        expect(invite).toHaveBeenCalledTimes(4);
    });
});
