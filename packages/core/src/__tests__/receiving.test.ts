import { routes } from "@care-chat/protocol";

import { expect, test } from "vitest";

import { LocalPushGateway } from "..";
import { eventually, succeeds } from "./support/staff-device";
import { useWard } from "./support/ward";

const { openDevice, openWard } = useWard();

async function deliverMany(sender, chat, count) {
    const texts = Array.from({ length: count }, (_, n) => `Note ${n}`);
    for (const text of texts) await sender.send(chat, text);
    await sender.outboxEmptied(60_000);
    return texts;
}

test("a client that missed 200 messages catches up on all of them, in order", async () => {
    const { anna, ben, group } = await openWard();
    await ben.load(group);
    await ben.goOffline();
    const texts = await deliverMany(anna, group, 200);
    await ben.goOnline();

    await eventually(() => expect(ben.texts(group)).toEqual(texts));
    expect(ben.chat(group)).toMatchObject({
        lastMessagePreview: "Note 199",
        unreadCount: 200,
    });
    expect(ben.platform.alerts.log).toHaveLength(1);
});

test("after a long absence it starts from the latest page, and can jump far back and page forward again", async () => {
    const { anna, ben, group } = await openWard();
    await ben.load(group);
    await ben.goOffline();
    const texts = await deliverMany(anna, group, 520);
    await ben.goOnline();
    await eventually(() => expect(ben.texts(group)).toEqual(texts.slice(-50)));
    const { timelines } = ben.client;

    await Promise.all([timelines.loadOlder(group), timelines.loadOlder(group)]);
    expect(ben.texts(group)).toEqual(texts.slice(-100));

    await succeeds(timelines.showAround(group, ben.chat(group).lastReadSeq));
    expect(ben.texts(group)[0]).toBe("Note 0");
    await anna.deliver(group, "Live");
    await eventually(() =>
        expect(ben.chat(group).lastMessagePreview).toBe("Live"),
    );
    expect(ben.texts(group)).not.toContain("Live");

    while (timelines.get(group).detour)
        await succeeds(timelines.loadNewer(group));
    expect(ben.texts(group)).toEqual([...texts, "Live"]);
});

test("a message that arrives while the first page travels is not lost", async () => {
    const { anna, ben, group } = await openWard();
    ben.link.intercept = (request) =>
        request.endsWith("/messages") ? "hold" : undefined;
    const loading = ben.load(group);
    await eventually(() => expect(ben.link.heldReplies).not.toEqual([]));
    await anna.deliver(group, "Overtook the page");
    await eventually(() => expect(ben.chat(group).unreadCount).toBe(1));
    ben.link.releaseReplies();
    await loading;
    expect(ben.texts(group)).toEqual(["Overtook the page"]);
});

test("an open chat is read only in the foreground, and the position follows the user", async () => {
    const { anna, ben, group } = await openWard();
    const tablet = await openDevice(ben.person);
    await ben.open(group);
    ben.platform.$foreground.set(false);
    await deliverMany(anna, group, 3);
    await eventually(() =>
        expect(
            [ben, tablet].map((device) => device.chat(group).unreadCount),
        ).toEqual([3, 3]),
    );
    expect(ben.platform.alerts.shown.get(group).text).toBe(
        "Anna – New message",
    );

    ben.platform.$foreground.set(true);
    expect(ben.chat(group).unreadCount).toBe(0);
    await eventually(() => expect(tablet.chat(group).unreadCount).toBe(0));
    expect(
        [ben, tablet].map((device) => device.platform.alerts.shown.size),
    ).toEqual([0, 0]);

    const alertsBefore = ben.platform.alerts.log.length;
    await anna.deliver(group, "Seen as it arrives");
    await eventually(() => expect(ben.texts(group)).toHaveLength(4));
    expect(ben.chat(group).unreadCount).toBe(0);
    expect(ben.platform.alerts.log).toHaveLength(alertsBefore);
    expect(anna.platform.alerts.log).toEqual([]);
});

test("the cache opens without a connection, and reading offline reaches the server later", async () => {
    const { anna, ben, group } = await openWard();
    await ben.load(group);
    await anna.deliver(group, "Cached");
    await eventually(async () =>
        expect(
            (await ben.readableStorage()).match(/"text":"Cached"/g),
        ).toHaveLength(2),
    );
    ben.client.drafts.save(group, { text: "Half a thought" });
    await ben.goOffline();
    await ben.restart();

    await ben.open(group);
    expect(ben.texts(group)).toEqual(["Cached"]);
    expect(ben.client.directory.get(anna.id).displayName).toBe("Anna");
    expect(ben.client.drafts.get(group).text).toBe("Half a thought");

    await ben.goOnline();
    await eventually(async () =>
        expect(
            (await ben.ask(routes.getConversation, { params: { id: group } }))
                .unreadCount,
        ).toBe(0),
    );
});

test("messages that could not be loaded keep their badge", async () => {
    const { anna, ben, group } = await openWard();
    await anna.deliver(group, "Not loaded yet");
    await eventually(() => expect(ben.chat(group).unreadCount).toBe(1));
    await ben.goOffline();
    ben.client.reading.show(group);
    expect(ben.chat(group).unreadCount).toBe(1);
});

