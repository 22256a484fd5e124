import type { Conversation, Message, MessageSend } from "@care-chat/protocol";
import type {
    TestClient,
    TestPerson,
    TestServer,
    TestSocket,
} from "@care-chat/server/testing";

import { randomUUID } from "node:crypto";

import { routes } from "@care-chat/protocol";
import { uploadFile } from "@care-chat/server/testing/upload";

interface Identified {
    id: string;
}

type Extras = Partial<MessageSend>;

/** A person who can also act without a browser, in a session of their own, to set a scene quickly. */
export interface Colleague extends TestPerson {
    call: TestClient["call"];
    createGroup: (name: string, members: Identified[]) => Promise<Conversation>;
    /** The chat's latest page, without its system lines. */
    messages: (chat: Identified) => Promise<Message[]>;
    openDirect: (colleague: Identified) => Promise<Conversation>;
    /** Resolves once stored, and rejects when refused. */
    send: (
        chat: Identified,
        text: string,
        extras?: Extras,
    ) => Promise<Identified>;
    /** One message with these files, by name. */
    sendFiles: (
        chat: Identified,
        files: Record<string, Buffer | string>,
        extras?: Extras,
    ) => Promise<Identified>;
    upload: (
        content: Buffer | string,
        fields?: Record<string, string>,
    ) => ReturnType<typeof uploadFile>;
}

/** Signs in and connects on first use, so that a large staff costs nothing. */
export function asColleague(
    server: TestServer,
    person: TestPerson,
    sockets: TestSocket[],
): Colleague {
    const session = lazily(() => server.signIn(person));
    const line = lazily(async () => {
        const socket = await (await session()).connect();
        sockets.push(socket);
        return socket;
    });

    const colleague: Colleague = {
        ...person,
        call: async (route, input) => (await session()).call(route, input),
        createGroup: (name, members) =>
            colleague.call(routes.createConversation, {
                body: {
                    id: randomUUID(),
                    memberIds: members.map(({ id }) => id),
                    name,
                    type: "group",
                },
            }),
        async messages({ id }) {
            const page = await colleague.call(routes.listMessages, {
                params: { id },
                query: {},
            });
            return page.items.filter(({ kind }) => kind !== "system");
        },
        openDirect: ({ id }) =>
            colleague.call(routes.createConversation, {
                body: { id: randomUUID(), memberIds: [id], type: "direct" },
            }),
        async send(chat, text, extras) {
            const ack = await (await line()).send(chat.id, { text, ...extras });
            if (ack.status !== "sent")
                throw new Error(`Refused: ${JSON.stringify(ack)}`);
            return ack;
        },
        async sendFiles(chat, files, extras) {
            const attachmentIds = [];
            for (const [fileName, content] of Object.entries(files))
                attachmentIds.push(
                    (await colleague.upload(content, { fileName })).id,
                );
            return colleague.send(chat, "", {
                attachmentIds,
                kind: "media",
                ...extras,
            });
        },
        upload: async (content, fields) =>
            uploadFile(
                { ...(await session()), url: server.url },
                content,
                fields,
            ),
    };
    return colleague;
}

function lazily<T>(make: () => Promise<T>): () => Promise<T> {
    let made: Promise<T> | undefined;
    return () => (made ??= make());
}
