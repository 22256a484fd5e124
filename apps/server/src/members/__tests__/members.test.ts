import { routes } from "@care-chat/protocol";

import { expect, onTestFinished, test, vi } from "vitest";

import {
    at,
    createGroup,
    ids,
    onDevice,
    received,
    refusal,
    serverForFile,
    settle,
    staff,
    uploaded,
    view,
} from "../../__tests__/ward";
import { absentMailer } from "../../mail/mailer";
import { FileStore } from "../../media/file-store";
import { startTestServer } from "../../testing";
import { createOrganisation } from "../organisation";

const server = serverForFile();
const accept = ({ link }, displayName) =>
    server.client().call(routes.setPassword, {
        body: {
            displayName,
            password: "my own password",
            token: link.split("#token=")[1],
        },
    });
const invite = (admin, email) =>
    admin.call(routes.inviteMember, { body: { email, jobRole: "Carer" } });
const directory = (person, query?) =>
    person.call(routes.listMembers, { query });

test("a new organisation's admin gets in by link, and invites a colleague who does the same", async () => {
    const founding = await createOrganisation(server.database, {
        adminEmail: "Head@Elms.example",
        name: "The Elms",
        publicUrl: "https://chat.elms.example/",
    });
    expect(founding.link).toMatch(
        /^https:\/\/chat\.elms\.example\/set-password#token=[\w-]+$/u,
    );
    const { user } = await accept(founding, "Hana Head");
    expect(user).toMatchObject({
        email: "head@elms.example",
        isAdmin: true,
        orgName: "The Elms",
        status: "active",
    });
    const admin = await onDevice(server, {
        email: user.email,
        password: "my own password",
    });

    const invitation = await invite(admin, " New.Carer@Elms.example ");
    expect(invitation).toMatchObject({
        mailed: true,
        user: { displayName: "new.carer", status: "invited" },
    });
    expect(server.mail.at(-1)).toEqual({
        link: invitation.link,
        orgName: "The Elms",
        purpose: "invitation",
        to: "new.carer@elms.example",
    });
    expect(await refusal(invite(admin, "new.carer@elms.example"))).toBe(
        "email_taken",
    );
    const renew = () =>
        admin.call(routes.renewInvitation, {
            ...at(invitation.user),
            body: { mail: false },
        });
    const copy = await renew();
    expect(copy.mailed).toBe(false);

    await accept(invitation, "Zoë");
    expect(await refusal(accept(copy, "Someone else"))).toBe("link_invalid");
    expect(await refusal(renew())).toBe("already_active");
    await settle(admin);
    expect(received(admin, "member:updated")).toEqual([
        { user: invitation.user },
        { user: (await directory(admin, { q: "zoe" })).items[0] },
    ]);
});

test("a mail outage is reported and loses no invitation", async () => {
    const unmailing = await startTestServer({
        mailer: absentMailer(),
        source: server.database.source,
    });
    onTestFinished(unmailing.close);
    const [admin] = await staff(unmailing, "Admin");
    const invitation = await invite(admin, "unmailed@members.example");
    expect(invitation.mailed).toBe(false);
    expect((await accept(invitation, "Una")).user.status).toBe("active");
});

test("the directory ignores case and accents, stays within the organisation, and lists changes", async () => {
    const [admin, frederic, muller, lukasz] = await staff(
        server,
        "Admin",
        "Frédéric",
        "Müller",
        "Łukasz",
    );
    const [stranger] = await staff(server, "Frederica");
    const { rev } = await directory(admin);
    await muller.call(routes.updateMe, { body: { jobRole: "Night nurse" } });
    await lukasz.call(routes.updateMe, { body: { alertsForGroups: false } });
    for (const [q, people] of [
        ["fre", [frederic]],
        ["MULLER", [muller]],
        ["lukasz", [lukasz]],
        ["nurse  nig", [muller]],
        ["%", []],
    ])
        expect(ids((await directory(admin, { q })).items), q).toEqual(
            ids(people),
        );

    await admin.call(routes.deactivateMember, at(frederic));
    expect(ids((await directory(admin)).items)).toEqual(
        ids([admin, lukasz, muller]),
    );
    const changes = await directory(admin, { since: rev });
    expect(changes).toMatchObject({
        items: [{ status: "deactivated" }, { jobRole: "Night nurse" }],
        rev: rev + 2,
    });
    await settle(lukasz, stranger);
    expect(received(lukasz, "member:updated").map(({ user }) => user)).toEqual(
        changes.items.toReversed(),
    );
    expect(stranger.events).toEqual([]);
});

test("an avatar must be one's own upload, and replacing it removes the old file", async () => {
    const [anna, ben] = await staff(server, "Anna", "Ben");
    const wear = (person, upload) =>
        person.call(routes.updateMe, {
            body: { avatarKey: upload?.storageKey ?? null },
        });
    const removal = vi.spyOn(FileStore.prototype, "remove");
    onTestFinished(() => removal.mockRestore());
    const first = await uploaded(server, anna, "avatar");
    expect(await refusal(wear(ben, first))).toBe("attachment_missing");
    expect(
        await refusal(wear(anna, await uploaded(server, anna, "image"))),
    ).toBe("attachment_missing");
    await wear(anna, first);
    const second = await uploaded(server, anna, "avatar");
    expect((await wear(anna, second)).avatarKey).toBe(second.storageKey);
    expect((await wear(anna, null)).avatarKey).toBeNull();
    expect(removal.mock.calls.flat(2).filter(Boolean)).toEqual([
        first.storageKey,
        second.storageKey,
    ]);
});

test("only admins manage accounts, and one admin always remains", async () => {
    const [first, second, third, ben] = await staff(
        server,
        "Admin 1",
        "Admin 2",
        "Admin 3",
        "Ben",
    );
    const deactivate = (actor, person) =>
        refusal(actor.call(routes.deactivateMember, at(person)));
    expect(await deactivate(ben, first)).toBe("forbidden");
    expect(await refusal(invite(ben, "friend@members.example"))).toBe(
        "forbidden",
    );

    const group = await createGroup(third, [ben, first]);
    expect(await deactivate(third, third)).toBe("accepted");
    expect((await view(ben, group)).ownerId).toBe(ben.id);

    const outcomes = await Promise.all([
        deactivate(first, second),
        deactivate(second, first),
    ]);
    expect(outcomes.filter((outcome) => outcome === "accepted")).toHaveLength(
        1,
    );
    const last = outcomes[0] === "accepted" ? first : second;
    expect(await deactivate(last, last)).toBe("last_admin");
});
