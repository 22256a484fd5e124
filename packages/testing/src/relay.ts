import type { AddressInfo, Socket } from "node:net";

import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

export interface Relay {
    close: () => Promise<void>;
    /** Drops every open connection and each new one, until `restore`. */
    cut: () => void;
    restore: () => void;
    url: string;
}

/** One client's own line to a server on loopback, which a test can cut without touching anyone else's. */
export async function startRelay(serverUrl: string): Promise<Relay> {
    const port = Number(new URL(serverUrl).port);
    const open = new Set<Socket>();
    let isCut = false;

    const listener = createServer({ noDelay: true }, (client) => {
        if (isCut) {
            client.destroy();
            return;
        }
        open.add(client);
        const server = connect({ host: "127.0.0.1", noDelay: true, port });
        pipeline(client, server, client, () => open.delete(client));
    });
    await once(listener.listen(0, "127.0.0.1"), "listening");

    const cut = (): void => {
        isCut = true;
        for (const client of open) client.destroy();
    };
    return {
        async close() {
            cut();
            await once(listener.close(), "close");
        },
        cut,
        restore() {
            isCut = false;
        },
        url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    };
}
