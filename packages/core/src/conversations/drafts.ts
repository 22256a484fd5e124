import type { Context } from "../context";
import type { Mention } from "@care-chat/protocol";
import type { MapStore } from "nanostores";

import { map } from "nanostores";

const storedName = "drafts";

export interface DraftContent {
    mentions?: Mention[] | undefined;
    needsConfirmation?: boolean | undefined;
    replyToId?: string | undefined;
    text: string;
}

export interface Draft extends DraftContent {
    conversationId: string;
    updatedAt: string;
}

type DraftsByChat = Record<string, Draft | undefined>;

export class Drafts {
    readonly $byChat: MapStore<DraftsByChat>;

    private readonly context: Context;

    private constructor(context: Context, stored: DraftsByChat) {
        this.$byChat = map(stored);
        this.context = context;
    }

    static async load(context: Context): Promise<Drafts> {
        return new Drafts(
            context,
            (await context.vault.readJson<DraftsByChat>(storedName)) ?? {},
        );
    }

    get(conversationId: string): Draft | undefined {
        return this.$byChat.get()[conversationId];
    }

    /** Call on every keystroke. A draft with neither text nor quote is removed. */
    save(conversationId: string, content: DraftContent): void {
        if (content.text === "" && !content.replyToId)
            this.clear(conversationId);
        else
            this.store(conversationId, {
                ...content,
                conversationId,
                updatedAt: new Date().toISOString(),
            });
    }

    clear(conversationId: string): void {
        if (this.get(conversationId)) this.store(conversationId, undefined);
    }

    private store(conversationId: string, draft: Draft | undefined): void {
        this.$byChat.setKey(conversationId, draft);
        this.context.background.run(storedName, () =>
            this.context.vault.writeJson(storedName, this.$byChat.get()),
        );
    }
}
