// A stand-in for the server, at the two libraries through which core talks.
// Import it before the app. The real server is tested from e2e/.
const { randomUUID } = require("node:crypto");
const { EventEmitter } = require("node:events");
const path = require("node:path");

const { errorStatus, sharedWords } = require("@care-chat/protocol");

const inCore = (name) =>
    require.resolve(name, {
        paths: [path.join(__dirname, "../../../packages/core")],
    });

const server = {
    /** Answers "METHOD /path" with a body, or with `refusal(code)`. */
    replies: {},
    requests: [],
    socket: undefined,
};

jest.doMock(inCore("axios"), () => ({
    isCancel: () => false,
    async request({ baseURL, data, method, url }) {
        const route = `${method} ${url}`;
        server.requests.push({ baseURL, data, route });
        const reply = (await server.replies[route]?.(data)) ?? {};
        return { data: reply, status: errorStatus[reply.error] ?? 200 };
    },
}));

class Socket extends EventEmitter {
    active = true;
    connected = false;

    /** Raises an event as the server would. */
    receive(...event) {
        super.emit(...event);
    }
    connect() {
        this.connected = true;
        queueMicrotask(() => this.receive("connect"));
        return this;
    }
    disconnect() {
        this.connected = false;
        this.receive("disconnect");
        return this;
    }
    emit(_event, _payload, acknowledge) {
        acknowledge?.(null, {});
    }
    timeout() {
        return this;
    }
}

jest.doMock(inCore("socket.io-client"), () => ({
    io: () => (server.socket = new Socket()),
}));

function refusal(error, details) {
    return { error, message: sharedWords.errors[error], ...details };
}

function person(displayName) {
    return {
        alertsForDirect: true,
        alertsForGroups: true,
        avatarKey: null,
        displayName,
        email: `${displayName.split(" ")[0].toLowerCase()}@home.example`,
        id: randomUUID(),
        isAdmin: false,
        jobRole: "Nurse",
        orgName: "Linden House",
        rev: 1,
        status: "active",
    };
}

function message(conversationId, sender, fields) {
    return {
        attachments: [],
        confirmation: null,
        conversationId,
        createdAt: new Date().toISOString(),
        deleted: false,
        id: randomUUID(),
        kind: "text",
        mentions: [],
        replyToId: null,
        rev: 1,
        senderId: sender.id,
        seq: 1,
        system: null,
        text: null,
        ...fields,
    };
}

function chat(fields) {
    return {
        awaitingConfirmationIds: [],
        id: randomUUID(),
        joinedSeq: 0,
        lastMessage: null,
        lastMessageAt: new Date().toISOString(),
        lastReadSeq: 0,
        memberCount: 3,
        membershipId: randomUUID(),
        mentioned: false,
        muted: false,
        name: null,
        peerId: null,
        pinnedMessageId: null,
        rev: 1,
        type: "group",
        unreadCount: 0,
        ...fields,
    };
}

/** Starts afresh with these people; anyone among them can sign in. */
function serve(people, chats = []) {
    let me;
    server.requests = [];
    server.replies = {
        "GET /conversations": () => ({ items: chats }),
        "GET /me": () => me,
        "GET /members": () => ({ items: people, rev: 1 }),
        "POST /auth/login": ({ email }) => {
            me = people.find((candidate) => candidate.email === email);
            return me
                ? {
                      accessToken: "access-token",
                      expiresInSeconds: 600,
                      refreshToken: "refresh-token",
                      user: me,
                  }
                : refusal("wrong_credentials");
        },
    };
    for (const { id, lastMessage, rev } of chats)
        server.replies[`GET /conversations/${id}/messages`] = () => ({
            hasMore: false,
            hasNewer: false,
            items: lastMessage ? [lastMessage] : [],
            rev,
        });
}

module.exports = { chat, message, person, refusal, serve, server };
