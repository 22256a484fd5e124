import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

// Debian keeps the server's programs off PATH, in a folder for each version.
const debianPostgres = "/usr/lib/postgresql";

function findProgram(
    names: string[],
    moreFolders: string[] = [],
): string | undefined {
    return [
        ...(process.env["PATH"] ?? "").split(path.delimiter),
        ...moreFolders,
    ]
        .flatMap((folder) => names.map((name) => path.join(folder, name)))
        .find((file) => existsSync(file));
}

export function findChromium(): string | undefined {
    return (
        process.env["CHROMIUM_PATH"] ??
        findProgram(["chromium", "chromium-browser", "google-chrome"])
    );
}

export function findPostgresProgram(name: string): string | undefined {
    const versions = existsSync(debianPostgres)
        ? readdirSync(debianPostgres).sort((a, b) => Number(b) - Number(a))
        : [];
    return findProgram(
        [name],
        versions.map((version) => path.join(debianPostgres, version, "bin")),
    );
}

/** How Playwright launches Chromium. */
export function chromiumOptions(): { args: string[]; executablePath: string } {
    return {
        args: [
            "--use-fake-device-for-media-stream",
            "--use-fake-ui-for-media-stream",
            // Whatever the page or the browser itself asks for, nothing leaves this machine.
            "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
            "--no-proxy-server",
        ],
        executablePath: findChromium() ?? "chromium",
    };
}
