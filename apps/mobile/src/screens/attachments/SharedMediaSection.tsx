import type { ReactNode } from "react";

import { useSharedMedia } from "@care-chat/core/react";

import { useState } from "react";

import { Row, Section } from "../../components";
import { goTo } from "../../navigation/actions";
import { words } from "../../words";
import { SharedPhotoRow } from "./received/SharedPhotoRow";
import { Viewer } from "./received/Viewer";

const newestShown = 4;

/** For chat info: the newest photos, and the way to all the rest. */
export function SharedMediaSection({
    conversationId,
}: {
    conversationId: string;
}): ReactNode {
    const { shared } = words.attachments;
    const { data: photos = [] } = useSharedMedia(conversationId, "image");
    const [openId, setOpenId] = useState<null | string>(null);
    const newest = photos.slice(0, newestShown);
    return (
        <Section title={shared.title}>
            {newest.length > 0 && (
                <SharedPhotoRow
                    columns={newestShown}
                    conversationId={conversationId}
                    onOpen={setOpenId}
                    photos={newest}
                />
            )}
            <Row
                chevron
                icon="images-outline"
                label={shared.all}
                onPress={() => {
                    goTo("SharedMedia", { conversationId });
                }}
            />
            {openId && (
                <Viewer
                    conversationId={conversationId}
                    firstId={openId}
                    onClose={() => {
                        setOpenId(null);
                    }}
                    photos={photos}
                />
            )}
        </Section>
    );
}
