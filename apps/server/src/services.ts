import type { Database } from "./database/database";
import type { RateLimit } from "./http/rate-limit";
import type { Mailer } from "./mail/mailer";
import type { FileStore } from "./media/file-store";
import type { Announcer } from "./realtime/announcer";
import type { FastifyBaseLogger } from "fastify";

/** What routes and socket events work with. */
export interface Services {
    accessTokenSeconds: number;
    announcer: Announcer;
    database: Database;
    files: FileStore;
    log: FastifyBaseLogger;
    mailer: Mailer;
    /** Where users reach this server. By default that is known only once it listens. */
    publicUrl: () => string;
    rateLimit: RateLimit;
}
