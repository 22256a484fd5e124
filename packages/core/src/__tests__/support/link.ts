import { once } from "node:events";
import { connect, createServer } from "node:net";

/** One device's Wi-Fi: a loopback relay to the server that a test can cut, deafen or delay. */
export async function openLink(serverUrl) {
    const port = Number(new URL(serverUrl).port);
    const sockets = new Set();
    const heldReplies = [];
    const link = {
        close() {
            link.cut();
            relay.close();
        },
        cut() {
            link.isUp = false;
            link.dropConnections();
        },
        dropConnections() {
            for (const socket of sockets) socket.destroy();
        },
        heldReplies,
        /** Sees each request line, such as "POST /media", and may answer "bad gateway", "reset", "stall", "hold" or "lose". */
        intercept: () => undefined,
        /** Requests arrive, and nothing comes back. */
        isDeaf: false,
        isUp: true,
        releaseReplies() {
            for (const release of heldReplies.splice(0)) release();
        },
        requests: [],
        restore() {
            link.isDeaf = false;
            link.isUp = true;
        },
    };

    const relay = createServer({ noDelay: true }, (device) => {
        if (!link.isUp) return device.destroy();
        const server = connect({ host: "127.0.0.1", noDelay: true, port });
        let fate;
        for (const [socket, other] of [
            [device, server],
            [server, device],
        ]) {
            sockets.add(socket);
            socket.on("error", () => other.destroy());
            socket.on("close", () => {
                sockets.delete(socket);
                other.end();
            });
        }
        device.on("data", (chunk) => {
            const [request] =
                /^[A-Z]+ \/\S*(?= HTTP)/.exec(
                    chunk.toString("latin1", 0, 300),
                ) ?? [];
            if (request) {
                link.requests.push(request);
                fate = link.intercept(request);
            }
            if (fate === "reset") device.destroy();
            else if (fate === "bad gateway") {
                if (request)
                    device.end(
                        "HTTP/1.1 502 Bad Gateway\r\nconnection: close\r\n\r\n",
                    );
            } else if (fate !== "stall") server.write(chunk);
        });
        server.on("data", (chunk) => {
            if (fate === "lose") device.destroy();
            else if (fate === "hold")
                heldReplies.push(() => device.write(chunk));
            else if (!link.isDeaf) device.write(chunk);
        });
    });
    await once(relay.listen(0, "127.0.0.1"), "listening");
    link.url = `http://127.0.0.1:${relay.address().port}`;
    return link;
}
