import type { ReactNode } from "react";

import { useClient, useConnection } from "@care-chat/core/react";
import { groupCreator } from "@care-chat/core/roster";
import { limits } from "@care-chat/protocol";

import { useStore } from "@nanostores/react";
import { useEffect } from "react";

import { Button, Header, Notice, Screen, Section } from "../../components";
import { feel } from "../../lib/haptics";
import { useCommand } from "../../lib/useCommand";
import { goBack } from "../../navigation/actions";
import { words } from "../../words";
import { PickedChips } from "../people/PickedChips";
import { useOtherColleagues } from "../people/useColleagues";
import { usePicked } from "../people/usePicked";
import { $groupDraft, setMemberIds } from "./groupDraft";
import { NamingFields, useNamingForm } from "./NamingFields";

const say = words.groups.create;

export function NameGroupScreen(): ReactNode {
    const client = useClient();
    const isOffline = useConnection() === "offline";
    const { busy, failure, run } = useCommand();
    const { description, memberIds, name } = useStore($groupDraft);
    const picked = usePicked(useOtherColleagues(), memberIds);
    const hasEnough = picked.length >= limits.groupFounders;

    const form = useNamingForm({ description, name });
    useEffect(
        () =>
            form.subscribe({
                callback: ({ values }) => {
                    $groupDraft.setKey("name", values.name);
                    $groupDraft.setKey("description", values.description ?? "");
                },
                formState: { values: true },
            }),
        [form],
    );

    function submit(): void {
        void form.handleSubmit((naming) => {
            if (!hasEnough) return;
            const create = $groupDraft.get().create ?? groupCreator(client);
            $groupDraft.setKey("create", create);
            run(
                () =>
                    create({
                        ...naming,
                        memberIds: picked.map(({ id }) => id),
                    }),
                (conversationId) => {
                    feel("success");
                    $groupDraft.setKey("createdId", conversationId);
                },
            );
        })();
    }

    return (
        <Screen
            footer={
                hasEnough ? (
                    <>
                        {isOffline ? (
                            <Notice
                                icon="cloud-offline-outline"
                                text={say.offline}
                            />
                        ) : (
                            failure && (
                                <Notice text={failure.message} tone="warning" />
                            )
                        )}
                        <Button
                            busy={busy}
                            label={say.confirm}
                            onPress={submit}
                        />
                    </>
                ) : (
                    <>
                        <Notice text={words.invalid.groupFounders} />
                        <Button label={say.pickMore} onPress={goBack} />
                    </>
                )
            }
            header={<Header title={say.title} />}
        >
            <NamingFields form={form} onSubmit={submit} />
            <Section
                detail={say.picked(picked.length)}
                title={words.groups.info.members}
            >
                <PickedChips onChange={setMemberIds} picked={picked} />
            </Section>
        </Screen>
    );
}
