import { execFile } from "node:child_process";
import {
    mkdir,
    mkdtemp,
    readdir,
    readFile,
    rm,
    symlink,
} from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { runCommand } from "@care-chat/testing/command";

import { expect, openChat, signIn, test } from "./support";

const run = promisify(execFile);
const root = path.resolve(import.meta.dirname, "..");
const commands = [];
let folder;

test.beforeEach(async () => {
    folder = await mkdtemp(path.join(tmpdir(), "care-chat-package-"));
});
test.afterEach(async () => {
    await Promise.all(commands.map((command) => command.stop("SIGKILL")));
    await rm(folder, { recursive: true });
});

/** Unpacks the package outside the checkout, with links to its declared dependencies and to nothing else. */
async function installPackage() {
    await run("npm", ["pack", "--pack-destination", folder], { cwd: root });
    await run("tar", ["xzf", (await readdir(folder))[0]], { cwd: folder });
    const installed = path.join(folder, "package");
    const { bin, dependencies } = JSON.parse(
        await readFile(path.join(installed, "package.json")),
    );
    for (const name of Object.keys(dependencies)) {
        const link = path.join(installed, "node_modules", name);
        await mkdir(path.dirname(link), { recursive: true });
        await symlink(path.join(root, "node_modules", name), link);
    }
    return path.join(installed, bin["care-chat"]);
}

test("the packed demo serves its sample care home, guards its folder and survives being killed", async ({
    openSignedOut,
}) => {
    test.slow();
    const program = await installPackage();
    function startDemo() {
        commands.push(
            runCommand(
                ["demo"],
                { DATA_DIR: path.join(folder, "data") },
                program,
            ),
        );
        return commands.at(-1);
    }
    const passwordOf = (demo) => demo.printed(/Password: (\S+) /u);

    const first = startDemo();
    const firstPassword = await passwordOf(first);
    const rival = startDemo();
    expect(await rival.exited).toBe(1);
    expect(rival.output()).toContain("Another demo is using");
    await first.stop("SIGKILL");

    const demo = startDemo();
    const password = await passwordOf(demo);
    expect(password).not.toBe(firstPassword);
    expect(demo.output()).not.toContain("Filling");

    const page = await openSignedOut(await demo.printed(/running at (\S+)\n/u));
    await signIn(page, { email: "ben@rosewood.example", password });
    await expect
        .poll(() =>
            page.evaluate(() => [...document.fonts].map((font) => font.status)),
        )
        .toContain("loaded");
    await openChat(page, "Ward 3 Night");
    await expect(page.getByText("3 of 6 confirmed")).toBeVisible();

    await page.request.post(new URL("/auth/forgot", page.url()).href, {
        data: { email: "ben@rosewood.example" },
    });
    await demo.printed(/Mail to ben@rosewood\.example.*token=/u);
    expect(await readdir(path.join(folder, "data/demo/mail"))).toEqual([
        expect.stringMatching(/\.eml$/u),
    ]);
    expect(await demo.stop()).toBe(0);
});
