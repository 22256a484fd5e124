import { buildServer, buildWeb, install } from "./lib/build.js";
import { fail } from "./lib/run.js";

await install().then(buildServer).catch(fail);
if (["demo", "serve"].includes(process.argv[2])) await buildWeb().catch(fail);

// In this process, so that signals reach the server.
await import("../dist/care-chat.js");
