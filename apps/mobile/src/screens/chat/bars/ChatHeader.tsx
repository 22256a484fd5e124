import type { Conversation } from "@care-chat/protocol";
import type { ReactNode } from "react";

import {
    useChatTitle,
    usePerson,
    usePersonLookup,
    useTypistIds,
} from "@care-chat/core/react";

import { StyleSheet, View } from "react-native";

import { Badge, ChatAvatar, Header, IconButton } from "../../../components";
import { isolated } from "../../../lib/textDirection";
import { useWideLayout } from "../../../lib/useWideLayout";
import { goBack, goTo } from "../../../navigation/actions";
import { words } from "../../../words";
import { useQuotedLink } from "../useQuoted";

export function ChatHeader({ chat }: { chat: Conversation }): ReactNode {
    const { awaitingConfirmationIds: awaiting, id: conversationId } = chat;
    const title = useChatTitle(chat);
    const subtitle = useSubtitle(chat);
    const isBesideList = useWideLayout();
    return (
        <Header
            actions={
                <>
                    {awaiting[0] !== undefined && (
                        <ToConfirm
                            conversationId={conversationId}
                            count={awaiting.length}
                            oldestId={awaiting[0]}
                        />
                    )}
                    <IconButton
                        icon="search"
                        label={words.chat.search.title}
                        onPress={() => {
                            goTo("ChatSearch", { conversationId });
                        }}
                    />
                </>
            }
            leading={<ChatAvatar chat={chat} size={36} />}
            onBack={isBesideList ? null : goBack}
            onPress={() => {
                goTo("ChatInfo", { conversationId });
            }}
            pressLabel={words.chat.header.info(title, subtitle)}
            subtitle={subtitle}
            title={title}
        />
    );
}

/** Typing shows here rather than below the messages, where it would make them jump. */
function useSubtitle(chat: Conversation): string {
    const { header } = words.chat;
    const typistIds = useTypistIds(chat.id);
    const personOf = usePersonLookup();
    const peer = usePerson(chat.peerId);
    if (typistIds.length > 0)
        return header.typing(
            typistIds.map((id) =>
                isolated(
                    personOf(id)?.displayName ?? words.alerts.unknownSender,
                ),
            ),
        );
    if (chat.type === "group") return header.members(chat.memberCount);
    return peer?.status === "deactivated"
        ? words.chat.deactivated
        : (peer?.jobRole ?? "");
}

/** Leads to the oldest open request, however far up it has moved. */
function ToConfirm({
    conversationId,
    count,
    oldestId,
}: {
    conversationId: string;
    count: number;
    oldestId: string;
}): ReactNode {
    const { onPress } = useQuotedLink(conversationId, oldestId);
    return (
        <View>
            <IconButton
                icon="checkbox-outline"
                label={words.chat.confirmation.toConfirm(count)}
                onPress={() => onPress?.()}
            />
            <View aria-hidden style={styles.count}>
                <Badge count={count} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    count: { pointerEvents: "none", position: "absolute", right: 0, top: 0 },
});
