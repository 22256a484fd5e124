import type { Services } from "../services";
import type { SocketServer } from "./rooms";
import type pg from "pg";

import { once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";

import { createAdapter } from "@socket.io/postgres-adapter";

import { createPool } from "../database/database";

// Notices always fit a NOTIFY, so the adapter's table for larger payloads does not exist and needs no cleaning.
const neverMs = 2 ** 31 - 1;

/** Joins the other nodes on the same Postgres. Returns how to leave, once the socket server has closed. */
export async function joinCluster(
    io: SocketServer,
    databaseUrl: string,
    { announcer, log }: Services,
): Promise<() => Promise<void>> {
    const pool = createPool({
        connectionString: databaseUrl,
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

    const adapter = createAdapter(pool, {
        cleanupInterval: neverMs,
        errorHandler: (error: unknown) => {
            log.warn({ err: error }, "A notice between nodes was lost");
        },
    });
    // It must hold its connection before it greets the others, or it misses their answers.
    await once(pool, "acquire");
    await nextTurn();
    io.adapter(adapter);

    io.on("notice", (notice) => void announcer.apply(notice));
    announcer.tellOtherNodes = (notice) =>
        void io.sockets.adapter
            .serverCount()
            .then((nodes) => nodes > 1 && io.serverSideEmit("notice", notice));
    return () => pool.end();
}
