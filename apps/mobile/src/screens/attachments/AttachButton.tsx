import type { Source } from "../../lib/attachments";
import type { ComposerLink } from "./useCaption";
import type { ReactNode } from "react";

import { offerFiles, takeOffers } from "@care-chat/core/attachments";
import { useClient } from "@care-chat/core/react";

import {
    useIsFocused,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { IconButton } from "../../components";
import { askBeforeUnload } from "../../lib/askBeforeUnload";
import { desktop } from "../../lib/attachments";
import { words } from "../../words";
import { DropHint } from "./DropHint";
import { pickFrom } from "./pickFrom";
import { Preview } from "./preview/Preview";
import { SourceMenu } from "./SourceMenu";
import { useAttaching } from "./useAttaching";

/** The paperclip, and every way by which files reach a chat's preview. Keep it mounted: it holds the set. */
export function AttachButton(composer: ComposerLink): ReactNode {
    // A set never follows the screen into another chat.
    return <Paperclip key={composer.conversationId} {...composer} />;
}

function Paperclip(composer: ComposerLink): ReactNode {
    const { conversationId } = composer;
    const client = useClient();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const attaching = useAttaching(composer);
    const [isMenuOpen, setMenuOpen] = useState(false);
    const [isDragging, setDragging] = useState(false);
    const hasSet = attaching.items.length > 0;

    const add = useEffectEvent(attaching.add);
    useEffect(() => {
        if (!isFocused) return;
        const stopOffers = takeOffers(client, conversationId, (offer) => {
            setMenuOpen(false);
            add(offer.files, offer.caption);
        });
        const stopDrops = desktop.listenForFiles({
            onDragging: setDragging,
            onFiles: (files) => {
                offerFiles(client, conversationId, files);
            },
        });
        return () => {
            stopOffers();
            stopDrops();
        };
    }, [client, conversationId, isFocused]);

    useEffect(() => (hasSet ? askBeforeUnload() : undefined), [hasSet]);
    usePreventRemove(hasSet, ({ data }) => {
        void attaching.leave().then((hasLeft) => {
            if (hasLeft) navigation.dispatch(data.action);
        });
    });

    // By way of an offer, so that a slow picker's files wait for this chat even if the user has moved on.
    async function pick(source: Source): Promise<void> {
        const files = await pickFrom(source, {
            conversationId,
            earlier: attaching.set.prepared(),
            userId: client.userId,
        });
        offerFiles(client, conversationId, files);
    }

    function openMenu(): void {
        setMenuOpen(true);
    }

    return (
        <>
            <IconButton
                icon="attach"
                label={words.attachments.attach}
                onPress={openMenu}
                variant="outlined"
            />
            {hasSet && (
                <Preview
                    attaching={attaching}
                    conversationId={conversationId}
                    onAdd={openMenu}
                />
            )}
            <SourceMenu
                onClose={() => {
                    setMenuOpen(false);
                }}
                onPick={(source) => void pick(source)}
                open={isMenuOpen}
            />
            {isDragging && (
                <DropHint
                    conversationId={conversationId}
                    onClose={() => {
                        setDragging(false);
                    }}
                />
            )}
        </>
    );
}
