import type { Client } from "../client";
import type { Platform } from "../platform";
import type { Me } from "@care-chat/protocol";

import { atom } from "nanostores";

import { attempt } from "../result";
import { StoredList } from "../storage/stored-list";

const profilesKept = 20;

/** All that stays on a device after sign-out. It holds no password and no token. */
export interface SavedProfile {
    avatarLocalPath: null | string;
    displayName: string;
    email: string;
    lastUsedAt: string;
    orgName: string;
    userId: string;
}

export class SavedProfiles {
    /** Most recently used first. */
    readonly $all = atom<readonly SavedProfile[]>([]);

    private readonly list: StoredList<SavedProfile>;
    private readonly platform: Platform;

    constructor(platform: Platform) {
        this.list = new StoredList(platform.preferences, "profiles");
        this.platform = platform;
    }

    async load(): Promise<void> {
        this.$all.set(await this.list.read());
    }

    /** Gives the ids of the least recently used profiles, which no longer fit. */
    async remember({
        displayName,
        email,
        id: userId,
        orgName,
    }: Me): Promise<string[]> {
        await this.change((profiles) => {
            const avatarLocalPath =
                profiles.find((profile) => profile.userId === userId)
                    ?.avatarLocalPath ?? null;
            const lastUsedAt = new Date().toISOString();
            return [
                {
                    avatarLocalPath,
                    displayName,
                    email,
                    lastUsedAt,
                    orgName,
                    userId,
                },
                ...without(profiles, userId),
            ];
        });
        return this.$all
            .get()
            .slice(profilesKept)
            .map((profile) => profile.userId);
    }

    async remove(userId: string): Promise<void> {
        await this.change((profiles) => without(profiles, userId));
        await this.platform.files.keepAvatar(userId, null);
    }

    /** Keeps the saved name and picture in step with the account. Gives the function that stops that. */
    follow({ account, media, queryClient, userId }: Client): () => void {
        return account.$me.subscribe(({ avatarKey, displayName }) => {
            void attempt(async () => {
                await this.patch(userId, { displayName });
                const copy =
                    avatarKey === null
                        ? null
                        : await queryClient.query(media.avatarQuery(avatarKey));
                await this.patch(userId, {
                    avatarLocalPath: await this.platform.files.keepAvatar(
                        userId,
                        copy?.uri ?? null,
                    ),
                });
            });
        });
    }

    private patch(
        userId: string,
        fields: Partial<SavedProfile>,
    ): Promise<void> {
        return this.change((profiles) =>
            profiles.map((profile) =>
                profile.userId === userId ? { ...profile, ...fields } : profile,
            ),
        );
    }

    private async change(
        edit: (profiles: SavedProfile[]) => SavedProfile[],
    ): Promise<void> {
        this.$all.set(await this.list.change(edit));
    }
}

function without(profiles: SavedProfile[], userId: string): SavedProfile[] {
    return profiles.filter((profile) => profile.userId !== userId);
}
