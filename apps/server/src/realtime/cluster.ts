import type { Services } from "../services";
import type { SocketServer } from "./rooms";
import type pg from "pg";

import { createAdapter } from "@socket.io/postgres-adapter";

import { createPool } from "../database/database";

// Notices always fit a NOTIFY, so the adapter's table for larger payloads does not exist and needs no cleaning.
const neverMs = 2 ** 31 - 1;

/** Joins the other nodes on the same Postgres. Returns how to leave, once the socket server has closed. */
export function joinCluster(
    io: SocketServer,
    { announcer, database, log }: Services,
): () => Promise<void> {
    if (!("url" in database.source))
        throw new Error("Several nodes need a Postgres server.");
    const pool = createPool({
        connectionString: database.source.url,
        connectionTimeoutMillis: 5000,
        max: 3,
    });

    // The adapter replaces a listening connection that it loses, but never gives the dead one back.
    const lent = new Set<pg.PoolClient>();
    pool.on("acquire", (client) => lent.add(client))
        .on("release", (_error, client) => lent.delete(client))
        .on("connect", (client) =>
            client.on("error", () => {
                setImmediate(() => {
                    if (lent.has(client)) client.release(true);
                });
            }),
        );

    io.adapter(
        createAdapter(pool, {
            cleanupInterval: neverMs,
            errorHandler: (error: unknown) => {
                log.warn({ err: error }, "A notice between nodes was lost");
            },
        }),
    );
    io.on("notice", (notice) => void announcer.apply(notice));
    announcer.tellOtherNodes = (notice) => io.serverSideEmit("notice", notice);
    return () => pool.end();
}
