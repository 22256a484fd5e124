import { pnpm, run } from "./run.js";

const allowed = new Set([
    "0BSD",
    "Apache-2.0",
    "BlueOak-1.0.0",
    "BSD-2-Clause",
    "BSD-3-Clause",
    "CC0-1.0",
    "CC-BY-4.0",
    "ISC",
    "MIT",
    "MIT-0",
    "MPL-2.0",
    "Python-2.0",
    "Unlicense",
]);

// The LGPL is accepted only for these, which ship as separate files that a user can replace.
const replaceable = /^(?:@img\/sharp-.+|heic-to)$/u;

export async function checkLicences() {
    const listing = await run(pnpm("licenses", "list", "--json"), {
        quiet: true,
    });
    const refused = Object.values(JSON.parse(listing))
        .flat()
        .filter((dependency) => !isAcceptable(dependency))
        .map(({ license, name }) => `  ${name}: ${license}`);
    if (refused.length > 0)
        throw new Error(`Licences not on the list:\n${refused.join("\n")}`);
}

function isAcceptable({ license, name }) {
    const isAllowed = (id) =>
        allowed.has(id) || (id.startsWith("LGPL-") && replaceable.test(name));
    return license
        .replace(/[()]/gu, "")
        .split(" AND ")
        .every((choice) => choice.split(" OR ").some(isAllowed));
}
