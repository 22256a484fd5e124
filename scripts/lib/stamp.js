import { createHash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";

import { root } from "./run.js";

const notSources =
    /^(?:__tests__|android|dist|ios|node_modules|\..*|.*\.tsbuildinfo)$/u;

/** Does the work unless `output` exists and was made from these very sources. */
export async function whenChanged({ output, sources }, work) {
    const stamp = path.join(
        root,
        "node_modules/.stamps",
        output.replaceAll("/", "-"),
    );
    const hash = createHash("sha256");
    for (const file of sources.flatMap(filesIn))
        hash.update(file).update(fs.readFileSync(path.join(root, file)));
    const digest = hash.digest("hex");

    const isFresh =
        fs.existsSync(path.join(root, output)) &&
        fs.existsSync(stamp) &&
        fs.readFileSync(stamp, "utf8") === digest;
    if (isFresh) return;
    fs.rmSync(stamp, { force: true });
    await work();
    fs.mkdirSync(path.dirname(stamp), { recursive: true });
    fs.writeFileSync(stamp, digest);
}

function filesIn(source) {
    if (fs.statSync(path.join(root, source)).isFile()) return [source];
    return fs
        .readdirSync(path.join(root, source))
        .filter((name) => !notSources.test(name))
        .flatMap((name) => filesIn(path.join(source, name)));
}
