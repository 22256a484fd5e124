import type { ScreenProps } from "../../navigation/types";
import type { Conversation, ConversationOutline } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useClient, useMe, usePerson } from "@care-chat/core/react";
import { canManageGroup } from "@care-chat/protocol";

import { StyleSheet } from "react-native";

import {
    GroupAvatar,
    Header,
    IconButton,
    Notice,
    PersonAvatar,
    Row,
    Screen,
    Section,
    Text,
} from "../../components";
import { SavingSwitchRow } from "../../components/SavingSwitchRow";
import { goTo } from "../../navigation/actions";
import { space } from "../../theme";
import { words } from "../../words";
import { SharedMediaSection } from "../attachments";
import { Portrait, portraitSize } from "../people/Portrait";
import { Unloaded } from "../people/Unloaded";
import { ChatGone } from "./ChatGone";
import { LeaveButton } from "./LeaveButton";
import { MembersSection } from "./MembersSection";
import { useChatInfo } from "./useChatInfo";

const say = words.groups.info;

export function ChatInfoScreen({
    route,
}: ScreenProps<"ChatInfo" | "ManageGroup">): ReactNode {
    const { conversationId } = route.params;
    const me = useMe();
    const { chat, detail, isGone } = useChatInfo(conversationId);
    if (isGone) return <ChatGone title={say.title} />;

    // The chat list has the outline without a connection too.
    const outline = chat ?? detail.data;
    const editButton = outline && canManageGroup(me, outline) && (
        <IconButton
            icon="create-outline"
            label={say.edit}
            onPress={() => {
                goTo("EditGroup", { conversationId });
            }}
        />
    );
    return (
        <Screen header={<Header actions={editButton} title={say.title} />}>
            {chat?.peerId ? (
                <Colleague userId={chat.peerId} />
            ) : (
                outline && <Group group={outline} />
            )}
            {chat ? (
                <>
                    <ChatOptions chat={chat} />
                    <SharedMediaSection conversationId={conversationId} />
                </>
            ) : (
                outline && <Notice icon="shield-outline" text={say.outsider} />
            )}
            {outline?.type !== "direct" &&
                (detail.data ? (
                    <MembersSection group={detail.data} />
                ) : (
                    <Unloaded source={detail} />
                ))}
            {chat?.type === "group" && detail.data && (
                <LeaveButton group={detail.data} />
            )}
        </Screen>
    );
}

function Group({ group }: { group: ConversationOutline }): ReactNode {
    return (
        <Portrait
            avatar={<GroupAvatar size={portraitSize} />}
            details={[say.memberCount(group.memberCount)]}
            name={group.name ?? ""}
        >
            {group.description ? (
                <Text
                    centered
                    color="textSoft"
                    selectable
                    style={styles.description}
                >
                    {group.description}
                </Text>
            ) : null}
        </Portrait>
    );
}

function Colleague({ userId }: { userId: string }): ReactNode {
    const person = usePerson(userId);
    if (!person) return null;
    return (
        <>
            <Portrait
                avatar={<PersonAvatar size={portraitSize} userId={userId} />}
                details={[person.jobRole, person.email]}
                name={person.displayName}
            />
            {person.status !== "active" && <Notice text={say[person.status]} />}
        </>
    );
}

function ChatOptions({
    chat: { id, muted },
}: {
    chat: Conversation;
}): ReactNode {
    const { management } = useClient();
    return (
        <Section title={say.chat}>
            <Row
                chevron
                icon="search"
                label={say.search}
                onPress={() => {
                    goTo("ChatSearch", { conversationId: id });
                }}
            />
            <SavingSwitchRow
                description={say.muteHint}
                icon="notifications-off-outline"
                label={say.mute}
                save={(wanted) => management.setMuted(id, wanted)}
                value={muted}
            />
        </Section>
    );
}

const styles = StyleSheet.create({ description: { marginTop: space.sm } });
