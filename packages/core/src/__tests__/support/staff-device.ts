import { pathOf, routes } from "@care-chat/protocol";

import { QueryObserver } from "@tanstack/react-query";
import { expect, vi } from "vitest";

import { Device } from "../..";
import { withOutbox } from "../../messages/chat-message";
import { shownStretch } from "../../messages/timeline";
import { perform, requestFor } from "../../transport/http";
import { openLink } from "./link";
import { createNodePlatform } from "./node-platform";

export function eventually(check, timeout = 20_000) {
    return vi.waitFor(check, { interval: 20, timeout });
}

export async function succeeds(command) {
    const result = await command;
    if (!result.ok) throw result.failure;
    return result.value;
}

/** A real client on its own link, driven as the screens would drive it. */
export class StaffDevice {
    static async create(serverUrl) {
        const staff = new StaffDevice();
        staff.serverUrl = serverUrl;
        staff.link = await openLink(serverUrl);
        staff.platform = createNodePlatform(staff.link.url);
        await staff.launch();
        return staff;
    }

    get authorisation() {
        const { accessToken } = JSON.parse(
            this.platform.disk.secrets.get("session"),
        );
        return { Authorization: `Bearer ${accessToken}` };
    }

    get client() {
        return this.session.client;
    }

    get id() {
        return this.person.id;
    }

    get session() {
        return this.device.$session.get();
    }

    get unsent() {
        return this.client.outbox.$entries.get();
    }

    async launch() {
        this.device = new Device(this.platform);
        await this.device.start();
    }

    async restart() {
        await this.device.stop();
        await this.launch();
    }

    async close() {
        await this.device.stop();
        this.link.close();
    }

    async signIn(person) {
        this.person = person;
        await succeeds(
            this.device.signIn({
                email: person.email,
                password: person.password,
            }),
        );
        await eventually(() =>
            expect(
                this.client.chats.all() && this.client.directory.get(person.id),
            ).toBeDefined(),
        );
    }

    async goOffline() {
        this.link.cut();
        await eventually(() =>
            expect(this.client.$connection.get()).toBe("offline"),
        );
    }

    async goOnline() {
        this.link.restore();
        this.platform.announceNetwork();
        await eventually(() =>
            expect(this.client.$connection.get()).toBe("online"),
        );
    }

    chat(id) {
        return this.client.chats.get(id);
    }

    /** Keeps a query mounted, as a screen would. */
    watch(query) {
        const observer = new QueryObserver(this.client.queryClient, query);
        const stop = observer.subscribe(() => {});
        return { data: () => observer.getCurrentResult().data, stop };
    }

    /** Loads a chat's messages without looking at them. */
    async load(id) {
        await eventually(() => expect(this.chat(id)).toBeDefined());
        const watched = this.watch(this.client.timelines.query(id));
        await eventually(() => expect(watched.data()).toBeDefined());
        return watched;
    }

    async open(id) {
        await this.load(id);
        return this.client.reading.show(id);
    }

    bubbles(id) {
        const timeline = this.client.timelines.get(id);
        const unsent = this.unsent.filter(
            ({ conversationId }) => conversationId === id,
        );
        return withOutbox(
            timeline ? shownStretch(timeline).messages : [],
            unsent,
            this.id,
        ).filter(({ kind }) => kind !== "system");
    }

    texts(id) {
        return this.bubbles(id).map(({ text }) => text);
    }

    send(conversationId, text, extras = {}) {
        return succeeds(
            this.client.outbox.send({ conversationId, text, ...extras }),
        );
    }

    async deliver(conversationId, text, extras) {
        const id = await this.send(conversationId, text, extras);
        await this.outboxEmptied();
        return id;
    }

    outboxEmptied(timeout) {
        return eventually(() => expect(this.unsent).toEqual([]), timeout);
    }

    async pick(bytes, fileName = "notes.txt", kind = "file") {
        const label = {
            fileName,
            mimeType: kind === "image" ? "image/jpeg" : "text/plain",
        };
        return {
            ...label,
            kind,
            sizeBytes: bytes.length,
            uri: await this.platform.files.write(bytes, label),
        };
    }

    /** Asks the server directly, past the link and every cache. */
    ask(route, input) {
        const request = requestFor(route, input);
        return perform(this.serverUrl, {
            ...request,
            headers: { ...request.headers, ...this.authorisation },
        });
    }

    async download(key) {
        const url = this.serverUrl + pathOf(routes.downloadMedia, { key });
        return (await fetch(url, { headers: this.authorisation })).text();
    }

    async storedMessages(id) {
        const messages = [];
        for (let page = { hasMore: true }; page.hasMore;) {
            const query =
                messages.length > 0 ? { before: messages[0].seq } : {};
            page = await this.ask(routes.listMessages, {
                params: { id },
                query,
            });
            messages.unshift(...page.items);
        }
        return messages;
    }

    async storedTexts(id) {
        return (await this.storedMessages(id))
            .filter(({ kind }) => kind !== "system")
            .map(({ text }) => text);
    }

    /** All that this device has stored, decrypted where it still has the key. */
    async readableStorage() {
        const { blobs, preferences, secrets, temporary } = this.platform.disk;
        const opened = await Promise.all(
            [...blobs].map(([name, sealed]) => {
                const key = secrets.get(`vault-key.${name.split(".")[0]}`);
                return key ? this.platform.crypto.decrypt(key, sealed) : sealed;
            }),
        );
        return [
            ...opened,
            ...temporary.values(),
            ...preferences.values(),
            ...secrets.values(),
        ]
            .map((value) => Buffer.from(value).toString())
            .join("\n");
    }
}
