import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useAvatarUri, useMe } from "@care-chat/core/react";

import { useState } from "react";

import {
    Avatar,
    Header,
    IconButton,
    OfflineBanner,
    Screen,
} from "../../components";
import { useWideLayout } from "../../lib/useWideLayout";
import { goTo, openChat } from "../../navigation/actions";
import { words } from "../../words";
import { NewChatSheet } from "../new-chat/NewChatSheet";
import { AlertInvitation } from "./AlertInvitation";
import { ChatPicker } from "./ChatPicker";
import { StrandedMessage } from "./StrandedMessage";

function open({ id }: Conversation): void {
    openChat(id);
}

export function ChatListPane({
    openChatId,
}: {
    openChatId?: string | undefined;
}): ReactNode {
    const me = useMe();
    const photoUri = useAvatarUri(me.avatarKey);
    const [isStartingChat, setStartingChat] = useState(false);
    const header = (
        <>
            <Header
                actions={
                    <>
                        <IconButton
                            icon="settings-outline"
                            label={words.chatList.settings}
                            onPress={() => {
                                goTo("Settings");
                            }}
                        />
                        <IconButton
                            icon="add"
                            label={words.chatList.newChat}
                            onPress={() => {
                                setStartingChat(true);
                            }}
                            variant="main"
                        />
                    </>
                }
                leading={
                    <Avatar
                        id={me.id}
                        name={me.displayName}
                        photoUri={photoUri}
                        size={36}
                    />
                }
                onBack={null}
                subtitle={me.orgName}
                title={me.displayName}
            />
            <OfflineBanner />
            <AlertInvitation />
        </>
    );
    return (
        <Screen discs={!useWideLayout()} header={header} layout="column">
            <StrandedMessage />
            <ChatPicker onPick={open} openChatId={openChatId} />
            <NewChatSheet
                onClose={() => {
                    setStartingChat(false);
                }}
                open={isStartingChat}
            />
        </Screen>
    );
}
