import type {} from "@fastify/swagger";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { routes } from "@care-chat/protocol";

import fastifyStatic from "@fastify/static";

const contentSecurityPolicy = [
    "default-src 'none'",
    "base-uri 'none'",
    // Picked files and recordings are read back from blob: and data: addresses.
    "connect-src 'self' blob: data:",
    "font-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "img-src 'self' blob: data:",
    "manifest-src 'self'",
    "media-src 'self' blob:",
    // The HEIC decoder and the AAC encoder are WebAssembly in workers.
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
].join("; ");

const hashedName = /[.-][0-9a-f]{32}[^/\\]*$/u;
const apiSections = new Set(
    Object.values(routes).map((route) => sectionOf(route.path)),
);

/** Serves the browser build. Register it as a plugin, outside the API's authentication. */
export async function webApp(
    app: FastifyInstance,
    { folder }: { folder: string },
): Promise<void> {
    await app.register(fastifyStatic, {
        cacheControl: false,
        // Fonts keep their path from the package manager, which has a dot folder in it.
        dotfiles: "allow",
        globIgnore: ["**/*.{br,gz}"],
        index: false,
        preCompressed: true,
        root: folder,
        serveDotFiles: true,
        setHeaders,
        wildcard: false,
    });

    app.get("/*", { schema: { hide: true } }, (request, reply) => {
        if (isScreenAddress(request)) void reply.sendFile("index.html");
        else reply.callNotFound();
    });
}

function setHeaders(reply: FastifyReply, file: string): void {
    reply.headers({
        "cache-control": hashedName.test(file)
            ? "public, max-age=31536000, immutable"
            : "no-store",
        "content-security-policy": contentSecurityPolicy,
    });
}

/** A missing script or a mistyped API call must fail, and not receive the page. */
function isScreenAddress({ headers, url }: FastifyRequest): boolean {
    const section = sectionOf(url);
    const wantsPage = headers.accept?.includes("text/html") ?? false;
    return section === "" || (wantsPage && !apiSections.has(section));
}

function sectionOf(address: string): string {
    return address.split(/[/?]/u)[1] ?? "";
}
