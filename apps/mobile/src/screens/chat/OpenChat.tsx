import type { ChatCommands } from "./ChatContext";
import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { usePerson, useTimeline } from "@care-chat/core/react";

import { useMemo, useState } from "react";

import { Screen } from "../../components";
import { feel } from "../../lib/haptics";
import { ChatHeader } from "./bars/ChatHeader";
import { TopBars } from "./bars/TopBars";
import { ChatContext } from "./ChatContext";
import { Composer } from "./composer/Composer";
import { useComposing } from "./composer/useComposing";
import { Transcript } from "./list/Transcript";
import { usePlace } from "./list/usePlace";
import { useReading } from "./list/useReading";
import { ConfirmationsSheet } from "./menu/ConfirmationsSheet";
import { MessageMenu } from "./menu/MessageMenu";
import { useAnnouncements } from "./useAnnouncements";

interface Props {
    chat: Conversation;
    onSeqTaken: () => void;
    /** A message to go to. */
    seq: number | undefined;
}

interface OpenSheet {
    kind: "confirmations" | "menu";
    messageId: string;
}

export function OpenChat({ chat, onSeqTaken, seq }: Props): ReactNode {
    const timeline = useTimeline(chat.id);
    const isReadOnly = usePerson(chat.peerId)?.status === "deactivated";
    const lastReadSeq = useReading(chat);
    const { jumpTo, place, showLatest } = usePlace(chat, { onSeqTaken, seq });
    const composing = useComposing(chat.id);
    const [sheet, setSheet] = useState<OpenSheet>();
    useAnnouncements(chat);

    const commands = useMemo<ChatCommands>(
        () => ({
            jumpTo,
            openConfirmations: (messageId) => {
                setSheet({ kind: "confirmations", messageId });
            },
            openMenu: (messageId) => {
                feel("pick");
                setSheet({ kind: "menu", messageId });
            },
        }),
        [jumpTo],
    );

    // Looked up on every change, so that a sheet follows its message and closes if that is deleted.
    const subject =
        sheet &&
        timeline.messages.find(
            ({ deleted, id }) => id === sheet.messageId && !deleted,
        );
    const closeSheet = (): void => {
        setSheet(undefined);
    };

    return (
        <ChatContext value={commands}>
            <Screen header={<ChatHeader chat={chat} />} layout="full">
                <Transcript
                    bars={<TopBars chat={chat} />}
                    conversationId={chat.id}
                    lastReadSeq={lastReadSeq}
                    onShowLatest={showLatest}
                    place={place}
                    timeline={timeline}
                />
                <Composer
                    composing={composing}
                    conversationId={chat.id}
                    isGroup={chat.type === "group"}
                    isReadOnly={isReadOnly}
                    onSent={showLatest}
                />
            </Screen>
            {subject && sheet.kind === "menu" && (
                <MessageMenu
                    chat={chat}
                    composing={composing}
                    isReadOnly={isReadOnly}
                    message={subject}
                    onClose={closeSheet}
                />
            )}
            {subject && sheet.kind === "confirmations" && (
                <ConfirmationsSheet message={subject} onClose={closeSheet} />
            )}
        </ChatContext>
    );
}
