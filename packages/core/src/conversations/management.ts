import type { Context } from "../context";
import type { Result } from "../result";
import type { ChatList } from "./chat-list";
import type {
    ConversationChange,
    ConversationDetail,
    ConversationOutline,
    GroupNaming,
    MemberAddition,
} from "@care-chat/protocol";
import type { UseQueryOptions } from "@tanstack/react-query";

import { routes } from "@care-chat/protocol";

import { asFailure, attempt } from "../result";
import { keys } from "../sync/keys";
import { reload, whileShown } from "../sync/snapshots";

export interface NewGroup extends GroupNaming {
    /** Made once per form with `client.newId()`, so that a repeated tap or a lost reply makes one group. */
    id: string;
    memberIds: string[];
}

/** Creating chats, and changing their name, members and settings. */
export class ChatManagement {
    readonly groupsQuery: UseQueryOptions<ConversationOutline[]> = {
        ...whileShown,
        queryFn: async () =>
            (await this.context.api.call(routes.listGroups)).items,
        queryKey: keys.groups,
    };

    private readonly chats: ChatList;
    private readonly context: Context;

    constructor(context: Context, chats: ChatList) {
        this.chats = chats;
        this.context = context;
        context.connection.on("conversation:updated", ({ conversationId }) => {
            void this.reloadDetail(conversationId);
        });
    }

    detailQuery(id: string): UseQueryOptions<ConversationDetail> {
        return {
            queryFn: () =>
                this.context.api.call(routes.getConversation, {
                    params: { id },
                }),
            queryKey: keys.chat(id, "detail"),
            staleTime: 0,
        };
    }

    /** Gives the chat's id; for a chat that is already in the list, without a connection too. */
    openDirect(colleagueId: string): Promise<Result<string>> {
        const { api, platform } = this.context;
        return attempt(async () => {
            const existing = this.chats
                .all()
                ?.find(({ peerId }) => peerId === colleagueId);
            if (existing) return existing.id;
            const id = platform.crypto.randomUuid();
            return this.chats.change(() =>
                api.call(routes.createConversation, {
                    body: { id, memberIds: [colleagueId], type: "direct" },
                }),
            );
        });
    }

    createGroup(group: NewGroup): Promise<Result<string>> {
        return attempt(() =>
            this.chats.change(() =>
                this.context.api.call(routes.createConversation, {
                    body: { ...group, type: "group" },
                }),
            ),
        );
    }

    /** Name, description, owner or pin. */
    update(id: string, body: ConversationChange): Promise<Result> {
        return this.manage(id, () =>
            this.chats.change(() =>
                this.context.api.call(routes.updateConversation, {
                    body,
                    params: { id },
                }),
            ),
        );
    }

    addMembers(id: string, body: MemberAddition): Promise<Result> {
        return this.manage(id, () =>
            this.chats.change(() =>
                this.context.api.call(routes.addMembers, {
                    body,
                    params: { id },
                }),
            ),
        );
    }

    removeMember(id: string, userId: string): Promise<Result> {
        return this.manage(id, () => this.remove(id, userId));
    }

    leave(id: string): Promise<Result> {
        return attempt(async () => {
            await this.remove(id, this.context.userId);
            this.chats.forget(id);
        });
    }

    setMuted(id: string, muted: boolean): Promise<Result> {
        return attempt(async () => {
            await this.chats.change(() =>
                this.context.api.call(routes.updateMembership, {
                    body: { muted },
                    params: { id },
                }),
            );
        });
    }

    private async remove(id: string, userId: string): Promise<void> {
        await this.context.api
            .call(routes.removeMember, { params: { id, userId } })
            .catch((error: unknown) => {
                // Gone already, as after a lost reply.
                if (asFailure(error).code !== "not_found") throw error;
            });
    }

    /** An admin outside the group hears no event about it, so the screen is reloaded here. */
    private manage(id: string, work: () => Promise<unknown>): Promise<Result> {
        return attempt(async () => {
            await work();
            await this.reloadDetail(id);
        });
    }

    private async reloadDetail(id: string): Promise<void> {
        const { queryClient } = this.context;
        await Promise.all(
            [keys.chat(id, "detail"), keys.groups].map((queryKey) =>
                reload(queryClient, queryKey),
            ),
        );
    }
}
