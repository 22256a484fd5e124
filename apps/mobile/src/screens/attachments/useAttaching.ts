import type { Caption, ComposerLink } from "./useCaption";
import type { PendingItem, PickedFile } from "@care-chat/core/attachments";

import { PendingSet } from "@care-chat/core/attachments";
import { useClient } from "@care-chat/core/react";
import { mentionsIn } from "@care-chat/core/transcript";

import { useStore } from "@nanostores/react";
import { useEffect, useEffectEvent, useState } from "react";

import { confirm, toast } from "../../components";
import { tools } from "../../lib/attachments";
import { feel } from "../../lib/haptics";
import { words } from "../../words";
import { useCaption } from "./useCaption";

export interface Attaching {
    add: (files: readonly PickedFile[], offeredCaption?: string) => void;
    caption: Caption;
    isSending: boolean;
    items: readonly PendingItem[];
    /** Asks first. Resolves to whether the set was given up. */
    leave: () => Promise<boolean>;
    remove: (id: number) => void;
    send: () => Promise<void>;
    set: PendingSet;
}

/** One chat's set under preparation. */
export function useAttaching(composer: ComposerLink): Attaching {
    const { outbox } = useClient();
    const [set] = useState(() => new PendingSet(tools));
    const caption = useCaption(composer);
    const items = useStore(set.$items);
    const isSending = useStore(set.$isSending);

    function add(files: readonly PickedFile[], offeredCaption = ""): void {
        if (files.length === 0) return;
        if (set.$items.get().length === 0) caption.begin();
        caption.append(offeredCaption);
        if (set.add(files) > 0) toast(words.attachments.tooMany);
    }

    function abandon(): void {
        const wasOpen = set.$items.get().length > 0 && !set.$isSending.get();
        set.abandon();
        if (wasOpen) caption.abandon();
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
                    ...caption.content,
                    conversationId: composer.conversationId,
                    files,
                    mentions: mentionsIn(caption.content),
                }),
            );
            feel(result.ok ? "send" : "failure");
            if (result.ok) caption.finish();
            else toast(result.failure.message, "warning");
        },
        set,
    };
}
