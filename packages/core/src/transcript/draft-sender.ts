import type { Drafts } from "../conversations/drafts";
import type { Outbox } from "../outbox/outbox";
import type { Result } from "../result";

import { isBlank } from "@care-chat/protocol";

import { mentionsIn } from "./mentions";

interface Parts {
    drafts: Pick<Drafts, "get" | "save">;
    outbox: Pick<Outbox, "send">;
}

/**
 * Moves a chat's draft to the outbox. The text stays in the draft until it is
 * safely stored, and people type on, or press Send again, in that moment.
 */
export class DraftSender {
    private readonly beingStored: string[] = [];
    private readonly conversationId: string;
    private readonly parts: Parts;

    constructor(parts: Parts, conversationId: string) {
        this.conversationId = conversationId;
        this.parts = parts;
    }

    /** Gives nothing where there was nothing new to send. */
    async send(): Promise<Result<string> | undefined> {
        const { beingStored, conversationId, parts } = this;
        const draft = parts.drafts.get(conversationId);
        const text = beingStored.reduce(without, draft?.text ?? "");
        if (!draft || isBlank(text)) return undefined;

        const { mentions, needsConfirmation, replyToId } = draft;
        const isFirst = beingStored.length === 0;
        beingStored.push(text);
        const result = await parts.outbox.send({
            conversationId,
            mentions: mentionsIn({ mentions, text }),
            text,
            ...(isFirst && { needsConfirmation, replyToId }),
        });
        beingStored.splice(beingStored.indexOf(text), 1);
        if (result.ok) this.takeFromDraft(text, replyToId);
        return result;
    }

    private takeFromDraft(sent: string, quotedId: string | undefined): void {
        const { conversationId, parts } = this;
        const draft = parts.drafts.get(conversationId);
        if (!draft) return;
        const text = without(draft.text, sent);
        parts.drafts.save(conversationId, {
            mentions: mentionsIn({ ...draft, text }),
            replyToId:
                draft.replyToId === quotedId ? undefined : draft.replyToId,
            text,
        });
    }
}

function without(text: string, part: string): string {
    return text.replace(part, "");
}