test("a deletion reaches the timeline, quote, pin, preview, files and disk of a device that was offline", async () => {
    const { anna, ben, group } = await openWard();
    const id = await anna.deliver(group, "Wrong resident", {
        files: [await anna.pick(Buffer.from("Wrong chart"))],
    });
    await succeeds(
        anna.client.management.update(group, { pinnedMessageId: id }),
    );
    await ben.load(group);
    const quote = ben.watch(ben.client.lookups.messageQuery(group, id));
    await ben.client.queryClient.query(
        ben.client.media.attachmentQuery(
            group,
            ben.bubbles(group)[0].attachments[0],
            "full",
        ),
    );
    await eventually(async () =>
        expect(await ben.readableStorage()).toMatch(
            /Wrong resident.*Wrong chart/s,
        ),
    );
    await ben.goOffline();

    await succeeds(anna.client.messages.deleteForEveryone(id));
    await ben.goOnline();

    await eventually(async () =>
        expect(await ben.readableStorage()).not.toMatch(/Wrong/),
    );
    expect(quote.data()).toMatchObject({ deleted: true, text: null });
    expect(ben.chat(group)).toMatchObject({
        pinnedMessageId: null,
        unreadCount: 0,
    });
});

test("a removed member loses the chat, its cache and its draft, and sees no earlier message on returning", async () => {
    const { anna, ben, group } = await openWard();
    await anna.deliver(group, "Before");
    await ben.open(group);
    ben.client.drafts.save(group, { text: "Before, as a draft" });
    await eventually(async () =>
        expect(await ben.readableStorage()).toMatch(/"text":"Before"/),
    );
    await ben.restart();
    await ben.open(group);

    await succeeds(anna.client.management.removeMember(group, ben.id));
    await eventually(() => expect(ben.chat(group)).toBeUndefined());
    await eventually(async () =>
        expect(await ben.readableStorage()).not.toMatch(/Before/),
    );
    await ben.send(group, "Refused");
    await eventually(() =>
        expect(ben.unsent).toMatchObject([{ localStatus: "failed" }]),
    );

    await succeeds(
        anna.client.management.addMembers(group, { userIds: [ben.id] }),
    );
    await anna.deliver(group, "After");
    await ben.load(group);
    await eventually(() =>
        expect(ben.texts(group)).toEqual(["After", "Refused"]),
    );
});

test("three taps on Create with a lost reply make one group", async () => {
    const { anna, ben, chiara } = await openWard();
    const group = {
        id: anna.client.newId(),
        memberIds: [ben.id, chiara.id],
        name: "Falls team",
    };
    const attempts = () =>
        anna.link.requests.filter(
            (request) => request === "POST /conversations",
        ).length;
    const before = attempts();
    anna.link.intercept = (request) =>
        request === "POST /conversations" && attempts() === before + 1
            ? "lose"
            : undefined;
    const results = await Promise.all(
        [1, 2, 3].map(() => anna.client.management.createGroup(group)),
    );

    expect(results.filter(({ ok }) => ok)).toHaveLength(2);
    expect(
        (await ben.ask(routes.listConversations)).items.filter(
            ({ name }) => name === "Falls team",
        ),
    ).toHaveLength(1);
    expect(anna.chat(group.id).name).toBe("Falls team");
});

test("a muted chat counts and marks, but never alerts; a reminder alerts only the outstanding", async () => {
    const { anna, ben, chiara, group } = await openWard();
    await succeeds(ben.client.management.setMuted(group, true));
    const id = await anna.deliver(group, "@Ben new dose", {
        mentions: [{ label: "Ben", userId: ben.id }],
        needsConfirmation: true,
    });
    await succeeds(anna.client.messages.remindOutstanding(id));

    await eventually(() =>
        expect(chiara.platform.alerts.log.map(({ text }) => text)).toEqual([
            "Anna – New message",
            "Anna – Please confirm a message",
        ]),
    );
    await eventually(() =>
        expect(ben.chat(group).lastMessage.kind).toBe("system"),
    );
    expect(ben.chat(group)).toMatchObject({
        awaitingConfirmationIds: [id],
        mentioned: true,
        unreadCount: 1,
    });
    expect(ben.platform.alerts.log).toEqual([]);

    await succeeds(chiara.client.messages.confirm(id));
    await eventually(() =>
        expect(chiara.chat(group).awaitingConfirmationIds).toEqual([]),
    );
});

test("an injected push gateway is registered, shows the sender only, and is unregistered at sign-out", async () => {
    const { ben, group } = await openWard();
    const gateway = new LocalPushGateway();
    ben.platform.pushGateway = gateway;
    await ben.restart();
    await eventually(() =>
        expect(
            gateway.registration?.platform === "android" && ben.chat(group),
        ).toBeTruthy(),
    );

    gateway.fire({ conversationId: group, senderName: "Dana" });
    expect(ben.platform.alerts.shown.get(group).text).toBe(
        "Dana – New message",
    );

    await succeeds(ben.device.signOut());
    expect(gateway.registration).toBeNull();
    expect(ben.platform.alerts.shown.size).toBe(0);
});

test("typing shows until the message comes, and a new name reaches colleagues, online or not", async () => {
    const { anna, ben, chiara, group } = await openWard();
    anna.client.typing.announce(group);
    await eventually(() =>
        expect(ben.client.typing.$byChat.get()[group]).toEqual([anna.id]),
    );
    await anna.deliver(group, "Done");
    await eventually(() => expect(ben.chat(group).unreadCount).toBe(1));
    expect(ben.client.typing.$byChat.get()[group]).toEqual([]);

    await chiara.goOffline();
    await succeeds(anna.client.account.update({ displayName: "Anna Berg" }));
    await chiara.goOnline();
    await eventually(() =>
        expect(
            [ben, chiara].map(
                ({ client }) => client.directory.get(anna.id).displayName,
            ),
        ).toEqual(["Anna Berg", "Anna Berg"]),
    );
    expect(anna.device.$profiles.get()[0].displayName).toBe("Anna Berg");
});
