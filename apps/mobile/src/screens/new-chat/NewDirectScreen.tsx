import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { searchPeople } from "@care-chat/core";
import { useClient, useMe, usePeople } from "@care-chat/core/react";

import { useState } from "react";

import { Header, Notice, Row, Screen } from "../../components";
import { useCommand } from "../../lib/useCommand";
import { openChat } from "../../navigation/actions";
import { words } from "../../words";
import { NobodyFound, NoColleagues } from "../people/NobodyFound";
import { SearchList } from "../people/SearchList";
import { useOtherColleagues } from "../people/useColleagues";
import { usePersonContent } from "../people/usePersonContent";

export function NewDirectScreen(): ReactNode {
    const { management } = useClient();
    const { failure, run } = useCommand();
    const [query, setQuery] = useState("");
    const matches = searchPeople(useOtherColleagues(), query);

    function open({ id }: User): void {
        run(() => management.openDirect(id), openChat);
    }

    return (
        <Screen
            footer={failure && <Notice text={failure.message} tone="warning" />}
            header={
                <Header
                    subtitle={useMe().orgName}
                    title={words.groups.newChat.direct}
                />
            }
            layout="column"
        >
            <SearchList
                empty={query === "" ? <NoColleagues /> : <NobodyFound />}
                items={matches}
                keyOf={({ id }) => id}
                renderItem={(person) => (
                    <ColleagueRow onPress={open} person={person} />
                )}
                search={{
                    label: words.groups.people.search,
                    onChangeText: setQuery,
                    onSubmitEditing: () => {
                        const [only, another] = matches;
                        if (only && !another) open(only);
                    },
                    value: query,
                }}
                source={usePeople()}
            />
        </Screen>
    );
}

function ColleagueRow({
    onPress,
    person,
}: {
    onPress: (person: User) => void;
    person: User;
}): ReactNode {
    return (
        <Row
            {...usePersonContent(person.id, person)}
            onPress={() => {
                onPress(person);
            }}
        />
    );
}
