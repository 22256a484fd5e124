import type { ReactNode } from "react";

import {
    useMe,
    useOrganisationGroups,
    usePersonLookup,
} from "@care-chat/core/react";
import { foldForSearch, searchTerms } from "@care-chat/protocol";

import { useState } from "react";

import { EmptyState, GroupAvatar, Header, Row, Screen } from "../../components";
import { goTo } from "../../navigation/actions";
import { words } from "../../words";
import { SearchList } from "../people/SearchList";

const say = words.settings.groups;

export function GroupsScreen(): ReactNode {
    const [query, setQuery] = useState("");
    const groups = useOrganisationGroups();
    const personOf = usePersonLookup();
    const terms = searchTerms(query);
    const matches = (groups.data ?? []).filter(({ name }) =>
        terms.every((term) => foldForSearch(name ?? "").includes(term)),
    );
    return (
        <Screen
            header={<Header subtitle={useMe().orgName} title={say.title} />}
            layout="column"
        >
            <SearchList
                empty={
                    <EmptyState
                        hint={terms.length > 0 ? say.noMatch : say.none}
                    />
                }
                extraData={personOf}
                items={matches}
                keyOf={({ id }) => id}
                renderItem={({ id, memberCount, name, ownerId }) => (
                    <Row
                        chevron
                        description={say.summary(
                            words.groups.info.memberCount(memberCount),
                            personOf(ownerId ?? "")?.displayName,
                        )}
                        label={name ?? ""}
                        leading={<GroupAvatar />}
                        onPress={() => {
                            goTo("ManageGroup", { conversationId: id });
                        }}
                    />
                )}
                search={{
                    label: say.search,
                    onChangeText: setQuery,
                    value: query,
                }}
                source={groups}
            />
        </Screen>
    );
}
