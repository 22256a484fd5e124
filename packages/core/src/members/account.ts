import type { Context } from "../context";
import type { Result } from "../result";
import type { Vault } from "../storage/vault";
import type { Me, ProfileChange } from "@care-chat/protocol";
import type { WritableAtom } from "nanostores";

import { routes } from "@care-chat/protocol";

import { replaceEqualDeep } from "@tanstack/react-query";
import { atom } from "nanostores";

import { uploadFile } from "../media/upload";
import { attempt } from "../result";

const storedName = "me";

/** The signed-in user. Kept in the vault, so that the app starts without a connection. */
export class Account {
    readonly $me: WritableAtom<Me>;

    private readonly context: Context;

    constructor(context: Context, me: Me) {
        this.$me = atom(me);
        this.context = context;
        context.connection.on("member:updated", ({ user }) => {
            if (user.id === me.id) this.refresh();
        });
    }

    static read(vault: Vault): Promise<Me | null> {
        return vault.readJson(storedName);
    }

    static write(vault: Vault, me: Me): Promise<void> {
        return vault.writeJson(storedName, me);
    }

    refresh(): void {
        this.context.background.run(storedName, async () =>
            this.take(await this.context.api.call(routes.getMe)),
        );
    }

    update(body: ProfileChange): Promise<Result> {
        return attempt(() => this.save(body));
    }

    /** Takes a prepared JPEG; the server makes it small and square. */
    setAvatar(uri: string): Promise<Result> {
        const { crypto, files } = this.context.platform;
        return attempt(async () => {
            const { storageKey } = await uploadFile(
                this.context,
                await files.read(uri),
                {
                    fileName: "avatar.jpg",
                    id: crypto.randomUuid(),
                    kind: "avatar",
                    mimeType: "image/jpeg",
                },
                {
                    onProgress: () => undefined,
                    signal: new AbortController().signal,
                },
            );
            await this.save({ avatarKey: storageKey });
        });
    }

    private async save(body: ProfileChange): Promise<void> {
        await this.take(await this.context.api.call(routes.updateMe, { body }));
    }

    private async take(fetched: Me): Promise<void> {
        const held = this.$me.get();
        const me = replaceEqualDeep(held, fetched);
        if (me === held || me.rev < held.rev) return;
        this.$me.set(me);
        await Account.write(this.context.vault, me);
    }
}
