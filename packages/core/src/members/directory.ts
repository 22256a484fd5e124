import type { Context } from "../context";
import type { Result } from "../result";
import type { Invitation, InvitationRequest, User } from "@care-chat/protocol";
import type { UseQueryOptions } from "@tanstack/react-query";
import type { WritableAtom } from "nanostores";

import { routes } from "@care-chat/protocol";

import { atom } from "nanostores";

import { attempt } from "../result";
import { keys } from "../sync/keys";

export interface People {
    /** Deactivated people too, whose messages keep their name. */
    byId: Record<string, undefined | User>;
    rev: number;
}

/** Everyone in the organisation. Held whole, so that names and searches need no connection. */
export class Directory {
    /** For the rows of a list, where a query observer each would cost too much. */
    readonly $byId: WritableAtom<People["byId"]>;
    readonly query: UseQueryOptions<People> = {
        queryFn: () => this.fetchChanges(),
        queryKey: keys.directory,
    };

    private readonly context: Context;

    constructor(context: Context) {
        this.context = context;
        this.$byId = atom(this.people()?.byId ?? {});
        context.connection.on("member:updated", ({ user }) => {
            this.hear(user);
        });
    }

    get(userId: string): undefined | User {
        return this.people()?.byId[userId];
    }

    refresh(): void {
        this.context.background.run("directory", async () => {
            // Joins a first load that is under way, so that the whole list travels once.
            await this.context.queryClient.query(this.query);
            await this.fetchChanges();
        });
    }

    /** For admins. */
    invite(body: InvitationRequest): Promise<Result<Invitation>> {
        return attempt(async () => {
            const invitation = await this.context.api.call(
                routes.inviteMember,
                { body },
            );
            this.hear(invitation.user);
            return invitation;
        });
    }

    /** For admins. */
    renewInvitation(
        id: string,
        body: { mail: boolean },
    ): Promise<Result<Invitation>> {
        return attempt(() =>
            this.context.api.call(routes.renewInvitation, {
                body,
                params: { id },
            }),
        );
    }

    /** For admins. */
    deactivate(id: string): Promise<Result> {
        return attempt(async () => {
            this.hear(
                await this.context.api.call(routes.deactivateMember, {
                    params: { id },
                }),
            );
        });
    }

    private people(): People | undefined {
        return this.context.queryClient.getQueryData(keys.directory);
    }

    private hear(user: User): void {
        const rev = this.people()?.rev;
        if (rev === undefined || user.rev > rev + 1) this.refresh();
        else this.merge([user], user.rev);
    }

    private async fetchChanges(): Promise<People> {
        const { items, rev } = await this.context.api.call(routes.listMembers, {
            query: { since: this.people()?.rev ?? 0 },
        });
        return this.merge(items, rev);
    }

    private merge(users: User[], rev: number): People {
        const held = this.people();
        if (held && held.rev >= rev) return held;
        const byId = { ...held?.byId };
        for (const user of users)
            if (user.rev > (byId[user.id]?.rev ?? -1)) byId[user.id] = user;
        const people = { byId, rev };
        this.context.queryClient.setQueryData(keys.directory, people);
        this.$byId.set(byId);
        return people;
    }
}
