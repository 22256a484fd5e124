import type { ScreenProps } from "../../navigation/types";
import type { ConversationDetail } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { searchPeople } from "@care-chat/core";
import { useChatDetail } from "@care-chat/core/react";

import { useState } from "react";

import { Header, Screen } from "../../components";
import { words } from "../../words";
import { NobodyFound } from "../people/NobodyFound";
import { SearchList } from "../people/SearchList";
import { useMemberRows } from "./useMemberRows";
import { WithGroup } from "./WithGroup";

const say = words.groups.info;

export function ChatMembersScreen({
    route,
}: ScreenProps<"ChatMembers">): ReactNode {
    return (
        <WithGroup
            conversationId={route.params.conversationId}
            title={say.members}
        >
            {(group) => <AllMembers group={group} />}
        </WithGroup>
    );
}

function AllMembers({ group }: { group: ConversationDetail }): ReactNode {
    const [query, setQuery] = useState("");
    const { members, renderRow, sheet } = useMemberRows(group);
    return (
        <Screen
            header={
                <Header
                    subtitle={group.name}
                    title={say.memberCount(members.length)}
                />
            }
            layout="column"
        >
            <SearchList
                empty={<NobodyFound />}
                items={searchPeople(members, query)}
                keyOf={({ userId }) => userId}
                renderItem={renderRow}
                search={{
                    label: words.groups.people.search,
                    onChangeText: setQuery,
                    value: query,
                }}
                source={useChatDetail(group.id)}
            />
            {sheet}
        </Screen>
    );
}
