import type { DraftContent } from "@care-chat/core";
import type { PendingItem, PickedFile } from "@care-chat/core/attachments";

import { PendingSet } from "@care-chat/core/attachments";
import { useClient } from "@care-chat/core/react";
import { codePointCount, limits } from "@care-chat/protocol";

import { useStore } from "@nanostores/react";
import { useEffect, useEffectEvent, useState } from "react";

import { confirm, toast } from "../../components";
import { tools } from "../../lib/attachments";
import { feel } from "../../lib/haptics";
import { words } from "../../words";

export interface ComposerLink {
    conversationId: string;
    getDraft: () => DraftContent;
    /** The set was given up; put its caption back. */
    onAbandon: (text: string) => void;
    /** The set is queued, with the draft's quote and request for confirmation. */
    onSent: () => void;
    /** The draft's text has become the caption. */
    onTakeText: () => void;
}

export interface Attaching {
    add: (files: readonly PickedFile[], offeredCaption?: string) => void;
    caption: DraftContent;
    isSending: boolean;
    items: readonly PendingItem[];
    /** Asks first. Resolves to whether the set was given up. */
    leave: () => Promise<boolean>;
    remove: (id: number) => void;
    send: () => Promise<void>;
    set: PendingSet;
    setCaption: (caption: DraftContent) => void;
}

const noCaption: DraftContent = { text: "" };

/** One chat's set under preparation, with the caption that it borrows from the composer. */
export function useAttaching(composer: ComposerLink): Attaching {
    const { outbox } = useClient();
    const [set] = useState(() => new PendingSet(tools));
    const [caption, setCaption] = useState(noCaption);
    const items = useStore(set.$items);
    const isSending = useStore(set.$isSending);

    function add(files: readonly PickedFile[], offeredCaption = ""): void {
        if (files.length === 0) return;
        let borrowed = caption;
        if (set.$items.get().length === 0) {
            const draft = composer.getDraft();
            const fits = codePointCount(draft.text) <= limits.captionLength;
            borrowed = fits ? draft : { ...draft, text: "" };
            if (borrowed.text) composer.onTakeText();
        }
        setCaption({
            ...borrowed,
            text: [borrowed.text, offeredCaption].filter(Boolean).join("\n"),
        });
        if (set.add(files) > 0) toast(words.attachments.tooMany);
    }

    function abandon(): void {
        const wasOpen = set.$items.get().length > 0 && !set.$isSending.get();
        set.abandon();
        if (wasOpen && caption.text) composer.onAbandon(caption.text);
    }

    const abandonOnUnmount = useEffectEvent(abandon);
    useEffect(
        () => () => {
            abandonOnUnmount();
        },
        [],
    );

    return {
        add,
        caption,
        isSending,
        items,
        async leave() {
            if (isSending) return false;
            const agreed = await confirm({
                ...words.attachments.preview.leave(items.length),
                destructive: true,
            });
            if (agreed) abandon();
            return agreed;
        },
        remove(id) {
            feel("discard");
            if (items.length === 1) abandon();
            else set.remove(id);
        },
        async send() {
            if (set.$isSending.get()) return;
            const result = await set.send((files) =>
                outbox.send({
                    ...caption,
                    conversationId: composer.conversationId,
                    files,
                    mentions: caption.mentions?.filter(({ label }) =>
                        caption.text.includes(`@${label}`),
                    ),
                }),
            );
            feel(result.ok ? "send" : "failure");
            if (result.ok) composer.onSent();
            else toast(result.failure.message, "warning");
        },
        set,
        setCaption,
    };
}
