import type { User } from "@care-chat/protocol";
import type { ReactNode } from "react";

import { useMe, usePeople, usePerson } from "@care-chat/core/react";
import { searchAccounts } from "@care-chat/core/roster";

import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, Header, Row, Screen, Tag } from "../../components";
import { goTo } from "../../navigation/actions";
import { space } from "../../theme";
import { words } from "../../words";
import { NobodyFound } from "../people/NobodyFound";
import { SearchList } from "../people/SearchList";
import { usePersonContent } from "../people/usePersonContent";
import { AccountSheet } from "./AccountSheet";

const say = words.settings.members;

export function MembersScreen(): ReactNode {
    const me = useMe();
    const people = usePeople();
    const [query, setQuery] = useState("");
    const [tappedId, setTappedId] = useState<string>();
    const tapped = usePerson(tappedId);
    const matches = searchAccounts(people.data ?? [], query);
    return (
        <Screen
            footer={
                <Button
                    icon="person-add-outline"
                    label={words.settings.invite.title}
                    onPress={() => {
                        goTo("Invite");
                    }}
                />
            }
            header={<Header subtitle={me.orgName} title={say.title} />}
            layout="column"
        >
            <SearchList
                empty={<NobodyFound />}
                items={[
                    ...matches.filter(({ status }) => status !== "deactivated"),
                    ...matches.filter(({ status }) => status === "deactivated"),
                ]}
                keyOf={({ id }) => id}
                renderItem={(person) => (
                    <AccountRow
                        onPress={() => {
                            Keyboard.dismiss();
                            setTappedId(person.id);
                        }}
                        person={person}
                    />
                )}
                search={{
                    label: say.search,
                    onChangeText: setQuery,
                    value: query,
                }}
                source={people}
            />
            {tapped && (
                <AccountSheet
                    onClose={() => {
                        setTappedId(undefined);
                    }}
                    person={tapped}
                />
            )}
        </Screen>
    );
}

function AccountRow({
    onPress,
    person,
}: {
    onPress: () => void;
    person: User;
}): ReactNode {
    const content = usePersonContent(person.id, person);
    const isDeactivated = person.status === "deactivated";
    return (
        <Row
            {...content}
            onPress={onPress}
            trailing={
                <View style={styles.tags}>
                    {isDeactivated && <Tag label={say.deactivated} />}
                    {person.isAdmin && !isDeactivated && (
                        <Tag color="link" label={say.admin} />
                    )}
                    {content.trailing}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    tags: { alignItems: "flex-end", gap: space.xs },
});
