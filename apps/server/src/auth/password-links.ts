import type { Queries } from "../database/database";
import type { Services } from "../services";
import type {
    NewPassword,
    PasswordLink,
    Session,
    User,
} from "@care-chat/protocol";

import { foldForSearch } from "@care-chat/protocol";

import { callFunction } from "../database/functions";
import { Refusal } from "../http/refusal";
import { hashPassword, newToken, sha256 } from "./secrets";
import { openSession } from "./sessions";

const resetLifetimeMs = 3_600_000;
const invitationLifetimeMs = 7 * 24 * 3_600_000;

/** Earlier links stay valid, so that copying one does not break the one in the mail. */
export async function issueInvitationLink(
    db: Queries,
    user: User,
    publicUrl: string,
): Promise<string> {
    const { expiresAt, hash, link } = newLink(publicUrl, invitationLifetimeMs);
    await db
        .insertInto("passwordLinks")
        .values({ expiresAt, hash, orgId: user.orgId, userId: user.id })
        .execute();
    return link;
}

export async function mailResetLink(
    { database, log, mailer, publicUrl }: Services,
    email: string,
): Promise<void> {
    const { expiresAt, hash, link } = newLink(publicUrl(), resetLifetimeMs);
    const holder = await callFunction<null | PasswordLink>(
        database.anonymous,
        "issue_reset_link",
        email,
        hash,
        expiresAt,
    );
    if (!holder) return;
    // Waiting for the mail server would show which addresses have an account.
    mailer
        .sendReset({ link, orgName: holder.orgName, to: email })
        .catch((error: unknown) => {
            log.warn({ err: error }, "A reset mail was not sent");
        });
}

export async function describeLink(
    { database }: Services,
    token: string,
): Promise<PasswordLink> {
    const link = await callFunction<null | PasswordLink>(
        database.anonymous,
        "describe_password_link",
        sha256(token),
    );
    if (!link) throw new Refusal("link_invalid");
    return link;
}

export async function setPassword(
    services: Services,
    { displayName, password, token }: NewPassword,
): Promise<Session> {
    // Hashing is slow on purpose, so a dead link is refused first.
    await describeLink(services, token);
    const hash = await hashPassword(password);
    const used = await callFunction<null | {
        endedSessionIds: string[];
        userId: string;
    }>(
        services.database.anonymous,
        "use_password_link",
        sha256(token),
        hash,
        displayName ?? null,
        displayName ? foldForSearch(displayName) : null,
    );
    if (!used) throw new Refusal("link_invalid");
    services.announcer.sessionsEnded(used.endedSessionIds);
    await services.announcer.memberChanged(used.userId);
    return openSession(services, { hash, userId: used.userId });
}

function newLink(
    publicUrl: string,
    lifetimeMs: number,
): { expiresAt: string; hash: string; link: string } {
    const token = newToken();
    return {
        expiresAt: new Date(Date.now() + lifetimeMs).toISOString(),
        hash: sha256(token),
        // Browsers never send a fragment, which keeps the token out of proxies' logs.
        link: `${publicUrl.replace(/\/+$/u, "")}/set-password#token=${token}`,
    };
}
