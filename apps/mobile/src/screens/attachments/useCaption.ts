import type { DraftContent } from "@care-chat/core";
import type { MentionText } from "@care-chat/core/transcript";

import { useClient, useDraft } from "@care-chat/core/react";
import { codePointCount, limits } from "@care-chat/protocol";

import { useStore } from "@nanostores/react";
import { atom } from "nanostores";
import { useState } from "react";

export interface ComposerLink {
    conversationId: string;
    getDraft: () => DraftContent;

    /** The set is queued, with the draft's quote and request for confirmation. */
    onSent: () => void;
}

export interface Caption {
    /** The set was given up. */
    abandon: () => void;
    /** Adds text that came with shared files. */
    append: (text: string) => void;
    ask: (needsConfirmation: boolean) => void;
    /** A set has its first file. */
    begin: () => void;
    content: DraftContent;
    /** The set is queued. */
    finish: () => void;
    stopReplying: () => void;
    write: (written: MentionText) => void;
}

export function fitsCaption(text: string): boolean {
    return codePointCount(text) <= limits.captionLength;
}

/** The caption is the chat's stored draft, so no way of leaving the preview loses it. */
export function useCaption(composer: ComposerLink): Caption {
    const { conversationId, getDraft } = composer;
    const { drafts } = useClient();
    const { mentions, replyToId, text = "" } = useDraft(conversationId) ?? {};
    const [needsConfirmation, ask] = useState(false);
    // Used where the draft is too long for a caption, and stays in the composer.
    const [$apart] = useState(() => atom<MentionText | null>(null));
    const apart = useStore($apart);

    function changeDraft(changes: Partial<DraftContent>): void {
        drafts.save(conversationId, { ...getDraft(), ...changes });
    }

    function write(written: MentionText): void {
        const before = $apart.get();
        if (before) $apart.set({ ...before, ...written });
        else changeDraft(written);
    }

    return {
        abandon() {
            if (apart) changeDraft({ text: lines(apart.text, text) });
        },
        append(more) {
            if (more)
                write({ text: lines(($apart.get() ?? getDraft()).text, more) });
        },
        ask,
        begin() {
            const draft = getDraft();
            ask(draft.needsConfirmation ?? false);
            $apart.set(fitsCaption(draft.text) ? null : { text: "" });
        },
        content: {
            ...(apart ?? { mentions, text }),
            needsConfirmation,
            replyToId,
        },
        finish() {
            write({ mentions: [], text: "" });
            composer.onSent();
        },
        stopReplying() {
            changeDraft({ replyToId: undefined });
        },
        write,
    };
}

function lines(...parts: string[]): string {
    return parts.filter(Boolean).join("\n");
}
