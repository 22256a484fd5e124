import type { User } from "@care-chat/protocol";
import type { ReactElement, ReactNode } from "react";

import { searchPeople } from "@care-chat/core";
import { usePeople } from "@care-chat/core/react";
import { pick, roleFilters, unpick, withRoles } from "@care-chat/core/roster";

import { useMemo, useState } from "react";

import { Header, Row, Screen, SelectableRow, Tag } from "../../components";
import { feel } from "../../lib/haptics";
import { words } from "../../words";
import { NobodyFound } from "./NobodyFound";
import { PickerFilters } from "./PickerFilters";
import { PickerFooter } from "./PickerFooter";
import { SearchList } from "./SearchList";
import { usePersonContent } from "./usePersonContent";

interface Props {
    candidates: readonly User[];
    /** Says how many to pick, and refuses fewer than `least`. */
    hint: string;
    least: number;
    /** In the group already: a search shows them, so that nobody seems to be missing. */
    members?: readonly User[];
    /** Shown when there is nobody to pick. */
    nobody: ReactElement;
    onChange: (pickedIds: string[]) => void;
    onNext: () => void;
    picked: readonly User[];
    places: number;
    title: string;
}

const say = words.groups.picker;

/** The screen that picks people, for a new group and for an existing one. */
export function PeoplePicker({
    candidates,
    hint,
    least,
    members = [],
    nobody,
    onChange,
    onNext,
    picked,
    places,
    title,
}: Props): ReactNode {
    const [query, setQuery] = useState("");
    const [wantedRoles, setWantedRoles] = useState<string[]>([]);
    const [refusal, setRefusal] = useState<string>();
    const isSearching = query.trim() !== "";

    const roles = useMemo(() => roleFilters(candidates), [candidates]);
    // A role can vanish with its last holder, and must not go on filtering unseen.
    const chosenRoles = roles.filter(({ key }) => wantedRoles.includes(key));
    const roleKeys = chosenRoles.map(({ key }) => key);
    const matches = searchPeople(withRoles(candidates, roleKeys), query);
    const foundMembers = isSearching ? searchPeople(members, query) : [];
    const pickedIds = picked.map(({ id }) => id);
    const isPicked = new Set(pickedIds);
    const allPicked = matches.every(({ id }) => isPicked.has(id));

    function setPicked(ids: string[], wanted: boolean): boolean {
        const next = wanted
            ? pick(pickedIds, ids, places)
            : unpick(pickedIds, ids);
        if (next) {
            setRefusal(undefined);
            onChange(next);
            return true;
        }
        const room = places - picked.length;
        const newcomers = unpick(ids, pickedIds).length;
        refuse(room > 0 ? say.tooMany(newcomers, room) : say.full);
        return false;
    }

    function refuse(reason: string): void {
        feel("failure");
        setRefusal(reason);
    }

    function goOn(): void {
        if (picked.length < least) refuse(hint);
        else onNext();
    }

    // From a keyboard: a name and Enter for each person, then Enter once more.
    function submitSearch(): void {
        const [only, another] = matches;
        if (!isSearching) goOn();
        else if (only && !another && setPicked([only.id], true)) setQuery("");
    }

    return (
        <Screen
            footer={
                <PickerFooter
                    hint={places > 0 ? hint : say.full}
                    onNext={goOn}
                    onUnpick={(id) => setPicked([id], false)}
                    picked={picked}
                    refusal={refusal}
                />
            }
            header={
                <Header subtitle={say.selected(picked.length)} title={title} />
            }
            layout="column"
        >
            <SearchList
                empty={
                    isSearching ? (
                        <NobodyFound
                            hint={
                                roleKeys.length > 0
                                    ? words.groups.people.noMatchInRole
                                    : undefined
                            }
                        />
                    ) : (
                        nobody
                    )
                }
                extraData={isPicked}
                header={
                    <PickerFilters
                        allPicked={allPicked}
                        matchCount={matches.length}
                        onToggleAll={() =>
                            setPicked(
                                matches.map(({ id }) => id),
                                !allPicked,
                            )
                        }
                        onToggleRole={(key) => {
                            setRefusal(undefined);
                            setWantedRoles(
                                roleKeys.includes(key)
                                    ? unpick(roleKeys, [key])
                                    : [...roleKeys, key],
                            );
                        }}
                        roleKeys={roleKeys}
                        // The keyboard leaves little room, so a search shows only the filters that narrow it.
                        roles={isSearching ? chosenRoles : roles}
                    />
                }
                items={isSearching ? [...matches, ...foundMembers] : matches}
                keyOf={({ id }) => id}
                renderItem={(person) => (
                    <PickerRow
                        isMember={foundMembers.includes(person)}
                        isPicked={isPicked.has(person.id)}
                        onChange={(wanted) => setPicked([person.id], wanted)}
                        person={person}
                    />
                )}
                search={{
                    label: words.groups.people.search,
                    onChangeText: (text) => {
                        setRefusal(undefined);
                        setQuery(text);
                    },
                    onSubmitEditing: submitSearch,
                    value: query,
                }}
                source={usePeople()}
            />
        </Screen>
    );
}

function PickerRow({
    isMember,
    isPicked,
    onChange,
    person,
}: {
    isMember: boolean;
    isPicked: boolean;
    onChange: (wanted: boolean) => void;
    person: User;
}): ReactNode {
    const content = usePersonContent(person.id, person);
    return isMember ? (
        <Row
            {...content}
            trailing={<Tag label={words.groups.add.alreadyIn} />}
        />
    ) : (
        <SelectableRow {...content} onChange={onChange} value={isPicked} />
    );
}
