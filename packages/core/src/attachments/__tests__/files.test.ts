import { describe, expect, it } from "vitest";

import { extensionOf, jpegName, storableName } from "../file-names";
import { offerFiles, takeOffers } from "../offers";
import { isDisplayP3, photoFormatOf } from "../photo-format";

const bytes = (text) => Buffer.from(text, "latin1");

describe("telling a photo by its content", () => {
    it.each([
        ["jpeg", "\xff\xd8\xff\xe1"],
        ["png", "\x89PNG\r\n\x1a\n"],
        ["gif", "GIF89a"],
        ["webp", "RIFF\x10\x20\0\0WEBPVP8 "],
        ["bmp", "BM\x36\x10\0\0\0\0\0\0\x36\0\0\0\x28\0\0\0"],
        ["heic", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
        ["heic", "\0\0\0\x18ftypmif1\0\0\0\0mif1miaf"],
        ["avif", "\0\0\0\x1cftypmif1\0\0\0\0mif1avifmiaf"],
        [null, "%PDF-1.7"],
        [null, "BMI of each resident, by month"],
        [null, "RIFF\x10\x20\0\0WAVEfmt "],
        [null, "\0\0\0\x18ftypmp42\0\0\0\0mp42isom"],
        [null, '<svg xmlns="http://www.w3.org/2000/svg"/>'],
        [null, ""],
    ])("finds %s in %j", (format, start) => {
        expect(photoFormatOf(bytes(start))).toBe(format);
    });

    it("finds a wide colour profile by its name, in either spelling", () => {
        expect(isDisplayP3(bytes("desc\0\0Display P3\0"))).toBe(true);
        expect(isDisplayP3(Buffer.from("Display P3", "utf16le"))).toBe(true);
        expect(isDisplayP3(bytes("desc\0\0sRGB IEC61966-2.1"))).toBe(false);
    });
});

describe("file names", () => {
    it.each(["Pflegeplan März.pdf", "看護記録.docx", "تقرير.pdf", ".notes"])(
        "leaves %s as it is",
        (name) => {
            expect(storableName(name)).toBe(name);
        },
    );

    it("shortens a long name before its extension, between characters", () => {
        expect(storableName(`${"🩹".repeat(300)}.pdf`)).toBe(
            `${"🩹".repeat(251)}.pdf`,
        );
    });

    it("drops what cannot be stored or would disguise the type", () => {
        expect(storableName("plan\0\u202efdp.exe")).toBe("planfdp.exe");
        expect(storableName("\n")).toBe("file");
    });

    it.each([
        ["IMG_0001.HEIC", "IMG_0001.jpg"],
        ["heel 3.1.png", "heel 3.1.jpg"],
        ["scan", "scan.jpg"],
    ])("names the photo %s %s", (name, sent) => {
        expect(jpegName(name)).toBe(sent);
    });

    it("finds an extension only where there is one", () => {
        expect(["A.PDF", "Dr. Weber notes", ".env"].map(extensionOf)).toEqual([
            "pdf",
            "",
            "",
        ]);
    });
});

describe("offered files", () => {
    it("reach only that user's chat, once, whether it opens before or after", () => {
        const [anna, ben] = [{}, {}];
        const taken = [];
        const open = (client, chat, label) =>
            takeOffers(client, chat, ({ caption }) =>
                taken.push(`${label}: ${caption}`),
            );

        offerFiles(anna, "ward", [], "early");
        open(ben, "ward", "Ben");
        open(anna, "kitchen", "kitchen");
        const close = open(anna, "ward", "ward");
        offerFiles(anna, "ward", [], "late");
        close();
        open(anna, "ward", "ward again");

        expect(taken).toEqual(["ward: early", "ward: late"]);
    });
});
