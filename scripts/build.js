import { buildServer, buildWeb, install } from "./lib/build.js";
import { fail } from "./lib/run.js";

// As the "prepare" script this builds for `npm pack` and for an install from git.
// pnpm runs that script too, from inside the install below.
const isInsideInstall =
    process.env.npm_lifecycle_event === "prepare" &&
    process.env.npm_config_user_agent?.startsWith("pnpm/");

if (!isInsideInstall)
    await install().then(buildServer).then(buildWeb).catch(fail);
